"""A 90 s module outage in real time, against the real gateway and web process."""

import time
from datetime import datetime
from uuid import uuid4

from dev.simulator.modbus_simulator import WRITE_SINGLE_COIL
from dev.waiting import wait_until
from tests.stack_fixtures import refresh_session

OUTAGE_DURATION_SEC = 90


def test_dead_module_goes_offline_and_recovers_while_the_bridge_stays_connected(bridge_process, module, client, device):
    device_path = f"/devices/{device.serial}"
    refresh_session()
    initial_connection_id = device.connection_id

    module.is_dead = True
    recovery_time = time.monotonic() + OUTAGE_DURATION_SEC
    # Output 2 is already OFF, so a bridge that answered from memory would acknowledge its command.
    for output_index, value in [(1, True), (2, False)]:
        client.post(f"{device_path}/commands", {"cmdId": str(uuid4()), "outputIndex": output_index, "value": value})
        client.wait_for_event("command.update", outputIndex=output_index, state="timeout")
    offline_event = client.wait_for_event("event", timeout_sec=OUTAGE_DURATION_SEC, type="connection", severity="alarm")
    offline_state = client.get(f"{device_path}/state")

    silence = datetime.fromisoformat(offline_event["at"]) - datetime.fromisoformat(offline_state["lastSeenAt"])
    assert offline_state["online"] is False
    assert 60 <= silence.total_seconds() <= 65

    module.inputs[4] = True
    time.sleep(max(0, recovery_time - time.monotonic()))
    module.is_dead = False
    client.wait_for_event("state", online=True, inputs=0b10000, outputs=0)
    wait_until(lambda: client.get_payloads("event", id=offline_event["id"])[-1]["clearedAt"])

    refresh_session()
    assert device.connection_id == initial_connection_id
    assert {command["ackAt"] for command in client.get_payloads("command.update")} == {None}
    assert module.request_counts[WRITE_SINGLE_COIL] == 0
