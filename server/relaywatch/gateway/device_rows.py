"""Device rows as ingestion reads and writes them. They travel as JSON, which encodes faster than arrays."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text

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


LOCK_DEVICES = text("""
    SELECT serial, owner_id IS NOT NULL, connection_id, boot_id, last_seq, inputs, outputs, last_seen_at,
        state_version, config_version, confirmed_config_version, CASE mode WHEN 'netPair' THEN partner_serial END,
        offline_event_id IS NOT NULL, claimed_at
    FROM devices
    WHERE serial = ANY (string_to_array(:serials, ','))
    FOR NO KEY UPDATE SKIP LOCKED
""")

UPDATE_DEVICES = text("""
    UPDATE devices
    SET boot_id = new.boot_id, last_seq = new.last_seq, inputs = new.inputs, outputs = new.outputs,
        last_seen_at = new.last_seen_at, state_version = new.state_version,
        confirmed_config_version = new.confirmed_config_version
    FROM json_to_recordset(:rows) AS new (
        serial text, boot_id text, last_seq bigint, inputs int, outputs int, last_seen_at timestamptz,
        state_version bigint, confirmed_config_version int
    )
    WHERE devices.serial = new.serial
""")


def lock_device_rows(serials: Collection[str]) -> dict[str, DeviceRow]:
    """Lock and return the rows that no other transaction holds, so that one long transaction stalls no other device."""
    rows = db.session.execute(LOCK_DEVICES, {"serials": ",".join(serials)}).all()
    return {row[0]: DeviceRow(*row) for row in rows}


def update_device_rows(rows: Sequence[DeviceRow]) -> None:
    if rows:
        db.session.execute(UPDATE_DEVICES, {"rows": to_json(rows).decode()})
