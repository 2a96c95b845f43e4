"""Turns the messages of `publisher` into Socket.IO events for this worker's sockets."""

import logging
from typing import Any, NoReturn

import gevent
from flask import Flask
from gevent.queue import Queue
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from relaywatch.database import db, fetch_dicts
from relaywatch.events.models import Event
from relaywatch.events.schemas import EventListSchema
from relaywatch.realtime.connections import Connections, get_device_room
from relaywatch.realtime.listener import Message

logger = logging.getLogger(__name__)

MAX_QUEUED_EVENTS = 20_000
# Encoding one batch delays other greenlets by a few milliseconds.
MAX_EVENTS_PER_QUERY = 100
# Lets events share a query, and keeps that query out of the round trip of the command that they belong to.
EVENT_BATCH_DELAY_SEC = 0.02

EVENT_ROWS = select(Event.__table__).where(Event.id == any_(bindparam("ids", type_=ARRAY(Uuid(as_uuid=False)))))

# The name of a socket event, "event" or "alarm", and the id of the event that it carries.
EventReference = tuple[str, str]


class Dispatcher:
    """Messages that carry their payload go out at once. Events need a query, so a second greenlet sends them."""

    def __init__(self, app: Flask, connections: Connections) -> None:
        self.app = app
        self.connections = connections
        self.event_queue: Queue[EventReference] = Queue(MAX_QUEUED_EVENTS)

    def dispatch_messages(self, messages: list[Message]) -> None:
        event_references = []
        for name, key, payload in messages:
            if name == "session.revoked":
                self.connections.revoke_session(key)
            elif name == "member.added":
                self.connections.add_member(key, payload)
            elif name == "member.removed":
                self.connections.remove_member(key, payload)
            elif get_device_room(key) not in self.connections.get_occupied_rooms():
                continue
            elif name in {"event", "alarm"}:
                event_references.append((name, payload))
            else:
                self.emit_to_members(key, name, payload)
        # Let the sockets write what has been emitted before any event is loaded.
        gevent.sleep(0)
        for reference in event_references:
            self.event_queue.put(reference)

    def send_events_forever(self) -> NoReturn:
        while True:
            references = [self.event_queue.get()]
            if self.event_queue.qsize() < MAX_EVENTS_PER_QUERY:
                gevent.sleep(EVENT_BATCH_DELAY_SEC)
            while len(references) < MAX_EVENTS_PER_QUERY and not self.event_queue.empty():
                references.append(self.event_queue.get())
            try:
                self.send_events(references)
            except Exception:
                logger.exception("Sending %d events failed; closing all sockets so that they refetch", len(references))
                self.connections.close_all_transports()

    def send_events(self, references: list[EventReference]) -> None:
        with self.app.app_context():
            # BEGIN and COMMIT would triple the round trips.
            db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
            events = load_events([event_id for _, event_id in references])
        for name, event_id in dict.fromkeys(references):
            # An event is missing if its device has been removed since.
            if event := events.get(event_id):
                self.emit_to_members(event["deviceId"], name, event)

    def emit_to_members(self, serial: str, name: str, payload: Any) -> None:
        """python-socketio encodes the packet once for the whole room, and only queues it for each socket."""
        self.connections.server.emit(name, payload, to=get_device_room(serial))


def load_events(event_ids: list[str]) -> dict[str, dict[str, Any]]:
    events = EventListSchema.model_validate(fetch_dicts(EVENT_ROWS, ids=event_ids))
    return {event["id"]: event for event in events.model_dump(mode="json")}
