"""Reads contacts from vCard and CSV files. This package uses neither Flask nor the database."""
