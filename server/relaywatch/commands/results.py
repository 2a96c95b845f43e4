"""How a command ends: by the device's acknowledgement or by the timeout."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from relaywatch.commands.models import IS_PENDING, Command, CommandState
from relaywatch.commands.schemas import CommandSchema
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.members.access import lock_devices
from relaywatch.protocol import ReportFrame, get_channel_value
from relaywatch.realtime.publisher import publish_event, publish_to_members

COMMAND_TIMEOUT = timedelta(seconds=10)
EXPIRED_ERROR_CODE = "expired"

SELECT_COMMANDS = select(Command).options(joinedload(Command.event, innerjoin=True), joinedload(Command.user))


@dataclass
class Acknowledgement:
    """A report that carries the cmdId of `command`."""

    command: Command
    report: ReportFrame
    read_at: datetime
    previous_outputs: int

    @property
    def error_code(self) -> str | None:
        """Why the report does not confirm the command, or None if it does."""
        reported_value = get_channel_value(self.report.outputs, self.command.output_index)
        return self.report.error_code or (None if reported_value == self.command.value else "outputMismatch")


def load_unanswered_commands(cmd_ids: Collection[UUID]) -> dict[tuple[str, UUID], Command]:
    """Return those of the commands that no report has answered yet, by serial and cmdId."""
    if not cmd_ids:
        return {}
    statement = SELECT_COMMANDS.where(
        Command.cmd_id.in_(cmd_ids), Command.ack_at.is_(None), Command.error_code.is_(None)
    )
    return {(command.serial, command.cmd_id): command for command in db.session.scalars(statement)}


def acknowledge_command(acknowledgement: Acknowledgement, now: datetime) -> None:
    """Apply the device's answer. A timeout stays one: a late confirmation changes only `ack_at` and History."""
    command = acknowledgement.command
    command.error_code = acknowledgement.error_code
    if command.error_code is None:
        record_confirmation(acknowledgement)
    is_overdue = command.state == "timeout" or now >= command.sent_at + COMMAND_TIMEOUT
    if is_overdue or command.error_code == EXPIRED_ERROR_CODE:
        finish_command(command, "timeout")
    else:
        finish_command(command, "failed" if command.error_code else "acked")


def record_confirmation(acknowledgement: Acknowledgement) -> None:
    command, read_at = acknowledgement.command, acknowledgement.read_at
    command.ack_at = command.event.ack_at = read_at
    if get_channel_value(acknowledgement.previous_outputs, command.output_index) != command.value:
        command.event.started_at = read_at
    db.session.execute(
        update(Device), [{"serial": command.serial, "last_operator_id": command.user_id, "last_operated_at": read_at}]
    )


def expire_pending_commands(now: datetime) -> None:
    is_overdue = IS_PENDING & (Command.sent_at <= now - COMMAND_TIMEOUT)
    serials = db.session.scalars(select(Command.serial).where(is_overdue)).all()
    if not serials:
        return
    lock_devices(*serials)
    # Read again under the lock: an acknowledgement or another gateway may have come first.
    for command in db.session.scalars(SELECT_COMMANDS.where(is_overdue, Command.serial.in_(serials))):
        finish_command(command, "timeout")


def finish_command(command: Command, state: CommandState) -> None:
    command.state = state
    command.event.command_result = "late" if state == "timeout" and command.ack_at else state
    publish_command(command)
    publish_event(command.serial, command.event_id)


def publish_command(command: Command) -> None:
    publish_to_members(command.serial, "command.update", CommandSchema.model_validate(command))
