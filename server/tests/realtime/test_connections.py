"""Interleavings of the handshake and the listener that real processes cannot be made to produce on demand."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
import socketio

from relaywatch.auth.sessions import InvalidSessionError
from relaywatch.errors import UnavailableError
from relaywatch.realtime.connections import Access, Connections, get_device_room
from relaywatch.realtime.dispatcher import Dispatcher

SERIAL = "PUMPSTATION1"
SESSION_ID = uuid4()
USER_ID = uuid4()


@pytest.fixture
def connections():
    connections = Connections(socketio.Server(async_mode="threading"))
    connections.resume()
    return connections


@pytest.fixture
def sid(connections):
    return connections.server.manager.pre_connect("transport-id", "/")


def build_access(*serials):
    return Access(SESSION_ID, USER_ID, serials, datetime.now(UTC))


def test_removal_during_the_handshake_is_not_missed(connections, sid):
    stored_serials = [SERIAL]

    def load_access():
        access = build_access(*stored_serials)
        if stored_serials:
            connections.remove_member(stored_serials.pop(), str(USER_ID))
        return access

    connections.admit(sid, load_access)

    assert get_device_room(SERIAL) not in connections.server.rooms(sid)


def test_sign_out_during_the_handshake_is_not_missed(connections, sid):
    stored_session_ids = [str(SESSION_ID)]

    def load_access():
        if not stored_session_ids:
            raise InvalidSessionError
        connections.revoke_session(stored_session_ids.pop())
        return build_access(SERIAL)

    with pytest.raises(InvalidSessionError):
        connections.admit(sid, load_access)


def test_handshake_is_refused_while_the_listener_is_down(monkeypatch, connections, sid):
    monkeypatch.setattr("relaywatch.realtime.connections.LISTENER_TIMEOUT_SEC", 0)
    connections.suspend()

    with pytest.raises(UnavailableError):
        connections.admit(sid, build_access)


def test_only_events_of_watched_devices_are_loaded(app, connections, sid):
    connections.admit(sid, lambda: build_access(SERIAL))
    dispatcher = Dispatcher(app, connections)

    dispatcher.dispatch_messages([("event", "UNWATCHED001", "first-id"), ("event", SERIAL, "second-id")])

    assert list(dispatcher.event_queue.queue) == [("event", "second-id")]
