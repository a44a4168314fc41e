"""Previews and imports the contacts of a file."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from minuta.contact_files.duplicates import (
    Duplicate,
    KnownContact,
    build_name_key,
    separate_duplicates,
)
from minuta.contact_files.reader import read_contact_file
from minuta.contact_files.types import ContactFile, ImportedContact, RowError
from minuta.errors import FieldError
from minuta.extensions import db
from minuta.models.activity import Activity, ActivityVerb
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.user import User
from minuta.parsing.errors import ParseError
from minuta.services.companies import create_company
from minuta.services.contacts import create_contact
from minuta.services.transactions import WriteTransaction, begin_write


@dataclass(frozen=True)
class ImportPlan:
    contacts: list[ImportedContact]
    new_company_names: list[str]
    duplicates: list[Duplicate]
    row_errors: list[RowError]

    @property
    def duplicate_count(self) -> int:
        return len(self.duplicates)


def import_contacts(owner: User, content: bytes, *, is_dry_run: bool) -> ImportPlan:
    # Parsing can take seconds, during which the connection belongs in the pool.
    db.session.commit()
    try:
        contact_file = read_contact_file(content, owner.locale, owner.region)
    except ParseError as error:
        raise FieldError("file", error.code, error.detail) from error
    if is_dry_run:
        return _plan_import(owner.id, contact_file)
    with begin_write(owner.id) as transaction:
        # Planning under the lock makes a concurrent import see this one's contacts as duplicates.
        plan = _plan_import(owner.id, contact_file)
        if plan.contacts:
            _create_records(transaction, plan)
    return plan


def _plan_import(owner_id: UUID, contact_file: ContactFile) -> ImportPlan:
    query = select(Contact.full_name, Contact.email, Contact.phone).filter_by(owner_id=owner_id)
    account_contacts = (KnownContact(*row) for row in db.session.execute(query))
    contacts, duplicates = separate_duplicates(contact_file.contacts, account_contacts)

    companies = _load_companies_by_key(owner_id)
    new_company_names: dict[str, str] = {}
    for name in filter(None, (contact.company_name for contact in contacts)):
        if (key := build_name_key(name)) not in companies:
            new_company_names.setdefault(key, name)
    return ImportPlan(contacts, [*new_company_names.values()], duplicates, contact_file.row_errors)


def _create_records(transaction: WriteTransaction, plan: ImportPlan) -> None:
    for name in plan.new_company_names:
        create_company(transaction, {"name": name})
    companies = _load_companies_by_key(transaction.owner.id)
    contacts = [_create_contact(transaction, contact, companies) for contact in plan.contacts]
    transaction.replace_activities(
        Activity(
            entity_type=Contact.record_type,
            entity_id=contacts[0].id,
            verb=ActivityVerb.CREATED,
            title=contacts[0].full_name,
            record_count=len(contacts),
            at=transaction.now,
        )
    )


def _create_contact(
    transaction: WriteTransaction, contact: ImportedContact, companies: dict[str, Company]
) -> Contact:
    company_name = contact.company_name
    fields = {
        "full_name": contact.full_name,
        "email": contact.email,
        "phone": contact.phone,
        "company_id": companies[build_name_key(company_name)].id if company_name else None,
        "notes": contact.notes,
    }
    return create_contact(transaction, fields)


def _load_companies_by_key(owner_id: UUID) -> dict[str, Company]:
    """Return the owner's companies by name key. The oldest wins when several share a name."""
    query = select(Company).filter_by(owner_id=owner_id).order_by(Company.created_at.desc())
    return {build_name_key(company.name): company for company in db.session.scalars(query)}
