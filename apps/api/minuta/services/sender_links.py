"""The open projects and deals that the senders of a batch of messages are connected to."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Executable, func, select, union_all
from sqlalchemy.dialects.postgresql import distinct_on

from minuta.extensions import db
from minuta.mail.domains import list_organization_domains
from minuta.mail.linking import LinkCandidate, LinkReason
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.deal import IS_OPEN_DEAL, Deal
from minuta.models.inbox_item import InboxItem
from minuta.models.link import Link
from minuta.models.project import IS_OPEN_PROJECT, Project

CONTACT_DOMAIN = func.split_part(Contact.email, "@", 2)
CONFIDENCE_BY_REASON = {
    LinkReason.EARLIER_CHOICE: 0.82,
    LinkReason.SENDER_CONTACT: 0.8,
    LinkReason.SENDER_COMPANY: 0.75,
    LinkReason.COMPANY_DOMAIN: 0.7,
}


class SenderIndex:
    """Loads what is known about sender_addresses with a fixed number of queries."""

    def __init__(self, owner_id: UUID, own_address: str, sender_addresses: Collection[str]) -> None:
        self._domains_by_address = {
            address: list_organization_domains(address, own_address) for address in sender_addresses
        }
        domains = {domain for domains in self._domains_by_address.values() for domain in domains}
        is_sender = (Contact.owner_id == owner_id) & Contact.email.in_(sender_addresses)
        self._contacts_by_address = _group_ids(select(Contact.email, Contact.id).where(is_sender))
        self._companies_by_address = _group_ids(
            select(Contact.email, Contact.company_id).where(is_sender)
        )
        self._companies_by_domain = _load_companies_by_domain(owner_id, domains)
        self._choices_by_address = _load_latest_choices(owner_id, sender_addresses)
        self._open_records_by_company = _load_open_records_by_company(owner_id)
        self._open_record_ids = _collect_ids(self._open_records_by_company)
        sender_record_ids = _collect_ids(
            self._contacts_by_address, self._companies_by_address, self._companies_by_domain
        )
        self._linked_records = _load_linked_records(owner_id, sender_record_ids)

    def list_candidates(self, address: str) -> Iterator[LinkCandidate]:
        domain_company_ids = {
            company_id
            for domain in self._domains_by_address[address]
            for company_id in self._companies_by_domain[domain]
        }
        record_ids_by_reason = {
            LinkReason.EARLIER_CHOICE: self._choices_by_address[address],
            LinkReason.SENDER_CONTACT: self._list_related_ids(self._contacts_by_address[address]),
            LinkReason.SENDER_COMPANY: self._list_related_ids(self._companies_by_address[address]),
            LinkReason.COMPANY_DOMAIN: self._list_related_ids(domain_company_ids),
        }
        for reason, record_ids in record_ids_by_reason.items():
            for record_id in record_ids & self._open_record_ids:
                yield LinkCandidate(record_id, reason, CONFIDENCE_BY_REASON[reason])

    def _list_related_ids(self, record_ids: set[UUID]) -> set[UUID]:
        return {
            related_id
            for record_id in record_ids
            for related_id in self._linked_records[record_id]
            | self._open_records_by_company[record_id]
        }


def _load_companies_by_domain(owner_id: UUID, domains: set[str]) -> dict[str, set[UUID]]:
    """A company has its own domain and those of its contacts' addresses."""
    companies = select(Company.domain, Company.id).where(
        Company.owner_id == owner_id, Company.domain.in_(domains)
    )
    contacts = select(CONTACT_DOMAIN, Contact.company_id).where(
        Contact.owner_id == owner_id, CONTACT_DOMAIN.in_(domains)
    )
    return _group_ids(companies.union(contacts))


def _load_latest_choices(owner_id: UUID, addresses: Collection[str]) -> dict[str, set[UUID]]:
    edit_time = InboxItem.field_edit_times["is_link_confirmed"].as_string()
    chosen_at = func.coalesce(edit_time.cast(DateTime(timezone=True)), InboxItem.created_at)
    return _group_ids(
        select(InboxItem.sender_address, func.coalesce(InboxItem.project_id, InboxItem.deal_id))
        .where(InboxItem.owner_id == owner_id, InboxItem.is_link_confirmed)
        .where(InboxItem.sender_address.in_(addresses))
        .ext(distinct_on(InboxItem.sender_address))
        .order_by(InboxItem.sender_address, chosen_at.desc())
    )


def _load_open_records_by_company(owner_id: UUID) -> dict[UUID | None, set[UUID]]:
    projects = select(Project.company_id, Project.id).where(
        Project.owner_id == owner_id, IS_OPEN_PROJECT
    )
    deals = select(Deal.company_id, Deal.id).where(Deal.owner_id == owner_id, IS_OPEN_DEAL)
    return _group_ids(union_all(projects, deals))


def _load_linked_records(owner_id: UUID, record_ids: set[UUID]) -> dict[UUID, set[UUID]]:
    is_owned = Link.owner_id == owner_id
    outgoing_links = select(Link.from_id, Link.to_id).where(is_owned, Link.from_id.in_(record_ids))
    incoming_links = select(Link.to_id, Link.from_id).where(is_owned, Link.to_id.in_(record_ids))
    return _group_ids(union_all(outgoing_links, incoming_links))


def _group_ids(query: Executable) -> dict[Any, set[UUID]]:
    """Group the non-null ids in the second column of query by its first. Any key can be read."""
    ids_by_key = defaultdict(set)
    for key, record_id in db.session.execute(query):
        if record_id:
            ids_by_key[key].add(record_id)
    return ids_by_key


def _collect_ids(*groupings: dict[Any, set[UUID]]) -> set[UUID]:
    return {record_id for grouping in groupings for ids in grouping.values() for record_id in ids}
