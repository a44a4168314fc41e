from celery import shared_task

from minuta.services.account_deletion import delete_orphaned_audio
from minuta.services.activities import delete_expired_activities
from minuta.services.audio_uploads import delete_abandoned_uploads
from minuta.services.logins import end_expired_logins
from minuta.services.single_use_tokens import delete_expired_tokens


@shared_task(name="maintenance.delete_expired_rows")
def delete_expired_rows() -> None:
    delete_expired_activities()
    end_expired_logins()
    delete_expired_tokens()
    delete_abandoned_uploads()
    delete_orphaned_audio()
