from datetime import timedelta
from uuid import uuid4

import pytest

from tests import factories
from tests.statements import count_statements
from tests.web_fixtures import list_config_events


def send_command(client, device):
    request = {"cmdId": str(uuid4()), "outputIndex": 1, "value": True}
    return client.post(f"/devices/{device.serial}/commands", json=request).json


def test_list_has_only_the_users_devices(owner_client, device):
    factories.create_device(factories.create_user())

    assert [item["serial"] for item in owner_client.get("/devices").json] == [device.serial]


def test_list_query_count_is_independent_of_the_device_count(now, owner, owner_client, device):
    expected_count = count_statements(lambda: owner_client.get("/devices"))
    for _ in range(5):
        other = factories.create_device(owner, last_seen_at=now)
        factories.create_event(other, type="alarm", severity="alarm", channel_index=1)
        send_command(factories.create_client(factories.create_member(other, "operator")), other)

    assert count_statements(lambda: owner_client.get("/devices")) == expected_count


@pytest.mark.parametrize("path_suffix", ["", "/state"])
@pytest.mark.parametrize(("age_sec", "expected_online"), [(0, True), (60, False)])
def test_online_follows_the_age_of_the_last_report(now, owner, owner_client, path_suffix, age_sec, expected_online):
    device = factories.create_device(owner, last_seen_at=now - timedelta(seconds=age_sec))

    assert owner_client.get(f"/devices/{device.serial}{path_suffix}").json["online"] is expected_online


def test_network_pair_changes_only_the_effective_role(owner_client, device):
    device.mode = "netPair"

    [item] = owner_client.get("/devices").json

    assert (item["assignedRole"], item["effectiveRole"]) == ("owner", "viewer")


def test_alarm_counts_cover_active_alarms_only(now, owner_client, device):
    factories.create_member(device, "viewer")
    for columns in [{}, {"ack_at": now}, {"cleared_at": now}, {"ack_at": now, "cleared_at": now}, {"severity": "info"}]:
        factories.create_event(device, **{"type": "alarm", "severity": "alarm"} | columns)

    [item] = owner_client.get("/devices").json

    assert (item["activeAlarmCount"], item["unacknowledgedAlarmCount"]) == (3, 2)


def test_input_alarms_give_the_newest_active_alarm_of_each_input(now, owner_client, device):
    earlier = now - timedelta(minutes=1)
    factories.create_event(device, type="alarm", severity="alarm", channel_index=2, at=earlier, cleared_at=earlier)
    factories.create_event(device, type="alarm", severity="alarm", channel_index=2, at=now)
    factories.create_event(device, type="connection", severity="alarm")

    [alarm] = owner_client.get(f"/devices/{device.serial}").json["inputAlarms"]

    assert (alarm["inputIndex"], alarm["isCleared"], now.fromisoformat(alarm["at"])) == (2, False, now)


def test_other_members_see_a_pending_command(owner_client, device):
    viewer_client = factories.create_client(factories.create_member(device, "viewer"))

    command = send_command(owner_client, device)

    assert viewer_client.get(f"/devices/{device.serial}").json["pendingCommands"] == [command]


def test_device_shows_its_pending_network(owner_client, device):
    request = {"netType": "wifi", "ssid": "Pump house", "password": "correct horse"}
    owner_client.post(f"/devices/{device.serial}/net-config", json=request)

    assert owner_client.get(f"/devices/{device.serial}").json["pendingNetConfig"]["ssid"] == "Pump house"


def test_rename_logs_the_old_and_new_name(owner_client, device):
    assert owner_client.patch(f"/devices/{device.serial}", json={"name": " South well "}).json["name"] == "South well"

    [logged] = list_config_events(device)
    assert (logged.text, logged.user_name) == ('Device name: "Pump station" → "South well"', "Olivia")


def test_rename_to_the_same_name_logs_nothing(owner_client, device):
    assert owner_client.patch(f"/devices/{device.serial}", json={"name": device.name}).status_code == 200

    assert list_config_events(device) == []
