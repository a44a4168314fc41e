"""Loads the few records whose names occur in a message to the assistant."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, not_, select

from minuta.extensions import db
from minuta.models.base import SyncedRecord
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.deal import IS_OPEN_DEAL, Deal
from minuta.models.project import IS_OPEN_PROJECT, Project
from minuta.models.search import SEARCH_COLUMNS
from minuta.nlp.assistant.names import list_distinctive_words
from minuta.nlp.assistant.types import KnownRecords, NamedRecord
from minuta.nlp.text import fold_text


def load_mentioned_records(owner_id: UUID, text: str) -> KnownRecords:
    """Return the records that text could name. Projects and deals also match by their company."""
    companies = _load_records(
        select(Company.id, Company.name).where(
            Company.owner_id == owner_id, _match_name(Company, text)
        )
    )
    company_ids = [company.id for company in companies]
    projects = (
        _select_names(Project, owner_id)
        .add_columns(not_(IS_OPEN_PROJECT).label("is_closed"))
        .where(_match_name(Project, text) | Project.company_id.in_(company_ids))
    )
    deals = (
        _select_names(Deal, owner_id)
        .add_columns(not_(IS_OPEN_DEAL).label("is_closed"))
        .where(_match_name(Deal, text) | Deal.company_id.in_(company_ids))
    )
    contacts = (
        _select_names(Contact, owner_id)
        .add_columns(Contact.email)
        .where(_match_name(Contact, text))
    )
    return KnownRecords(
        _load_records(projects), _load_records(deals), companies, _load_records(contacts)
    )


def _select_names(
    model: type[Project | Deal | Contact], owner_id: UUID
) -> Select[*tuple[Any, ...]]:
    name = SEARCH_COLUMNS[model].display_title
    return (
        select(model.id, name.label("name"), Company.name.label("company_name"))
        .outerjoin(Company, model.company_id == Company.id)
        .where(model.owner_id == owner_id)
    )


def _match_name(model: type[SyncedRecord], text: str) -> ColumnElement[bool]:
    folded_name = SEARCH_COLUMNS[model].title
    # A name such as "Annual renewal" has no distinctive word, and matches only as a whole.
    has_whole_name = func.strpos(fold_text(text), folded_name) > 0
    words = sorted(set(list_distinctive_words(text)))
    if not words:
        return has_whole_name
    # The words hold only letters and digits, so they need no escaping.
    return has_whole_name | folded_name.regexp_match(rf"\m({'|'.join(words)})\M")


def _load_records(query: Select[*tuple[Any, ...]]) -> list[NamedRecord]:
    return [NamedRecord(**row) for row in db.session.execute(query).mappings()]
