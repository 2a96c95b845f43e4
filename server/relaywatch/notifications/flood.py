"""Flood limiting: an input that fires more than FLOOD_LIMIT times in FLOOD_WINDOW notifies once a window.

The window runs on the server's clock, so the firings that a device uploads after an outage are limited too.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import and_, select

from relaywatch.database import db
from relaywatch.events.models import Event
from relaywatch.members.access import lock_devices
from relaywatch.notifications.models import FloodWindow
from relaywatch.notifications.outbox import MAX_NOTIFICATIONS_PER_SWEEP, Notification, enqueue_notifications

FLOOD_LIMIT = 3
FLOOD_WINDOW = timedelta(seconds=60)


def limit_alarms(alarms: Sequence[Event], now: datetime) -> list[Event]:
    """Return the alarms to notify now, and count each of the others for its input's next summary."""
    serials = {alarm.device_id for alarm in alarms}
    windows: dict[tuple[str, int | None, str | None], FloodWindow] = {
        (window.device_id, window.input_index, window.severity): window
        for window in db.session.scalars(select(FloodWindow).where(FloodWindow.device_id.in_(serials)))
    }
    notified_alarms = []
    for alarm in alarms:
        key = (alarm.device_id, alarm.channel_index, alarm.severity)
        if key not in windows:
            windows[key] = create_window(alarm, now)
        if record_firing(windows[key], alarm, now):
            notified_alarms.append(alarm)
    return notified_alarms


def create_window(alarm: Event, now: datetime) -> FloodWindow:
    window = FloodWindow(
        device_id=alarm.device_id,
        input_index=alarm.channel_index,
        severity=alarm.severity,
        firing_times=[],
        notified_at=now,
        suppressed_count=0,
    )
    db.session.add(window)
    return window


def record_firing(window: FloodWindow, alarm: Event, now: datetime) -> bool:
    """Return whether `alarm` gets its own notification."""
    recent_times = [time for time in window.firing_times if now - time < FLOOD_WINDOW]
    window.firing_times = [*recent_times, now][-FLOOD_LIMIT:]
    if window.suppressed_count or len(recent_times) >= FLOOD_LIMIT:
        window.suppressed_count += 1
        window.summary_event_id = alarm.id
        return False
    window.notified_at = now
    return True


def enqueue_due_summaries(now: datetime) -> None:
    """Notify the suppressed firings, whether or not their input is still firing."""
    is_due = and_(FloodWindow.summary_event_id.is_not(None), FloodWindow.notified_at <= now - FLOOD_WINDOW)
    serials = db.session.scalars(select(FloodWindow.device_id).where(is_due).limit(MAX_NOTIFICATIONS_PER_SWEEP)).all()
    # SKIP LOCKED could starve a flooding device, whose row is locked most of the time.
    lock_devices(*serials)
    rows = db.session.execute(
        select(FloodWindow, Event)
        .join(Event, Event.id == FloodWindow.summary_event_id)
        .where(FloodWindow.device_id.in_(serials), is_due)
    ).all()
    notifications = []
    for window, alarm in rows:
        unit = "time" if window.suppressed_count == 1 else "times"
        notifications.append(Notification("alarm", alarm, f"{alarm.text} ({window.suppressed_count} more {unit})"))
        window.notified_at, window.suppressed_count, window.summary_event_id = now, 0, None
    enqueue_notifications(notifications, now)
