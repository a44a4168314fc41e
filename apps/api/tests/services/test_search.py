import pytest

from minuta.schemas.search import MAX_QUERY_LENGTH
from minuta.services.search import MAX_HITS_PER_GROUP
from tests.support.api_client import get_field_errors
from tests.support.search import list_groups, list_hits, list_titles


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("joao", "Call João"),
        ("reuniao", "Preparar a REUNIÃO"),
        ("munoz", "Visit Muñoz"),
        ("JOÃO", "Call Joao"),
        ("joão", "Call Joa\u0303o"),
        ("contr", "Review the contract"),
        ("tract", "Review the contract"),
        ("100%", "Reach 100% coverage"),
        ("a & b", "Compare A & B"),
        ("it's", "Check that it’s signed"),
        ("it’s", "Check that it's signed"),
        ("Will", "Call Will"),
        ("IT", "Ask IT"),
        ("c:\\", "Clean up C:\\Reports"),
        (" contract\treview ", "Review the contract"),
    ],
)
def test_query_matches_title(client, query, title):
    client.create_task(title=title)

    assert list_titles(client, query) == [title]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("100%", "Order 1000 labels"),
        ("a_b", "Order a-b cables"),
        ("review budget", "Review the contract"),
        ("", "Review the contract"),
        ("  ", "Review the contract"),
    ],
)
def test_query_does_not_match_title(client, query, title):
    client.create_task(title=title)

    assert list_groups(client, query) == []


@pytest.mark.parametrize(
    ("record_type", "fields", "query"),
    [
        ("project", {"name": "Depot rollout"}, "depot"),
        ("project", {"notes": "Scanners"}, "scanner"),
        ("task", {"notes": "Scanners"}, "scanner"),
        ("deal", {"name": "Alder renewal"}, "renewal"),
        ("deal", {"notes": "Scanners"}, "scanner"),
        ("company", {"name": "Alder Foods"}, "foods"),
        ("company", {"domain": "alder.example"}, "der.exam"),
        ("company", {"notes": "Scanners"}, "scanner"),
        ("contact", {"fullName": "Lucía Prado"}, "lucia"),
        ("contact", {"email": "rui@alder.example"}, "i@alder"),
        ("contact", {"phone": "+351912345678"}, "912 345 678"),
        ("contact", {"notes": "Scanners"}, "scanner"),
        ("meeting", {"title": "Pricing call"}, "pricing"),
        ("meeting", {"location": "Setúbal"}, "setubal"),
        ("meeting", {"notes": "Scanners"}, "scanner"),
    ],
)
def test_field_is_searchable(client, record_type, fields, query):
    getattr(client, f"create_{record_type}")(**fields)

    assert [group["type"] for group in list_groups(client, query)] == [record_type]


@pytest.mark.parametrize("query", ["lucia", "delivery", "northern"])
def test_inbox_item_is_searchable(client, query):
    client.create_record(
        "/inbox", sender="Lucía Prado", subject="Delivery", body="Do you cover the northern depots?"
    )

    assert [group["type"] for group in list_groups(client, query)] == ["inbox_item"]


def test_terms_may_occur_in_different_fields(client):
    task = client.create_task(title="Review the contract", notes="Check clause 9")

    assert list_hits(client, "clause contract") == [
        {"id": task["id"], "title": "Review the contract", "snippet": "Check clause 9"}
    ]


def test_hits_are_grouped_by_type(client):
    client.create_deal(name="Alder renewal")
    client.create_task(title="Call Alder")
    client.create_task(title="Visit Alder")

    groups = list_groups(client, "alder")

    assert [(group["type"], len(group["items"])) for group in groups] == [("task", 2), ("deal", 1)]


def test_title_match_precedes_more_recent_notes_matches(client):
    client.create_task(title="Call Alder", updatedAt="2026-01-01T09:00:00Z")
    for _ in range(MAX_HITS_PER_GROUP + 1):
        client.create_task(notes="For Alder")

    assert list_titles(client, "alder")[0] == "Call Alder"


def test_recently_changed_record_comes_first(client):
    client.create_task(title="Call Alder", updatedAt="2026-01-01T09:00:00Z")
    client.create_task(title="Visit Alder", updatedAt="2026-01-02T09:00:00Z")

    assert list_titles(client, "alder") == ["Visit Alder", "Call Alder"]


@pytest.mark.parametrize(
    ("task_count", "has_more"), [(MAX_HITS_PER_GROUP, False), (MAX_HITS_PER_GROUP + 1, True)]
)
def test_group_reports_matches_beyond_its_limit(client, task_count, has_more):
    for _ in range(task_count):
        client.create_task(title="Call Alder")

    [group] = list_groups(client, "alder")

    assert (len(group["items"]), group["hasMore"]) == (MAX_HITS_PER_GROUP, has_more)


def test_search_follows_an_edit(client):
    task = client.create_task(title="Call Alder")

    client.patch(f"/tasks/{task['id']}", json={"title": "Call Rio"})

    assert (list_titles(client, "alder"), list_titles(client, "rio")) == ([], ["Call Rio"])


def test_deleted_record_is_not_found(client):
    task = client.create_task(title="Call Alder")

    client.delete(f"/tasks/{task['id']}")

    assert list_groups(client, "alder") == []


def test_record_of_another_user_is_not_found(client, other_client):
    other_client.create_task(title="Call Alder")

    assert list_groups(client, "alder") == []


@pytest.mark.parametrize(
    ("parameters", "expected_code"),
    [
        ({}, "required"),
        ({"q": "a" * (MAX_QUERY_LENGTH + 1)}, "too_long"),
        ({"q": "a\0"}, "invalid"),
    ],
)
def test_invalid_query_is_refused(client, parameters, expected_code):
    response = client.get("/search", query_string=parameters)

    assert get_field_errors(response) == {"q": [expected_code]}
