"""Devices as one member sees them, in three queries however many there are."""

from collections import defaultdict
from datetime import datetime
from typing import Any, Protocol

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import joinedload

from relaywatch.auth.models import User
from relaywatch.commands.models import IS_PENDING, Command
from relaywatch.database import db, fetch_dicts
from relaywatch.devices.models import Device, is_online
from relaywatch.devices.schemas import DeviceSchema, DeviceStateSchema
from relaywatch.events.models import IS_ACTIVE_ALARM, Event
from relaywatch.members.access import DeviceNotFoundError, get_effective_role
from relaywatch.members.models import Membership
from relaywatch.net_config.models import NetConfig

Row = dict[str, Any]

DEVICE_ROWS = (
    select(
        *(column for column in Device.__table__.columns if column.key in DeviceSchema.model_fields),
        Membership.role.label("assigned_role"),
        (Device.confirmed_config_version >= Device.config_version).label("is_config_confirmed"),
        Device.last_operator_id,
        Device.last_operated_at,
        func.coalesce(User.display_name, User.email).label("last_operator_name"),
        NetConfig.ssid.label("pending_ssid"),
        NetConfig.requested_at,
    )
    .join_from(Membership, Device)
    .outerjoin(User, User.id == Device.last_operator_id)
    .outerjoin(NetConfig, and_(NetConfig.device_id == Device.serial, NetConfig.state == "pending"))
    .order_by(Device.name, Device.serial)
)

# One row for each input with active alarms, and one without an index for "Device offline".
ALARM_SUMMARY_ROWS = (
    select(
        Event.device_id,
        Event.channel_index.label("input_index"),
        func.max(Event.at).label("at"),
        func.bool_and(Event.cleared_at.is_not(None)).label("is_cleared"),
        func.count().label("active_count"),
        func.count().filter(Event.ack_at.is_(None)).label("unacknowledged_count"),
    )
    .join(Membership, Membership.device_id == Event.device_id)
    .where(IS_ACTIVE_ALARM)
    .group_by(Event.device_id, Event.channel_index)
)

PENDING_COMMANDS = (
    select(Command)
    .join(Membership, Membership.device_id == Command.serial)
    .where(IS_PENDING)
    .order_by(Command.output_index)
)


class ReportedState(Protocol):
    """The columns of `Device` that a report changes."""

    serial: str
    inputs: int
    outputs: int
    last_seen_at: datetime | None
    state_version: int


def list_devices(user: User, now: datetime) -> list[DeviceSchema]:
    return fetch_devices(Membership.user_id == user.id, now)


def get_device(user: User, serial: str, now: datetime) -> DeviceSchema:
    devices = fetch_devices(and_(Membership.user_id == user.id, Membership.device_id == serial), now)
    if not devices:
        raise DeviceNotFoundError
    return devices[0]


def build_device_state(device: Device | ReportedState, now: datetime) -> DeviceStateSchema:
    return DeviceStateSchema(
        serial=device.serial,
        inputs=device.inputs,
        outputs=device.outputs,
        last_seen_at=device.last_seen_at,
        online=is_online(device.last_seen_at, now),
        state_version=device.state_version,
    )


def fetch_devices(membership_filter: ColumnElement[bool], now: datetime) -> list[DeviceSchema]:
    alarm_summaries = defaultdict(list)
    for summary in fetch_dicts(ALARM_SUMMARY_ROWS.where(membership_filter)):
        alarm_summaries[summary["device_id"]].append(summary)
    commands = defaultdict(list)
    for command in db.session.scalars(PENDING_COMMANDS.where(membership_filter).options(joinedload(Command.user))):
        commands[command.serial].append(command)
    return [
        build_device(row, alarm_summaries[row["serial"]], commands[row["serial"]], now)
        for row in fetch_dicts(DEVICE_ROWS.where(membership_filter))
    ]


def build_device(row: Row, alarm_summaries: list[Row], pending_commands: list[Command], now: datetime) -> DeviceSchema:
    last_operator = {
        "user_id": row["last_operator_id"],
        "user_name": row["last_operator_name"],
        "at": row["last_operated_at"],
    }
    pending_net_config = {"ssid": row["pending_ssid"], "requested_at": row["requested_at"]}
    derived_fields = {
        "online": is_online(row["last_seen_at"], now),
        "effective_role": get_effective_role(row["assigned_role"], row["mode"]),
        "active_alarm_count": sum(summary["active_count"] for summary in alarm_summaries),
        "unacknowledged_alarm_count": sum(summary["unacknowledged_count"] for summary in alarm_summaries),
        "input_alarms": [summary for summary in alarm_summaries if summary["input_index"] is not None],
        "pending_commands": pending_commands,
        "last_operator": last_operator if row["last_operated_at"] else None,
        "pending_net_config": pending_net_config if row["requested_at"] else None,
    }
    return DeviceSchema.model_validate(row | derived_fields)
