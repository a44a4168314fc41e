"""Creates and migrates the development database, and seeds the demo account."""

from flask_migrate import upgrade

from dev.app import create_dev_app
from dev.databases import create_database, exit_unless_servers_answer
from dev.demo.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from dev.environment import load_dev_settings
from dev.mail.demo import connect_demo_mailbox


def prepare_database() -> None:
    settings = load_dev_settings()
    exit_unless_servers_answer(settings)
    create_database(settings.database_url)
    with create_dev_app().app_context():
        upgrade()
        connect_demo_mailbox(seed_demo_account().id)
    print(f"Demo account: {DEMO_EMAIL}, password {DEMO_PASSWORD}")


if __name__ == "__main__":
    prepare_database()
