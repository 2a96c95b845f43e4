"""Alembic environment, run by `flask db`."""

from alembic import context

from relaywatch.database import db


def include_name(name: str | None, object_type: str, parent_names: object) -> bool:
    """Leave out the tables that Celery's database broker creates and owns."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
