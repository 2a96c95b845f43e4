"""The messages that a batch publishes."""

from datetime import timedelta

import psycopg
import pytest

from relaywatch.config import get_settings
from relaywatch.realtime.listener import receive_messages
from relaywatch.realtime.publisher import CLIENT_CHANNEL, GATEWAY_CHANNEL
from tests import factories
from tests.commands.command_requests import submit_command
from tests.gateway.report_source import ReportSource


@pytest.fixture
def source(device, now):
    return ReportSource(device, now)


@pytest.fixture
def listen(app):
    """Start listening on a channel, and return the connection."""
    with psycopg.connect(get_settings().database_url.replace("+psycopg", ""), autocommit=True) as connection:
        yield lambda channel: connection.execute(f"LISTEN {channel}").connection


def test_batch_publishes_only_the_newest_state_and_every_event(source, listen):
    connection = listen(CLIENT_CHANNEL)

    source.store_upload(source.build_report(inputs=0b01), source.build_report(inputs=0b11))

    messages = receive_messages(connection)
    assert [payload["inputs"] for name, _, payload in messages if name == "state"] == [0b11]
    assert len([name for name, _, _ in messages if name == "event"]) == 2


def test_state_precedes_the_command_update(owner, device, source, listen):
    command = submit_command(owner, device)
    connection = listen(CLIENT_CHANNEL)

    source.store_report(cmd_id=command.cmd_id, outputs=1)

    assert [name for name, _, _ in receive_messages(connection)] == ["state", "command.update", "event"]


def test_partner_receives_each_live_reading_and_no_old_one(owner, device, source, now, listen):
    device.mode, device.partner_serial = "netPair", factories.create_device(owner).serial
    source.now = now + timedelta(seconds=6)
    connection = listen(GATEWAY_CHANNEL)

    source.store_upload(
        source.build_report(now, inputs=1), source.build_report(inputs=2), source.build_report(inputs=3)
    )

    assert [(serial, payload["inputs"]) for _, serial, payload in receive_messages(connection)] == [
        (device.partner_serial, 2),
        (device.partner_serial, 3),
    ]
