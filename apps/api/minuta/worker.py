"""Production entry point of the workers and the scheduler: celery --app minuta.worker:celery."""

from minuta.wsgi import app

celery = app.extensions["celery"]
