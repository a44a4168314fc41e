"""Business rules and transactions. Every write goes through this package."""
