"""Understanding of Portuguese, English and Spanish text. Imports neither Flask nor the database."""
