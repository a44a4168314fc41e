"""The demo account's mailbox."""

from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

from imapclient import SEEN

from dev.environment import DATA_DIRECTORY
from dev.mail.messages import attach_invitation, build_mail
from dev.mail.servers import MailServers
from minuta.clock import get_current_time
from minuta.schemas.mailbox import MailboxConnectSchema
from minuta.services.mailboxes import build_mailbox, request_sync, save_mailbox

DEMO_MAILBOX_ADDRESS = "marta@minuta.example"
DEMO_SERVERS = MailServers(imap_port=8993, smtp_port=8587, sent_directory=DATA_DIRECTORY / "sent")
UNREAD_PERIOD = timedelta(days=1)

RUI = "Rui Costa <rui@alder.example>"
LUCIA = "Lucía Prado <lucia@pradologistica.example>"
TIAGO = "Tiago Nunes <tiago@riocargo.example>"


def connect_demo_mailbox(user_id: UUID) -> None:
    save_local_mailbox(user_id, DEMO_SERVERS, DEMO_MAILBOX_ADDRESS)
    request_sync(user_id)


def save_local_mailbox(user_id: UUID, servers: MailServers, email: str) -> None:
    """Connect the user without testing the logins, so servers need not be running yet."""
    fields = MailboxConnectSchema().load(servers.build_settings(email))
    save_mailbox(build_mailbox(user_id, fields))


def deliver_demo_mail(servers: MailServers) -> None:
    """Fill the mailbox of DEMO_MAILBOX_ADDRESS."""
    now = get_current_time()
    with servers.open_imap_client(DEMO_MAILBOX_ADDRESS) as client:
        for age, message in _build_messages_by_age().items():
            flags = [SEEN] if age > UNREAD_PERIOD else []
            client.append("INBOX", message.as_bytes(), flags, now - age)


def _build_messages_by_age() -> dict[timedelta, EmailMessage]:
    # The Message-IDs are fixed, so restarting the in-memory server doubles no inbox item.
    return {
        timedelta(days=3): build_mail(
            RUI,
            "Alder renewal: next year's volumes",
            "Hi Marta,\n\nWe expect about 1,200 pallets a month from March. "
            "Can you price that for two years?\n\nBest regards,\nRui Costa\nAlder Foods",
            message_id="<volumes@alder.example>",
        ),
        timedelta(days=2): build_mail(
            "Freight Weekly <editor@freightweekly.example>",
            "Five ways to cut empty miles",
            "This week: route planning, diesel prices and cold storage.",
            message_id="<issue-212@freightweekly.example>",
            list_unsubscribe="<https://freightweekly.example/unsubscribe>",
        ),
        timedelta(hours=26): build_mail(
            LUCIA,
            "Question about delivery",
            "Do you also cover the northern depots?\n\nUn saludo,\nLucía Prado",
            message_id="<delivery@pradologistica.example>",
        ),
        timedelta(hours=3): _build_invitation_mail(),
        timedelta(minutes=20): build_mail(
            RUI,
            "Re: Renewal terms",
            "The volumes look right. Could you add the payment terms before we sign?\n\n"
            "Marta Silva <marta@minuta.example> wrote:\n> Here is the price for two years.",
            message_id="<terms@alder.example>",
            references="<volumes@alder.example> <price@minuta.example>",
        ),
    }


def _build_invitation_mail() -> EmailMessage:
    title = "Fleet tracking pilot kickoff"
    starts_at = get_current_time().replace(hour=14, minute=0, second=0) + timedelta(days=3)
    message = build_mail(
        TIAGO,
        f"Invitation: {title}",
        "Let's choose the first ten Rio Cargo trucks and agree on the dates.",
        message_id="<kickoff@riocargo.example>",
    )
    return attach_invitation(message, title, starts_at, 45, "https://call.riocargo.example/kickoff")
