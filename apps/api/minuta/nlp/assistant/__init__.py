"""Turns a message to the assistant into proposed actions. understanding.py is the entry point."""
