import pytest

from dev.mail.messages import build_mail


def create_company_deal(client, domain="alder.example", **fields):
    return client.create_deal(companyId=client.create_company(domain=domain)["id"], **fields)


def choose_deal(client, item, deal):
    client.patch(f"/inbox/{item['id']}", json={"linkedType": "deal", "linkedId": deal["id"]})


def get_link(item):
    return item["linkedId"], item["linkReason"]


@pytest.mark.parametrize("sender", ["ana@alder.example", "ana@mail.alder.example"])
def test_company_domain_links_its_only_open_deal(client, mailbox, sender):
    deal = create_company_deal(client)
    client.create_deal(name="Last year", companyId=deal["companyId"], stage="won")

    assert get_link(mailbox.receive_item(build_mail(sender))) == (deal["id"], "company_domain")


def test_senders_company_links_its_deal(client, mailbox):
    deal = create_company_deal(client, domain=None)
    client.create_contact(email="rui@alder.example", companyId=deal["companyId"])

    assert get_link(mailbox.receive_item(build_mail())) == (deal["id"], "sender_company")


def test_senders_own_link_outweighs_the_company(client, mailbox):
    company_id = create_company_deal(client)["companyId"]
    contact = client.create_contact(email="rui@alder.example", companyId=company_id)
    project = client.create_project()
    client.create_link("project", project, "contact", contact)

    assert get_link(mailbox.receive_item(build_mail())) == (project["id"], "sender_contact")


@pytest.mark.parametrize("domain", ["gmail.com", "yahoo.com.br", "sapo.pt", "minuta.example"])
def test_public_or_own_domain_links_nothing(client, mailbox, domain):
    deal = create_company_deal(client, domain=None)
    client.create_contact(email=f"contact@{domain}", companyId=deal["companyId"])

    assert mailbox.receive_item(build_mail(f"stranger@{domain}"))["linkedId"] is None


def test_two_equally_likely_deals_are_only_candidates(client, mailbox):
    deal = create_company_deal(client)
    other_deal = client.create_deal(name="Support add-on", companyId=deal["companyId"])

    item = mailbox.receive_item(build_mail())

    assert (item["linkedId"], item["linkConfidence"]) == (None, 0.35)
    assert set(item["linkCandidateIds"]) == {deal["id"], other_deal["id"]}


def test_name_decides_between_a_companys_deals(client, mailbox):
    company_id = create_company_deal(client)["companyId"]
    deal = client.create_deal(name="Expansão Norte", companyId=company_id)

    item = mailbox.receive_item(build_mail(body="Sobre a expansao norte: aprovada."))

    assert get_link(item) == (deal["id"], "name_in_body")


def test_longest_name_wins(client, mailbox):
    client.create_deal(name="Alder renewal")
    deal = client.create_deal(name="Alder renewal 2028")

    assert mailbox.receive_item(build_mail(subject="Alder renewal 2028"))["linkedId"] == deal["id"]


def test_single_word_name_in_the_body_is_not_enough(client, mailbox):
    client.create_project(name="Website")

    assert mailbox.receive_item(build_mail(body="I saw your website."))["linkedId"] is None


def test_reply_in_the_same_batch_follows_its_thread(client, mailbox):
    deal = client.create_deal(name="Alder renewal")
    mailbox.deliver_mail(build_mail(subject="Alder renewal", message_id="<1@alder.example>"))

    item = mailbox.receive_item(build_mail("ana@rio.example", in_reply_to="<1@alder.example>"))

    assert get_link(item) == (deal["id"], "thread")


def test_choice_for_a_thread_outweighs_name_and_domain(client, mailbox):
    create_company_deal(client, name="Alder renewal")
    deal = client.create_deal(name="Fleet tracking pilot")
    first_item = mailbox.receive_item(build_mail("ana@rio.example", message_id="<1@rio.example>"))
    choose_deal(client, first_item, deal)

    item = mailbox.receive_item(build_mail(subject="Alder renewal", references="<1@rio.example>"))

    assert get_link(item) == (deal["id"], "thread")


def test_latest_choice_for_a_sender_is_reused(client, mailbox):
    mailbox.deliver_mail(build_mail(), build_mail())
    older_item, newer_item = mailbox.sync_items()
    choose_deal(client, newer_item, client.create_deal())
    deal = client.create_deal(name="Support add-on")
    choose_deal(client, older_item, deal)

    assert get_link(mailbox.receive_item(build_mail())) == (deal["id"], "earlier_choice")


def test_another_users_records_are_not_candidates(other_client, mailbox):
    create_company_deal(other_client, name="Alder renewal")

    assert mailbox.receive_item(build_mail(subject="Alder renewal"))["linkCandidateIds"] == []


def test_another_users_link_between_the_same_ids_is_ignored(client, other_client, mailbox):
    records = [client.create_contact(email="rui@alder.example"), client.create_deal()]
    first_task, second_task = (other_client.create_task(id=record["id"]) for record in records)
    other_client.create_link("task", first_task, "task", second_task)

    assert mailbox.receive_item(build_mail())["linkCandidateIds"] == []
