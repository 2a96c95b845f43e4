import secrets
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import upgrade
from sqlalchemy import MetaData, select

from dev.scratch_database import create_scratch_database
from relaywatch.app import create_app
from relaywatch.config import Settings
from relaywatch.database import db

# Each file has rows for the released revision that it is named after.
RELEASED_DATA_PATHS = sorted((Path(__file__).parent / "released_data").glob("*.sql"))


@pytest.fixture(params=RELEASED_DATA_PATHS, ids=lambda path: path.stem)
def released_app(request):
    """An application, with its context pushed, on a database that an earlier release has filled."""
    with create_scratch_database() as database_url:
        app = create_app(Settings(database_url=database_url, secret_key=secrets.token_hex(32)))
        with app.app_context():
            upgrade(revision=request.param.stem)
            with db.engine.begin() as connection:
                connection.exec_driver_sql(request.param.read_text(encoding="utf-8"))
            yield app
            db.session.close()
            db.engine.dispose()


def read_rows(metadata):
    with db.engine.connect() as connection:
        return {
            name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for name, table in metadata.tables.items()
            if name != "alembic_version"
        }


def test_migrations_build_the_schema_of_the_models(app):
    options = {"include_name": lambda name, *_: not (name or "").startswith("kombu_")}
    context = MigrationContext.configure(db.session.connection(), opts=options)

    assert compare_metadata(context, db.metadata) == []


def test_upgrade_keeps_every_stored_value(released_app):
    released_metadata = MetaData()
    released_metadata.reflect(db.engine)
    expected_rows = read_rows(released_metadata)

    upgrade()

    assert read_rows(released_metadata) == expected_rows


def test_session_from_before_the_upgrade_reads_its_device(released_app):
    upgrade()

    [device] = released_app.test_client().get("/devices", headers={"Authorization": "Bearer released-token"}).json

    assert (device["name"], device["inputs"], device["activeAlarmCount"]) == ("Pump station", 1, 1)
