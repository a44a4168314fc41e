"""The Celery application: queues and the periodic schedule."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from minuta.config import Settings
from minuta.redis_client import REDIS_TIMEOUTS

TASK_MODULES = [
    "minuta.jobs.bots",
    "minuta.jobs.drafts",
    "minuta.jobs.mail",
    "minuta.jobs.maintenance",
    "minuta.jobs.meetings",
    "minuta.jobs.voice",
]

# A task runs on the queue that its name starts with, so a long meeting delays no voice clip.
QUEUE_NAMES = ["meetings", "voice", "bots", "mail", "maintenance"]

PERIODIC_TASKS = {
    "maintenance.dispatch_bots": timedelta(seconds=10),
    "maintenance.requeue_processing": timedelta(seconds=30),
    "maintenance.expire_drafts": timedelta(minutes=1),
    "maintenance.schedule_mail_syncs": timedelta(minutes=2),
    "maintenance.create_deal_alerts": timedelta(minutes=15),
    "maintenance.delete_expired_rows": timedelta(hours=1),
}


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    key_options = {"global_keyprefix": f"{settings.redis_key_prefix}:celery:"}
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            **key_options,
            **REDIS_TIMEOUTS,
            "max_retries": 0,
            # With it, a worker that holds an unacknowledged message exits when Redis restarts.
            # Periodic tasks recover the work of lost messages.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        result_backend=settings.redis_url,
        result_backend_transport_options=key_options,
        result_expires=timedelta(minutes=2),
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
        task_routes={f"{name}.*": {"queue": name} for name in QUEUE_NAMES},
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        beat_schedule={
            name: {"task": name, "schedule": period, "options": {"expires": period.total_seconds()}}
            for name, period in PERIODIC_TASKS.items()
        },
    )
    celery.set_default()
    return celery
