"""The writer and the idle sweep in the test's own process, with a socket that only records."""

import time
from uuid import uuid4

import pytest
from sqlalchemy import select

from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.gateway.clocks import DatabaseClock, DeviceClock
from relaywatch.gateway.connections import IDLE_TIMEOUT_SEC, REPLACED, Connection, close_idle_connections
from relaywatch.gateway.writer import MAX_QUEUED_REPORTS, Writer
from relaywatch.protocol import ReportAckFrame
from tests.gateway.fake_frame_socket import FakeFrameSocket
from tests.gateway.report_source import ReportSource


@pytest.fixture
def source(device, now):
    return ReportSource(device, now)


@pytest.fixture
def connection(device, source):
    clock = DeviceClock(uptime_ms=86_400_000, arrival_time=time.monotonic())
    return Connection(FakeFrameSocket(), device.serial, source.boot_id, clock, source.connection_id)


@pytest.fixture
def writer(app):
    clock = DatabaseClock()
    clock.synchronize()
    return Writer(app, clock)


def fill_queue(writer, connection, source):
    for _ in range(MAX_QUEUED_REPORTS):
        writer.add_report(connection, source.build_report())


def drain_writer(writer):
    writer.start_draining()
    writer.run()


def test_batch_is_acknowledged_once_with_its_last_seq(writer, connection, source):
    writer.add_report(connection, source.build_report())
    writer.add_report(connection, source.build_report())

    drain_writer(writer)

    assert connection.socket.frames == [ReportAckFrame(seq=2)]


def test_acknowledgement_follows_the_commit(writer, connection, source):
    committed_seqs = []

    def record_committed_seq(_frame):
        with db.engine.connect() as database_connection:
            committed_seqs.append(database_connection.scalar(select(Device.last_seq)))

    connection.socket.send_frame = record_committed_seq
    writer.add_report(connection, source.build_report())

    drain_writer(writer)

    assert committed_seqs == [1]


def test_replaced_connection_is_closed_without_an_acknowledgement(writer, connection, source):
    connection.id = uuid4()
    writer.add_report(connection, source.build_report())

    drain_writer(writer)

    assert (connection.socket.frames, connection.socket.is_open) == ([REPLACED], False)


def test_full_queue_has_no_capacity(writer, connection, source):
    fill_queue(writer, connection, source)

    assert not writer.has_capacity()


def test_capacity_goes_to_the_reader_that_has_waited_longest(writer, connection, source):
    stored_batch_counts = {}

    def read_first_socket():
        stored_batch_counts["first"] = len(connection.socket.frames)
        fill_queue(writer, connection, source)
        writer.add_capacity_callback(read_first_socket)

    def read_second_socket():
        stored_batch_counts["second"] = len(connection.socket.frames)
        writer.start_draining()

    fill_queue(writer, connection, source)
    writer.add_capacity_callback(read_first_socket)
    writer.add_capacity_callback(read_second_socket)

    writer.run()

    assert stored_batch_counts == {"first": 0, "second": 1}


@pytest.mark.parametrize(
    ("idle_sec", "expected_is_open"), [(IDLE_TIMEOUT_SEC - 1, True), (IDLE_TIMEOUT_SEC + 1, False)]
)
def test_sweep_closes_a_connection_after_the_idle_timeout(connection, idle_sec, expected_is_open):
    close_idle_connections({connection.serial: connection}, connection.last_frame_time + idle_sec)

    assert connection.socket.is_open == expected_is_open
