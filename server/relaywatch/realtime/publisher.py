"""Messages to the web workers and the gateways, sent by NOTIFY in the transaction of the change that they announce."""

from collections.abc import Iterator
from typing import Any, Literal
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import event, text
from sqlalchemy.orm import Session, SessionTransaction

from relaywatch.database import db

CLIENT_CHANNEL = "relaywatch_clients"
GATEWAY_CHANNEL = "relaywatch_gateways"
# NOTIFY accepts 7,999 bytes; the remainder is for the envelope.
MAX_CHUNK_BYTES = 7900

DeviceEventName = Literal["state", "presence", "channel.updated", "command.update"]
GatewayMessageName = Literal["command", "config", "netConfig", "partnerState", "reportRequest", "connected"]


def publish_to_members(serial: str, event_name: DeviceEventName, payload: Any) -> None:
    queue_message(CLIENT_CHANNEL, event_name, serial, payload)


def publish_device_updated(serial: str) -> None:
    queue_message(CLIENT_CHANNEL, "device.updated", serial, {"serial": serial})


def publish_event(serial: str, event_id: UUID) -> None:
    """Announce a new or changed event. A web worker loads it only if one of its sockets watches the device."""
    queue_message(CLIENT_CHANNEL, "event", serial, event_id)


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
    db.session.info.setdefault("messages", {}).setdefault(channel, []).append(to_json([name, key, payload]))


def split_messages(messages: list[bytes]) -> Iterator[list[bytes]]:
    chunk: list[bytes] = []
    chunk_size = 0
    for message in messages:
        if chunk and chunk_size + len(message) > MAX_CHUNK_BYTES:
            yield chunk
            chunk, chunk_size = [], 0
        chunk.append(message)
        chunk_size += len(message) + 1
    yield chunk


@event.listens_for(db.session, "before_commit")
def send_queued_messages(session: Session) -> None:
    for channel, messages in session.info.pop("messages", {}).items():
        # PostgreSQL merges equal payloads of one transaction; the chunk index keeps them distinct.
        payloads = [f"[{index},[{b','.join(chunk).decode()}]]" for index, chunk in enumerate(split_messages(messages))]
        session.execute(
            text("SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"),
            {"channel": channel, "payloads": payloads},
        )


@event.listens_for(db.session, "after_transaction_end")
def discard_queued_messages(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("messages", None)
