"""Returning a device to the unclaimed state, with none of its data."""

from datetime import datetime

from sqlalchemy import delete

from relaywatch.alarms.service import delete_device_alarms
from relaywatch.auth.models import User
from relaywatch.channels.models import Channel
from relaywatch.commands.service import delete_device_commands
from relaywatch.database import db
from relaywatch.devices.config_version import publish_config_change
from relaywatch.devices.models import Device
from relaywatch.events.models import Event
from relaywatch.events.service import delete_device_events
from relaywatch.members.access import require_owner
from relaywatch.members.models import Membership
from relaywatch.net_config.service import delete_net_config
from relaywatch.pairing.service import lock_devices_with_partners, unpair_device
from relaywatch.realtime.publisher import publish_membership_change


def remove_device(user: User, serial: str, now: datetime) -> None:
    require_owner(user, serial)
    delete_channel_history(serial)
    lock_devices_with_partners(serial)
    reset_device(require_owner(user, serial), user, now)


def delete_channel_history(*serials: str) -> None:
    """Delete the bulk of the history. Call this before locking the devices, since ingestion waits for their locks.

    Input and output events are never updated, so no holder of a device lock can be waiting for these rows.
    """
    db.session.execute(delete(Event).where(Event.device_id.in_(serials), Event.type.in_(["input", "output"])))


def reset_device(device: Device, user: User, now: datetime) -> None:
    """The caller holds the row locks of `device` and its partner."""
    unpair_device(device, user, now)
    delete_device_rows(device.serial)
    device.owner_id = device.last_operator_id = device.offline_event_id = None
    device.last_seen_at = device.last_operated_at = None
    device.name = ""
    device.ssid = None
    publish_config_change(device)


def delete_device_rows(serial: str) -> None:
    delete_device_alarms(serial)
    delete_device_commands(serial)
    delete_net_config(serial)
    delete_device_events(serial)
    db.session.execute(delete(Channel).where(Channel.device_id == serial))
    memberships = delete(Membership).where(Membership.device_id == serial)
    for user_id in db.session.scalars(memberships.returning(Membership.user_id)):
        publish_membership_change(serial, "member.removed", user_id)
