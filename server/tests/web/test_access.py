"""Every route and socket event, as each kind of caller."""

import re
from typing import get_args
from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.api_client import ApiClient
from dev.waiting import wait_until
from relaywatch.auth.models import UserSession
from relaywatch.auth.sessions import find_session, revoke_sessions
from relaywatch.auth.sign_in import store_code
from relaywatch.database import db
from relaywatch.health.service import record_heartbeat
from relaywatch.net_config.models import NetConfig
from relaywatch.realtime.handlers import EVENT_HANDLERS
from relaywatch.realtime.publisher import (
    DeviceEventName,
    publish_alarm,
    publish_device_updated,
    publish_event,
    publish_to_members,
)
from tests import factories
from tests.web_fixtures import build_channel_update

CALLERS = ["owner", "operator", "viewer", "non-member", "signed out"]

# The expected outcome for each of CALLERS: "ok", or the status.
PUBLIC = ["ok", "ok", "ok", "ok", "ok"]
SIGNED_IN = ["ok", "ok", "ok", "ok", 401]
MEMBERS = ["ok", "ok", "ok", 404, 401]
OPERATORS = ["ok", "ok", 403, 404, 401]
OWNERS = ["ok", 403, 403, 404, 401]

EMAIL = "sam@example.com"
SERIAL = "PUMPSTATION1"
UNCLAIMED_SERIAL = "UNCLAIMED001"
ALARM_ID = uuid4()
COMMAND = {"cmdId": str(uuid4()), "outputIndex": 1, "value": True}
NET_CONFIG = {"netType": "wifi", "ssid": "Site", "password": "correct horse"}
ALARM_RULE = {"inputIndex": 1, "trigger": "on", "debounceSec": 0, "severity": "alarm", "sound": True}

# Route: (expected outcomes, JSON body or, for GET, query)
ROUTES = {
    "GET /health": (PUBLIC, None),
    "GET /openapi.json": (PUBLIC, None),
    "POST /auth/request-code": (PUBLIC, {"email": EMAIL}),
    "POST /auth/verify-code": (PUBLIC, {"email": EMAIL, "code": factories.CLAIM_CODE}),
    "POST /auth/signout": (SIGNED_IN, None),
    "GET /me": (SIGNED_IN, None),
    "PATCH /me": (SIGNED_IN, {"displayName": "Sam"}),
    "DELETE /me": (SIGNED_IN, None),
    "GET /me/deletion-preview": (SIGNED_IN, None),
    "GET /me/push-status": (SIGNED_IN, None),
    "PUT /me/push-token": (SIGNED_IN, {"token": "abc", "platform": "ios", "soundOn": True}),
    "DELETE /me/push-token": (SIGNED_IN, None),
    "POST /me/test-alarms": (SIGNED_IN, None),
    "GET /me/test-alarms/{delivery_id}": (["ok", 404, 404, 404, 401], None),
    "GET /devices": (SIGNED_IN, None),
    "POST /devices/claim": (SIGNED_IN, {"serial": UNCLAIMED_SERIAL, "claimCode": factories.CLAIM_CODE, "name": "Well"}),
    "GET /devices/{serial}": (MEMBERS, None),
    "PATCH /devices/{serial}": (OWNERS, {"name": "Well"}),
    "DELETE /devices/{serial}": (OWNERS, None),
    "GET /devices/{serial}/state": (MEMBERS, None),
    "GET /devices/{serial}/channels": (MEMBERS, None),
    "PUT /devices/{serial}/channels": (OWNERS, [build_channel_update()]),
    "POST /devices/{serial}/commands": (OPERATORS, COMMAND),
    "GET /devices/{serial}/commands/{cmd_id}": (MEMBERS, None),
    "GET /devices/{serial}/alarm-rules": (MEMBERS, None),
    "PUT /devices/{serial}/alarm-rules": (OWNERS, [ALARM_RULE]),
    "GET /alarms": (MEMBERS, {"serial": SERIAL}),
    # The route skips ids that the caller cannot see.
    "POST /alarms/ack": (["ok", "ok", 403, "ok", 401], {"eventIds": [ALARM_ID]}),
    "GET /events/{event_id}": (MEMBERS, None),
    "POST /events/{event_id}/ack": (OPERATORS, None),
    "GET /devices/{serial}/events": (MEMBERS, None),
    "GET /devices/{serial}/events/export": (MEMBERS, None),
    "GET /devices/{serial}/timeline": (MEMBERS, {"channelKind": "in", "channelIndex": 1}),
    "GET /devices/{serial}/members": (OWNERS, None),
    "POST /devices/{serial}/members": (OWNERS, {"email": EMAIL, "role": "viewer"}),
    "PATCH /devices/{serial}/members/{user_id}": (OWNERS, {"role": "operator"}),
    "DELETE /devices/{serial}/members/{user_id}": (OWNERS, None),
    "GET /devices/{serial}/pairing": (MEMBERS, None),
    "PUT /devices/{serial}/pairing": (OWNERS, {"mode": "expansion"}),
    "GET /devices/{serial}/net-config": (OWNERS, None),
    "POST /devices/{serial}/net-config": (OWNERS, NET_CONFIG),
}
SOCKET_EVENTS = {
    "connect": (SIGNED_IN, None),
    "command": (OPERATORS, COMMAND | {"serial": SERIAL}),
}
SOCKET_ERROR_STATUSES = {"unauthorized": 401, "monitoringOnly": 403, "deviceNotFound": 404}
SERVER_EVENTS = {"state", "presence", "channel.updated", "command.update", "device.updated", "event", "alarm"}


@pytest.fixture
def device(owner, now):
    return factories.create_device(owner, serial=SERIAL, last_seen_at=now)


@pytest.fixture(params=CALLERS)
def caller(request):
    return request.param


@pytest.fixture
def user(caller, owner, device):
    if caller in ("operator", "viewer"):
        return factories.create_member(device, caller)
    return factories.create_user() if caller == "non-member" else owner


@pytest.fixture
def own_device(user):
    """Owning another device must grant nothing on the device under test."""
    return factories.create_device(user)


@pytest.fixture
def token(caller, user, own_device):
    token = factories.create_token(user)
    if caller == "signed out":
        revoke_sessions(UserSession.id == find_session(token).id)
        db.session.commit()
    return token


@pytest.fixture
def path_arguments(now, owner_client, device):
    """Create everything that a route needs in order to succeed."""
    record_heartbeat("deadlineLoop", now)
    record_heartbeat("outbox", now)
    store_code(EMAIL, factories.CLAIM_CODE_HASH, now)
    factories.create_unclaimed_device(serial=UNCLAIMED_SERIAL)
    factories.save_row(NetConfig(device_id=SERIAL, net_type="wifi", ssid="Old", state="confirmed", requested_at=now))
    command = owner_client.post(f"/devices/{SERIAL}/commands", json=COMMAND | {"cmdId": uuid4(), "outputIndex": 2})
    return {
        "serial": SERIAL,
        "cmd_id": command.json["cmdId"],
        "delivery_id": owner_client.post("/me/test-alarms").json["deliveryId"],
        "event_id": factories.create_event(device, id=ALARM_ID, type="alarm", severity="alarm").id,
        "user_id": factories.create_member(device, "viewer").id,
    }


def get_socket_outcome(client, event_name, payload):
    try:
        client.connect_socket()
    except SocketConnectionError:
        return 401
    result = {} if event_name == "connect" else client.call(event_name, payload)
    return SOCKET_ERROR_STATUSES[result["code"]] if "code" in result else "ok"


def publish_all_server_events(device):
    event = factories.create_event(device)
    for event_name in get_args(DeviceEventName):
        publish_to_members(device.serial, event_name, {"serial": device.serial})
    publish_device_updated(device.serial)
    publish_event(device.serial, event.id)
    publish_alarm(device.serial, event.id)
    db.session.commit()


def get_received_names(client, device):
    return {event.name for event in client.events if device.serial in str(event.payload)}


def test_tables_cover_every_route_and_socket_event(app):
    routes = {
        method + " " + re.sub(r"<\w+:(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint != "static"
    }

    assert (set(ROUTES), set(SOCKET_EVENTS)) == (routes, set(EVENT_HANDLERS))


@pytest.mark.usefixtures("mail_sink")
@pytest.mark.parametrize("route", ROUTES)
def test_route_access(app, route, caller, token, path_arguments):
    outcomes, data = ROUTES[route]
    method, path = route.format(**path_arguments).split()
    arguments = {"query_string" if method == "GET" else "json": data}

    response = app.test_client().open(path, method=method, headers={"Authorization": f"Bearer {token}"}, **arguments)

    assert ("ok" if response.status_code < 300 else response.status_code) == outcomes[CALLERS.index(caller)]
    if (caller, response.status_code) == ("viewer", 403):
        assert response.json["message"] == "Monitoring only"
    if caller in ("non-member", "signed out"):
        assert SERIAL not in response.text


@pytest.mark.parametrize("event_name", SOCKET_EVENTS)
def test_socket_event_access(stack, event_name, caller, token):
    stack.start("web")
    outcomes, payload = SOCKET_EVENTS[event_name]

    with ApiClient(stack.get_url(), token) as client:
        assert get_socket_outcome(client, event_name, payload) == outcomes[CALLERS.index(caller)]


@pytest.mark.parametrize("caller", CALLERS[:-1])
def test_server_events_reach_members_only(stack, connect_client, caller, user, device, own_device):
    stack.start("web")
    client = connect_client(user)
    expected_names = set() if caller == "non-member" else SERVER_EVENTS

    publish_all_server_events(device)
    publish_all_server_events(own_device)

    wait_until(lambda: get_received_names(client, own_device) == SERVER_EVENTS)
    assert wait_until(lambda: get_received_names(client, device) == expected_names)
