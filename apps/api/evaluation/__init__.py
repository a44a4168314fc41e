"""Measures the language code on public data sets. docs/measurements.md has the figures."""
