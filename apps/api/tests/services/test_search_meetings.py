import pytest

from tests.support.reviews import LINE_DURATION_MS, create_ready_meeting
from tests.support.search import list_hits

DECISION = "We decided to move the warehouse to Setúbal."
LINES = [(1, "Good morning."), (2, "The R&D orçamento for Q3 is fixed."), (1, "Which orçamento?")]


def correct_line(client, meeting, index, text):
    response = client.patch(f"/meetings/{meeting['id']}/segments/{index}", json={"text": text})
    assert response.status_code == 200, response.json


@pytest.mark.parametrize("query", ["orcamento", "fixed orcam", "q3", "r&d", "ÇA"])
def test_transcript_hit_is_the_first_matching_line(app, client, query):
    meeting = create_ready_meeting(app, client, LINES, title="Budget")

    assert list_hits(client, query) == [
        {
            "id": meeting["id"],
            "title": "Budget",
            "snippet": LINES[1][1],
            "startMs": LINE_DURATION_MS,
        }
    ]


def test_hit_in_the_first_line_starts_at_zero(app, client):
    create_ready_meeting(app, client, LINES)

    assert list_hits(client, "morning")[0]["startMs"] == 0


def test_meeting_that_matches_in_several_sources_has_one_hit(app, client):
    create_ready_meeting(app, client, [(1, DECISION)], notes="Visit the warehouse")

    assert [hit["snippet"] for hit in list_hits(client, "warehouse")] == ["Visit the warehouse"]


def test_title_match_precedes_a_more_recent_transcript_match(app, client):
    client.create_meeting(title="Warehouse tour", updatedAt="2026-01-01T09:00:00Z")
    create_ready_meeting(app, client, [(1, DECISION)], title="Budget")

    assert [hit["title"] for hit in list_hits(client, "warehouse")] == ["Warehouse tour", "Budget"]


def test_search_follows_a_corrected_line(app, client):
    meeting = create_ready_meeting(app, client, LINES)

    correct_line(client, meeting, 0, "Good evening.")

    assert (len(list_hits(client, "morning")), len(list_hits(client, "evening"))) == (0, 1)


def test_word_that_is_only_in_the_summary_is_found(app, client):
    meeting = create_ready_meeting(app, client, [(1, DECISION)])
    correct_line(client, meeting, 0, "We decided to move the depot to Setúbal.")

    hits = list_hits(client, "warehouse")

    assert [(hit["id"], "startMs" in hit) for hit in hits] == [(meeting["id"], False)]


def test_review_of_a_deleted_meeting_is_not_found(app, client):
    meeting = create_ready_meeting(app, client, [(1, DECISION)])

    client.delete(f"/meetings/{meeting['id']}")

    assert list_hits(client, "warehouse") == []


def test_review_of_another_user_is_not_found(app, client, other_client):
    create_ready_meeting(app, other_client, [(1, DECISION)])

    assert list_hits(client, "warehouse") == []
