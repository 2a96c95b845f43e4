from datetime import timedelta
from itertools import pairwise
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from relaywatch.alarms.models import AlarmRule
from relaywatch.channels.models import Channel
from relaywatch.database import db
from tests import factories
from tests.alarms.helpers import save_rule
from tests.gateway.history import list_events
from tests.gateway.report_source import ReportSource, commit_uploads
from tests.statements import count_statements


@pytest.fixture
def source(device, now):
    return ReportSource(device, now)


def list_changes(device, event_type):
    return [(event.channel_index, event.value) for event in list_events(device, event_type)]


def list_connection_changes(device):
    return [(event.connection_change, event.started_at) for event in list_events(device, "connection")]


def test_report_updates_the_device_state(device, source, now):
    read_at = now + timedelta(seconds=1)

    source.store_report(read_at, inputs=0b101, outputs=0x8000)

    assert (device.inputs, device.outputs, device.last_seen_at, device.state_version) == (0b101, 0x8000, read_at, 1)


def test_each_changed_channel_gets_one_event(device, source):
    source.store_report(inputs=0x8001, outputs=0b10)
    source.store_report(inputs=0x8000, outputs=0b10)

    assert list_changes(device, "input") == [(1, True), (16, True), (1, False)]
    assert list_changes(device, "output") == [(2, True)]


def test_event_has_the_label_and_the_state_text_of_its_channel(device, source):
    channel = db.session.get(Channel, (device.serial, "in", 3))
    channel.label, channel.on_text, channel.off_text = "문 100%s", "Open", "Closed"

    source.store_upload(source.build_report(inputs=0b100), source.build_report(inputs=0))

    assert [(event.label, event.state_text, event.text) for event in list_events(device, "input")] == [
        ("문 100%s", "Open", "문 100%s – Open"),
        ("문 100%s", "Closed", "문 100%s – Closed"),
    ]


def test_first_report_is_a_baseline(owner, now):
    device = factories.create_device(owner)

    ReportSource(device, now).store_report(inputs=0b11, outputs=0b1)

    assert list_connection_changes(device) == [("firstReport", None)]
    assert list_changes(device, "input") + list_changes(device, "output") == []


def test_unclaimed_device_gets_no_events(now):
    device = factories.create_unclaimed_device()
    source = ReportSource(device, now)

    assert source.store_upload(source.build_report(), source.build_report(inputs=1)) == "stored"
    assert list_events(device, "connection") + list_events(device, "input") == []


def test_changes_buffered_before_a_claim_stay_out_of_the_new_history(owner_client, now):
    device = factories.create_unclaimed_device()
    source = ReportSource(device, now + timedelta(minutes=5))
    old_reports = [source.build_report(now - timedelta(hours=1), inputs=inputs) for inputs in (0, 1, 0)]
    owner_client.post(
        "/devices/claim", json={"serial": device.serial, "claimCode": factories.CLAIM_CODE, "name": "Well"}
    )

    assert source.store_upload(*old_reports, source.build_report()) == "stored"

    assert list_changes(device, "input") == []
    assert [event.at for event in list_events(device, "connection")] == [source.now]


def test_gap_in_seq_is_logged(device, source, now):
    source.store_report(now + timedelta(seconds=30), seq=5)

    assert list_connection_changes(device) == [("reportsLost", now)]


def test_reboot_is_logged_and_restarts_seq(device, source, now):
    source.store_upload(source.build_report(), source.build_report())
    source.boot_id = "boot-2"

    source.store_report(seq=1, inputs=1)

    assert list_connection_changes(device) == [("restarted", now)]
    assert list_changes(device, "input") == [(1, True)]


def test_reading_times_never_decrease(device, source, now):
    source.store_report(now - timedelta(seconds=2), inputs=1)

    assert [event.at for event in list_events(device, "input")] == [now]


def test_replaced_connection_is_discarded_and_the_rest_of_the_batch_is_stored(owner, device, source, now):
    other_source = ReportSource(factories.create_device(owner), now)
    device.connection_id = uuid4()
    uploads = [each.build_upload(each.build_report(inputs=1)) for each in (source, other_source)]

    assert commit_uploads(uploads, now) == ["replaced", "stored"]
    assert (device.inputs, other_source.device.inputs) == (0, 1)


@pytest.mark.parametrize(("acknowledged_version", "expected_version"), [(2, 0), (3, 3), (4, 0)])
def test_only_the_current_config_version_is_confirmed(device, source, acknowledged_version, expected_version):
    device.config_version = 3

    source.store_upload(config_version=acknowledged_version)

    assert device.confirmed_config_version == expected_version


def test_pulse_within_one_batch_raises_its_alarm(device, source, now):
    rule = {"trigger": "on", "debounce_sec": 0, "severity": "alarm", "sound": True, "armed_at": now}
    factories.save_row(AlarmRule(device_id=device.serial, input_index=1, **rule))

    source.store_upload(source.build_report(inputs=1), source.build_report(inputs=0))

    assert list_changes(device, "alarm") == [(1, True)]


@pytest.mark.parametrize("device_count", [1, 5])
def test_batch_of_changes_takes_two_queries_and_one_write(owner, now, device_count):
    sources = [ReportSource(factories.create_device(owner, last_seen_at=now), now) for _ in range(device_count)]
    for source in sources:
        save_rule(source.device, owner, now, debounceSec=60)
    uploads = [source.build_upload(source.build_report(inputs=0b11)) for source in sources]

    assert count_statements(lambda: commit_uploads(uploads, now)) == 3


@settings(max_examples=25)
@given(masks=st.lists(st.integers(0, 0xFFFF), min_size=1, max_size=10), data=st.data())
def test_each_edge_is_stored_once_however_reports_are_batched_and_resent(owner, now, masks, data):
    source = ReportSource(factories.create_device(owner, last_seen_at=now), now)
    reports = [source.build_report(inputs=mask) for mask in masks]

    stored_count = 0
    while stored_count < len(reports):
        start_index = data.draw(st.integers(0, stored_count))
        stored_count = data.draw(st.integers(stored_count + 1, len(reports)))
        source.store_upload(*reports[start_index:stored_count])

    assert list_changes(source.device, "input") == [
        (bit + 1, bool(new >> bit & 1))
        for old, new in pairwise([0, *masks])
        for bit in range(16)
        if (old ^ new) >> bit & 1
    ]
    assert source.device.state_version == len(masks)
