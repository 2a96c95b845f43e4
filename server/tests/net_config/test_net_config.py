from datetime import timedelta

import pytest
from pydantic import SecretStr

from relaywatch.database import db
from relaywatch.net_config.models import NetConfig
from relaywatch.net_config.service import (
    accept_net_config,
    confirm_net_config,
    expire_net_configs,
    take_net_config_frames,
)
from tests.alarms.helpers import list_events

SECOND = timedelta(seconds=1)
PASSWORD = "correct horse"


def post_net_config(client, device, **fields):
    body = {"netType": "wifi", "ssid": "Plant", "password": PASSWORD} | fields
    return client.post(f"/devices/{device.serial}/net-config", json=body)


def accept_hello(net_config, delay_sec):
    return accept_net_config(
        net_config.device_id, net_config.net_config_id, net_config.requested_at + delay_sec * SECOND
    )


@pytest.fixture
def net_config(owner_client, device):
    post_net_config(owner_client, device)
    return db.session.get(NetConfig, device.serial)


@pytest.mark.parametrize(
    "fields",
    [
        {"ssid": " Cafe\u0301 ", "password": "  Mixed Case  "},
        {"ssid": "s" * 32, "password": "p" * 63},
        {"netType": "modem", "ssid": "internet.m2m.carrier.example.com.mnc001", "password": ""},
    ],
)
def test_frame_has_the_values_exactly_as_typed(owner_client, device, now, fields):
    post_net_config(owner_client, device, **fields)

    frame = take_net_config_frames([device.serial], now)[device.serial]

    assert (frame.ssid, frame.password) == (fields["ssid"], fields["password"])


@pytest.mark.parametrize(
    "fields",
    [
        {"ssid": ""},
        {"ssid": "펌" * 11},
        {"ssid": "a\0b"},
        {"password": "p" * 7},
        {"password": "p" * 64},
        {"password": "password\0"},
    ],
)
def test_invalid_value_is_refused_with_its_field(owner_client, device, fields):
    response = post_net_config(owner_client, device, **fields)

    assert (response.status_code, list(response.json["fields"])) == (422, list(fields))


def test_device_without_wireless_setup_is_refused(owner_client, device):
    device.supports_wireless_setup = False

    assert post_net_config(owner_client, device).json["code"] == "notSupported"


def test_password_is_not_returned_logged_or_stored_as_text(owner_client, device, caplog):
    caplog.set_level("DEBUG")

    response = post_net_config(owner_client, device)

    assert PASSWORD not in response.text + caplog.text + list_events("config")[0].text
    assert PASSWORD.encode() not in db.session.get(NetConfig, device.serial).encrypted_password


def test_frame_is_taken_once(net_config, device, now):
    assert [len(take_net_config_frames([device.serial], now)) for _ in range(2)] == [1, 0]


def test_changed_secret_key_yields_no_frame(app, net_config, device, now, monkeypatch):
    monkeypatch.setattr(app.config["SETTINGS"], "secret_key", SecretStr("another key"))

    assert take_net_config_frames([device.serial], now) == {}


def test_hello_alone_does_not_confirm(net_config, device):
    assert accept_hello(net_config, 10)

    assert (net_config.state, device.ssid) == ("pending", None)


def test_confirmation_stores_the_network_and_erases_the_password(net_config, device, now):
    confirm_net_config(device.serial, net_config.net_config_id, now)

    assert (net_config.state, net_config.encrypted_password, device.ssid) == ("confirmed", None, "Plant")


def test_request_is_pending_before_120_s(net_config):
    expire_net_configs(net_config.requested_at + 119 * SECOND)

    assert net_config.state == "pending"


def test_timeout_keeps_the_old_network_and_erases_the_password(net_config, device):
    device.ssid = "Old"

    expire_net_configs(net_config.requested_at + 120 * SECOND)

    assert (net_config.state, net_config.encrypted_password, device.ssid) == ("timeout", None, "Old")


def test_hello_just_before_the_timeout_is_not_accepted(net_config):
    assert not accept_hello(net_config, 119)


def test_hello_for_a_replaced_request_is_not_accepted(net_config, owner_client, device, now):
    replaced_id = net_config.net_config_id

    post_net_config(owner_client, device)

    assert not accept_net_config(device.serial, replaced_id, now)


def test_device_that_kept_the_settings_confirms_after_the_timeout(net_config, device, now):
    accept_hello(net_config, 10)
    expire_net_configs(now + 200 * SECOND)

    assert accept_hello(net_config, 300)
    confirm_net_config(device.serial, net_config.net_config_id, now + 300 * SECOND)

    assert (net_config.state, device.ssid) == ("confirmed", "Plant")
