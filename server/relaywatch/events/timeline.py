"""How long a channel was ON, how often it started, and when its device was offline."""

from bisect import bisect_right
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from sqlalchemy import DateTime, Subquery, case, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from relaywatch.channels.models import ChannelKind
from relaywatch.database import db
from relaywatch.devices.models import Device, is_online
from relaywatch.events.models import CHANNEL_INDEX_OR_ZERO, Event
from relaywatch.events.schemas import TimelineBucketSchema, TimelineQuerySchema, TimelineRange, TimelineSchema
from relaywatch.protocol import get_channel_value

RANGE_DURATIONS: dict[TimelineRange, timedelta] = {
    "24h": timedelta(hours=24),
    "7d": timedelta(days=7),
    "30d": timedelta(days=30),
}
BUCKET_COUNT = 240


class Period(NamedTuple):
    start: datetime
    end: datetime


class EdgeTotals(NamedTuple):
    """The edges of one segment. Rises count as positive and falls as negative."""

    rise_count: int = 0
    net_change: int = 0
    signed_offset_sum: timedelta = timedelta()


def build_timeline(device: Device, query: TimelineQuerySchema, now: datetime) -> TimelineSchema:
    """Cut the range at every bucket and outage boundary, so that each segment lies wholly inside or outside each."""
    duration = RANGE_DURATIONS[query.range]
    window = Period(now - duration, now)
    bucket_starts = [window.start + duration * index / BUCKET_COUNT for index in range(BUCKET_COUNT)]
    offline_periods, no_data_periods = list_outages(device, window)
    outage_times = {time for period in offline_periods + no_data_periods for time in period}
    boundaries = sorted({*bucket_starts, now, *(time for time in outage_times if window.start < time < now)})
    offline_segments = find_covered_segments(boundaries, offline_periods)
    no_data_segments = find_covered_segments(boundaries, no_data_periods)

    edges = select_edges(device.serial, query.channel_kind, query.channel_index)
    totals = sum_edges(edges, boundaries)
    on_times = compute_on_times(boundaries, totals, find_value_at(device, query, edges, window.start))

    buckets = [TimelineBucketSchema(on_sec=0, offline_sec=0, no_data_sec=0) for _ in bucket_starts]
    for index, (start, end) in enumerate(pairwise(boundaries)):
        bucket = buckets[bisect_right(bucket_starts, start) - 1]
        if index in offline_segments:
            bucket.offline_sec += (end - start).total_seconds()
        if index in no_data_segments:
            bucket.no_data_sec += (end - start).total_seconds()
        else:
            bucket.on_sec += on_times[index].total_seconds()

    return TimelineSchema(
        start=window.start,
        end=window.end,
        on_sec=sum(bucket.on_sec for bucket in buckets),
        offline_sec=sum(bucket.offline_sec for bucket in buckets),
        no_data_sec=sum(bucket.no_data_sec for bucket in buckets),
        start_count=sum(segment_totals.rise_count for segment_totals in totals.values()),
        buckets=buckets,
        last_change=find_last_change(edges),
    )


def list_outages(device: Device, window: Period) -> tuple[list[Period], list[Period]]:
    """Return the offline periods and the periods of unknown state.

    A device buffers its changes while it is offline, so an outage leaves the state unknown only while it lasts, or if
    the device restarted or dropped reports.
    """
    if device.last_seen_at is None:
        return [], [window]
    offline_periods = []
    no_data_periods = [] if is_online(device.last_seen_at, window.end) else [Period(device.last_seen_at, window.end)]
    statement = select(Event.connection_change, Event.started_at, Event.at, Event.cleared_at).where(
        Event.device_id == device.serial,
        Event.type == "connection",
        or_(Event.at > window.start, Event.connection_change == "offline"),
    )
    for change, started_at, at, cleared_at in db.session.execute(statement):
        if change == "offline":
            offline_periods.append(Period(started_at or at, cleared_at or window.end))
        elif change != "online":
            no_data_periods.append(Period(started_at or window.start, at))
    return offline_periods, no_data_periods


def find_covered_segments(boundaries: list[datetime], periods: list[Period]) -> set[int]:
    return {
        index
        for period in periods
        for index in range(bisect_right(boundaries, period.start) - 1, bisect_right(boundaries, period.end) - 1)
    }


def select_edges(serial: str, kind: ChannelKind, index: int) -> Subquery:
    """Select `(id, at, value)` of each change of the channel. The values alternate."""
    is_channel = (Event.device_id == serial, literal(index) == CHANNEL_INDEX_OR_ZERO)
    changes = select(Event.id, Event.at, Event.value).where(*is_channel)
    if kind == "in":
        return changes.where(Event.type == "input").subquery()
    commanded_changes = select(Event.id, Event.started_at, Event.value).where(
        *is_channel, Event.type == "command", Event.started_at.is_not(None)
    )
    return changes.where(Event.type == "output").union_all(commanded_changes).subquery()


def sum_edges(edges: Subquery, boundaries: list[datetime]) -> dict[int, EdgeTotals]:
    """Aggregate in PostgreSQL, because a chattering input has hundreds of thousands of edges in 30 days."""
    segment_index = (func.width_bucket(edges.c.at, literal(boundaries, ARRAY(DateTime(timezone=True)))) - 1).label(
        "segment_index"
    )
    origin = boundaries[0]
    statement = (
        select(
            segment_index,
            func.count().filter(edges.c.value),
            func.sum(case((edges.c.value, 1), else_=-1)),
            func.sum(case((edges.c.value, edges.c.at - origin), else_=origin - edges.c.at)),
        )
        .where(edges.c.at >= origin, edges.c.at < boundaries[-1])
        .group_by(segment_index)
    )
    return {index: EdgeTotals._make(totals) for index, *totals in db.session.execute(statement)}


def compute_on_times(boundaries: list[datetime], totals: dict[int, EdgeTotals], first_value: bool) -> list[timedelta]:
    """Time ON is the sum of the ends of the ON periods minus the sum of their starts.

    An ON period starts at a rise or at the segment's start, and ends at a fall or at the segment's end.
    """
    on_times = []
    start_value = int(first_value)
    for index, (start, end) in enumerate(pairwise(boundary - boundaries[0] for boundary in boundaries)):
        segment_totals = totals.get(index, EdgeTotals())
        end_value = start_value + segment_totals.net_change
        on_times.append(end * end_value - start * start_value - segment_totals.signed_offset_sum)
        start_value = end_value
    return on_times


def find_value_at(device: Device, query: TimelineQuerySchema, edges: Subquery, time: datetime) -> bool:
    """Derive the value from the next edge, because retention may have deleted the previous one."""
    statement = select(edges.c.value).where(edges.c.at >= time).order_by(edges.c.at, edges.c.id).limit(1)
    next_value = db.session.scalar(statement)
    if next_value is not None:
        return not next_value
    return get_channel_value(device.inputs if query.channel_kind == "in" else device.outputs, query.channel_index)


def find_last_change(edges: Subquery) -> Event | None:
    event_id = db.session.scalar(select(edges.c.id).order_by(edges.c.at.desc(), edges.c.id.desc()).limit(1))
    return db.session.get(Event, event_id) if event_id else None
