"""A real gateway process loses its database connections."""

import pytest
from sqlalchemy import text

from dev.waiting import wait_until
from relaywatch.database import db
from tests.gateway.history import list_events


@pytest.fixture
def raw_device(stack, device, connect_device):
    stack.restart("gateway")
    raw_device = connect_device(device)
    raw_device.store_report()
    return raw_device


def terminate_other_backends():
    """End the gateway's database connections, as a restart of PostgreSQL does."""
    db.session.execute(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()
        """)
    )
    db.session.commit()
    db.engine.dispose()


def test_report_is_stored_once_after_the_database_connections_end(device, raw_device):
    terminate_other_backends()

    raw_device.store_report(inputs=1)

    assert len(list_events(device, "input")) == 1


def test_config_that_was_not_announced_is_sent_after_a_listening_gap(device, raw_device):
    device.config_version = 7
    db.session.commit()

    terminate_other_backends()

    assert wait_until(lambda: raw_device.wait_for_frame("config")["configVersion"] == 7)
