"""The server's clock."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the UTC time in whole milliseconds.

    JavaScript dates have no microseconds. With them, a client that repeats a record's updatedAt
    would appear to have edited the record before it existed.
    """
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)
