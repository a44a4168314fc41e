"""Create the extensions and the function that search uses."""

from alembic import op

revision = "0000"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    # Unlike unaccent, Unicode decomposition is immutable and the app can repeat it exactly.
    # Phone keyboards type U+2018 and U+2019 for an apostrophe.
    op.execute(
        r"""
        CREATE FUNCTION fold_text(source text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(translate(
            regexp_replace(normalize(source, NFD), '[\u0300-\u036f]', '', 'g'),
            E'\u2018\u2019',
            $$''$$
        ))
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION fold_text")
    op.execute("DROP EXTENSION btree_gin")
    op.execute("DROP EXTENSION pg_trgm")
