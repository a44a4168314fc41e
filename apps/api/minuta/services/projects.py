"""Writes to projects."""

from minuta.models.project import Project
from minuta.services.records import Fields, create_record, update_record
from minuta.services.transactions import WriteTransaction


def create_project(transaction: WriteTransaction, fields: Fields) -> Project:
    return create_record(transaction, Project, fields)


def update_project(transaction: WriteTransaction, project: Project, fields: Fields) -> Project:
    return update_record(transaction, project, fields)
