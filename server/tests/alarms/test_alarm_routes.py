from uuid import uuid4

import pytest

from tests import factories


def create_alarm(device, **columns):
    return factories.create_event(device, **{"type": "alarm", "severity": "alarm"} | columns)


def list_alarm_texts(client, **query):
    return [item["text"] for item in client.get("/alarms", query_string=query).json["items"]]


@pytest.fixture
def alarm(device):
    return create_alarm(device, text="first")


def test_list_covers_the_devices_of_the_user_newest_first(owner, owner_client, device, alarm):
    create_alarm(factories.create_device(owner), text="second", type="connection")
    create_alarm(factories.create_device(factories.create_user()), text="of another user")
    factories.create_event(device, text="not an alarm")

    assert list_alarm_texts(owner_client) == ["second", "first"]


def test_list_filters_by_serial(owner, owner_client, device, alarm):
    create_alarm(factories.create_device(owner), text="second")

    assert list_alarm_texts(owner_client, serial=device.serial) == ["first"]


def test_alarm_is_active_until_it_is_both_cleared_and_acknowledged(owner_client, device, now):
    create_alarm(device, text="cleared", cleared_at=now)
    create_alarm(device, text="acknowledged", ack_at=now)
    create_alarm(device, text="both", cleared_at=now, ack_at=now)
    create_alarm(device, text="info", severity="info")

    assert list_alarm_texts(owner_client, activeOnly=True) == ["acknowledged", "cleared"]


def test_acknowledgement_names_the_user_and_does_not_clear(owner, owner_client, alarm):
    body = owner_client.post(f"/events/{alarm.id}/ack").json

    assert (body["ackBy"], body["ackByName"], body["clearedAt"]) == (str(owner.id), "Olivia", None)
    assert body["ackAt"] is not None


def test_first_acknowledgement_stands(owner_client, device, alarm):
    operator_client = factories.create_client(factories.create_member(device, "operator"))
    first_body = operator_client.post(f"/events/{alarm.id}/ack").json

    assert owner_client.post(f"/events/{alarm.id}/ack").json == first_body


def test_operator_acknowledges_in_network_pair_mode(device, alarm):
    device.mode = "netPair"
    operator_client = factories.create_client(factories.create_member(device, "operator"))

    assert operator_client.post(f"/events/{alarm.id}/ack").status_code == 200


def test_event_that_is_not_an_alarm_cannot_be_acknowledged(owner_client, device):
    event = factories.create_event(device, type="command")

    assert owner_client.post(f"/events/{event.id}/ack").status_code == 404
    assert event.ack_at is None


def test_acknowledging_many_covers_only_the_listed_alarms_of_the_user(owner_client, device, alarm):
    unlisted_alarm = create_alarm(device)
    foreign_alarm = create_alarm(factories.create_device(factories.create_user()))

    response = owner_client.post("/alarms/ack", json={"eventIds": [alarm.id, foreign_alarm.id, uuid4()]})

    assert [item["id"] for item in response.json] == [str(alarm.id)]
    assert [item.ack_by_name for item in (alarm, unlisted_alarm, foreign_alarm)] == ["Olivia", None, None]


def test_acknowledging_many_changes_nothing_if_the_user_only_views_one(device, alarm):
    viewer = factories.create_member(device, "viewer")
    own_alarm = create_alarm(factories.create_device(viewer))

    response = factories.create_client(viewer).post("/alarms/ack", json={"eventIds": [own_alarm.id, alarm.id]})

    assert (response.status_code, response.json["message"]) == (403, "Monitoring only")
    assert own_alarm.ack_at is None
