from collections import Counter
from datetime import datetime, timedelta

import pytest

from dev.demo.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from minuta.clock import get_current_time
from minuta.models.deal import DealStage
from minuta.services.logins import start_login
from tests.support.api_client import ApiClient


@pytest.fixture(scope="module")
def demo_client(app):
    with app.app_context():
        return ApiClient(app, start_login(seed_demo_account()))


@pytest.mark.usefixtures("demo_client")
def test_demo_user_can_sign_in(anonymous_client):
    body = {"email": DEMO_EMAIL, "password": DEMO_PASSWORD}

    assert anonymous_client.post("/auth/login", json=body).status_code == 200


def test_second_seed_changes_nothing(app, demo_client):
    cursor = demo_client.get_cursor()

    with app.app_context():
        seed_demo_account()

    assert demo_client.list_changes(cursor) == []


def test_every_deal_stage_has_a_deal(demo_client):
    assert {deal["stage"] for deal in demo_client.list_synced_records("deal")} == set(DealStage)


def test_few_activities_are_recent(demo_client):
    threshold = get_current_time() - timedelta(days=2)

    activities = demo_client.list_synced_records("activity")

    recent_count = sum(datetime.fromisoformat(item["at"]) > threshold for item in activities)
    assert 3 <= recent_count <= 6


def test_meetings_are_scheduled_or_ready(demo_client):
    statuses = Counter(meeting["status"] for meeting in demo_client.list_synced_records("meeting"))

    assert statuses == {"scheduled": 3, "ready": 2}


def test_both_ready_meetings_have_next_steps(demo_client):
    assert len({step["meetingId"] for step in demo_client.list_synced_records("next_step")}) == 2
