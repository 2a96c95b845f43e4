"""History as a CSV file that a spreadsheet opens correctly."""

import codecs
import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from time import sleep
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, select

from relaywatch.channels.models import CHANNEL_KIND_NAMES
from relaywatch.database import db
from relaywatch.events.cursor import Position
from relaywatch.events.models import CommandResult, Event
from relaywatch.events.queries import NEWEST_FIRST, select_history_ids
from relaywatch.events.schemas import EventFilterSchema

BATCH_SIZE = 500
BATCH_PAUSE_SEC = 0.002
HEADER = [
    "Time",
    "Type",
    "Channel",
    "Label",
    "State",
    "Value",
    "Description",
    "User",
    "Member",
    "Result",
    "Severity",
    "Cleared at",
    "Acknowledged at",
    "Acknowledged by",
]
RESULT_TEXTS: dict[CommandResult, str] = {
    "pending": "Waiting for device",
    "acked": "Confirmed by device",
    "failed": "Failed",
    "timeout": "No response from device",
    "late": "Confirmed late",
}
# A spreadsheet evaluates text that starts like a formula, and converts text such as "1-2" or "007" to a date or number.
NON_TEXT_CELL = re.compile(r"[=+\-@\uff1d\uff0b\uff0d\uff20].*|\d[\d\s.,:/%eE+\-]*", re.DOTALL)
# Where the list separator is a semicolon, as in Germany, Excel starts a new cell after each one, even within quotes.
SEMICOLON_BEFORE_FORMULA = re.compile(r';(?=[\s"]*[=+\-@])')

EventRow = Row[*tuple[Any, ...]]


def generate_csv(serial: str, event_filter: EventFilterSchema, time_zone: ZoneInfo) -> Iterator[bytes]:
    # Without the byte order mark, Excel reads the file in the system's legacy code page.
    yield codecs.BOM_UTF8 + encode_rows([HEADER])
    position: Position | None = None
    while events := fetch_batch(serial, event_filter, position):
        yield encode_rows(format_row(event, time_zone) for event in events)
        position = (events[-1].at, events[-1].id)
        # gevent switches only where I/O has to wait, so a fast database and client would starve live updates.
        sleep(BATCH_PAUSE_SEC)


def fetch_batch(serial: str, event_filter: EventFilterSchema, position: Position | None) -> Sequence[EventRow]:
    ids = select_history_ids(serial, event_filter, position, BATCH_SIZE)
    events = db.session.execute(select(Event.__table__).where(Event.id.in_(ids)).order_by(*NEWEST_FIRST)).all()
    # A slow download must hold neither a pooled connection nor a snapshot.
    db.session.close()
    return events


def encode_rows(rows: Iterable[Sequence[object]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(rows)
    return buffer.getvalue().encode()


def format_row(event: EventRow, time_zone: ZoneInfo) -> list[object]:
    return [
        format_time(event.at, time_zone),
        event.type.capitalize(),
        f"{CHANNEL_KIND_NAMES[event.channel_kind]} {event.channel_index}" if event.channel_kind else None,
        escape_cell(event.label),
        escape_cell(event.state_text),
        None if event.value is None else int(event.value),
        escape_cell(event.text),
        escape_cell(event.user_name),
        escape_cell(event.member_name),
        RESULT_TEXTS.get(event.command_result),
        event.severity and event.severity.capitalize(),
        format_time(event.cleared_at, time_zone),
        format_time(event.ack_at, time_zone),
        escape_cell(event.ack_by_name),
    ]


def format_time(time: datetime | None, time_zone: ZoneInfo) -> str | None:
    return time.astimezone(time_zone).isoformat(timespec="milliseconds") if time else None


def escape_cell(text: str | None) -> str | None:
    if text is None:
        return None
    prefix = "'" if NON_TEXT_CELL.fullmatch(text) else ""
    return prefix + SEMICOLON_BEFORE_FORMULA.sub(";'", text)
