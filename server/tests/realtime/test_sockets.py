"""Socket.IO against real web processes."""

import json
import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, suppress
from uuid import uuid4

import pytest
import websocket
from sqlalchemy import text

from dev.waiting import DEFAULT_TIMEOUT_SEC, wait_until
from relaywatch.database import db, get_database_time
from relaywatch.events.service import log_event
from relaywatch.members.access import lock_devices
from relaywatch.realtime.publisher import publish_alarm, publish_to_members
from tests import factories
from tests.web_fixtures import build_channel_update


@pytest.fixture(autouse=True)
def _start_web(stack):
    stack.environment.update(PGAPPNAME="web", PUBLIC_URL="https://relaywatch.example.com/")
    stack.start("web")


@pytest.fixture
def open_websocket(stack):
    """Open a bare WebSocket, for clients that do not follow the protocol."""
    with ExitStack() as cleanup:

        def open_connection(**options):
            url = f"ws://127.0.0.1:{stack.get_port('web')}/socket.io/?EIO=4&transport=websocket"
            connection = websocket.create_connection(url, DEFAULT_TIMEOUT_SEC, http_no_proxy=["*"], **options)
            cleanup.callback(connection.shutdown)
            connection.engine_options = json.loads(connection.recv()[1:])
            return connection

        yield open_connection


def authenticate_websocket(connection, user):
    connection.send("40" + json.dumps({"token": factories.create_token(user)}))
    return [connection.recv(), connection.recv()]


def count_bytes_until_closed(connection):
    byte_count = 0
    with suppress(ConnectionError):
        while data := connection.sock.recv(65536):
            byte_count += len(data)
    return byte_count


def raise_alarm(device):
    alarm = log_event(device.serial, "alarm", "Door – Open", get_database_time(), severity="alarm")
    publish_alarm(device.serial, alarm.id)
    publish_to_members(device.serial, "state", {"serial": device.serial})
    db.session.commit()
    return str(alarm.id)


def build_command(device):
    return {"serial": device.serial, "cmdId": str(uuid4()), "outputIndex": 1, "value": True}


def test_ready_follows_the_accepted_handshake(owner, open_websocket):
    accepted, ready = authenticate_websocket(open_websocket(), owner)

    assert accepted.startswith('40{"sid"')
    assert ready.startswith('42["ready",{"serverTime"')


@pytest.mark.parametrize("auth", ["", "{}", '{"token":"unknown"}', '{"token":5}', '["token"]', '{"token":"\\ud800"}'])
def test_handshake_without_a_valid_token_is_refused(open_websocket, auth):
    connection = open_websocket()

    connection.send(f"40{auth}")

    assert json.loads(connection.recv().removeprefix("44"))["data"]["code"] == "unauthorized"


def test_handshake_from_a_foreign_origin_is_refused(open_websocket):
    with pytest.raises(websocket.WebSocketBadStatusException):
        open_websocket(origin="https://other.example.com")


def test_handshake_from_the_public_origin_is_accepted(owner, open_websocket):
    accepted, _ = authenticate_websocket(open_websocket(origin="https://relaywatch.example.com"), owner)

    assert accepted.startswith("40")


def test_ping_settings_reveal_a_dead_connection_within_15_seconds(open_websocket):
    options = open_websocket().engine_options

    assert options["pingInterval"] + options["pingTimeout"] < 15_000


def test_compression_is_declined(open_websocket):
    connection = open_websocket(header=["Sec-WebSocket-Extensions: permessage-deflate"])

    assert "sec-websocket-extensions" not in connection.getheaders()


def test_channel_edit_reaches_a_member_on_another_web_process(stack, owner, device, connect_client):
    stack.start("web.2")
    viewer = connect_client(factories.create_member(device, "viewer"), stack.get_url("web.2"))

    connect_client(owner).put(f"/devices/{device.serial}/channels", [build_channel_update()])

    assert viewer.wait_for_event("channel.updated") == build_channel_update(deviceId=device.serial)


def test_event_payload_equals_the_http_schema(owner, device, connect_client):
    client = connect_client(owner)

    alarm_id = raise_alarm(device)

    assert client.wait_for_event("alarm") == client.wait_for_event("event") == client.get(f"/events/{alarm_id}")


def test_state_precedes_the_events_of_its_commit(owner, device, open_websocket):
    connection = open_websocket()
    authenticate_websocket(connection, owner)

    raise_alarm(device)

    event_packets = (packet for packet in connection if packet.startswith("42"))
    assert [json.loads(next(event_packets)[2:])[0] for _ in range(3)] == ["state", "event", "alarm"]


def test_invited_member_joins_without_reconnecting(owner, device, connect_client):
    user = factories.create_user()
    invited = connect_client(user)

    connect_client(owner).post(f"/devices/{device.serial}/members", {"email": user.email, "role": "viewer"})

    assert invited.wait_for_event("device.updated", serial=device.serial)
    assert invited.wait_for_event("alarm", id=raise_alarm(device))


def test_removed_member_gets_one_refetch_hint_and_nothing_more(owner_client, device, connect_client):
    member = factories.create_member(device, "operator")
    own_device = factories.create_device(member)
    client = connect_client(member)

    owner_client.delete(f"/devices/{device.serial}/members/{member.id}")
    raise_alarm(device)
    client.wait_for_event("alarm", id=raise_alarm(own_device))

    assert [event.name for event in client.events if device.serial in str(event.payload)] == ["device.updated"]


def test_phone_that_changes_user_gets_nothing_of_the_former_user(owner, device, connect_client):
    next_user = factories.create_user()
    own_device = factories.create_device(next_user)
    phone = connect_client(owner)

    phone.post("/auth/signout")
    raise_alarm(device)
    wait_until(lambda: not phone.is_connected)
    next_phone = connect_client(next_user)
    raise_alarm(device)
    next_phone.wait_for_event("alarm", id=raise_alarm(own_device))

    assert device.serial not in str(phone.events + next_phone.events)


def test_sign_out_keeps_the_users_other_sockets(owner, device, connect_client):
    signed_out, other = connect_client(owner), connect_client(owner)

    signed_out.post("/auth/signout")

    assert other.wait_for_event("alarm", id=raise_alarm(device))


def test_account_deletion_closes_all_of_its_sockets(owner, owner_client, connect_client):
    client = connect_client(owner)

    owner_client.delete("/me")

    assert wait_until(lambda: not client.is_connected)


def test_device_removal_reaches_its_members(owner_client, device, connect_client):
    viewer = connect_client(factories.create_member(device, "viewer"))

    owner_client.delete(f"/devices/{device.serial}")

    assert viewer.wait_for_event("device.updated", serial=device.serial)


def test_command_reaches_the_callback_and_other_members(owner, device, connect_client):
    viewer = connect_client(factories.create_member(device, "viewer"))

    command = connect_client(owner).call("command", build_command(device))

    assert (command["state"], command["userName"]) == ("pending", "Olivia")
    assert viewer.wait_for_event("command.update") == command


def test_demotion_applies_to_an_open_socket(owner_client, device, connect_client):
    operator = factories.create_member(device, "operator")
    client = connect_client(operator)

    owner_client.patch(f"/devices/{device.serial}/members/{operator.id}", json={"role": "viewer"})

    assert client.call("command", build_command(device)) == {"code": "monitoringOnly", "message": "Monitoring only"}


def test_lost_database_connections_close_sockets_and_updates_resume(owner, device, connect_client):
    client = connect_client(owner)

    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'web'"
        )
    )

    assert wait_until(lambda: not client.is_connected)
    assert connect_client(owner).wait_for_event("alarm", id=raise_alarm(device))


@pytest.mark.parametrize(
    "frame",
    ["", "x", "4", "42", "42{", "49", "42" + "[" * 4000, "42" + " " * 9000],
    ids=lambda frame: f"{frame[:3]}-{len(frame)}",
)
def test_malformed_frame_closes_its_socket_without_an_error_log(stack, owner, open_websocket, frame):
    connection = open_websocket()
    authenticate_websocket(connection, owner)
    log_length = len(stack.read_log("web"))

    connection.send(frame)

    count_bytes_until_closed(connection)
    assert "Traceback" not in stack.read_log("web")[log_length:]


def test_endless_frame_is_cut_off_early(owner, device, connect_client, open_websocket):
    other_client = connect_client(owner)
    connection = open_websocket()
    header_of_1_gib_frame = b"\x81\xff" + (1 << 30).to_bytes(8) + bytes(4)

    with pytest.raises(ConnectionError):
        connection.sock.sendall(header_of_1_gib_frame + b"a" * (64 << 20))

    assert other_client.wait_for_event("alarm", id=raise_alarm(device))


def test_phone_that_does_not_read_is_dropped_and_delays_no_other(stack, owner, device, connect_client, open_websocket):
    slow_user = factories.create_user()
    busy_serial = factories.create_device(slow_user).serial
    slow_connection = open_websocket(sockopt=[(socket.SOL_SOCKET, socket.SO_RCVBUF, 65536)])
    authenticate_websocket(slow_connection, slow_user)
    other_client = connect_client(owner)
    packet_count, packet_bytes = 40_000, 500

    def is_dropped():
        # Unsolicited pongs keep the ping timeout from closing the socket first.
        with suppress(OSError, websocket.WebSocketException):
            slow_connection.send("3")
        return "queued packets" in stack.read_log("web")

    for _ in range(packet_count):
        publish_to_members(busy_serial, "state", {"padding": "x" * packet_bytes})
    alarm_id = raise_alarm(device)

    wait_until(is_dropped)
    assert other_client.wait_for_event("alarm", id=alarm_id)
    assert count_bytes_until_closed(slow_connection) < packet_count * packet_bytes


def test_sigterm_closes_sockets_and_exits_cleanly(stack, owner, connect_client):
    client = connect_client(owner)

    assert stack.terminate("web") == 0

    assert wait_until(lambda: not client.is_connected)
    assert "graceful timeout" not in stack.read_log("web")


def test_sigterm_lets_a_running_request_finish(stack, owner, device, connect_client):
    client = connect_client(owner)
    path = f"/devices/{device.serial}"
    lock_devices(device.serial)
    with ThreadPoolExecutor() as executor:
        rename = executor.submit(client.patch, path, {"name": "Renamed"})
        wait_until(
            lambda: db.session.scalar(
                text("SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
            )
        )
        executor.submit(stack.terminate, "web")
        wait_until(lambda: not client.is_connected)
        db.session.commit()

    assert rename.result()["name"] == "Renamed"
