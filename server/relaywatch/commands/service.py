"""Creating and reading commands. HTTP and Socket.IO both call `create_command`."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from uuid_utils.compat import uuid7

from relaywatch.auth.models import User
from relaywatch.commands.models import IS_PENDING, Command
from relaywatch.commands.results import EXPIRED_ERROR_CODE
from relaywatch.commands.schemas import CommandDeliverySchema, CommandRequestSchema, CommandSchema
from relaywatch.database import db
from relaywatch.devices.models import Device, is_online
from relaywatch.errors import ConflictError, NotFoundError
from relaywatch.events.channel_events import ChannelEvent, log_channel_events
from relaywatch.members.access import get_effective_role, lock_membership, reject_viewer, require_member
from relaywatch.realtime.publisher import publish_to_gateways, publish_to_members

# 2 s less than COMMAND_TIMEOUT, so a command can no longer run once it has been reported as unanswered.
COMMAND_LIFETIME = timedelta(seconds=8)

# A conflict is a repeated cmdId, or another pending command for the output.
INSERT_COMMAND = (
    insert(Command).on_conflict_do_nothing().returning(Command.cmd_id).execution_options(dml_strategy="raw")
)


def create_command(user: User, serial: str, request: CommandRequestSchema, now: datetime) -> CommandSchema:
    """Store the command and pass it to the gateways. Repeating a request returns the stored command."""
    membership = lock_membership(user, serial)
    reject_viewer(get_effective_role(membership.role, membership.device.mode))
    try:
        reject_unavailable_output(membership.device, request.output_index, now)
        return store_command(user, serial, request, now)
    except ConflictError:
        stored_command = db.session.get(Command, request.cmd_id)
        if stored_command is None:
            raise
    reject_different_request(stored_command, user, serial, request)
    return CommandSchema.model_validate(stored_command)


def reject_different_request(command: Command, user: User, serial: str, request: CommandRequestSchema) -> None:
    stored_values = (command.user_id, command.serial, command.output_index, command.value)
    if stored_values != (user.id, serial, request.output_index, request.value):
        raise ConflictError("cmdIdInUse", "This cmdId belongs to another command")


def reject_unavailable_output(device: Device, output_index: int, now: datetime) -> None:
    if device.mode == "expansion":
        raise ConflictError("outputLocked", "Driven by controller")
    if output_index in device.partner_cross_map:
        input_index = device.partner_cross_map.index(output_index) + 1
        raise ConflictError("outputLocked", f"Driven by partner input {input_index}")
    if not is_online(device.last_seen_at, now):
        raise ConflictError("deviceOffline", "Device offline")


def store_command(user: User, serial: str, request: CommandRequestSchema, now: datetime) -> CommandSchema:
    """A command that expired in transit is stored as a timeout, so that History shows the attempt."""
    expires_at = get_expiry_time(request, now)
    is_expired = expires_at <= now
    command = CommandSchema(
        cmd_id=request.cmd_id,
        serial=serial,
        user_id=user.id,
        user_name=user.name,
        output_index=request.output_index,
        value=request.value,
        state="timeout" if is_expired else "pending",
        sent_at=now,
        ack_at=None,
        error_code=EXPIRED_ERROR_CODE if is_expired else None,
    )
    event = build_command_event(command, user)
    columns = command.model_dump(by_alias=False, exclude={"user_name"}) | {
        "expires_at": expires_at,
        "event_id": event["id"],
    }
    if db.session.scalar(INSERT_COMMAND, columns) is None:
        raise ConflictError("commandPending", "This output is already being switched")
    log_channel_events([event])
    publish_to_members(serial, "command.update", command)
    if not is_expired:
        publish_to_gateways(serial, "command", CommandDeliverySchema.model_validate(columns))
    return command


def build_command_event(command: CommandSchema, user: User) -> ChannelEvent:
    return {
        "id": uuid7(),
        "at": command.sent_at,
        "serial": command.serial,
        "type": "command",
        "kind": "out",
        "index": command.output_index,
        "value": command.value,
        "user_id": user.id,
        "user_name": user.name,
        "command_result": command.state,
    }


def get_expiry_time(request: CommandRequestSchema, now: datetime) -> datetime:
    """Return `request.expires_at`, limited to the range from `now` to `now + COMMAND_LIFETIME`."""
    latest_time = now + COMMAND_LIFETIME
    return max(now, min(request.expires_at or latest_time, latest_time))


def require_command(user: User, serial: str, cmd_id: UUID) -> Command:
    require_member(user, serial)
    command = db.session.get(Command, cmd_id)
    if command is None or command.serial != serial:
        raise NotFoundError("commandNotFound", "Command not found")
    return command


def list_unexpired_commands(serials: Collection[str], now: datetime) -> Sequence[Command]:
    statement = select(Command).where(IS_PENDING, Command.serial.in_(serials), Command.expires_at > now)
    return db.session.scalars(statement.order_by(Command.sent_at)).all()


def delete_device_commands(serial: str) -> None:
    db.session.execute(delete(Command).where(Command.serial == serial))
