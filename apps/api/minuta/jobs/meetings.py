from celery import shared_task

from minuta.services.processing_jobs import RUN_JOB_TASK, requeue_jobs


# Without acks_late, a busy worker reserves the next message while another worker is idle.
@shared_task(name=RUN_JOB_TASK, acks_late=True)
def run_next_job() -> None:
    # Every worker imports this module, but only speech workers have the speech packages.
    from minuta.services import processing_stages

    processing_stages.run_next_job()


@shared_task(name="maintenance.requeue_processing")
def requeue_processing() -> None:
    requeue_jobs()
