"""Creating and reading commands. HTTP and Socket.IO both call `create_command`."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from relaywatch.auth.models import User
from relaywatch.channels.models import Channel
from relaywatch.commands.models import IS_PENDING, Command
from relaywatch.commands.results import EXPIRED_ERROR_CODE, publish_command
from relaywatch.commands.schemas import CommandDeliverySchema, CommandRequestSchema
from relaywatch.database import db
from relaywatch.devices.models import Device, is_online
from relaywatch.errors import ConflictError, NotFoundError
from relaywatch.events.service import log_channel_event
from relaywatch.members.access import get_effective_role, lock_devices, reject_viewer, require_member
from relaywatch.realtime.publisher import publish_to_gateways

# 2 s less than COMMAND_TIMEOUT, so a command can no longer run once it has been reported as unanswered.
COMMAND_LIFETIME = timedelta(seconds=8)


def create_command(user: User, serial: str, request: CommandRequestSchema, now: datetime) -> Command:
    """Store the command and pass it to the gateways. Repeating a request returns the stored command."""
    lock_devices(serial)
    membership = require_member(user, serial)
    reject_viewer(get_effective_role(membership.role, membership.device.mode))

    stored_command = db.session.get(Command, request.cmd_id)
    if stored_command is not None:
        reject_different_request(stored_command, user, serial, request)
        return stored_command

    reject_locked_output(membership.device, request.output_index)
    if not is_online(membership.device.last_seen_at, now):
        raise ConflictError("deviceOffline", "Device offline")

    command = insert_command(user, serial, request, now)
    publish_command(command)
    if command.state == "pending":
        publish_to_gateways(serial, "command", CommandDeliverySchema.model_validate(command))
    return command


def reject_different_request(command: Command, user: User, serial: str, request: CommandRequestSchema) -> None:
    stored_values = (command.user_id, command.serial, command.output_index, command.value)
    if stored_values != (user.id, serial, request.output_index, request.value):
        raise ConflictError("cmdIdInUse", "This cmdId belongs to another command")


def reject_locked_output(device: Device, output_index: int) -> None:
    if device.mode == "expansion":
        raise ConflictError("outputLocked", "Driven by controller")
    if output_index in device.partner_cross_map:
        input_index = device.partner_cross_map.index(output_index) + 1
        raise ConflictError("outputLocked", f"Driven by partner input {input_index}")


def insert_command(user: User, serial: str, request: CommandRequestSchema, now: datetime) -> Command:
    """Store the command with its event. One that expired in transit is stored as a timeout."""
    expires_at = get_expiry_time(request, now)
    is_expired = expires_at <= now
    state = "timeout" if is_expired else "pending"
    channel = db.session.get_one(Channel, (serial, "out", request.output_index))
    event = log_channel_event(
        channel, "command", request.value, now, user_id=user.id, user_name=user.name, command_result=state
    )
    columns = {
        "cmd_id": request.cmd_id,
        "serial": serial,
        "user_id": user.id,
        "output_index": request.output_index,
        "value": request.value,
        "state": state,
        "sent_at": now,
        "expires_at": expires_at,
        "error_code": EXPIRED_ERROR_CODE if is_expired else None,
        "event_id": event.id,
    }
    command = db.session.scalar(insert(Command).on_conflict_do_nothing().returning(Command), columns)
    if command is None:
        raise ConflictError("commandPending", "This output is already being switched")
    return command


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
