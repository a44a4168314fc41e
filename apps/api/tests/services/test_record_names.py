from tests.support.assistant import create_draft


def test_contact_is_found_without_accents(client):
    contact = client.create_contact(fullName="João Muñoz")

    assert create_draft(client, "remind me to call joao")["payload"]["contactId"] == contact["id"]


def test_deal_is_found_by_its_company(client):
    company = client.create_company(name="Vega Energia")
    deal = client.create_deal(name="Licences", companyId=company["id"])

    assert create_draft(client, "we won the Vega deal")["payload"]["dealId"] == deal["id"]


def test_name_of_generic_words_is_found_as_a_whole(client):
    project = client.create_project(name="Annual report")

    draft = create_draft(client, "remind me to proofread the annual report")

    assert draft["payload"]["projectId"] == project["id"]


def test_record_of_another_user_is_not_found(client, other_client):
    other_client.create_contact(fullName="Rui Costa", email="rui@cedar.example")

    assert create_draft(client, "email Rui saying hello")["payload"]["to"] == ["Rui"]
