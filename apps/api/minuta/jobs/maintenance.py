from celery import shared_task

from minuta.services.activities import delete_expired_activities
from minuta.services.logins import end_expired_logins


@shared_task(name="maintenance.delete_expired_rows")
def delete_expired_rows() -> None:
    delete_expired_activities()
    end_expired_logins()
