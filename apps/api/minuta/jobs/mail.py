from uuid import UUID

from celery import shared_task

from minuta.services import alerts, mail_sync, password_resets
from minuta.services.mailboxes import SYNC_TASK_NAME


@shared_task(name=SYNC_TASK_NAME)
def sync_mailbox(owner_id: str) -> None:
    mail_sync.sync_mailbox(UUID(owner_id))


@shared_task(name="mail.send_password_reset")
def send_password_reset(email: str) -> None:
    password_resets.send_reset_link(email)


@shared_task(name="maintenance.schedule_mail_syncs")
def schedule_mail_syncs() -> None:
    mail_sync.schedule_syncs()


@shared_task(name="maintenance.create_deal_alerts")
def create_deal_alerts() -> None:
    alerts.create_deal_alerts()
