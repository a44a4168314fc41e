"""Celery tasks: thin calls into services."""
