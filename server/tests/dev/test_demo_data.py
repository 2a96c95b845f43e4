from collections import defaultdict
from itertools import pairwise

import pytest
from sqlalchemy import func, select

from dev.demo.loader import load_demo_data
from relaywatch.database import db, get_database_time
from relaywatch.devices.models import Device
from relaywatch.events.models import IS_ACTIVE_ALARM, Event
from relaywatch.protocol import get_channel_value


@pytest.fixture(autouse=True)
def _load_demo_data(app):
    load_demo_data()


def get_values_by_channel():
    values_by_channel = defaultdict(list)
    statement = select(Event).where(Event.type.in_(["input", "output", "command"])).order_by(Event.at)
    for event in db.session.scalars(statement):
        values_by_channel[event.device_id, event.channel_kind, event.channel_index].append(event.value)
    return values_by_channel


def get_stored_value(serial, kind, index):
    device = db.session.get_one(Device, serial)
    return get_channel_value(device.inputs if kind == "in" else device.outputs, index)


def test_edges_of_each_channel_alternate():
    pairs = {pair for values in get_values_by_channel().values() for pair in pairwise(values)}

    assert pairs == {(True, False), (False, True)}


def test_history_ends_in_the_stored_state():
    last_values = {channel: values[-1] for channel, values in get_values_by_channel().items()}

    assert last_values == {channel: get_stored_value(*channel) for channel in last_values}


def test_no_event_is_in_the_future():
    latest_time = db.session.scalar(select(func.max(func.greatest(Event.at, Event.cleared_at, Event.ack_at))))

    assert latest_time < get_database_time()


def test_one_alarm_is_active():
    assert db.session.scalars(select(Event.text).where(IS_ACTIVE_ALARM)).all() == ["Wet well level – High"]
