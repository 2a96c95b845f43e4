from uuid import uuid4

from sqlalchemy import select

from relaywatch.database import db
from tests import factories
from tests.web_fixtures import list_config_events


def list_tables_with_value(value):
    return [table.name for table in db.metadata.sorted_tables if value in str(db.session.execute(select(table)).all())]


def test_removal_leaves_only_the_provisioned_row(owner_client, device):
    path = f"/devices/{device.serial}"
    factories.create_member(device, "viewer")
    factories.create_event(device, type="input")
    rule = {"inputIndex": 1, "trigger": "off", "debounceSec": 0, "severity": "alarm", "sound": True}
    owner_client.put(f"{path}/alarm-rules", json=[rule])
    owner_client.post(f"{path}/commands", json={"cmdId": str(uuid4()), "outputIndex": 1, "value": True})
    owner_client.post(f"{path}/net-config", json={"netType": "wifi", "ssid": "Site", "password": "correct horse"})
    assert {"alarm_rules", "commands", "net_configs"} < set(list_tables_with_value(device.serial))

    assert owner_client.delete(path).status_code == 204

    assert list_tables_with_value(device.serial) == ["devices"]


def test_next_owner_sees_nothing_of_the_previous_one(now, owner, owner_client):
    device = factories.create_device(owner, ssid="Site", last_operator_id=owner.id, last_operated_at=now)
    owner_client.delete(f"/devices/{device.serial}")
    claim = {"serial": device.serial, "claimCode": factories.CLAIM_CODE, "name": "Second hand"}

    claimed = factories.create_client(factories.create_user()).post("/devices/claim", json=claim).json

    assert (claimed["name"], claimed["ssid"], claimed["lastOperator"]) == ("Second hand", None, None)


def test_removal_unpairs_the_partner(owner, owner_client, device):
    partner = factories.create_device(owner)
    owner_client.put(f"/devices/{device.serial}/pairing", json={"mode": "netPair", "partnerSerial": partner.serial})

    owner_client.delete(f"/devices/{device.serial}")

    assert (partner.mode, partner.partner_serial) == ("multi", None)
    assert len(list_config_events(partner)) == 2
