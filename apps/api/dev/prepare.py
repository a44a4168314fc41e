"""Creates and migrates the development database, and seeds the demo account."""

from flask_migrate import upgrade

from dev.app import create_dev_app
from dev.databases import create_database, exit_unless_servers_answer
from dev.environment import load_dev_settings


def prepare_database() -> None:
    settings = load_dev_settings()
    exit_unless_servers_answer(settings)
    create_database(settings.database_url)
    with create_dev_app().app_context():
        upgrade()


if __name__ == "__main__":
    prepare_database()
