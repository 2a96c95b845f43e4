"""Wireless setup through the API, a real gateway and a simulated module."""

import pytest
from sqlalchemy import update

from dev.waiting import wait_until
from relaywatch.database import db
from relaywatch.device_client import Timings
from relaywatch.net_config.models import NetConfig
from relaywatch.net_config.service import CONFIRMATION_TIMEOUT
from tests.stack_fixtures import refresh_session

WIFI_REQUEST = {"netType": "wifi", "ssid": "Plant", "password": "correct horse"}


@pytest.fixture
def net_config_url(stack, device):
    stack.start("gateway")
    return f"/devices/{device.serial}/net-config"


def get_connection_id(device):
    refresh_session()
    return device.connection_id


def wait_for_state(client, url, state):
    wait_until(lambda: client.get(url).json["state"] == state)


def test_device_moves_to_the_new_network(owner_client, device, net_config_url, start_simulator):
    simulator = start_simulator(device, net_type="modem")

    owner_client.post(net_config_url, json=WIFI_REQUEST)
    wait_for_state(owner_client, net_config_url, "confirmed")

    assert (device.net_type, device.ssid) == (simulator.network.net_type, simulator.network.ssid) == ("wifi", "Plant")


def test_request_waits_for_a_device_that_is_still_connecting(owner_client, device, net_config_url, start_simulator):
    owner_client.post(net_config_url, json=WIFI_REQUEST)

    simulator = start_simulator(device)
    wait_for_state(owner_client, net_config_url, "confirmed")

    assert simulator.network.ssid == "Plant"


def test_device_that_cannot_join_rolls_back(owner_client, device, net_config_url, start_simulator, simulator_runner):
    simulator = start_simulator(device, net_type="modem", timings=Timings(net_config_timeout_sec=0.5))
    simulator_runner.call(simulator.set_can_join_network, False)
    first_connection_id = get_connection_id(device)

    owner_client.post(net_config_url, json=WIFI_REQUEST)
    wait_until(lambda: get_connection_id(device) != first_connection_id)
    simulator_runner.wait_until_synced(simulator)
    db.session.execute(update(NetConfig).values(requested_at=NetConfig.requested_at - CONFIRMATION_TIMEOUT))
    wait_for_state(owner_client, net_config_url, "timeout")

    assert (device.net_type, device.ssid, simulator.network.net_type) == ("modem", None, "modem")
