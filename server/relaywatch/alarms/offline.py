"""The "Device offline" alarm and its end."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import select

from relaywatch.alarms.service import clear_alarm
from relaywatch.database import db
from relaywatch.devices.models import OFFLINE_TIMEOUT, Device
from relaywatch.devices.queries import build_device_state
from relaywatch.events.models import Event
from relaywatch.events.service import log_event
from relaywatch.notifications.outbox import Notification, enqueue_notifications
from relaywatch.realtime.publisher import publish_alarm, publish_device_updated, publish_to_members

# Bounds the time for which one call occupies the gateway. The next call takes the remainder.
MAX_DEVICES_PER_CALL = 1000
# A reading older than this comes from the device's buffer and does not show that the link works now.
MAX_LIVE_READING_AGE = OFFLINE_TIMEOUT / 2


def mark_offline_devices(now: datetime, healthy_since: datetime) -> None:
    """Raise the alarm for silent devices. Silence before `healthy_since` may be the server's own outage."""
    if now - healthy_since < OFFLINE_TIMEOUT:
        return
    devices = db.session.scalars(
        select(Device)
        .where(Device.last_seen_at <= now - OFFLINE_TIMEOUT)
        .where(Device.owner_id.is_not(None), Device.offline_event_id.is_(None))
        .limit(MAX_DEVICES_PER_CALL)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    ).all()
    alarms = [raise_offline_alarm(device, now) for device in devices]
    enqueue_notifications([Notification("alarm", alarm, alarm.text) for alarm in alarms], now)


def raise_offline_alarm(device: Device, now: datetime) -> Event:
    alarm = log_event(
        device.serial,
        "connection",
        "Device offline",
        now,
        connection_change="offline",
        severity="alarm",
        sound=True,
        started_at=device.last_seen_at,
    )
    device.offline_event_id = alarm.id
    publish_alarm(device.serial, alarm.id)
    publish_presence(device, now)
    return alarm


def mark_online_devices(serials: Collection[str], now: datetime) -> None:
    """Clear the alarm of each device whose stored reading is live. The caller holds the device rows' locks."""
    rows = db.session.execute(
        select(Device, Event)
        .join(Event, Event.id == Device.offline_event_id)
        .where(Device.serial.in_(serials), Device.last_seen_at > now - MAX_LIVE_READING_AGE)
        .execution_options(populate_existing=True)
    ).all()
    events = [clear_offline_alarm(device, alarm, now) for device, alarm in rows]
    enqueue_notifications([Notification("online", event, event.text) for event in events], now)


def clear_offline_alarm(device: Device, alarm: Event, now: datetime) -> Event:
    """Return the "Device back online" event."""
    clear_alarm(alarm, now)
    device.offline_event_id = None
    publish_presence(device, now)
    return log_event(
        device.serial, "connection", "Device back online", now, connection_change="online", started_at=alarm.started_at
    )


def publish_presence(device: Device, now: datetime) -> None:
    publish_to_members(device.serial, "presence", build_device_state(device, now))
    publish_device_updated(device.serial)
