"""The API and workers of Minuta."""
