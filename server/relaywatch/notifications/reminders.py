"""Reminders of unacknowledged input alarms.

An input has one schedule, which each new alarm restarts, so a flood of alarms causes no flood of reminders.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from relaywatch.database import db
from relaywatch.events.models import IS_ACTIVE_ALARM, Event
from relaywatch.members.access import lock_devices
from relaywatch.notifications.models import Reminder
from relaywatch.notifications.outbox import MAX_NOTIFICATIONS_PER_SWEEP, Notification, enqueue_notifications

REMINDER_DELAYS = [timedelta(minutes=5), timedelta(minutes=15), timedelta(minutes=60)]


def schedule_reminders(alarms: Sequence[Event], now: datetime) -> None:
    """Start the schedule of each alarm's input. `alarms` is oldest first."""
    first_alarm_times = {
        (alarm.device_id, alarm.channel_index): alarm.at for alarm in reversed(alarms) if alarm.severity == "alarm"
    }
    if not first_alarm_times:
        return
    schedule = {"started_at": now, "due_at": now + REMINDER_DELAYS[0]}
    db.session.execute(
        insert(Reminder).on_conflict_do_update(index_elements=["device_id", "input_index"], set_=schedule),
        [
            {"device_id": serial, "input_index": input_index, "first_alarm_at": at, **schedule}
            for (serial, input_index), at in first_alarm_times.items()
        ],
    )


def enqueue_due_reminders(now: datetime) -> None:
    is_due = Reminder.due_at <= now
    serials = db.session.scalars(
        select(Reminder.device_id).where(is_due).order_by(Reminder.due_at).limit(MAX_NOTIFICATIONS_PER_SWEEP)
    ).all()
    lock_devices(*serials)
    reminders = db.session.scalars(select(Reminder).where(Reminder.device_id.in_(serials), is_due)).all()
    notifications = []
    for reminder in reminders:
        notification = build_notification(reminder)
        next_due_at = get_next_due_time(reminder, now)
        if notification:
            notifications.append(notification)
        if notification and next_due_at:
            reminder.due_at = next_due_at
        else:
            db.session.delete(reminder)
    enqueue_notifications(notifications, now)


def get_next_due_time(reminder: Reminder, now: datetime) -> datetime | None:
    due_times = (reminder.started_at + delay for delay in REMINDER_DELAYS)
    return next((due_at for due_at in due_times if due_at > now), None)


def build_notification(reminder: Reminder) -> Notification | None:
    """Name the input's newest unacknowledged alarm and count the others. Return None if there is none."""
    row = db.session.execute(
        select(Event, func.count().over())
        .where(Event.device_id == reminder.device_id, Event.channel_index == reminder.input_index)
        .where(IS_ACTIVE_ALARM, Event.ack_at.is_(None), Event.at >= reminder.first_alarm_at)
        .order_by(Event.at.desc(), Event.id.desc())
        .limit(1)
    ).first()
    if row is None:
        return None
    alarm, alarm_count = row
    suffix = f" ({alarm_count} alarms)" if alarm_count > 1 else ""
    return Notification("reminder", alarm, f"Not acknowledged: {alarm.text}{suffix}")
