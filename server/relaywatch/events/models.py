from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, SmallInteger, and_, func, literal_column, or_
from sqlalchemy.orm import Mapped, mapped_column
from uuid_utils.compat import uuid7

from relaywatch.channels.models import ChannelKind
from relaywatch.database import SERIAL_TYPE, Model
from relaywatch.protocol import Severity

EventType = Literal["command", "input", "output", "alarm", "config", "connection"]
CommandResult = Literal["pending", "acked", "failed", "timeout", "late"]
ConnectionChange = Literal["firstReport", "offline", "online", "restarted", "reportsLost"]


class Event(Model):
    """One entry of a device's history. Labels and names are copies, so later edits do not rewrite the past.

    The table has no foreign keys, because PostgreSQL checks each with a trigger per inserted row.
    `delete_device_events` and `anonymize_user_events` do the work of the cascades.
    """

    __tablename__ = "events"

    # UUIDv7 grows with creation time, so (at, id) keeps the order of events that share an instant.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=lambda: uuid7())
    at: Mapped[datetime]
    device_id: Mapped[str] = mapped_column(SERIAL_TYPE)
    type: Mapped[EventType]
    # English summary, such as "Door – Open". It never contains a person's name or address.
    text: Mapped[str]

    channel_kind: Mapped[ChannelKind | None]
    channel_index: Mapped[int | None] = mapped_column(SmallInteger)
    value: Mapped[bool | None]
    label: Mapped[str | None]
    state_text: Mapped[str | None]

    user_id: Mapped[UUID | None]
    user_name: Mapped[str | None]
    # The member whom a config event concerns.
    member_id: Mapped[UUID | None]
    member_name: Mapped[str | None]

    command_result: Mapped[CommandResult | None]
    connection_change: Mapped[ConnectionChange | None]

    # Set on exactly the events that the alarm list shows: fired rules and "Device offline".
    severity: Mapped[Severity | None]
    sound: Mapped[bool | None]
    # For an alarm, the input's edge. For a command, the output's edge; NULL if the output did not change.
    # For a connection event, the last report before the outage, the restart or the lost reports.
    started_at: Mapped[datetime | None]
    cleared_at: Mapped[datetime | None]
    # For an alarm, when a member acknowledged it. For a command, the time of the reading that confirmed it.
    ack_at: Mapped[datetime | None]
    ack_by: Mapped[UUID | None]
    ack_by_name: Mapped[str | None]


# These expressions hold SQL literals, not parameters, so that prepared statements still match the indexes below.
CHANNEL_INDEX_OR_ZERO = func.coalesce(Event.channel_index, literal_column("0"))
IS_LISTED_ALARM = Event.severity.is_not(None)
IS_ACTIVE_ALARM = and_(
    Event.severity == literal_column("'alarm'"), or_(Event.cleared_at.is_(None), Event.ack_at.is_(None))
)

# Ingestion pays for each index that an input event enters, so this one serves History, timelines and retention.
Index(
    "ix_events_history",
    Event.device_id,
    Event.type,
    CHANNEL_INDEX_OR_ZERO,
    Event.at,
    Event.id,
    # An index-only scan needs the column behind the expression too.
    postgresql_include=["value", "channel_index"],
)
Index("ix_events_alarms", Event.device_id, Event.at, Event.id, postgresql_where=IS_LISTED_ALARM)
Index("ix_events_active_alarms", Event.device_id, Event.at, Event.id, postgresql_where=IS_ACTIVE_ALARM)
Index("ix_events_user_id", Event.user_id, postgresql_where=Event.user_id.is_not(None))
Index("ix_events_member_id", Event.member_id, postgresql_where=Event.member_id.is_not(None))
Index("ix_events_ack_by", Event.ack_by, postgresql_where=Event.ack_by.is_not(None))
