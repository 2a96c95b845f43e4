from datetime import timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from relaywatch.database import db
from relaywatch.events.models import Event
from relaywatch.events.schemas import TimelineQuerySchema
from relaywatch.events.timeline import build_timeline
from tests import factories

DAY_MINUTES = 24 * 60


class History:
    """Builds the events of output 1. Times are minutes since the start of the 24-hour range, and may be negative."""

    def __init__(self, device, now):
        self.device = device
        self.now = now

    def get_time(self, minute):
        return self.now - timedelta(minutes=DAY_MINUTES - minute)

    def add_event(self, minute, **columns):
        db.session.add(Event(device_id=self.device.serial, text="", at=self.get_time(minute), **columns))

    def add_edge(self, minute, value, is_commanded=False):
        source = {"type": "command", "started_at": self.get_time(minute)} if is_commanded else {"type": "output"}
        self.add_event(minute, channel_kind="out", channel_index=1, value=value, **source)
        self.device.outputs = int(value)

    def add_outage(self, start, end):
        times = {"started_at": self.get_time(start), "cleared_at": self.get_time(end)}
        self.add_event(start + 1, type="connection", connection_change="offline", **times)

    def add_restart(self, start, end):
        self.add_event(end, type="connection", connection_change="restarted", started_at=self.get_time(start))

    def build_timeline(self):
        return build_timeline(self.device, TimelineQuerySchema(channel_kind="out", channel_index=1), self.now)


@pytest.fixture
def history(device, now):
    return History(device, now)


def replay_by_minute(first_value, edge_minutes, outages, restarts):
    on_minutes = offline_minutes = no_data_minutes = start_count = 0
    for minute in range(DAY_MINUTES):
        value = first_value ^ (sum(edge <= minute for edge in edge_minutes) % 2 == 1)
        is_unknown = any(start <= minute < end for start, end in restarts)
        on_minutes += value and not is_unknown
        no_data_minutes += is_unknown
        offline_minutes += any(start <= minute < end for start, end in outages)
        start_count += value and minute in edge_minutes
    return on_minutes * 60, offline_minutes * 60, no_data_minutes * 60, start_count


minutes = st.integers(-120, DAY_MINUTES - 1)
periods = st.lists(st.lists(minutes, min_size=2, max_size=2, unique=True).map(sorted), max_size=3)


@settings(max_examples=150)
@given(first_value=st.booleans(), edges=st.dictionaries(minutes, st.booleans()), outages=periods, restarts=periods)
def test_totals_equal_a_replay_by_minute(history, first_value, edges, outages, restarts):
    db.session.rollback()
    value = first_value
    history.device.outputs = int(value)
    for minute, is_commanded in sorted(edges.items()):
        value = not value
        history.add_edge(minute, value, is_commanded)
    for period in outages:
        history.add_outage(*period)
    for period in restarts:
        history.add_restart(*period)

    timeline = history.build_timeline()

    totals = (timeline.on_sec, timeline.offline_sec, timeline.no_data_sec, timeline.start_count)
    assert totals == pytest.approx(replay_by_minute(first_value, edges, outages, restarts))


def test_buckets_show_when_the_channel_was_on(history):
    history.add_edge(9, True)
    history.add_edge(19, False)

    assert [bucket.on_sec for bucket in history.build_timeline().buckets[:5]] == [0, 180, 360, 60, 0]


def test_command_that_changed_nothing_is_no_start(history):
    history.device.outputs = 1
    history.add_event(60, type="command", channel_kind="out", channel_index=1, value=True, command_result="acked")

    timeline = history.build_timeline()

    assert (timeline.start_count, timeline.on_sec) == (0, DAY_MINUTES * 60)


def test_state_is_unknown_before_the_first_report(history):
    history.add_event(600, type="connection", connection_change="firstReport")

    assert history.build_timeline().no_data_sec == 600 * 60


def test_time_since_the_last_report_of_an_offline_device_is_not_time_on(history):
    history.add_edge(0, True)
    history.device.last_seen_at = history.get_time(30)

    assert history.build_timeline().on_sec == 30 * 60


def test_device_that_never_reported_has_no_data(history):
    history.device.last_seen_at = None

    assert history.build_timeline().no_data_sec == DAY_MINUTES * 60


def test_route_returns_the_last_change_of_an_input(owner_client, device, now):
    edge = {"type": "input", "channel_kind": "in", "value": True}
    event = factories.create_event(device, channel_index=2, at=now - timedelta(days=40), **edge)
    factories.create_event(device, channel_index=3, **edge)

    response = owner_client.get(f"/devices/{device.serial}/timeline?channelKind=in&channelIndex=2&range=30d")

    assert response.json["lastChange"]["id"] == str(event.id)
