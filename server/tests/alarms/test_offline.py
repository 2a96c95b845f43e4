from datetime import timedelta

import pytest
from sqlalchemy import select

from relaywatch.alarms.offline import mark_offline_devices
from relaywatch.database import db
from relaywatch.notifications.models import Delivery
from tests import factories
from tests.alarms.helpers import list_events, register_phone
from tests.gateway.report_source import ReportSource

SECOND = timedelta(seconds=1)


@pytest.fixture(autouse=True)
def _register_owner_phone(app, owner, monkeypatch):
    # These tests read the outbox and send nothing.
    monkeypatch.setattr(app.config["SETTINGS"], "push_server_url", "http://push.invalid")
    register_phone(owner)


def check_offline(now, healthy_duration=timedelta(days=1)):
    mark_offline_devices(now, now - healthy_duration)
    db.session.commit()


def list_queued_messages():
    return db.session.scalars(select(Delivery.message).order_by(Delivery.id)).all()


def test_device_is_not_offline_before_60_s(device, now):
    check_offline(now + 59.9 * SECOND)

    assert list_events("connection") == []


def test_silent_device_notifies_once(device, now):
    for offset_sec in (60, 61, 3600):
        check_offline(now + offset_sec * SECOND)

    [alarm] = list_events("connection")
    assert (alarm.severity, alarm.started_at, alarm.at) == ("alarm", now, now + 60 * SECOND)
    assert list_queued_messages() == ["Device offline"]


def test_device_that_never_reported_raises_no_alarm(owner, now):
    factories.create_device(owner)

    check_offline(now + 600 * SECOND)

    assert list_events("connection") == []


def test_unclaimed_device_raises_no_alarm(now):
    factories.create_unclaimed_device(last_seen_at=now)

    check_offline(now + 600 * SECOND)

    assert list_events("connection") == []


def test_live_reports_clear_the_alarm_and_notify_once(device, now):
    check_offline(now + 60 * SECOND)
    source = ReportSource(device, now + 300 * SECOND)

    source.store_report()
    source.store_report()

    alarm, online_event = list_events("connection")
    assert (alarm.cleared_at, alarm.ack_at) == (source.now, None)
    assert (online_event.connection_change, online_event.started_at) == ("online", now)
    assert list_queued_messages() == ["Device offline", "Device back online"]


def test_buffered_report_does_not_clear_the_alarm(device, now):
    check_offline(now + 60 * SECOND)

    ReportSource(device, now + 300 * SECOND).store_report(at=now + 100 * SECOND)

    assert [event.cleared_at for event in list_events("connection")] == [None]


def test_second_outage_raises_a_second_alarm(device, now):
    check_offline(now + 60 * SECOND)
    ReportSource(device, now + 100 * SECOND).store_report()

    check_offline(now + 160 * SECOND)

    assert list_queued_messages() == ["Device offline", "Device back online", "Device offline"]


def test_server_outage_raises_an_alarm_only_for_the_device_that_stays_away(owner, now):
    devices = [factories.create_device(owner, last_seen_at=now - 300 * SECOND) for _ in range(30)]

    for uptime_sec in range(61):
        check_offline(now + uptime_sec * SECOND, healthy_duration=uptime_sec * SECOND)
        if 1 <= uptime_sec <= 29:
            ReportSource(devices[uptime_sec], now + uptime_sec * SECOND).store_report()

    assert [event.device_id for event in list_events("connection")] == [devices[0].serial]
    assert list_queued_messages() == ["Device offline"]


def test_second_gateway_skips_a_device_that_the_first_is_marking(app, device, now):
    mark_offline_devices(now + 60 * SECOND, healthy_since=now)

    with app.app_context():
        check_offline(now + 60 * SECOND)
    db.session.commit()

    assert list_queued_messages() == ["Device offline"]
