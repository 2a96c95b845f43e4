from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from relaywatch.database import db


def test_migrations_build_the_schema_of_the_models(app):
    options = {"include_name": lambda name, *_: not (name or "").startswith("kombu_")}
    context = MigrationContext.configure(db.session.connection(), opts=options)

    assert compare_metadata(context, db.metadata) == []
