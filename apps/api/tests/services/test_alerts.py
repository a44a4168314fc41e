from datetime import timedelta
from unittest.mock import patch
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from minuta.clock import get_current_time
from minuta.models.meeting import FailureReason, Meeting, MeetingStatus
from minuta.services.alerts import create_deal_alerts
from minuta.services.lookup import get_record
from minuta.services.mail_sync import TRANSIENT_ERROR_ALERT_DELAY
from minuta.services.meeting_status import change_status
from minuta.services.transactions import begin_write
from tests.support.api_client import create_signed_in_client


def end_processing(client, meeting, status, failure_reason=None):
    with client.application.app_context(), begin_write(client.user_id) as transaction:
        record = get_record(client.user_id, Meeting, UUID(meeting["id"]))
        record.status, record.audio_path = MeetingStatus.PROCESSING, "recording.aac"
        change_status(transaction, record, status, failure_reason)
    return client.list_synced_records("inbox_item")


def run_deal_alerts(client):
    with client.application.app_context():
        create_deal_alerts()
    return client.list_synced_records("inbox_item")


def test_notes_ready_alert_points_to_the_meeting_and_its_deal(client):
    meeting = client.create_meeting(dealId=client.create_deal()["id"])

    [alert] = end_processing(client, meeting, MeetingStatus.READY)

    assert (alert["meetingId"], alert["linkedId"]) == (meeting["id"], meeting["dealId"])


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [
        ("en", ("Notes are ready: Pricing call", "2 next steps to review")),
        ("pt", ("As notas estão prontas: Pricing call", "2 próximos passos para revisar")),
        ("es", ("Las notas están listas: Pricing call", "2 próximos pasos por revisar")),
    ],
)
def test_alert_is_in_the_users_language(app, locale, expected_text):
    client = create_signed_in_client(app, locale)
    meeting = client.create_meeting()
    client.create_next_step(meeting)
    client.create_next_step(meeting)

    [alert] = end_processing(client, meeting, MeetingStatus.READY)

    assert (alert["subject"], alert["snippet"]) == expected_text


def test_repeated_meeting_failure_alerts_once(client):
    meeting = client.create_meeting()
    end_processing(client, meeting, MeetingStatus.FAILED, FailureReason.NO_SPEECH)

    alerts = end_processing(client, meeting, MeetingStatus.FAILED, FailureReason.NO_SPEECH)

    assert [alert["alertType"] for alert in alerts] == ["meeting_failed"]


def test_only_an_open_overdue_deal_alerts(client):
    deal = client.create_deal(expectedClose="2020-01-15")
    client.create_deal(expectedClose="2020-01-15", stage="won")

    assert [alert["linkedId"] for alert in run_deal_alerts(client)] == [deal["id"]]


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_deal_is_overdue_by_the_users_own_date(app, time_zone):
    client = create_signed_in_client(app, time_zone=time_zone)
    today = get_current_time().astimezone(ZoneInfo(time_zone)).date()
    client.create_deal(expectedClose=str(today))
    deal = client.create_deal(expectedClose=str(today - timedelta(days=1)))

    assert [alert["linkedId"] for alert in run_deal_alerts(client)] == [deal["id"]]


def test_deleted_alert_does_not_return(client):
    client.create_deal(expectedClose="2020-01-15")
    client.delete(f"/inbox/{run_deal_alerts(client)[0]['id']}")

    assert run_deal_alerts(client) == []


def test_deal_alerts_again_when_its_new_date_passes(client):
    deal = client.create_deal(expectedClose="2020-01-15")
    run_deal_alerts(client)
    client.patch(f"/deals/{deal['id']}", json={"expectedClose": "2020-02-15"})

    assert len(run_deal_alerts(client)) == 2


def test_mailbox_that_keeps_failing_alerts_once(mailbox):
    mailbox.set_columns(encrypted_password=b"from another key")
    mailbox.sync_items()

    assert [alert["alertType"] for alert in mailbox.sync_items()] == ["mailbox_attention"]


@pytest.mark.parametrize(
    ("outage_duration", "expected_count"), [(timedelta(), 0), (TRANSIENT_ERROR_ALERT_DELAY, 1)]
)
def test_unreachable_mailbox_alerts_only_after_a_delay(mailbox, outage_duration, expected_count):
    mailbox.set_columns(failing_since=get_current_time() - outage_duration)

    with patch("socket.create_connection", side_effect=ConnectionRefusedError):
        assert len(mailbox.sync_items()) == expected_count
