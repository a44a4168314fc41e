import pytest

from dev.mail.messages import build_mail
from minuta.mail.domains import get_domain

DISCUSSION_LIST = {"list_post": "<mailto:team@lists.example>", "precedence": "list"}
SENDING_SERVICE = {"x_ses_outgoing": "2027.01.11"}
BULK = {"list_unsubscribe": "<https://news.example/leave>"}
REPLY = {"in_reply_to": "<question@minuta.example>"}
UNCERTAIN_HEADERS = [DISCUSSION_LIST, SENDING_SERVICE, BULK | REPLY]


def test_newsletter_from_a_contact_is_skipped(client, mailbox):
    client.create_contact(email="rui@alder.example")
    mailbox.deliver_mail(build_mail("rui@alder.example", **BULK))

    assert mailbox.sync_items() == []


@pytest.mark.parametrize("headers", UNCERTAIN_HEADERS)
def test_uncertain_mail_arrives_only_from_the_domain_of_a_contact(client, mailbox, headers):
    client.create_contact(email="rui@alder.example")
    for sender in ["eva@alder.example", "ana@rio.example"]:
        mailbox.deliver_mail(build_mail(sender, **headers))

    assert [item["sender"] for item in mailbox.sync_items()] == ["eva@alder.example"]


def test_uncertain_mail_from_a_public_provider_arrives_only_from_a_contact(client, mailbox):
    client.create_contact(email="rui@gmail.com")
    for sender in ["rui@gmail.com", "ana@gmail.com"]:
        mailbox.deliver_mail(build_mail(sender, **DISCUSSION_LIST))

    assert [item["sender"] for item in mailbox.sync_items()] == ["rui@gmail.com"]


def test_uncertain_mail_from_the_domain_of_a_company_arrives(client, mailbox):
    client.create_company(domain="alder.example")
    mailbox.deliver_mail(build_mail("eva@alder.example", **SENDING_SERVICE))

    assert len(mailbox.sync_items()) == 1


def test_mail_to_a_group_alias_of_the_own_domain_arrives(client, mailbox):
    list_post = f"<https://groups.example/post>, <mailto:sales@{get_domain(client.email)}>"
    mailbox.deliver_mail(build_mail(list_post=list_post, **BULK))

    assert len(mailbox.sync_items()) == 1


def test_reply_through_a_sending_service_arrives(mailbox):
    mailbox.deliver_mail(build_mail(**SENDING_SERVICE, **REPLY))

    assert len(mailbox.sync_items()) == 1
