from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from relaywatch.commands.models import Command
from relaywatch.database import db
from relaywatch.events.models import Event
from relaywatch.events.retention import delete_expired_rows
from tests import factories


@pytest.fixture
def expired_time(now):
    return now - timedelta(days=90, seconds=1)


def list_remaining_texts():
    return db.session.scalars(select(Event.text)).all()


def test_retention_keeps_exactly_90_days(device, now, expired_time):
    factories.create_event(device, text="expired", at=expired_time)
    factories.create_event(device, text="kept", at=now - timedelta(days=90))

    delete_expired_rows(now)

    assert list_remaining_texts() == ["kept"]


def test_retention_continues_past_one_batch(device, now, expired_time):
    for index in range(1, 6):
        factories.create_event(device, type="input", channel_index=index, at=expired_time)

    delete_expired_rows(now, batch_size=2)

    assert list_remaining_texts() == []


def test_retention_keeps_an_uncleared_alarm(device, now, expired_time):
    alarm = {"type": "alarm", "channel_index": 1, "severity": "alarm", "at": expired_time}
    factories.create_event(device, text="uncleared", **alarm)
    factories.create_event(device, text="cleared", cleared_at=expired_time, **alarm)

    delete_expired_rows(now)

    assert list_remaining_texts() == ["uncleared"]


def test_retention_deletes_expired_commands(device, now, expired_time):
    for sent_at in [expired_time, now]:
        columns = {"serial": device.serial, "output_index": 1, "value": True, "state": "acked"}
        db.session.add(Command(cmd_id=uuid4(), event_id=uuid4(), sent_at=sent_at, expires_at=sent_at, **columns))
    db.session.commit()

    delete_expired_rows(now)

    assert db.session.scalars(select(Command.sent_at)).all() == [now]


def test_retention_does_not_wait_for_a_locked_row(device, now, expired_time):
    for text in ["locked", "unlocked"]:
        factories.create_event(device, text=text, at=expired_time)

    with db.engine.begin() as other_connection:
        other_connection.execute(select(Event.id).where(Event.text == "locked").with_for_update())
        delete_expired_rows(now)

    assert list_remaining_texts() == ["locked"]
