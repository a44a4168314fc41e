"""Parsers for field values as people type them. They import neither Flask nor the database."""
