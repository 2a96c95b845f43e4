"""Pairs made through the API, between simulated modules on real processes."""

import pytest

from dev.simulator import WiredBus
from dev.waiting import wait_until
from tests import factories

INPUT_1_TO_OUTPUT_5 = [5] + [None] * 15
OUTPUT_5_MASK = 0b10000


@pytest.fixture
def partner(owner):
    return factories.create_device(owner)


@pytest.fixture
def pair_devices(owner_client, device, partner):
    def pair(mode):
        body = {"mode": mode, "partnerSerial": partner.serial, "crossMap": INPUT_1_TO_OUTPUT_5}
        assert owner_client.put(f"/devices/{device.serial}/pairing", json=body).status_code == 200

    return pair


def test_new_network_pair_passes_on_an_input_that_is_already_on(stack, device, partner, start_simulator, pair_devices):
    stack.start("gateway", "gateway.2")
    start_simulator(device, inputs=1)
    partner_simulator = start_simulator(partner, stack.get_port("gateway.2"))

    pair_devices("netPair")

    # The timeout ends before the next periodic report.
    assert wait_until(lambda: partner_simulator.outputs, timeout_sec=15) == OUTPUT_5_MASK


def test_wired_pair_works_with_the_server_down(stack, device, partner, start_simulator, simulator_runner, pair_devices):
    stack.start("gateway")
    wired_bus = WiredBus()
    simulator, partner_simulator = (start_simulator(side, wired_bus=wired_bus) for side in (device, partner))
    pair_devices("wiredPair")
    wait_until(lambda: simulator.config.mode == partner_simulator.config.mode == "wiredPair")
    stack.kill("gateway")

    simulator_runner.call(simulator.set_input, 1, True)

    assert wait_until(lambda: partner_simulator.outputs) == OUTPUT_5_MASK
