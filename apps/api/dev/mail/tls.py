"""A development certificate authority for the local mail servers."""

import ssl
from contextlib import suppress
from functools import cache
from pathlib import Path
from tempfile import NamedTemporaryFile

import trustme

from dev.environment import DATA_DIRECTORY

MAIL_HOST = "localhost"
# Holds the certificate and its private key.
AUTHORITY_FILE = DATA_DIRECTORY / "mail-authority.pem"


@cache
def create_dev_tls_context() -> ssl.SSLContext:
    """Return a client context that trusts the system's roots and the development authority."""
    context = ssl.create_default_context()
    _load_authority().configure_trust(context)
    return context


def issue_certificate(host: str = MAIL_HOST) -> trustme.LeafCert:
    return _load_authority().issue_cert(host)


def create_server_tls_context(certificate: trustme.LeafCert) -> ssl.SSLContext:
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate.configure_cert(context)
    return context


@cache
def _load_authority() -> trustme.CA:
    if not AUTHORITY_FILE.exists():
        _create_authority_file()
    pem = AUTHORITY_FILE.read_bytes()
    return trustme.CA.from_pem(cert_bytes=pem, private_key_bytes=pem)


def _create_authority_file() -> None:
    DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
    authority = trustme.CA()
    with NamedTemporaryFile(dir=DATA_DIRECTORY) as file:
        file.write(authority.cert_pem.bytes() + authority.private_key_pem.bytes())
        file.flush()
        # A hard link is atomic and never overwrites, so concurrent processes agree on one file.
        with suppress(FileExistsError):
            AUTHORITY_FILE.hardlink_to(Path(file.name))
