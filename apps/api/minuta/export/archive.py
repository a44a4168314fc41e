"""Builds the archive on disk from batches of records, so memory does not grow with the account.

Records pass through the API's response schemas, which hold no secret.
"""

import json
from collections.abc import Iterator
from io import TextIOWrapper
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import select
from sqlalchemy.orm import undefer

from minuta.export.meeting_documents import build_document, build_file_name
from minuta.export.tables import Row, write_csv, write_json
from minuta.extensions import db
from minuta.models.base import RecordType, SyncedRecord
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.meeting import Meeting
from minuta.models.user import User
from minuta.schemas.inbox import InboxItemDetailSchema
from minuta.schemas.reviews import TranscriptSchema
from minuta.schemas.sync import RECORD_SCHEMAS
from minuta.schemas.users import UserSchema
from minuta.services.lookup import RecordT, get_synced_models
from minuta.services.reviews import get_review

BATCH_SIZE = 200
# The change feed leaves out the body of an e-mail.
EXPORT_SCHEMAS = {**RECORD_SCHEMAS, RecordType.INBOX_ITEM: InboxItemDetailSchema()}


def write_archive(file: IO[bytes], owner: User) -> None:
    # One snapshot keeps the files consistent with each other while the user goes on editing.
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("json/account.json", json.dumps(UserSchema().dump(owner)))
        for model in get_synced_models().values():
            with _open_member(archive, f"json/{model.__tablename__}.json") as member:
                write_json(member, _dump_records(owner.id, model))
            _write_csv_member(archive, owner.id, model)
        with _open_member(archive, "json/transcripts.json") as member:
            write_json(member, _dump_transcripts(owner.id))
        for meeting in _stream_records(owner.id, Meeting):
            document = build_document(meeting, get_review(owner.id, meeting.id), owner)
            archive.writestr(f"meetings/{build_file_name(meeting, owner)}", document)


def _write_csv_member(archive: ZipFile, owner_id: UUID, model: type[SyncedRecord]) -> None:
    schema = EXPORT_SCHEMAS[model.record_type]
    column_names = [field.data_key or name for name, field in schema.dump_fields.items()]
    rows = _dump_records(owner_id, model)
    if model is Contact:
        # An import matches companies by name.
        column_names.insert(column_names.index("companyId"), "companyName")
        rows = _dump_contacts_with_company(owner_id)
    # Excel reads UTF-8 only after a byte order mark.
    with _open_member(archive, f"csv/{model.__tablename__}.csv", "utf-8-sig") as member:
        write_csv(member, column_names, rows)


def _open_member(archive: ZipFile, name: str, encoding: str = "utf-8") -> IO[str]:
    return TextIOWrapper(archive.open(name, "w"), encoding, newline="")


def _stream_records(owner_id: UUID, model: type[RecordT]) -> Iterator[RecordT]:
    query = select(model).filter_by(owner_id=owner_id).options(undefer("*")).order_by(model.version)
    yield from db.session.scalars(query.execution_options(yield_per=BATCH_SIZE))


def _dump_records(owner_id: UUID, model: type[SyncedRecord]) -> Iterator[Row]:
    return map(EXPORT_SCHEMAS[model.record_type].dump, _stream_records(owner_id, model))


def _dump_contacts_with_company(owner_id: UUID) -> Iterator[Row]:
    query = (
        select(Contact, Company.name)
        .outerjoin(Company, Company.id == Contact.company_id)
        .where(Contact.owner_id == owner_id)
        .order_by(Contact.version)
    )
    for contact, company_name in db.session.execute(query.execution_options(yield_per=BATCH_SIZE)):
        yield {**EXPORT_SCHEMAS[RecordType.CONTACT].dump(contact), "companyName": company_name}


def _dump_transcripts(owner_id: UUID) -> Iterator[Row]:
    for meeting in _stream_records(owner_id, Meeting):
        if transcript := get_review(owner_id, meeting.id).transcript:
            yield {"meetingId": str(meeting.id), **TranscriptSchema().dump(transcript)}
