"""Selects the messages that belong in the inbox."""

from collections.abc import Iterable

from sqlalchemy import select

from minuta.extensions import db
from minuta.mail.categories import MailCategory
from minuta.mail.domains import get_domain, is_public_provider
from minuta.mail.messages import ParsedMessage
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.mailbox import Mailbox
from minuta.services.sender_links import CONTACT_DOMAIN


class MailFilter:
    """Keeps personal mail, and uncertain mail whose sender or list the account knows."""

    def __init__(self, mailbox: Mailbox, messages: Iterable[ParsedMessage]) -> None:
        addresses = {
            address
            for message in messages
            if message.category is MailCategory.UNCERTAIN
            for address in _list_source_addresses(message)
        }
        self._known_addresses = _select_known_addresses(mailbox, addresses)

    def is_important(self, message: ParsedMessage) -> bool:
        if message.category is MailCategory.UNCERTAIN:
            return not self._known_addresses.isdisjoint(_list_source_addresses(message))
        return message.category is MailCategory.PERSONAL


def _list_source_addresses(message: ParsedMessage) -> list[str]:
    return [address for address in (message.sender_address, message.list_address) if address]


def _select_known_addresses(mailbox: Mailbox, addresses: set[str]) -> set[str]:
    """Return those of addresses that belong to a contact or to a known organization."""
    query = select(Contact.email).filter_by(owner_id=mailbox.owner_id)
    contact_addresses = set(db.session.scalars(query.where(Contact.email.in_(addresses))))
    known_domains = _select_known_domains(mailbox, set(map(get_domain, addresses)))
    return {
        address
        for address in addresses
        if address in contact_addresses or get_domain(address) in known_domains
    }


def _select_known_domains(mailbox: Mailbox, domains: set[str]) -> set[str]:
    """Return those of domains that mailbox, a company or a contact has, except public providers."""
    contacts = select(CONTACT_DOMAIN).where(
        Contact.owner_id == mailbox.owner_id, CONTACT_DOMAIN.in_(domains)
    )
    companies = select(Company.domain).where(
        Company.owner_id == mailbox.owner_id, Company.domain.in_(domains)
    )
    account_domains = {get_domain(mailbox.email), *db.session.scalars(contacts.union(companies))}
    return {domain for domain in domains & account_domains if not is_public_provider(domain)}
