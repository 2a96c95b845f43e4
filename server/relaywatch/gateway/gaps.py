"""Connection events for a report that does not directly follow the stored one."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from uuid_utils.compat import uuid7

from relaywatch.bulk_writes import BulkWrite, queue_write
from relaywatch.events.models import ConnectionChange
from relaywatch.gateway.device_rows import DeviceRow
from relaywatch.realtime.publisher import publish_events

GAP_TEXTS: dict[ConnectionChange, str] = {
    "firstReport": "Device connected",
    "restarted": "Device restarted",
    "reportsLost": "Some reports were lost",
}
# After a power cut, thousands of devices restart in the same batch.
INSERT_EVENTS = BulkWrite(
    "events", "INSERT INTO events SELECT * FROM json_populate_recordset(CAST(NULL AS events), :events)"
)

# Values by column of `Event`.
GapEvent = dict[str, Any]


def find_gap(device: DeviceRow, boot_id: str, seq: int) -> ConnectionChange | None:
    if device.last_seen_at is None:
        return "firstReport"
    if boot_id != device.boot_id:
        return "restarted"
    return "reportsLost" if seq > device.last_seq + 1 else None


def build_gap_event(device: DeviceRow, gap: ConnectionChange, at: datetime) -> GapEvent:
    return {
        "id": uuid7(),
        "at": at,
        "device_id": device.serial,
        "type": "connection",
        "text": GAP_TEXTS[gap],
        "connection_change": gap,
        "started_at": device.last_seen_at,
    }


def log_gap_events(events: Sequence[GapEvent]) -> None:
    queue_write(INSERT_EVENTS, events)
    publish_events((event["device_id"], event["id"]) for event in events)
