"""Creates the application with development settings and stand-ins."""

from flask import Flask

from dev.environment import load_dev_settings
from minuta.app import create_app


def create_dev_app() -> Flask:
    return create_app(load_dev_settings())
