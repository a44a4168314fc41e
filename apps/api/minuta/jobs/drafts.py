from celery import shared_task

from minuta.services import drafts


@shared_task(name="maintenance.expire_drafts")
def expire_drafts() -> None:
    drafts.expire_drafts()
