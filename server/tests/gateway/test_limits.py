"""Bad, slow and flooding devices, against a real gateway process."""

import json
import socket
import threading
from contextlib import suppress

import psutil
import pytest
from sqlalchemy import text

from dev.waiting import wait_until
from relaywatch.database import db
from relaywatch.gateway.reader import MAX_FRAME_BURST
from relaywatch.gateway.writer import MAX_QUEUED_REPORTS
from relaywatch.members.access import lock_devices
from relaywatch.protocol import MAX_FRAME_BYTES
from relaywatch.realtime.publisher import publish_to_gateways
from tests import factories
from tests.gateway.history import list_events


@pytest.fixture(autouse=True)
def _start_gateway(stack):
    stack.start("gateway")


@pytest.fixture
def other_device(owner, now):
    return factories.create_device(owner, last_seen_at=now)


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(b"not json\n", id="not JSON"),
        pytest.param(b"\xff\xfe\n", id="not UTF-8"),
        pytest.param(b'{"type":"unknown"}\n', id="unknown type"),
        pytest.param(b'{"type":"report","seq":2,"uptimeMs":1,"inputs":65536,"outputs":0}\n', id="out of range"),
        pytest.param(b"[" * 4000 + b"]" * 4000 + b"\n", id="deeply nested"),
        pytest.param(b"x" * MAX_FRAME_BYTES, id="too long"),
    ],
)
def test_invalid_frame_ends_the_connection_and_keeps_the_report_before_it(device, connect_device, data):
    raw_device = connect_device(device)
    raw_device.send_frames(raw_device.build_report(inputs=1))

    raw_device.socket.sendall(data)

    assert raw_device.wait_for_error_code() == "invalidFrame"
    assert len(wait_until(lambda: list_events(device, "input"))) == 1


def test_frame_of_the_maximum_size_is_accepted_in_fragments(device, connect_device):
    raw_device = connect_device(device)
    line = json.dumps(raw_device.build_report(inputs=1)).ljust(MAX_FRAME_BYTES - 1).encode() + b"\n"

    for offset in range(0, len(line), 7):
        raw_device.socket.sendall(line[offset : offset + 7])

    assert raw_device.wait_for_frame("reportAck")["seq"] == 1


def test_report_before_hello_is_refused(device, open_socket):
    raw_device = open_socket(device)

    raw_device.send_frames(raw_device.build_report())

    assert raw_device.wait_for_error_code() == "invalidFrame"


def test_second_hello_is_refused(device, connect_device):
    raw_device = connect_device(device)

    raw_device.send_hello()

    assert raw_device.wait_for_error_code() == "invalidFrame"


def test_report_in_the_packet_of_hello_is_stored(device, open_socket):
    raw_device = open_socket(device)

    raw_device.send_frames(raw_device.build_hello(), raw_device.build_report(inputs=1))

    assert raw_device.wait_for_frame("reportAck")["seq"] == 1


@pytest.mark.parametrize("hello_fields", [{}, {"secret": "wrong"}, {"type": "unknown"}])
def test_ended_connection_releases_its_socket(stack, device, open_socket, hello_fields):
    gateway = psutil.Process(stack.get_pid("gateway"))
    initial_descriptor_count = gateway.num_fds()

    for _ in range(30):
        raw_device = open_socket(device)
        raw_device.send_hello(**hello_fields)
        raw_device.receive_frame()
        raw_device.close()

    # The margin is for the database connections that the pool has opened meanwhile.
    assert wait_until(lambda: gateway.num_fds() < initial_descriptor_count + 10)


def test_socket_without_hello_is_closed_after_the_timeout(device, open_socket):
    assert open_socket(device).wait_for_error_code() == "helloTimeout"


def test_flooding_device_is_slowed_down_and_delays_no_other(device, other_device, connect_device):
    flooding_device, quiet_device = connect_device(device), connect_device(other_device)
    reports = [flooding_device.build_report() for _ in range(20 * MAX_FRAME_BURST)]

    def send_reports():
        with suppress(OSError):
            flooding_device.send_frames(*reports)

    sender = threading.Thread(target=send_reports)
    sender.start()
    wait_until(lambda: flooding_device.wait_for_frame("reportAck")["seq"] > MAX_FRAME_BURST)
    for _ in range(20):
        quiet_device.store_report()

    db.session.refresh(device)
    flooding_device.socket.shutdown(socket.SHUT_RDWR)
    sender.join()
    assert device.last_seq < len(reports) / 4


def test_reports_beyond_the_queue_limit_are_all_stored(owner, now, connect_device):
    device_count = 3 * MAX_QUEUED_REPORTS // MAX_FRAME_BURST
    devices = [factories.create_device(owner, last_seen_at=now) for _ in range(device_count)]
    raw_devices = [connect_device(device) for device in devices]
    db.session.execute(text("LOCK TABLE devices"))

    for raw_device in raw_devices:
        raw_device.send_frames(*[raw_device.build_report() for _ in range(MAX_FRAME_BURST)])
    db.session.rollback()

    for raw_device in raw_devices:
        raw_device.wait_until_acknowledged()
    assert [device.state_version for device in devices] == [MAX_FRAME_BURST] * device_count


def test_device_that_does_not_read_is_disconnected(stack, device, connect_device):
    raw_device = connect_device(device)
    raw_device.socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 4096)

    for _ in range(30_000):
        publish_to_gateways(device.serial, "reportRequest")
    db.session.commit()

    assert wait_until(lambda: f"serial={device.serial} disconnected" in stack.read_log("gateway"))


def test_locked_device_delays_no_other_and_loses_no_report(device, other_device, connect_device):
    locked_device, free_device = connect_device(device), connect_device(other_device)
    lock_devices(device.serial)

    for inputs in (1, 0, 1):
        locked_device.send_frames(locked_device.build_report(inputs=inputs))
        free_device.store_report()
    db.session.rollback()

    locked_device.wait_until_acknowledged()
    assert [event.value for event in list_events(device, "input")] == [True, False, True]


def test_hello_of_a_locked_device_keeps_no_other_device_out(device, other_device, open_socket, connect_device):
    locked_device = open_socket(device)
    lock_devices(device.serial)
    locked_device.send_hello()

    connect_device(other_device).store_report()
    db.session.rollback()

    assert locked_device.receive_frame()["type"] == "welcome"


@pytest.fixture
def _reject_inputs_of_13(app):
    db.session.execute(text("ALTER TABLE devices ADD CONSTRAINT injected_failure CHECK (inputs <> 13)"))
    db.session.commit()
    yield
    db.session.rollback()
    db.session.execute(text("ALTER TABLE devices DROP CONSTRAINT injected_failure"))
    db.session.commit()


@pytest.mark.usefixtures("_reject_inputs_of_13")
def test_report_that_the_database_rejects_fails_no_other_in_its_batch(device, other_device, connect_device):
    failing_device, healthy_device = connect_device(device), connect_device(other_device)
    unlocked_device = connect_device(factories.create_unclaimed_device())
    # Both reports wait for the locks, and then share a batch.
    lock_devices(device.serial, other_device.serial)
    failing_device.send_frames(failing_device.build_report(inputs=13))
    healthy_device.send_frames(healthy_device.build_report(inputs=1))
    unlocked_device.store_report()

    db.session.rollback()

    healthy_device.wait_until_acknowledged()
    assert "reportAck" not in [frame["type"] for frame in iter(failing_device.receive_frame, None)]
