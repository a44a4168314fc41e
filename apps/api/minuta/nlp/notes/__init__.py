"""Turns a transcript into a summary and next steps. docs/meeting-notes.md describes the method."""
