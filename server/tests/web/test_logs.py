"""What a real web process logs and answers, at the most verbose log level."""

import re
from contextlib import contextmanager

import pytest
from sqlalchemy import text

from relaywatch.database import db
from tests import factories

WIFI_PASSWORD = "correct horse battery"
PUSH_TOKEN = "push-token-of-the-phone"


@pytest.fixture(autouse=True)
def _start_web(stack):
    stack.environment["LOG_LEVEL"] = "DEBUG"
    stack.start("web")


@contextmanager
def reject_inserts(table_name):
    db.session.execute(text(f"ALTER TABLE {table_name} ADD CONSTRAINT reject_all CHECK (false) NOT VALID"))
    db.session.commit()
    try:
        yield
    finally:
        db.session.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT reject_all"))
        db.session.commit()


def test_log_line_has_the_request_id_and_serial(stack, owner, device, connect_client):
    response = connect_client(owner).request("GET", f"/devices/{device.serial}")

    assert f"request_id={response.headers['X-Request-Id']} serial={device.serial} GET" in stack.read_log("web")


def test_no_secret_reaches_the_log_or_a_response(stack, now):
    client = stack.sign_in("ada@example.com")
    code = stack.mail_sink.messages[0].sign_in_code
    device = factories.create_unclaimed_device()
    claim = {"serial": device.serial, "claimCode": factories.CLAIM_CODE, "name": "Well"}
    net_config = {"netType": "wifi", "ssid": "Site", "password": WIFI_PASSWORD}
    path = f"/devices/{device.serial}"
    requests = [
        ("POST", "/auth/verify-code", {"email": "ada@example.com", "code": code}),
        ("POST", "/auth/verify-code", {"code": f"{code}!"}),
        ("POST", "/devices/claim", claim),
        ("POST", "/devices/claim", claim | {"name": None}),
        ("POST", f"{path}/net-config", net_config),
        ("POST", f"{path}/net-config", net_config | {"password": f"{WIFI_PASSWORD} " * 4}),
        ("PUT", "/me/push-token", {"token": PUSH_TOKEN, "platform": "ios", "soundOn": True}),
        ("GET", f"/unknown/{client.token}?token={client.token}"),
        *[("GET", url) for url in ["/me", path, f"{path}/net-config", f"{path}/events", f"{path}/events/export"]],
    ]

    with client:
        client.connect_socket()
        client.post("/devices/claim", claim)
        device.last_seen_at = now
        db.session.commit()
        responses = [client.request(*request).text for request in requests]
        assert client.get(f"{path}/net-config")["state"] == "pending"

    output = "\n".join([*responses, str(client.events), stack.read_log("web")])
    secrets = [client.token, factories.DEVICE_SECRET, WIFI_PASSWORD, PUSH_TOKEN, stack.environment["SECRET_KEY"]]
    assert [secret for secret in [*secrets, device.secret_hash, device.claim_code_hash] if secret in output] == []
    # Ids and microseconds can contain any six digits.
    assert not re.search(rf"""["' =]({code}|{factories.CLAIM_CODE})(["' !]|$)""", output, re.MULTILINE)


def test_unexpected_error_is_logged_without_values_and_answered_without_details(stack, owner, connect_client):
    client = connect_client(owner)

    with reject_inserts("push_tokens"):
        response = client.request("PUT", "/me/push-token", {"token": PUSH_TOKEN, "platform": "ios", "soundOn": True})

    assert (response.status_code, response.json()["code"]) == (500, "internalError")
    assert "reject_all" not in response.text
    assert "reject_all" in stack.read_log("web")
    assert PUSH_TOKEN not in stack.read_log("web")
