from sqlalchemy import select, update

from relaywatch.auth import account
from relaywatch.auth.models import User
from relaywatch.database import db
from relaywatch.members.models import Membership
from relaywatch.pairing.service import lock_devices_with_partners
from tests import factories


def test_display_name_is_trimmed_and_saved(owner_client):
    owner_client.patch("/me", json={"displayName": "  Olivia Reyes "})

    assert owner_client.get("/me").json["displayName"] == "Olivia Reyes"


def test_blank_display_name_is_refused(owner_client):
    response = owner_client.patch("/me", json={"displayName": "   "})

    assert (response.status_code, list(response.json["fields"])) == (422, ["displayName"])


def test_deletion_preview_lists_only_solely_owned_devices(owner, owner_client, device):
    factories.create_member(device, "operator")
    factories.create_member(factories.create_device(owner), "owner")

    preview = owner_client.get("/me/deletion-preview").json

    assert preview == {"solelyOwnedDevices": [{"serial": device.serial, "name": device.name}]}


def test_deletion_removes_the_user_and_all_sessions(owner, owner_client):
    other_client = factories.create_client(owner)

    assert owner_client.delete("/me").status_code == 204

    assert other_client.get("/me").status_code == 401
    assert db.session.scalars(select(User)).all() == []


def test_deletion_removes_a_solely_owned_device_for_all_members(owner_client, device):
    viewer_client = factories.create_client(factories.create_member(device, "viewer"))

    owner_client.delete("/me")

    assert viewer_client.get("/devices").json == []
    assert device.owner_id is None


def test_deletion_removes_both_devices_of_a_pair(owner, owner_client, device):
    partner = factories.create_device(owner)
    owner_client.put(f"/devices/{device.serial}/pairing", json={"mode": "netPair", "partnerSerial": partner.serial})

    assert owner_client.delete("/me").status_code == 204

    assert [(side.owner_id, side.mode, side.partner_serial) for side in (device, partner)] == [
        (None, "multi", None)
    ] * 2


def test_deletion_passes_a_shared_device_to_the_other_owner(owner_client, device):
    other_owner = factories.create_member(device, "owner")

    owner_client.delete("/me")

    assert device.owner_id == other_owner.id


def test_deletion_keeps_the_history_of_a_device_that_gains_an_owner_meanwhile(monkeypatch, owner_client, device):
    operator = factories.create_member(device, "operator")
    event = factories.create_event(device, type="input")
    event_path = f"/events/{event.id}"

    def promote_before_locking(*serials):
        with db.engine.begin() as other_connection:
            other_connection.execute(update(Membership).values(role="owner"))
        lock_devices_with_partners(*serials)

    monkeypatch.setattr(account, "lock_devices_with_partners", promote_before_locking)
    owner_client.delete("/me")

    assert factories.create_client(operator).get(event_path).status_code == 200


def test_deletion_erases_the_name_from_history(now, owner_client, device):
    operator = factories.create_member(device, "operator", display_name="Zebulon")
    factories.create_event(device, user_id=operator.id, user_name="Zebulon")
    factories.create_event(device, type="alarm", ack_by=operator.id, ack_by_name="Zebulon")

    factories.create_client(operator).delete("/me")

    history = owner_client.get(f"/devices/{device.serial}/events")
    assert len(history.json["items"]) == 3
    assert "Zebulon" not in history.text


def test_deletion_erases_the_last_operators_name(now, owner_client, device):
    operator = factories.create_member(device, "operator")
    device.last_operator_id, device.last_operated_at = operator.id, now

    factories.create_client(operator).delete("/me")

    assert owner_client.get(f"/devices/{device.serial}").json["lastOperator"]["userName"] is None
