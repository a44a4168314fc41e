from tests.support.api_client import build_link, get_error, get_field_errors


def test_reverse_link_returns_the_existing_link(client):
    deal, contact = client.create_deal(), client.create_contact()
    link = client.create_link("deal", deal, "contact", contact)

    response = client.post("/links", json=build_link("contact", contact, "deal", deal))

    assert (response.status_code, response.json) == (200, link)


def test_records_can_be_linked_again_after_unlinking(client):
    deal, contact = client.create_deal(), client.create_contact()
    client.delete(f"/links/{client.create_link('deal', deal, 'contact', contact)['id']}")

    response = client.post("/links", json=build_link("deal", deal, "contact", contact))

    assert response.status_code == 201


def test_link_to_the_same_record_is_refused(client):
    deal = client.create_deal()

    response = client.post("/links", json=build_link("deal", deal, "deal", deal))

    assert get_field_errors(response) == {"toId": ["same_record"]}


def test_link_with_the_wrong_record_type_is_refused(client):
    link = build_link("deal", client.create_deal(), "project", client.create_contact())

    assert get_field_errors(client.post("/links", json=link)) == {"toId": ["not_found"]}


def test_link_to_a_deleted_record_returns_410(client):
    deal, contact = client.create_deal(), client.create_contact()
    client.delete(f"/deals/{deal['id']}")

    response = client.post("/links", json=build_link("deal", deal, "contact", contact))

    assert get_error(response) == (410, "record_deleted")
