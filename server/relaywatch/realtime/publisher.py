"""Messages to the web workers and the gateways, sent by NOTIFY in the transaction of the change that they announce."""

from collections.abc import Iterable, Iterator
from typing import Any, Literal
from uuid import UUID

import msgspec
from pydantic_core import to_json
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from relaywatch.bulk_writes import execute_with_writes
from relaywatch.database import db
from relaywatch.devices.schemas import DeviceStateSchema
from relaywatch.realtime.listener import Message

CLIENT_CHANNEL = "relaywatch_clients"
GATEWAY_CHANNEL = "relaywatch_gateways"
# NOTIFY accepts 7,999 bytes; the remainder is for the envelope.
MAX_CHUNK_BYTES = 7900
# Each line is a channel, a tab and a payload; JSON escapes both separators. psycopg encodes an array far more slowly.
NOTIFY = r"""
    SELECT pg_notify(split_part(line, E'\t', 1), split_part(line, E'\t', 2))
    FROM unnest(string_to_array(:lines, E'\n')) AS line
"""
# msgspec leaves the pydantic schemas to the hook.
MESSAGE_ENCODER = msgspec.json.Encoder(enc_hook=lambda schema: msgspec.Raw(to_json(schema)))

DeviceEventName = Literal["state", "presence", "channel.updated", "command.update"]
GatewayMessageName = Literal["command", "config", "netConfig", "partnerState", "reportRequest", "connected"]


def publish_to_members(serial: str, event_name: DeviceEventName, payload: Any) -> None:
    queue_message(CLIENT_CHANNEL, event_name, serial, payload)


def publish_states(states: Iterable[DeviceStateSchema]) -> None:
    queue_messages(CLIENT_CHANNEL, (("state", state.serial, state) for state in states))


def publish_device_updated(serial: str) -> None:
    queue_message(CLIENT_CHANNEL, "device.updated", serial, {"serial": serial})


def publish_event(serial: str, event_id: UUID) -> None:
    """Announce a new or changed event. A web worker loads it only if one of its sockets watches the device."""
    queue_message(CLIENT_CHANNEL, "event", serial, event_id)


def publish_events(serials_and_ids: Iterable[tuple[str, UUID]]) -> None:
    queue_messages(CLIENT_CHANNEL, (("event", serial, event_id) for serial, event_id in serials_and_ids))


def publish_alarm(serial: str, event_id: UUID) -> None:
    queue_message(CLIENT_CHANNEL, "alarm", serial, event_id)


def publish_membership_change(serial: str, change: Literal["member.added", "member.removed"], user_id: UUID) -> None:
    """Make the user's sockets join or leave the device's room."""
    queue_message(CLIENT_CHANNEL, change, serial, user_id)


def publish_session_revoked(session_id: UUID) -> None:
    queue_message(CLIENT_CHANNEL, "session.revoked", str(session_id), None)


def publish_to_gateways(serial: str, message_name: GatewayMessageName, payload: Any = None) -> None:
    queue_message(GATEWAY_CHANNEL, message_name, serial, payload)


def queue_message(channel: str, name: str, key: str, payload: Any) -> None:
    queue_messages(channel, [(name, key, payload)])


def queue_messages(channel: str, messages: Iterable[Message]) -> None:
    db.session.info.setdefault("messages", {}).setdefault(channel, []).extend(map(MESSAGE_ENCODER.encode, messages))


def split_messages(messages: list[bytes]) -> Iterator[list[bytes]]:
    chunk: list[bytes] = []
    chunk_size = 0
    for message in messages:
        if chunk and chunk_size + len(message) > MAX_CHUNK_BYTES:
            yield chunk
            chunk, chunk_size = [], 0
        chunk.append(message)
        chunk_size += len(message) + 1
    if chunk:
        yield chunk


# `insert` puts this before `flush_writes`, so that the messages and the writes share a statement.
@event.listens_for(db.session, "before_commit", insert=True)
def send_queued_messages(session: Session) -> None:
    # PostgreSQL merges equal payloads of one transaction; the chunk index keeps them distinct.
    lines = [
        f"{channel}\t[{index},[{b','.join(chunk).decode()}]]"
        for channel, messages in session.info.pop("messages", {}).items()
        for index, chunk in enumerate(split_messages(messages))
    ]
    if lines:
        execute_with_writes(session, NOTIFY, {"lines": "\n".join(lines)})


@event.listens_for(db.session, "after_transaction_end")
def discard_queued_messages(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("messages", None)
