"""Builds messages for the local mailboxes."""

from datetime import datetime, timedelta
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import make_msgid

from icalendar import Calendar, Conference, Event


def build_mail(
    sender: str = "Rui Costa <rui@alder.example>",
    subject: str = "Terms",
    body: str = "The volumes look right.",
    **headers: str,
) -> EmailMessage:
    """Build a plain-text message. An underscore in the name of a header stands for a hyphen."""
    message = EmailMessage(SMTP)
    message["From"] = sender
    message["Subject"] = subject
    for name, value in {"message_id": make_msgid(domain="mail.example"), **headers}.items():
        message[name.replace("_", "-").title()] = value
    message.set_content(body)
    return message


def attach_invitation(
    message: EmailMessage, title: str, starts_at: datetime, duration_min: int, call_url: str
) -> EmailMessage:
    event = Event.new(
        summary=title,
        start=starts_at,
        end=starts_at + timedelta(minutes=duration_min),
        conferences=[Conference(call_url)],
    )
    calendar = Calendar.new(method="REQUEST", subcomponents=[event])
    message.add_attachment(calendar.to_ical().decode(), subtype="calendar", filename="invite.ics")
    return message
