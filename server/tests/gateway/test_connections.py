"""Authentication, replacement and delivery, against real gateway processes."""

from datetime import timedelta
from uuid import uuid4

import pytest

from dev.waiting import wait_until
from relaywatch.alarms.models import AlarmRule
from relaywatch.database import db, get_database_time
from relaywatch.realtime.publisher import publish_to_gateways
from tests import factories
from tests.commands.command_requests import submit_command
from tests.gateway.history import list_events
from tests.stack_fixtures import refresh_session


@pytest.fixture(autouse=True)
def _start_gateway(stack):
    stack.start("gateway")


def test_hello_is_answered_with_welcome_and_then_the_config(device, open_socket):
    rule = {"trigger": "on", "severity": "alarm", "sound": True}
    factories.save_row(AlarmRule(device_id=device.serial, input_index=2, debounce_sec=5, **rule))
    raw_device = open_socket(device)

    raw_device.send_hello()

    assert raw_device.receive_frame() == {"type": "welcome", "reportIntervalSec": 20}
    assert raw_device.wait_for_frame("config")["alarmRules"] == [{"inputIndex": 2, "debounceSec": 5, **rule}]


def test_hello_stores_the_device_details(device, connect_device):
    connect_device(device, firmware="2.4.1", netType="modem", supportsWiredPair=False)

    refresh_session()
    assert (device.firmware, device.net_type, device.supports_wired_pair) == ("2.4.1", "modem", False)


@pytest.mark.parametrize("hello_fields", [{"secret": "wrong-secret"}, {"serial": "UNKNOWN00000"}])
def test_wrong_credentials_are_refused(device, open_socket, hello_fields):
    raw_device = open_socket(device)

    raw_device.send_hello(**hello_fields)

    assert raw_device.wait_for_error_code() == "unauthorized"


def test_wrong_secret_does_not_disconnect_the_real_device(device, open_socket, connect_device):
    real_device, other_device = connect_device(device), open_socket(device)
    other_device.send_hello(secret="wrong-secret")
    other_device.wait_for_error_code()

    real_device.store_report(inputs=1)

    assert len(list_events(device, "input")) == 1


def test_log_has_the_serial_and_no_secret(stack, device, open_socket, connect_device):
    connect_device(device)
    for hello_fields in [{"secret": "wrong-secret"}, {"protocolVersion": 2}]:
        raw_device = open_socket(device)
        raw_device.send_hello(**hello_fields)
        raw_device.wait_for_error_code()

    log = stack.read_log("gateway")
    assert f"serial={device.serial} connected" in log
    assert factories.DEVICE_SECRET not in log
    assert "wrong-secret" not in log


@pytest.mark.parametrize("gateway_name", ["gateway", "gateway.2"])
def test_new_connection_replaces_the_old_one(stack, device, connect_device, gateway_name):
    stack.start(gateway_name)
    old_connection = connect_device(device)

    new_connection = connect_device(device, stack.get_port(gateway_name))

    assert old_connection.wait_for_error_code() == "replaced"
    new_connection.store_report()


def test_many_devices_authenticate_at_once(app, open_socket):
    raw_devices = [open_socket(device) for device in [factories.create_unclaimed_device() for _ in range(300)]]

    for raw_device in raw_devices:
        raw_device.send_hello()

    assert {raw_device.receive_frame()["type"] for raw_device in raw_devices} == {"welcome"}


def test_buffered_report_is_stored_at_the_time_of_its_reading(owner, now, connect_device):
    device = factories.create_device(owner, last_seen_at=now - timedelta(hours=2))
    raw_device = connect_device(device)

    raw_device.store_report(inputs=1, uptimeMs=raw_device.get_uptime_ms() - 3_600_000)

    [event] = list_events(device, "input")
    assert now - timedelta(seconds=1) < event.at + timedelta(hours=1) < get_database_time() + timedelta(seconds=5)


def test_changed_config_is_sent_and_its_acknowledgement_is_stored(device, connect_device):
    raw_device = connect_device(device)
    device.config_version = 7
    publish_to_gateways(device.serial, "config")
    db.session.commit()

    wait_until(lambda: raw_device.wait_for_frame("config")["configVersion"] == 7)
    raw_device.send_frames({"type": "configAck", "configVersion": 7})
    raw_device.store_report()

    refresh_session()
    assert device.confirmed_config_version == 7


def test_command_deadline_is_at_most_8_seconds_on_the_device_clock(owner, device, connect_device):
    raw_device = connect_device(device)
    uptime_before_ms = raw_device.get_uptime_ms()

    submit_command(owner, device)

    uptime_after_ms = raw_device.get_uptime_ms()
    assert uptime_before_ms < raw_device.wait_for_frame("command")["deadlineUptimeMs"] <= uptime_after_ms + 8000


def test_unexpired_command_is_sent_after_a_reconnect(owner, device, connect_device):
    command = submit_command(owner, device)

    assert connect_device(device).wait_for_frame("command")["cmdId"] == str(command.cmd_id)


def test_command_from_before_a_reboot_is_not_sent(owner, device, connect_device):
    submit_command(owner, device, get_database_time() - timedelta(seconds=1), output_index=1)
    raw_device = connect_device(device, bootId="boot-2", uptimeMs=0)

    submit_command(owner, device, get_database_time() + timedelta(seconds=1), output_index=2)

    assert raw_device.wait_for_frame("command")["outputIndex"] == 2


def test_unknown_net_config_id_is_not_echoed(device, open_socket):
    raw_device = open_socket(device)

    raw_device.send_hello(netConfigId=str(uuid4()))

    assert "netConfigId" not in raw_device.wait_for_frame("welcome")
