import unicodedata

from bs4.dammit import UnicodeDammit


def decode_text(content: bytes) -> str:
    """Return content as NFC text without NUL, which PostgreSQL cannot store."""
    text = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
    return unicodedata.normalize("NFC", text).replace("\x00", "")
