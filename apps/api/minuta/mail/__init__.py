"""Mail protocols and parsing. Imports neither Flask nor the database."""
