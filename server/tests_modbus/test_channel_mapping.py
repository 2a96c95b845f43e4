"""Each channel alone, from libmodbus through the bridge, the gateway and the web process to a dashboard's socket."""

import re
import subprocess
from uuid import uuid4

import pytest

from dev.simulator.modbus_simulator import OUTPUT_START_ADDRESS, UNIT_ID

CHANNEL_INDEXES = range(1, 17)
EXPECTED_EDGES = [(index, value) for index in CHANNEL_INDEXES for value in (True, False)]

pytestmark = pytest.mark.usefixtures("bridge_process")
for_each_framing = pytest.mark.parametrize("module", ["tcp", "rtu-over-tcp", "serial-rtu"], indirect=True)


def run_mbpoll(module, output_index, *arguments):
    """Access coils, from `output_index` on, through a second Modbus client."""
    options = (
        f"-1 -0 -t 0 -a {UNIT_ID} -p {module.bridge_settings['port']} -r {OUTPUT_START_ADDRESS + output_index - 1}"
    )
    return subprocess.check_output(["mbpoll", "-o", "10", *options.split(), "127.0.0.1", *arguments], text=True)


def run_command(client, device, output_index, value):
    cmd_id = str(uuid4())
    client.post(f"/devices/{device.serial}/commands", {"cmdId": cmd_id, "outputIndex": output_index, "value": value})
    client.wait_for_event("command.update", cmdId=cmd_id, state="acked")


def list_logged_edges(client, device, event_type):
    events = client.get(f"/devices/{device.serial}/events", type=event_type)["items"]
    return [(event["channelIndex"], event["value"]) for event in reversed(events)]


@for_each_framing
def test_each_input_changes_only_its_channel(module, client, device):
    for index, value in EXPECTED_EDGES:
        client.events.clear()
        module.inputs[index - 1] = value
        client.wait_for_event("state", inputs=value << (index - 1), outputs=0)

    assert list_logged_edges(client, device, "input") == EXPECTED_EDGES


@for_each_framing
def test_each_command_switches_only_its_coil(module, client, device):
    for index, value in EXPECTED_EDGES:
        run_command(client, device, index, value)

        assert list(module.coils) == [value and other_index == index for other_index in CHANNEL_INDEXES]
        assert client.get(f"/devices/{device.serial}/state")["outputs"] == value << (index - 1)

    assert list_logged_edges(client, device, "output") == []


def test_each_coil_written_by_mbpoll_changes_only_its_output(module, client, device):
    for index, value in EXPECTED_EDGES:
        client.events.clear()
        run_mbpoll(module, index, str(int(value)))
        client.wait_for_event("state", inputs=0, outputs=value << (index - 1))

    assert list_logged_edges(client, device, "output") == EXPECTED_EDGES


def test_mbpoll_reads_a_commanded_output_at_its_address(module, client, device):
    run_command(client, device, 9, True)

    mbpoll_output = run_mbpoll(module, 1, "-c", "16")

    assert re.findall(r"\[(\d+)\]:\s+1", mbpoll_output) == [str(OUTPUT_START_ADDRESS + 8)]


def test_server_refuses_wireless_setup_for_a_bridge(client, device):
    net_config = {"netType": "wifi", "ssid": "Pump house", "password": "long-enough"}

    response = client.request("POST", f"/devices/{device.serial}/net-config", json=net_config)

    assert response.json()["code"] == "notSupported"
