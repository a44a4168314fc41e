from dev.mail.messages import build_mail
from tests.support.api_client import get_field_errors


def create_item(client, **fields):
    return client.create_record("/inbox", sender="Rui Costa", subject="Terms", **fields)


def patch_item(client, item, **fields):
    return client.patch(f"/inbox/{item['id']}", json=fields)


def get_link(item):
    return item["linkedType"], item["linkedId"], item["linkReason"], item["isLinkConfirmed"]


def test_only_the_detail_route_has_the_body(client):
    item = create_item(client, body="Full text")

    assert client.get(f"/inbox/{item['id']}").json["body"] == "Full text"
    assert "Full text" not in client.get("/sync").text + client.get("/inbox").text


def test_item_is_marked_read_and_archived(client):
    item = patch_item(client, create_item(client), read=True, archived=True).json

    assert (item["read"], item["archived"]) == (True, True)


def test_link_below_the_threshold_is_not_stored(client):
    link = {"linkedType": "deal", "linkedId": client.create_deal()["id"]}

    assert create_item(client, **link, linkConfidence=0.69)["linkedId"] is None


def test_accepted_link_keeps_its_reason(client, mailbox):
    deal = client.create_deal(name="Alder renewal")
    item = mailbox.receive_item(build_mail(subject="Alder renewal"))

    response = patch_item(client, item, linkedType="deal", linkedId=deal["id"])

    assert get_link(response.json) == ("deal", deal["id"], "name_in_subject", True)


def test_changed_link_is_the_users_choice(client):
    item = create_item(client, linkedType="deal", linkedId=client.create_deal()["id"])
    project = client.create_project()

    response = patch_item(client, item, linkedType="project", linkedId=project["id"])

    assert get_link(response.json) == ("project", project["id"], "user_choice", True)


def test_link_is_removed(client):
    item = create_item(client, linkedType="deal", linkedId=client.create_deal()["id"])

    response = patch_item(client, item, linkedType=None, linkedId=None)

    assert get_link(response.json) == (None, None, None, True)


def test_older_link_edit_loses_as_a_whole(client):
    item = create_item(client, updatedAt="2026-01-01T09:00:00Z")
    deal = client.create_deal()
    patch_item(client, item, linkedType="deal", linkedId=deal["id"])
    older_link = {"linkedType": "project", "linkedId": client.create_project()["id"]}

    response = patch_item(client, item, **older_link, updatedAt="2026-01-01T10:00:00Z")

    assert get_link(response.json) == ("deal", deal["id"], "user_choice", True)


def test_deleting_the_deal_clears_the_link_in_the_feed(client):
    deal = client.create_deal()
    create_item(client, linkedType="deal", linkedId=deal["id"])
    cursor = client.get_cursor()

    client.delete(f"/deals/{deal['id']}")

    [change] = [change for change in client.list_changes(cursor) if change["type"] == "inbox_item"]
    assert get_link(change["record"]) == (None, None, None, False)


def test_queued_link_to_a_deleted_deal_is_dropped(client):
    deal = client.create_deal()
    client.delete(f"/deals/{deal['id']}")

    response = patch_item(client, create_item(client), linkedType="deal", linkedId=deal["id"])

    assert get_link(response.json) == (None, None, None, False)


def test_link_without_a_type_is_refused(client):
    response = patch_item(client, create_item(client), linkedId=client.create_deal()["id"])

    assert get_field_errors(response) == {"linkedType": ["required"]}
