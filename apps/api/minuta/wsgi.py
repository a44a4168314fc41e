"""Production entry point of the API: gunicorn --worker-class gevent minuta.wsgi:app."""

from minuta.app import create_app
from minuta.config import load_settings
from minuta.logs import configure_logging

configure_logging()
app = create_app(load_settings())
