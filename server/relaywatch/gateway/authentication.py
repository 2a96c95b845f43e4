"""Answers `hello` frames in batches, so that thousands of devices can reconnect at once on one database connection."""

import hmac
import logging
from dataclasses import dataclass, field
from datetime import datetime

import gevent
from flask import Flask
from gevent.event import Event
from sqlalchemy import select

from relaywatch.bulk_writes import BulkWrite, queue_write
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.gateway.clocks import DatabaseClock
from relaywatch.gateway.connections import REPLACED, UNAUTHORIZED, UNAVAILABLE, Connection, ConnectionsBySerial
from relaywatch.gateway.dispatcher import Dispatcher
from relaywatch.gateway.transactions import open_transaction
from relaywatch.hashing import hash_token
from relaywatch.net_config.service import accept_net_config
from relaywatch.protocol import HelloFrame, WelcomeFrame
from relaywatch.realtime.publisher import publish_device_updated, publish_to_gateways

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 250
# Less than the 15 s for which a device waits for `welcome`.
AUTHENTICATION_TIMEOUT_SEC = 14
LOCK_RETRY_DELAY_SEC = 0.05

DETAIL_NAMES = {"firmware", "net_type", "supports_wireless_setup", "supports_wired_pair"}
# The ORM would wait for the event loop once for each row, behind the TLS handshakes of all other devices.
UPDATE_DEVICES = BulkWrite(
    "devices",
    """
    UPDATE devices
    SET connection_id = new.connection_id, firmware = new.firmware, net_type = new.net_type,
        supports_wireless_setup = new.supports_wireless_setup, supports_wired_pair = new.supports_wired_pair
    FROM json_populate_recordset(CAST(NULL AS devices), :devices) AS new
    WHERE devices.serial = new.serial
    """,
)


@dataclass(slots=True)
class Handshake:
    connection: Connection
    hello: HelloFrame
    is_stored: bool = False
    attempt_ended: Event = field(default_factory=Event)


class Authenticator:
    def __init__(
        self, app: Flask, connections: ConnectionsBySerial, clock: DatabaseClock, dispatcher: Dispatcher
    ) -> None:
        self._app = app
        self._connections = connections
        self._clock = clock
        self._dispatcher = dispatcher
        self._waiting_handshakes: dict[Connection, Handshake] = {}
        self._has_handshakes = Event()

    def authenticate_connection(self, connection: Connection, hello: HelloFrame) -> None:
        """Wait until the connection has been welcomed and registered, or has been refused and shut down."""
        handshake = Handshake(connection, hello)
        with gevent.Timeout(AUTHENTICATION_TIMEOUT_SEC, False):
            while not self._attempt_handshake(handshake):
                gevent.sleep(LOCK_RETRY_DELAY_SEC)
            return
        self._waiting_handshakes.pop(connection, None)
        connection.abort(UNAVAILABLE)

    def _attempt_handshake(self, handshake: Handshake) -> bool:
        """Returns False if the device got no answer, because another transaction holds its row."""
        handshake.attempt_ended.clear()
        self._waiting_handshakes[handshake.connection] = handshake
        self._has_handshakes.set()
        handshake.attempt_ended.wait()
        return handshake.is_stored or not handshake.connection.socket.is_open

    def run(self) -> None:
        while True:
            handshakes = self._take_batch()
            try:
                self._answer_handshakes(handshakes)
            except Exception:
                logger.exception("Authenticating %d devices failed", len(handshakes))
                for handshake in handshakes:
                    handshake.connection.abort(UNAVAILABLE)
            for handshake in handshakes:
                handshake.attempt_ended.set()

    def _take_batch(self) -> list[Handshake]:
        """Take the newest handshakes. Under overload the oldest would time out while they are being stored."""
        while not self._waiting_handshakes:
            self._has_handshakes.clear()
            self._has_handshakes.wait()
        newest_connections = list(self._waiting_handshakes)[-MAX_BATCH_SIZE:]
        return [self._waiting_handshakes.pop(connection) for connection in newest_connections]

    def _answer_handshakes(self, handshakes: list[Handshake]) -> None:
        with open_transaction(self._app):
            store_handshakes(reject_wrong_secrets(handshakes), self._clock.get_time())
        connections = [handshake.connection for handshake in handshakes if handshake.is_stored]
        for connection in connections:
            self._welcome_connection(connection)
        self._dispatcher.send_due_frames([connection.serial for connection in connections])

    def _welcome_connection(self, connection: Connection) -> None:
        connection.socket.send_frame(WelcomeFrame(net_config_id=connection.net_config_id))
        if connection.socket.is_open:
            if previous_connection := self._connections.get(connection.serial):
                previous_connection.abort(REPLACED)
            self._connections[connection.serial] = connection
            logger.info("serial=%s connected", connection.serial)


def reject_wrong_secrets(handshakes: list[Handshake]) -> list[Handshake]:
    """Return the other handshakes. No row is locked yet, so a wrong secret cannot delay the real device."""
    serials = [handshake.hello.serial for handshake in handshakes]
    statement = select(Device.serial, Device.secret_hash).where(Device.serial.in_(serials))
    secret_hashes = {row.serial: row.secret_hash for row in db.session.execute(statement)}
    authentic_handshakes = []
    for handshake in handshakes:
        if hmac.compare_digest(hash_token(handshake.hello.secret), secret_hashes.get(handshake.hello.serial, "")):
            authentic_handshakes.append(handshake)
        else:
            handshake.connection.abort(UNAUTHORIZED)
    return authentic_handshakes


def store_handshakes(handshakes: list[Handshake], now: datetime) -> None:
    """Skip the devices whose rows are locked, so that one long transaction keeps no other device out."""
    statement = select(Device).where(Device.serial.in_([handshake.hello.serial for handshake in handshakes]))
    locked_devices = db.session.scalars(statement.with_for_update(key_share=True, skip_locked=True))
    devices_by_serial = {device.serial: device for device in locked_devices}
    rows_by_serial = {}
    for handshake in handshakes:
        connection, hello = handshake.connection, handshake.hello
        if device := devices_by_serial.get(hello.serial):
            details = hello.model_dump(include=DETAIL_NAMES)
            publish_changes(device, details)
            rows_by_serial[device.serial] = {"serial": device.serial, "connection_id": connection.id, **details}
            if hello.net_config_id and accept_net_config(hello.serial, hello.net_config_id, now):
                connection.net_config_id = hello.net_config_id
            handshake.is_stored = True
    queue_write(UPDATE_DEVICES, list(rows_by_serial.values()))


def publish_changes(device: Device, new_details: dict[str, object]) -> None:
    if device.connection_id is not None:
        publish_to_gateways(device.serial, "connected", {"replacedConnectionId": device.connection_id})
    if any(getattr(device, name) != value for name, value in new_details.items()):
        publish_device_updated(device.serial)
