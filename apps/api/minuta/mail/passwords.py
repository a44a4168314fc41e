"""Encrypts mailbox passwords at rest."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from minuta.mail.errors import MailError, MailErrorCode


def encrypt_password(password: str, secret: str) -> bytes:
    return _create_cipher(secret).encrypt(password.encode())


def decrypt_password(encrypted_password: bytes, secret: str) -> str:
    try:
        return _create_cipher(secret).decrypt(encrypted_password).decode()
    except InvalidToken:
        raise MailError(MailErrorCode.PASSWORD_UNREADABLE) from None


def _create_cipher(secret: str) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"minuta mailbox password")
    return Fernet(urlsafe_b64encode(derivation.derive(secret.encode())))
