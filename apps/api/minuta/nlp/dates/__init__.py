"""Dates, times and durations in running text, for the assistant and for next steps."""
