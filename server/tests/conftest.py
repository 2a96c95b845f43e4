"""Fixtures for in-process tests, on a scratch database that the real migrations build."""

import secrets

import pytest
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.scratch_database import create_scratch_database
from relaywatch.app import create_app
from relaywatch.config import Settings
from relaywatch.database import db, get_database_time
from tests import factories

pytest_plugins = ["tests.stack_fixtures", "tests.web_fixtures"]

hypothesis_settings.register_profile(
    "deterministic", derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("deterministic")


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context, and so in its own database session, as in production."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, buffered=True, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def migrated_app():
    with create_scratch_database() as database_url:
        app = create_app(Settings(database_url=database_url, secret_key=secrets.token_hex(32), mail_server="127.0.0.1"))
        app.test_client_class = IsolatedClient
        with app.app_context():
            upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(migrated_app):
    """The application with its context pushed and every table empty."""
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        yield migrated_app


@pytest.fixture
def now(app):
    return get_database_time()


@pytest.fixture
def owner(app):
    return factories.create_user(display_name="Olivia")


@pytest.fixture
def device(owner, now):
    """A claimed device that has just reported, with every channel OFF."""
    return factories.create_device(owner, last_seen_at=now)


@pytest.fixture
def owner_client(owner):
    return factories.create_client(owner)
