"""Reading events, newest first, in pages that cost the same however many events are stored.

An index range holds the events of one type and channel (for alarms, of one device) in time order. A page takes the
newest rows of each range that the filter allows and merges them, so it never scans past rows that it rejects.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import get_args
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Integer, Select, Text, func, literal, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from relaywatch.auth.models import User
from relaywatch.channels.models import ChannelKind
from relaywatch.database import db
from relaywatch.errors import NotFoundError
from relaywatch.events.cursor import Position, decode_cursor, encode_cursor
from relaywatch.events.models import CHANNEL_INDEX_OR_ZERO, IS_ACTIVE_ALARM, IS_LISTED_ALARM, Event, EventType
from relaywatch.events.schemas import EventFilterSchema, EventPageSchema, EventQuerySchema, PageQuerySchema
from relaywatch.members.models import Membership
from relaywatch.protocol import CHANNEL_COUNT

EVENT_TYPES: tuple[EventType, ...] = get_args(EventType)
EVENT_TYPES_BY_CHANNEL_KIND: dict[ChannelKind | None, tuple[EventType, ...]] = {
    None: EVENT_TYPES,
    "in": ("input", "alarm", "config"),
    "out": ("output", "command", "config"),
}
# 0 stands for the events that concern no channel.
CHANNEL_INDEXES = range(CHANNEL_COUNT + 1)
NEWEST_FIRST = (Event.at.desc(), Event.id.desc())


def require_event(user: User, event_id: UUID) -> Event:
    is_member = (Membership.device_id == Event.device_id) & (Membership.user_id == user.id)
    event = db.session.scalar(select(Event).join(Membership, is_member).where(Event.id == event_id))
    if event is None:
        raise NotFoundError("eventNotFound", "Event not found")
    return event


def list_device_events(serial: str, query: EventQuerySchema) -> EventPageSchema:
    position = decode_cursor(query.cursor) if query.cursor else None
    return fetch_page(select_history_ids(serial, query, position, query.limit + 1), query.limit)


def list_alarm_events(serials: Sequence[str], active_only: bool, query: PageQuerySchema) -> EventPageSchema:
    position = decode_cursor(query.cursor) if query.cursor else None
    devices = build_value_table(serials, Text)
    conditions = [Event.device_id == devices.c.value, IS_ACTIVE_ALARM if active_only else IS_LISTED_ALARM]
    return fetch_page(select_newest_ids(devices, conditions, position, query.limit + 1), query.limit)


def select_history_ids(
    serial: str, event_filter: EventFilterSchema, position: Position | None, row_count: int
) -> Select[UUID]:
    allowed_types = EVENT_TYPES_BY_CHANNEL_KIND[event_filter.channel_kind]
    types = build_value_table([name for name in allowed_types if event_filter.type in (None, name)], Text)
    indexes = build_value_table(
        [event_filter.channel_index] if event_filter.channel_index else CHANNEL_INDEXES, Integer
    )
    conditions = [Event.device_id == serial, Event.type == types.c.value, indexes.c.value == CHANNEL_INDEX_OR_ZERO]
    if event_filter.channel_kind:
        conditions.append(Event.channel_kind == event_filter.channel_kind)
    if event_filter.start:
        conditions.append(Event.at >= event_filter.start)
    if event_filter.end:
        conditions.append(Event.at < event_filter.end)
    return select_newest_ids(types.join(indexes, true()), conditions, position, row_count)


def build_value_table(values: Sequence[str | int], value_type: type[Text | Integer]) -> FromClause:
    return func.unnest(literal(list(values), ARRAY(value_type))).table_valued("value").render_derived()


def select_newest_ids(
    ranges: FromClause, conditions: list[ColumnElement[bool]], position: Position | None, row_count: int
) -> Select[UUID]:
    """Merge the index ranges that `conditions` select, one for each row of `ranges`."""
    statement: Select[datetime, UUID] = select(Event.at, Event.id).where(*conditions)
    if position:
        statement = statement.where(tuple_(Event.at, Event.id) < position)
    newest = statement.order_by(*NEWEST_FIRST).limit(row_count).correlate_except(Event).lateral()
    merged = select(newest.c.id).select_from(ranges.join(newest, true()))
    return merged.order_by(newest.c.at.desc(), newest.c.id.desc()).limit(row_count)


def fetch_page(ids: Select[UUID], page_size: int) -> EventPageSchema:
    """`ids` selects one row more than `page_size`; that row shows whether another page follows."""
    events = db.session.scalars(select(Event).where(Event.id.in_(ids)).order_by(*NEWEST_FIRST)).all()
    next_cursor = encode_cursor(events[page_size - 1]) if len(events) > page_size else None
    return EventPageSchema.model_validate({"items": events[:page_size], "next_cursor": next_cursor})
