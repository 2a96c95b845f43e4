from functools import partial

import pytest

from relaywatch.members.access import lock_devices
from relaywatch.members.models import Membership
from relaywatch.pairing import service
from tests import factories
from tests.alarms.helpers import list_events
from tests.web_fixtures import get_error, run_concurrently

EMPTY_MAP = [None] * 16


def build_cross_map(*output_indexes):
    return [*output_indexes, *EMPTY_MAP][:16]


def save_pairing(client, device, mode, partner=None, **fields):
    body = {"mode": mode, "partnerSerial": partner and partner.serial} | fields
    return client.put(f"/devices/{device.serial}/pairing", json=body)


def get_pairing(client, device):
    return client.get(f"/devices/{device.serial}/pairing").json


@pytest.fixture
def partner(owner):
    return factories.create_device(owner, name="Tank")


def test_partner_gets_the_mirrored_pairing(owner_client, device, partner):
    maps = {"crossMap": build_cross_map(5), "partnerCrossMap": build_cross_map(None, 7)}

    save_pairing(owner_client, device, "netPair", partner, linkLossState="hold", **maps)

    assert get_pairing(owner_client, partner) == {
        "mode": "netPair",
        "partnerSerial": device.serial,
        "crossMap": maps["partnerCrossMap"],
        "partnerCrossMap": maps["crossMap"],
        "linkLossState": "hold",
    }


def test_each_device_logs_its_old_and_new_values(owner_client, device, partner):
    save_pairing(owner_client, device, "wiredPair", partner, crossMap=build_cross_map(5))

    mode_text = "Mode: Multi-user → Wired pair"
    assert {event.device_id: event.text for event in list_events("config")} == {
        device.serial: f"{mode_text}; Partner: none → {partner.serial}; Inputs to partner outputs: none → 1 to 5",
        partner.serial: f"{mode_text}; Partner: none → {device.serial}; Partner inputs to outputs: none → 1 to 5",
    }


def test_saving_an_unchanged_pairing_does_nothing(owner_client, device, partner):
    save_pairing(owner_client, device, "netPair", partner)
    config_versions = (device.config_version, partner.config_version)

    assert save_pairing(owner_client, partner, "netPair", device).status_code == 200

    assert (device.config_version, partner.config_version) == config_versions
    assert len(list_events("config")) == 2


@pytest.mark.parametrize("mode", ["multi", "expansion"])
def test_leaving_a_pair_releases_the_partner(owner_client, device, partner, mode):
    unpaired = get_pairing(owner_client, partner)
    save_pairing(owner_client, device, "netPair", partner, crossMap=build_cross_map(5))

    response = save_pairing(owner_client, device, mode)

    assert response.json == unpaired | {"mode": mode}
    assert get_pairing(owner_client, partner) == unpaired


@pytest.mark.parametrize("new_partner_serial", ["000000000000", "ZZZZZZZZZZZZ"])
def test_changing_the_partner_releases_the_former_one(owner, owner_client, device, partner, new_partner_serial):
    new_partner = factories.create_device(owner, serial=new_partner_serial)
    save_pairing(owner_client, device, "netPair", partner)

    save_pairing(owner_client, device, "netPair", new_partner)

    assert [side.partner_serial for side in (device, partner, new_partner)] == [new_partner_serial, None, device.serial]


def test_network_pair_makes_members_viewers_until_it_ends(owner_client, device, partner):
    operator_client = factories.create_client(factories.create_member(partner, "operator"))

    save_pairing(owner_client, device, "netPair", partner)
    assert operator_client.get(f"/devices/{partner.serial}").json["effectiveRole"] == "viewer"

    save_pairing(owner_client, device, "multi")
    assert operator_client.get(f"/devices/{partner.serial}").json["effectiveRole"] == "operator"


def test_pairing_with_itself_is_refused(owner_client, device):
    response = save_pairing(owner_client, device, "netPair", partnerSerial=device.serial.lower())

    assert get_error(response) == (422, "selfPairing")


def test_pair_mode_requires_a_partner(owner_client, device):
    response = save_pairing(owner_client, device, "wiredPair")

    assert (response.status_code, response.json["message"]) == (422, "Choose a partner device")


def test_partner_that_is_already_paired_is_refused(owner, owner_client, device, partner):
    save_pairing(owner_client, factories.create_device(owner), "netPair", partner)

    response = save_pairing(owner_client, device, "netPair", partner)

    assert get_error(response) == (409, "partnerTaken")
    assert device.mode == "multi"


def test_partner_that_several_devices_choose_at_once_is_paired_once(owner, owner_client, partner):
    body = {"mode": "netPair", "partnerSerial": partner.serial}
    urls = [f"/devices/{factories.create_device(owner).serial}/pairing" for _ in range(4)]

    responses = run_concurrently([partial(owner_client.put, url, json=body) for url in urls])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_change_is_refused_if_the_device_is_paired_while_it_waits_for_the_lock(
    monkeypatch, owner_client, device, partner
):
    def pair_before_locking(*serials):
        monkeypatch.setattr(service, "lock_devices", lock_devices)
        save_pairing(owner_client, device, "netPair", partner)
        lock_devices(*serials)

    monkeypatch.setattr(service, "lock_devices", pair_before_locking)

    assert get_error(save_pairing(owner_client, device, "expansion")) == (409, "pairingChanged")


def test_device_of_another_user_cannot_be_a_partner(owner_client, device):
    foreign_device = factories.create_device(factories.create_user())

    assert save_pairing(owner_client, device, "netPair", foreign_device).status_code == 404


def test_operator_of_the_partner_cannot_pair_with_it(owner, owner_client, device):
    foreign_device = factories.create_device(factories.create_user())
    factories.save_row(Membership(device=foreign_device, user=owner, role="operator"))

    assert save_pairing(owner_client, device, "netPair", foreign_device).status_code == 403


@pytest.mark.parametrize("field", ["crossMap", "partnerCrossMap"])
def test_two_inputs_cannot_drive_one_output(owner_client, device, partner, field):
    response = save_pairing(owner_client, device, "netPair", partner, **{field: build_cross_map(4, None, 4)})

    assert response.status_code == 422
    assert response.json["fields"] == {field: "Two inputs cannot drive output 4"}


def test_device_without_a_wired_bus_can_only_join_a_network_pair(owner_client, device, partner):
    partner.supports_wired_pair = False

    assert save_pairing(owner_client, device, "wiredPair", partner).json["code"] == "notSupported"
    assert save_pairing(owner_client, partner, "wiredPair", device).json["code"] == "notSupported"
    assert save_pairing(owner_client, device, "netPair", partner).status_code == 200
