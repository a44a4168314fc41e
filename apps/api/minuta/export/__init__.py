"""Writes an account's data to a ZIP archive. Like a route, it reads services and serializes."""
