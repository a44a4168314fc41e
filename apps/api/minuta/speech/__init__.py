"""Turns audio into text with speaker labels. Only workers import the model adapters."""
