"""Device rows as ingestion reads and writes them."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from relaywatch.bulk_writes import BulkWrite, queue_write
from relaywatch.database import db


@dataclass(slots=True)
class DeviceRow:
    """The columns of `Device` that ingestion needs. An ORM instance for each report would triple its cost."""

    serial: str
    is_claimed: bool
    connection_id: UUID | None
    boot_id: str | None
    last_seq: int
    inputs: int
    outputs: int
    last_seen_at: datetime | None
    state_version: int
    config_version: int
    confirmed_config_version: int
    net_partner_serial: str | None
    is_marked_offline: bool
    claimed_at: datetime | None
    # Not loaded. A report that confirms a command sets both.
    last_operator_id: UUID | None = None
    last_operated_at: datetime | None = None


LOCK_DEVICES = text("""
    SELECT serial, owner_id IS NOT NULL, connection_id, boot_id, last_seq, inputs, outputs, last_seen_at,
        state_version, config_version, confirmed_config_version, CASE mode WHEN 'netPair' THEN partner_serial END,
        offline_event_id IS NOT NULL, claimed_at
    FROM devices
    WHERE serial = ANY (string_to_array(:serials, ','))
    FOR NO KEY UPDATE SKIP LOCKED
""")

UPDATE_DEVICES = BulkWrite(
    "devices",
    """
    UPDATE devices
    SET boot_id = new.boot_id, last_seq = new.last_seq, inputs = new.inputs, outputs = new.outputs,
        last_seen_at = new.last_seen_at, state_version = new.state_version,
        confirmed_config_version = new.confirmed_config_version,
        last_operator_id = CASE WHEN new.operated_at IS NULL THEN last_operator_id ELSE new.operator_id END,
        last_operated_at = coalesce(new.operated_at, last_operated_at)
    FROM json_to_recordset(:devices) AS new (
        serial text, boot_id text, last_seq bigint, inputs int, outputs int, last_seen_at timestamptz,
        state_version bigint, confirmed_config_version int, operator_id uuid, operated_at timestamptz
    )
    WHERE devices.serial = new.serial
    """,
)


def lock_device_rows(serials: Collection[str]) -> dict[str, DeviceRow]:
    """Lock and return the rows that no other transaction holds, so that one long transaction stalls no other device."""
    rows = db.session.execute(LOCK_DEVICES, {"serials": ",".join(serials)}).all()
    return {row[0]: DeviceRow(*row) for row in rows}


def update_device_rows(rows: Iterable[DeviceRow]) -> None:
    queue_write(UPDATE_DEVICES, [build_update_row(row) for row in rows])


def build_update_row(row: DeviceRow) -> dict[str, object]:
    """PostgreSQL parses every field that it is sent, so this omits those that `UPDATE_DEVICES` does not need."""
    values: dict[str, object] = {
        "serial": row.serial,
        "boot_id": row.boot_id,
        "last_seq": row.last_seq,
        "inputs": row.inputs,
        "outputs": row.outputs,
        "last_seen_at": row.last_seen_at,
        "state_version": row.state_version,
        "confirmed_config_version": row.confirmed_config_version,
    }
    if row.last_operated_at:
        values |= {"operator_id": row.last_operator_id, "operated_at": row.last_operated_at}
    return values
