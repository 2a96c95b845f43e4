"""Writes the events of the hot path, input and output changes and commands, with one statement for any number."""

from collections.abc import Sequence
from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from relaywatch.bulk_writes import BulkWrite, queue_write
from relaywatch.channels.models import ChannelKind
from relaywatch.events.models import CommandResult, EventType
from relaywatch.events.service import format_channel_text
from relaywatch.realtime.publisher import publish_events


class ChannelEvent(TypedDict):
    id: UUID
    at: datetime
    serial: str
    type: EventType
    kind: ChannelKind
    index: int
    value: bool
    user_id: NotRequired[UUID]
    user_name: NotRequired[str]
    command_result: NotRequired[CommandResult]


TEXT_FORMAT = format_channel_text(label="%1$s", state_text="%2$s")
INSERT_EVENTS = BulkWrite(
    "events",
    f"""
    INSERT INTO events (
        id, at, device_id, type, channel_kind, channel_index, value, user_id, user_name, command_result,
        label, state_text, text
    )
    SELECT new.*, label, state_text, format('{TEXT_FORMAT}', label, state_text)
    FROM json_to_recordset(:events) AS new (
        id uuid, at timestamptz, serial text, type text, kind text, index smallint, value boolean,
        user_id uuid, user_name text, command_result text
    )
    JOIN channels ON (device_id, channels.kind, channels.index) = (new.serial, new.kind, new.index),
    LATERAL (SELECT CASE WHEN new.value THEN on_text ELSE off_text END AS state_text) AS state
    """,
)


def log_channel_events(events: Sequence[ChannelEvent]) -> None:
    """Insert and publish the events, each with the label and the state text that its channel has now."""
    queue_write(INSERT_EVENTS, events)
    publish_events((event["serial"], event["id"]) for event in events)
