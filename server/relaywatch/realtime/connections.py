"""The sockets of one web worker, and the rooms that they are in."""

import logging
import time
from collections.abc import Callable, Container, Sequence
from dataclasses import dataclass
from datetime import datetime
from threading import Event
from typing import NoReturn
from uuid import UUID

import socketio

from relaywatch.errors import UnavailableError
from relaywatch.realtime.transport import get_transport

logger = logging.getLogger(__name__)

NAMESPACE = "/"
LISTENER_TIMEOUT_SEC = 3
HANDSHAKE_TIMEOUT_SEC = 10
MAX_QUEUED_PACKETS = 10_000
MONITOR_INTERVAL_SEC = 0.5


@dataclass(frozen=True)
class Access:
    session_id: UUID
    user_id: UUID
    serials: Sequence[str]
    loaded_at: datetime


def get_device_room(serial: str) -> str:
    return f"device:{serial}"


class Connections:
    """Only `admit` and `monitor_forever` yield to other greenlets, so every change of rooms is atomic."""

    def __init__(self, server: socketio.Server) -> None:
        self.server = server
        self.is_listening = Event()
        # Grows with every change that can make an `Access` out of date.
        self.access_version = 0
        self.process_packet = server.eio.handlers["message"]
        server.eio.on("message", self.handle_packet)

    def admit(self, sid: str, load_access: Callable[[], Access]) -> Access:
        """Join a new socket to its rooms."""
        access = self.load_current_access(load_access)
        for room in [f"session:{access.session_id}", f"user:{access.user_id}", *map(get_device_room, access.serials)]:
            self.server.enter_room(sid, room)
        if environ := self.server.get_environ(sid):
            get_transport(environ).is_authenticated = True
        return access

    def load_current_access(self, load_access: Callable[[], Access]) -> Access:
        """Load again if a revocation arrived meanwhile: it has missed this socket, which is in no room yet."""
        while self.is_listening.wait(LISTENER_TIMEOUT_SEC):
            version = self.access_version
            access = load_access()
            if version == self.access_version and self.is_listening.is_set():
                return access
        raise UnavailableError

    def get_occupied_rooms(self) -> Container[str]:
        rooms: Container[str] = self.server.manager.rooms.get(NAMESPACE, ())
        return rooms

    def add_member(self, serial: str, user_id: str) -> None:
        self.access_version += 1
        for sid, _ in self.server.manager.get_participants(NAMESPACE, f"user:{user_id}"):
            self.server.enter_room(sid, get_device_room(serial))

    def remove_member(self, serial: str, user_id: str) -> None:
        self.access_version += 1
        for sid, _ in self.server.manager.get_participants(NAMESPACE, f"user:{user_id}"):
            self.server.leave_room(sid, get_device_room(serial))
            # The app refetches the device, gets 404, and erases its cache.
            self.server.emit("device.updated", {"serial": serial}, to=sid)

    def revoke_session(self, session_id: str) -> None:
        self.access_version += 1
        for _, transport_id in self.server.manager.get_participants(NAMESPACE, f"session:{session_id}"):
            self.close_transport(transport_id)

    def suspend(self) -> None:
        """Keep all clients out while updates cannot reach them, so that none shows stale state as live."""
        self.is_listening.clear()
        self.close_all_transports()

    def resume(self) -> None:
        self.access_version += 1
        self.is_listening.set()

    def close_transport(self, transport_id: str) -> None:
        if environ := self.server.environ.get(transport_id):
            get_transport(environ).close()

    def close_all_transports(self) -> None:
        for transport_id in list(self.server.environ):
            self.close_transport(transport_id)

    def handle_packet(self, transport_id: str, packet: object) -> None:
        """Disconnect a client at its first malformed packet; python-socketio would log a traceback for each."""
        try:
            self.process_packet(transport_id, packet)
        except Exception as error:
            logger.debug("Closing a socket after a malformed packet: %s", type(error).__name__)
            self.close_transport(transport_id)

    def monitor_forever(self, is_running: Callable[[], bool]) -> NoReturn:
        """Close stalled sockets, and all sockets during shutdown, for which gunicorn would otherwise wait."""
        while True:
            time.sleep(MONITOR_INTERVAL_SEC)
            if is_running():
                self.close_stalled_transports()
            else:
                self.suspend()

    def close_stalled_transports(self) -> None:
        handshake_cutoff = time.monotonic() - HANDSHAKE_TIMEOUT_SEC
        for transport in map(get_transport, self.server.environ.values()):
            if not transport.is_authenticated and transport.opened_at < handshake_cutoff:
                transport.close()
        for transport_id, engine_socket in self.server.eio.sockets.items():
            if engine_socket.queue.qsize() > MAX_QUEUED_PACKETS:
                logger.warning("Closing a socket with %d queued packets", engine_socket.queue.qsize())
                self.close_transport(transport_id)
