import json
from collections import Counter
from functools import partial

import pytest

from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.devices.service import FAILURES_PER_SERIAL
from relaywatch.hashing import hash_token
from tests import factories
from tests.web_fixtures import get_error, run_concurrently

WRONG_CODE = "000000"


@pytest.fixture
def serial(app):
    return factories.create_unclaimed_device().serial


def claim_device(client, serial, claim_code=factories.CLAIM_CODE):
    return client.post("/devices/claim", json={"serial": serial, "claimCode": claim_code, "name": "North well"})


def provision_devices(app, *arguments):
    result = app.test_cli_runner().invoke(args=["provision-device", *arguments], catch_exceptions=False)
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_provision_device_prints_the_credentials_of_each_device(app):
    all_credentials = provision_devices(app, "--count", "3")

    assert [list(credentials) for credentials in all_credentials] == [["serial", "claimCode", "secret"]] * 3
    for credentials in all_credentials:
        assert db.session.get_one(Device, credentials["serial"]).secret_hash == hash_token(credentials["secret"])


def test_provisioned_device_can_be_claimed(app, owner_client):
    [credentials] = provision_devices(app)

    claimed = claim_device(owner_client, credentials["serial"], credentials["claimCode"]).json

    assert (claimed["name"], claimed["assignedRole"]) == ("North well", "owner")
    assert owner_client.get("/devices").json == [claimed]


def test_claim_creates_32_channels(owner_client, serial):
    claim_device(owner_client, serial)

    labels = [channel["label"] for channel in owner_client.get(f"/devices/{serial}/channels").json]

    assert labels == [f"{kind} {index}" for kind in ("Input", "Output") for index in range(1, 17)]


def test_claim_discards_the_state_from_before_it(now, owner_client):
    serial = factories.create_unclaimed_device(last_seen_at=now).serial

    assert claim_device(owner_client, serial).json["lastSeenAt"] is None


def test_claim_accepts_lower_case_spaces_and_dashes(owner_client):
    factories.create_unclaimed_device(serial="AB12CD34EF56")

    assert claim_device(owner_client, " ab12-cd34 ef56", "123 456").json["serial"] == "AB12CD34EF56"


@pytest.mark.parametrize("claim_code", ["\u202a123456\u202c", "123\u2212456", "123\u30fc456"])
def test_claim_ignores_invisible_characters_and_other_dashes(owner_client, serial, claim_code):
    assert claim_device(owner_client, serial, claim_code).status_code == 200


def test_malformed_serial_and_code_are_explained(owner_client):
    assert claim_device(owner_client, "AB12", "12345").json["fields"] == {
        "serial": "A serial number has 12 letters and digits",
        "claimCode": "The code has 6 digits",
    }


def test_wrong_code_adds_no_device(owner_client, serial):
    response = claim_device(owner_client, serial, WRONG_CODE)

    assert (response.status_code, response.json["message"]) == (422, "Code does not match")
    assert owner_client.get("/devices").json == []


def test_wrong_code_reveals_nothing_about_the_serial(owner_client, serial, device):
    responses = [claim_device(owner_client, other, WRONG_CODE) for other in (serial, device.serial, "ZZZZZZZZZZZZ")]

    assert len({(response.status_code, response.text) for response in responses}) == 1


def test_correct_code_of_a_claimed_device_is_refused(device):
    response = claim_device(factories.create_client(factories.create_user()), device.serial)

    assert (response.status_code, response.json["message"]) == (409, "Device already claimed")


def test_one_of_several_concurrent_claims_wins(serial):
    clients = [factories.create_client(factories.create_user()) for _ in range(4)]

    responses = run_concurrently([partial(claim_device, client, serial) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_user_gets_exactly_five_concurrent_guesses(owner, serial):
    clients = [factories.create_client(owner) for _ in range(12)]

    responses = run_concurrently([partial(claim_device, client, serial, WRONG_CODE) for client in clients])

    assert Counter(map(get_error, responses)) == {(422, "codeMismatch"): 5, (429, "tooManyAttempts"): 7}
    assert get_error(claim_device(clients[0], serial)) == (429, "tooManyAttempts")


def test_twentieth_failure_locks_the_serial_for_all_users(now, owner_client, serial):
    for _ in range(19):
        FAILURES_PER_SERIAL.record_attempt(serial, now)
    assert claim_device(factories.create_client(factories.create_user()), serial, WRONG_CODE).status_code == 422

    assert get_error(claim_device(owner_client, serial)) == (429, "tooManyAttempts")


def test_successful_claims_are_not_limited(owner_client):
    responses = [claim_device(owner_client, factories.create_unclaimed_device().serial) for _ in range(6)]

    assert {response.status_code for response in responses} == {200}
