"""E-mail addresses and company domains."""

from urllib.parse import urlsplit

from email_validator import EmailNotValidError, validate_email

from minuta.parsing.errors import ParseError


def parse_email(text: str) -> str:
    """Return the address in text ("Ana <ANA@alder.example>") in lower case."""
    try:
        email = validate_email(
            text.strip().lower(), check_deliverability=False, allow_display_name=True
        )
    except EmailNotValidError as error:
        raise ParseError("invalid_email", "not an e-mail address") from error
    # In a header, the email package decodes an encoded word into other addresses or headers.
    if "=?" in email.local_part:
        raise ParseError("invalid_email", "the local part has an RFC 2047 encoded word")
    return email.normalized


def parse_domain(text: str) -> str:
    """Return the domain in text, which is a domain, a URL or an e-mail address, without "www."."""
    text = text.strip()
    try:
        hostname = urlsplit(text if "://" in text else f"//{text}").hostname or ""
        # Company domains are compared with senders' domains, so both get one normal form.
        address = f"postmaster@{hostname.removeprefix('www.').removesuffix('.')}"
        return validate_email(address, check_deliverability=False).domain
    except ValueError as error:
        raise ParseError("invalid_domain", "not a domain name or URL") from error
