"""How a command ends: by the device's acknowledgement or by the timeout."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from relaywatch.bulk_writes import BulkWrite, queue_write
from relaywatch.commands.models import IS_PENDING, Command, CommandState
from relaywatch.commands.schemas import CommandSchema
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.events.models import CommandResult, Event
from relaywatch.protocol import ReportFrame, get_channel_value
from relaywatch.realtime.publisher import publish_event, publish_to_members

COMMAND_TIMEOUT = timedelta(seconds=10)
EXPIRED_ERROR_CODE = "expired"


@dataclass(slots=True)
class CommandRow:
    """An unanswered command. The fields with defaults take its result, which `store_results` writes."""

    cmd_id: UUID
    serial: str
    user_id: UUID | None
    user_name: str | None
    output_index: int
    value: bool
    state: CommandState
    sent_at: datetime
    event_id: UUID
    result: CommandResult = "pending"
    error_code: str | None = None
    ack_at: datetime | None = None
    # Equal to `ack_at`, unless the output already had the requested value.
    switched_at: datetime | None = None


SELECT_ROWS = select(
    Command.cmd_id,
    Command.serial,
    Command.user_id,
    Event.user_name,
    Command.output_index,
    Command.value,
    Command.state,
    Command.sent_at,
    Command.event_id,
).join(Command.event)
SELECT_UNANSWERED_ROWS = SELECT_ROWS.where(
    Command.cmd_id == any_(bindparam("cmd_ids", type_=ARRAY(Uuid))),
    Command.ack_at.is_(None),
    Command.error_code.is_(None),
)
# Locking the command makes PostgreSQL check its state again, in case an acknowledgement or another gateway came first.
LOCK_OVERDUE_ROWS = (
    SELECT_ROWS.join(Device, Device.serial == Command.serial)
    .where(IS_PENDING, Command.sent_at + COMMAND_TIMEOUT <= bindparam("now"))
    .with_for_update(of=[Device, Command], key_share=True, skip_locked=True)
)
UPDATE_COMMANDS = BulkWrite(
    "commands",
    """
    UPDATE commands SET state = new.state, error_code = new.error_code, ack_at = new.ack_at
    FROM json_to_recordset(:commands) AS new (cmd_id uuid, state text, error_code text, ack_at timestamptz)
    WHERE commands.cmd_id = new.cmd_id
    """,
)
UPDATE_EVENTS = BulkWrite(
    "events",
    """
    UPDATE events SET command_result = new.result, ack_at = new.ack_at, started_at = new.switched_at
    FROM json_to_recordset(:events) AS new (event_id uuid, result text, ack_at timestamptz, switched_at timestamptz)
    WHERE events.id = new.event_id
    """,
)


def load_unanswered_commands(cmd_ids: Collection[UUID]) -> dict[tuple[str, UUID], CommandRow]:
    """Return those of the commands that no report has answered yet, by serial and cmdId."""
    if not cmd_ids:
        return {}
    rows = db.session.execute(SELECT_UNANSWERED_ROWS, {"cmd_ids": cmd_ids})
    return {(row.serial, row.cmd_id): CommandRow(*row) for row in rows}


def apply_acknowledgement(
    command: CommandRow, report: ReportFrame, previous_outputs: int, read_at: datetime, now: datetime
) -> None:
    """Set the result from the report that carries the cmdId. A timeout stays one, even if it is confirmed late."""
    reported_value = get_channel_value(report.outputs, command.output_index)
    command.error_code = report.error_code or (None if reported_value == command.value else "outputMismatch")
    if command.error_code is None:
        command.ack_at = read_at
        if get_channel_value(previous_outputs, command.output_index) != command.value:
            command.switched_at = read_at

    is_overdue = command.state == "timeout" or now >= command.sent_at + COMMAND_TIMEOUT
    if is_overdue or command.error_code == EXPIRED_ERROR_CODE:
        command.state, command.result = "timeout", "late" if command.ack_at else "timeout"
    else:
        command.state = command.result = "acked" if command.ack_at else "failed"


def expire_pending_commands(now: datetime) -> None:
    commands = [CommandRow(*row) for row in db.session.execute(LOCK_OVERDUE_ROWS, {"now": now})]
    for command in commands:
        command.state = command.result = "timeout"
    store_results(commands)


def store_results(commands: Sequence[CommandRow]) -> None:
    """Update the commands and their events. The caller holds the device rows' locks."""
    queue_write(UPDATE_COMMANDS, commands)
    queue_write(UPDATE_EVENTS, commands)
    for command in commands:
        publish_to_members(command.serial, "command.update", CommandSchema.model_validate(command))
        publish_event(command.serial, command.event_id)
