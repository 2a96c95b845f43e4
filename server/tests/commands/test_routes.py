from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest

from relaywatch.commands.models import Command
from relaywatch.database import db
from tests import factories
from tests.commands.command_requests import build_command_body, submit_command
from tests.gateway.history import list_events


def post_command(client, device, **fields):
    return client.post(f"/devices/{device.serial}/commands", json=build_command_body(**fields))


def get_error(response):
    return response.status_code, response.json["message"]


def load_command(response):
    return db.session.get(Command, UUID(response.json["cmdId"]))


def test_operator_creates_a_pending_command_and_its_event(device):
    client = factories.create_client(factories.create_member(device, "operator", display_name="Omar"))

    response = post_command(client, device, outputIndex=4)

    assert (response.json["state"], response.json["userName"]) == ("pending", "Omar")
    [event] = list_events(device, "command")
    assert (event.text, event.user_name, event.command_result) == ("Output 4 – ON", "Omar", "pending")


def test_viewer_is_refused(device):
    client = factories.create_client(factories.create_member(device, "viewer"))

    assert get_error(post_command(client, device)) == (403, "Monitoring only")


def test_owner_of_a_network_pair_is_refused(owner_client, device):
    device.mode = "netPair"

    assert get_error(post_command(owner_client, device)) == (403, "Monitoring only")


@pytest.mark.parametrize("silence", [timedelta(seconds=60), None])
def test_nothing_is_queued_for_an_offline_device(owner_client, device, now, silence):
    device.last_seen_at = now - silence if silence else None

    assert get_error(post_command(owner_client, device)) == (409, "Device offline")
    assert list_events(device, "command") == []


def test_outputs_of_an_expansion_are_locked(owner_client, device):
    device.mode = "expansion"

    assert get_error(post_command(owner_client, device)) == (409, "Driven by controller")


def test_wired_pair_locks_only_the_mapped_outputs(owner_client, device):
    device.mode, device.partner_cross_map = "wiredPair", [None, None, 1] + [None] * 13

    assert get_error(post_command(owner_client, device, outputIndex=1)) == (409, "Driven by partner input 3")
    assert post_command(owner_client, device, outputIndex=3).status_code == 200


def test_repeated_request_returns_the_stored_command(owner_client, device):
    first_response = post_command(owner_client, device)
    device.last_seen_at = None

    assert post_command(owner_client, device, cmdId=first_response.json["cmdId"]).json == first_response.json
    assert len(list_events(device, "command")) == 1


def test_cmd_id_of_another_users_command_is_refused(owner_client, device, now):
    other_owner = factories.create_user()
    command = submit_command(other_owner, factories.create_device(other_owner, last_seen_at=now))

    assert post_command(owner_client, device, cmdId=str(command.cmd_id)).json["code"] == "cmdIdInUse"


def test_one_of_concurrent_commands_for_an_output_is_accepted(app, owner, device):
    clients = [factories.create_client(owner) for _ in range(4)]

    def get_status_code(client):
        with app.app_context():
            return post_command(client, device).status_code

    with ThreadPoolExecutor() as executor:
        assert sorted(executor.map(get_status_code, clients)) == [200, 409, 409, 409]
    assert len(list_events(device, "command")) == 1


@pytest.mark.parametrize("expires_at", [None, "9999-12-31T23:59:59-23:00"])
def test_command_expires_at_most_8_seconds_after_receipt(owner_client, device, expires_at):
    command = load_command(post_command(owner_client, device, expiresAt=expires_at))

    assert command.expires_at - command.sent_at == timedelta(seconds=8)


def test_earlier_expiry_of_the_request_is_kept(owner, device, now):
    expires_at = now + timedelta(seconds=3)

    assert submit_command(owner, device, now, expires_at=expires_at).expires_at == expires_at


def test_command_that_expired_in_transit_is_stored_as_a_timeout(owner_client, device):
    response = post_command(owner_client, device, expiresAt="0001-01-01T00:00:00+23:00")

    assert response.json["state"] == "timeout"
    assert [event.command_result for event in list_events(device, "command")] == ["timeout"]


@pytest.mark.parametrize("fields", [{"outputIndex": 0}, {"outputIndex": 17}, {"value": "false"}, {"cmdId": "1"}])
def test_invalid_field_is_named(owner_client, device, fields):
    response = post_command(owner_client, device, **fields)

    assert (response.status_code, list(response.json["fields"])) == (422, list(fields))


def test_viewer_can_read_a_command(owner, device):
    command = submit_command(owner, device)
    client = factories.create_client(factories.create_member(device, "viewer"))

    assert client.get(f"/devices/{device.serial}/commands/{command.cmd_id}").json["state"] == "pending"


def test_command_cannot_be_read_through_another_device(owner_client, device, now):
    other_owner = factories.create_user()
    command = submit_command(other_owner, factories.create_device(other_owner, last_seen_at=now))

    assert owner_client.get(f"/devices/{device.serial}/commands/{command.cmd_id}").status_code == 404
