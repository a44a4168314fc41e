"""Stand-ins for the speech models."""
