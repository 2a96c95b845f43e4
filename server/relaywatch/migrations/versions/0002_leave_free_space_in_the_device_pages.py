"""Leave free space in the pages of `devices`.

A batch of reports updates most rows of a page at once. With room for their new versions, the updates are heap-only:
they change no index and the table does not grow. Existing rows move to such pages as they are updated.
"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("ALTER TABLE devices SET (fillfactor = 30)")


def downgrade() -> None:
    op.execute("ALTER TABLE devices RESET (fillfactor)")
