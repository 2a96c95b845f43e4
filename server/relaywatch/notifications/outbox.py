"""Writes deliveries to the outbox, in the transaction of the event that they announce."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, join, literal, select
from uuid_utils.compat import uuid7

from relaywatch.auth.models import User, UserSession
from relaywatch.config import get_settings
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.events.models import Event
from relaywatch.members.models import Membership, Role
from relaywatch.notifications.models import Delivery, NotificationKind, PushToken
from relaywatch.realtime.publisher import queue_message

WORKER_CHANNEL = "relaywatch_workers"
# Bounds the time for which a sweep holds device locks, and so delays the reports of those devices.
MAX_NOTIFICATIONS_PER_SWEEP = 200


class Notification(NamedTuple):
    kind: NotificationKind
    event: Event
    message: str


class Recipient(NamedTuple):
    device_name: str
    user_id: UUID
    role: Role
    # A session with a push token. None for a member whom no push can reach.
    session_id: UUID | None


def is_push_server_configured() -> bool:
    return get_settings().push_server_url is not None


def enqueue_notifications(notifications: Sequence[Notification], now: datetime) -> None:
    """Add a delivery for each push token of each member, and an email for each member without one."""
    if not notifications:
        return
    recipients = load_recipients({notification.event.device_id for notification in notifications})
    deliveries = []
    for notification in notifications:
        notification_id = uuid7()
        deliveries += [
            build_delivery(notification_id, notification, recipient, now)
            for recipient in recipients[notification.event.device_id]
            if should_notify(notification, recipient)
        ]
    add_deliveries(deliveries)


def add_deliveries(deliveries: Sequence[Delivery]) -> None:
    """Store the deliveries and wake the workers at the commit. NOTIFY, unlike a broker, cannot delay or fail it."""
    db.session.add_all(deliveries)
    queue_message(WORKER_CHANNEL, "deliveries.added", key="", payload=None)


def load_recipients(serials: Collection[str]) -> dict[str, list[Recipient]]:
    is_usable_token = and_(UserSession.user_id == User.id, literal(is_push_server_configured()))
    rows = db.session.execute(
        select(Device.serial, Device.name, User.id, Membership.role, PushToken.session_id)
        .select_from(Membership)
        .join(Membership.device)
        .join(Membership.user)
        .outerjoin(join(UserSession, PushToken), is_usable_token)
        # An invited address receives nothing until its owner has signed in.
        .where(Membership.device_id.in_(serials), User.first_sign_in_at.is_not(None))
    )
    recipients = defaultdict(list)
    for serial, device_name, user_id, role, session_id in rows:
        recipients[serial].append(Recipient(device_name, user_id, role, session_id))
    return recipients


def should_notify(notification: Notification, recipient: Recipient) -> bool:
    if notification.kind == "reminder" and recipient.role == "viewer":
        return False
    return recipient.session_id is not None or notification.event.severity == "alarm"


def build_delivery(notification_id: UUID, notification: Notification, recipient: Recipient, now: datetime) -> Delivery:
    event = notification.event
    return Delivery(
        id=uuid7(),
        notification_id=notification_id,
        kind=notification.kind,
        device_id=event.device_id,
        event_id=event.id,
        event_at=event.at,
        title=recipient.device_name,
        message=notification.message,
        severity=event.severity or "info",
        sound=bool(event.sound),
        user_id=recipient.user_id,
        transport="push" if recipient.session_id else "email",
        session_id=recipient.session_id,
        created_at=now,
        due_at=now,
    )
