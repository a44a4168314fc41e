"""A stand-in API for app work without PostgreSQL or Redis. Its data ends with the process."""
