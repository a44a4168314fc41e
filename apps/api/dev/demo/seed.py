"""Seeds the demo account through the services, with a week of work around the current time."""

from zoneinfo import ZoneInfo

from dev.demo import agenda
from dev.demo.clock import DemoClock
from dev.demo.customers import create_customers
from dev.demo.reviews import create_ready_meetings
from minuta.clock import get_current_time
from minuta.languages import Language
from minuta.models.user import User
from minuta.services.accounts import find_user_by_email, register_user
from minuta.services.transactions import begin_write

DEMO_EMAIL = "demo@minuta.example"
DEMO_PASSWORD = "minuta-demo"
DEMO_PROFILE = {
    "email": DEMO_EMAIL,
    "password": DEMO_PASSWORD,
    "display_name": "Marta Silva",
    "locale": Language.EN,
    "time_zone": "Europe/Lisbon",
    "region": "PT",
}


def seed_demo_account() -> User:
    """Return the demo user. An account that has ever held a record is left as it is."""
    user = find_user_by_email(DEMO_EMAIL) or register_user(DEMO_PROFILE)
    if user.sync_version == 0:
        _create_records(user)
    return user


def _create_records(user: User) -> None:
    clock = DemoClock(get_current_time().astimezone(ZoneInfo(user.time_zone)))
    with begin_write(user.id) as transaction:
        customers = create_customers(transaction, clock)
        agenda.create_open_tasks(transaction, clock, customers)
        agenda.create_done_tasks(transaction, clock, customers)
        agenda.create_upcoming_meetings(transaction, clock, customers)
        agenda.apply_recent_edits(transaction, clock, customers)
    create_ready_meetings(user, clock, customers)
