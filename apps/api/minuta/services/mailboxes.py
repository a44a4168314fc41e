"""Connects and disconnects a user's mailbox."""

from concurrent.futures import Future, ThreadPoolExecutor, wait
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select

from minuta.adapters import get_adapters
from minuta.clock import get_current_time
from minuta.config import get_settings
from minuta.errors import ApiError
from minuta.extensions import db
from minuta.mail.connections import ConnectionPolicy, ServerLogin
from minuta.mail.errors import MailError, MailErrorCode
from minuta.mail.imap import check_imap_login
from minuta.mail.passwords import decrypt_password, encrypt_password
from minuta.mail.smtp import check_smtp_login
from minuta.models.mailbox import Mailbox
from minuta.services.job_queue import enqueue_job
from minuta.services.records import Fields
from minuta.services.transactions import begin_write

FIRST_SYNC_PERIOD = timedelta(days=30)
# The app abandons a request after 15 seconds.
CHECK_TIMEOUT_SECONDS = 12
SYNC_TASK_NAME = "mail.sync_mailbox"


def find_mailbox(owner_id: UUID) -> Mailbox | None:
    return db.session.scalar(select(Mailbox).filter_by(owner_id=owner_id))


def get_mailbox(owner_id: UUID) -> Mailbox:
    mailbox = find_mailbox(owner_id)
    if mailbox is None:
        message = f"user id={owner_id} has no mailbox"
        raise ApiError(HTTPStatus.NOT_FOUND, MailErrorCode.MAILBOX_NOT_CONNECTED, message)
    return mailbox


def connect_mailbox(owner_id: UUID, fields: Fields) -> Mailbox:
    """Test both logins, then replace the owner's mailbox and request its first sync."""
    mailbox = build_mailbox(owner_id, fields)
    # Returns the database connection to the pool while the mail servers answer.
    db.session.commit()
    _check_logins(mailbox)
    save_mailbox(mailbox)
    return request_sync(owner_id)


def build_mailbox(owner_id: UUID, fields: Fields) -> Mailbox:
    values = {**fields, "username": fields.get("username") or fields["email"]}
    password = values.pop("password")
    return Mailbox(
        **values,
        owner_id=owner_id,
        encrypted_password=encrypt_password(password, get_settings().mailbox_encryption_key),
        sync_start_date=(get_current_time() - FIRST_SYNC_PERIOD).date(),
    )


def save_mailbox(mailbox: Mailbox) -> None:
    with begin_write(mailbox.owner_id):
        db.session.execute(delete(Mailbox).filter_by(owner_id=mailbox.owner_id))
        db.session.add(mailbox)


def disconnect_mailbox(owner_id: UUID) -> None:
    """Delete the credentials. The items that were imported stay."""
    with begin_write(owner_id):
        db.session.execute(delete(Mailbox).filter_by(owner_id=owner_id))


def request_sync(owner_id: UUID) -> Mailbox:
    with begin_write(owner_id):
        mailbox = get_mailbox(owner_id)
        mailbox.is_sync_requested = True
        mailbox.retry_at = None
    enqueue_sync(owner_id)
    return mailbox


def enqueue_sync(owner_id: UUID) -> None:
    enqueue_job(SYNC_TASK_NAME, str(owner_id))


def build_imap_login(mailbox: Mailbox) -> ServerLogin:
    credentials = _read_credentials(mailbox)
    return ServerLogin(mailbox.imap_host, mailbox.imap_port, mailbox.imap_security, *credentials)


def build_smtp_login(mailbox: Mailbox) -> ServerLogin:
    credentials = _read_credentials(mailbox)
    return ServerLogin(mailbox.smtp_host, mailbox.smtp_port, mailbox.smtp_security, *credentials)


def build_connection_policy(read_timeout_seconds: float) -> ConnectionPolicy:
    allowed_hosts = get_settings().allowed_private_mail_hosts
    return ConnectionPolicy(get_adapters().mail_tls_context, allowed_hosts, read_timeout_seconds)


def _read_credentials(mailbox: Mailbox) -> tuple[str, str]:
    secret = get_settings().mailbox_encryption_key
    return mailbox.username, decrypt_password(mailbox.encrypted_password, secret)


def _check_logins(mailbox: Mailbox) -> None:
    """Raise a 422 whose fields "imap" and "smtp" hold the code of each login that failed."""
    policy = build_connection_policy(CHECK_TIMEOUT_SECONDS)
    executor = ThreadPoolExecutor()
    checks = {
        "imap": executor.submit(check_imap_login, build_imap_login(mailbox), policy),
        "smtp": executor.submit(check_smtp_login, build_smtp_login(mailbox), policy),
    }
    wait(checks.values(), CHECK_TIMEOUT_SECONDS)
    executor.shutdown(wait=False)

    errors: dict[str, list[str]] = {
        protocol: [code] for protocol, check in checks.items() if (code := _get_error_code(check))
    }
    if errors:
        message = "; ".join(f"{protocol}: {code}" for protocol, [code] in errors.items())
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "mailbox_check_failed", message, errors)


def _get_error_code(check: Future[None]) -> MailErrorCode | None:
    try:
        check.result(timeout=0)
    except TimeoutError:
        return MailErrorCode.HOST_UNREACHABLE
    except MailError as error:
        return error.code
    return None
