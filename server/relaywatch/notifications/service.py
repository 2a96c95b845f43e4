"""What the alarm services and the routes ask of the notification package."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from uuid_utils.compat import uuid7

from relaywatch.auth.models import User, UserSession
from relaywatch.database import db
from relaywatch.errors import NotFoundError
from relaywatch.events.models import Event
from relaywatch.notifications.flood import limit_alarms
from relaywatch.notifications.models import Delivery, FloodWindow, Reminder
from relaywatch.notifications.outbox import Notification, add_deliveries, enqueue_notifications
from relaywatch.notifications.reminders import schedule_reminders
from relaywatch.notifications.tokens import get_push_status
from relaywatch.rate_limits.service import RateLimit

TEST_ALARM_LIMIT = RateLimit("testAlarm", 5, timedelta(minutes=1), "tooManyRequests", "Too many test alarms.")


def notify_input_alarms(alarms: Sequence[Event], now: datetime) -> None:
    """The caller holds the device rows' locks, and lists the alarms of each input oldest first."""
    schedule_reminders(alarms, now)
    enqueue_notifications([Notification("alarm", alarm, alarm.text) for alarm in limit_alarms(alarms, now)], now)


def create_test_alarm(session: UserSession, now: datetime) -> Delivery:
    """Queue a test for this phone, by the transport that a real alarm would take to it."""
    TEST_ALARM_LIMIT.consume_attempt(str(session.user_id), now)
    status = get_push_status(session.id)
    can_push = status.is_push_server_configured and status.has_push_token
    delivery_id = uuid7()
    delivery = Delivery(
        id=delivery_id,
        # The app recognises its test push by this id.
        notification_id=delivery_id,
        kind="test",
        event_at=now,
        title="Relaywatch",
        message="Test alarm",
        severity="alarm",
        sound=True,
        user_id=session.user_id,
        transport="push" if can_push else "email",
        session_id=session.id if can_push else None,
        created_at=now,
        due_at=now,
    )
    add_deliveries([delivery])
    return delivery


def require_test_alarm(user: User, delivery_id: UUID) -> Delivery:
    delivery = db.session.scalar(select(Delivery).filter_by(id=delivery_id, user_id=user.id, kind="test"))
    if delivery is None:
        raise NotFoundError("testAlarmNotFound", "Test alarm not found")
    return delivery


def delete_device_notifications(serial: str) -> None:
    for model in (Delivery, FloodWindow, Reminder):
        db.session.execute(delete(model).where(model.device_id == serial))
