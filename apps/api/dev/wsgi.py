"""Development entry point for gunicorn (app), Celery (celery) and the flask command."""

from dev.app import create_dev_app
from minuta.logs import configure_logging

configure_logging()
app = create_dev_app()
celery = app.extensions["celery"]
