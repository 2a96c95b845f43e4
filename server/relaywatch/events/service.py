"""Writing events. Each function also publishes the change to the device's members."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, update
from uuid_utils.compat import uuid7

from relaywatch.auth.models import User
from relaywatch.channels.models import Channel
from relaywatch.database import db
from relaywatch.events.models import Event, EventType
from relaywatch.realtime.publisher import publish_event


def format_channel_text(label: str, state_text: str) -> str:
    return f"{label} – {state_text}"


def log_event(serial: str, event_type: EventType, text: str, at: datetime, **columns: Any) -> Event:
    event = Event(id=uuid7(), device_id=serial, type=event_type, text=text, at=at, **columns)
    db.session.add(event)
    publish_event(serial, event.id)
    return event


def log_channel_event(channel: Channel, event_type: EventType, value: bool, at: datetime, **columns: Any) -> Event:
    """Log an event with the label and the state text that `channel` has now."""
    state_text = channel.get_state_text(value)
    return log_event(
        channel.device_id,
        event_type,
        format_channel_text(channel.label, state_text),
        at,
        channel_kind=channel.kind,
        channel_index=channel.index,
        value=value,
        label=channel.label,
        state_text=state_text,
        **columns,
    )


def log_config_event(
    serial: str, user: User, text: str, at: datetime, *, channel: Channel | None = None, member: User | None = None
) -> None:
    """Log a change made by `user`. `text` gives the old and new values; a person goes in `member`, never in `text`."""
    event = log_event(serial, "config", text, at, user_id=user.id, user_name=user.name)
    if channel is not None:
        event.channel_kind, event.channel_index, event.label = channel.kind, channel.index, channel.label
    if member is not None:
        event.member_id, event.member_name = member.id, member.name


def delete_device_events(serial: str) -> None:
    db.session.execute(delete(Event).where(Event.device_id == serial))


def anonymize_user_events(user_id: UUID) -> None:
    for id_column, name_column in [
        (Event.user_id, Event.user_name),
        (Event.member_id, Event.member_name),
        (Event.ack_by, Event.ack_by_name),
    ]:
        db.session.execute(update(Event).where(id_column == user_id).values({id_column: None, name_column: None}))
