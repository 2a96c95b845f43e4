"""Commands and pairing from phone to simulated device, through real web and gateway processes."""

import time
from datetime import timedelta

import pytest

from dev.waiting import wait_until
from relaywatch.database import get_database_time
from tests import factories
from tests.commands.command_requests import build_command_body
from tests.gateway.history import list_events

TRAFFIC_HOLD_SEC = 15
ACKNOWLEDGEMENT_HOLD_SEC = 12


@pytest.fixture(autouse=True)
def _start_processes(stack):
    stack.start("web", "gateway")


def build_tap(device):
    """Return the app's request to switch output 1 ON, which expires 8 s after the tap."""
    expires_at = get_database_time() + timedelta(seconds=8)
    return build_command_body(serial=device.serial, expiresAt=expires_at.isoformat())


def list_output_values(simulator):
    return [transition.value for transition in simulator.transitions if transition.kind == "out"]


def list_command_results(device):
    return [event.command_result for event in list_events(device, "command")]


def test_input_change_reaches_the_phone(owner, device, connect_client, start_simulator, simulator_runner):
    simulator, client = start_simulator(device), connect_client(owner)

    simulator_runner.call(simulator.set_input, 3, True)

    assert client.wait_for_event("state", inputs=0b100)["online"]
    assert client.wait_for_event("event", type="input")["text"] == "Input 3 – ON"


def test_reconnects_and_a_restart_do_not_repeat_a_command(
    stack, owner, device, connect_client, start_simulator, simulator_runner
):
    simulator, client = start_simulator(device), connect_client(owner)
    client.call("command", build_tap(device))
    client.wait_for_event("command.update", state="acked")
    simulator_runner.call(simulator.set_output, 1, False)

    for _ in range(10):
        simulator_runner.call(simulator.set_link_state, "down")
        wait_until(lambda: not simulator.is_connected)
        simulator_runner.call(simulator.set_link_state, "up")
        simulator_runner.wait_until_synced(simulator)
    stack.restart("web", "gateway")
    simulator_runner.wait_until_synced(simulator)

    assert list_output_values(simulator) == [True, False]
    assert [(event.value, event.user_id) for event in list_events(device, "output")] == [(False, None)]


def test_command_held_between_phone_and_server_never_switches(
    stack, owner, device, connect_client, start_simulator, create_proxy
):
    proxy = create_proxy(stack.get_port("web"))
    simulator, client = start_simulator(device), connect_client(owner, proxy.url)
    tap = build_tap(device)
    proxy.hold()
    client.emit("command", tap)
    time.sleep(TRAFFIC_HOLD_SEC)

    proxy.release()
    # The server has dropped the silent socket by now. After reconnecting, the app repeats the expired request.
    command = client.post(f"/devices/{device.serial}/commands", tap)

    assert command["state"] == "timeout"
    assert list_command_results(device) == ["timeout"]
    assert list_output_values(simulator) == []


def test_command_held_between_server_and_device_never_switches(
    stack, owner, device, connect_client, start_simulator, create_proxy
):
    proxy = create_proxy(stack.get_port("gateway"))
    simulator, client = start_simulator(device, proxy.port), connect_client(owner)
    proxy.hold()
    client.call("command", build_tap(device))
    time.sleep(TRAFFIC_HOLD_SEC)

    proxy.release()

    client.wait_for_event("command.update", state="timeout", errorCode=None)
    client.wait_for_event("command.update", errorCode="expired")
    assert list_command_results(device) == ["timeout"]
    assert list_output_values(simulator) == []


def test_held_acknowledgement_is_confirmed_late(owner, device, connect_client, start_simulator, simulator_runner):
    simulator, client = start_simulator(device), connect_client(owner)
    simulator_runner.call(simulator.set_command_behavior, "holdAck")
    client.call("command", build_tap(device))
    time.sleep(ACKNOWLEDGEMENT_HOLD_SEC)
    client.wait_for_event("command.update", state="timeout")

    simulator_runner.call(simulator.set_command_behavior, "execute")

    client.wait_for_event("state", outputs=1)
    assert list_command_results(device) == ["late"]


def test_network_pair_passes_inputs_between_two_gateways(
    stack, owner, device, connect_client, start_simulator, simulator_runner
):
    stack.start("gateway.2")
    partner = factories.create_device(owner)
    simulator = start_simulator(device, inputs=0b1)
    partner_simulator = start_simulator(partner, stack.get_port("gateway.2"))
    pairing = {
        "mode": "netPair",
        "partnerSerial": partner.serial,
        "crossMap": [5] + [None] * 15,
        "partnerCrossMap": [None] * 15 + [2],
    }

    connect_client(owner).put(f"/devices/{device.serial}/pairing", pairing)
    wait_until(lambda: partner_simulator.outputs == 0b10000, timeout_sec=15)
    simulator_runner.call(partner_simulator.set_input, 16, True)

    assert wait_until(lambda: simulator.outputs) == 0b10


def test_network_change_is_confirmed_by_a_report_on_the_new_network(owner, device, connect_client, start_simulator):
    simulator, client = start_simulator(device), connect_client(owner)
    path = f"/devices/{device.serial}/net-config"

    client.post(path, {"netType": "wifi", "ssid": "Pump house", "password": "correct horse"})

    wait_until(lambda: client.get(path)["state"] == "confirmed")
    assert simulator.network.ssid == "Pump house"


def test_changes_around_a_gateway_crash_are_stored_once(stack, device, start_simulator, simulator_runner):
    simulator = start_simulator(device)
    simulator_runner.call(simulator.set_input, 1, True)
    stack.kill("gateway")
    simulator_runner.call(simulator.set_input, 1, False)

    stack.start("gateway")
    simulator_runner.wait_until_synced(simulator)

    assert [event.value for event in list_events(device, "input")] == [True, False]
