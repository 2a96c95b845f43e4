"""The states of a delivery: claimed under a lease, then sent, retried, or failed.

A delivery is marked sent only after the handover, so a worker that dies repeats it rather than loses it.
"""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import and_, delete, or_, select, update
from uuid_utils.compat import uuid7

from relaywatch.auth.models import User
from relaywatch.database import acquire_advisory_lock, db
from relaywatch.events.models import Event
from relaywatch.members.models import Membership
from relaywatch.notifications.models import Delivery, PushToken, Transport
from relaywatch.notifications.outbox import add_deliveries

ATTEMPT_TIMEOUT = timedelta(seconds=15)
LEASE_DURATION = ATTEMPT_TIMEOUT + timedelta(seconds=5)
MAX_BACKOFF_SEC = 300
RETRY_PERIODS: dict[Transport, timedelta] = {"push": timedelta(hours=1), "email": timedelta(hours=24)}
# The number of failures, on each of a member's phones, after which the member also gets the alarm by email.
FALLBACK_FAILURE_COUNT = 3
DELIVERY_RETENTION = timedelta(days=7)

# A member can be removed, and an alarm acknowledged, while a delivery waits.
IS_STILL_REQUIRED = or_(
    Delivery.kind == "test",
    and_(Delivery.kind != "reminder", Membership.role.is_not(None)),
    and_(Membership.role != "viewer", Event.ack_at.is_(None)),
)
IS_ENDED_OUTAGE = and_(Event.connection_change == "offline", Event.cleared_at.is_not(None))


class Attempt(NamedTuple):
    delivery: Delivery
    # The current token or email address. None if the recipient is no longer to be notified that way.
    destination: PushToken | str | None


def claim_due_deliveries(transport: Transport, limit: int, now: datetime) -> list[Attempt]:
    """Lease up to `limit` deliveries. The caller commits before it sends them."""
    rows = db.session.execute(
        select(Delivery, PushToken, User.email, IS_STILL_REQUIRED, IS_ENDED_OUTAGE)
        .select_from(Delivery)
        .outerjoin(PushToken, PushToken.session_id == Delivery.session_id)
        .outerjoin(User, User.id == Delivery.user_id)
        .outerjoin(Membership, and_(Membership.device_id == Delivery.device_id, Membership.user_id == User.id))
        .outerjoin(Event, Event.id == Delivery.event_id)
        .where(Delivery.transport == transport, Delivery.due_at <= now)
        # First attempts precede retries, so that a backlog for unreachable recipients delays no new alarm.
        .order_by(Delivery.failure_count > 0, Delivery.due_at, Delivery.id)
        .limit(limit)
        .with_for_update(of=Delivery, skip_locked=True)
    ).all()
    attempts = []
    for delivery, token, address, is_required, is_ended_outage in rows:
        if is_ended_outage:
            # A retry can arrive after "Device back online".
            delivery.message = "Device offline (now back online)"
        delivery.due_at = now + LEASE_DURATION
        destination = token if transport == "push" else address
        attempts.append(Attempt(delivery, destination if is_required else None))
    return attempts


def record_success(delivery: Delivery) -> None:
    db.session.execute(update(Delivery).where(Delivery.id == delivery.id).values(state="sent", due_at=None))


def record_failure(claimed_delivery: Delivery, reason: str, now: datetime, *, is_permanent: bool) -> None:
    member_deliveries = lock_member_deliveries(claimed_delivery)
    delivery = db.session.get(Delivery, claimed_delivery.id)
    # The device has been removed, or another worker has completed the delivery after its lease expired.
    if delivery is None or delivery.state != "pending":
        return
    delivery.failure_count += 1
    delivery.last_error = reason
    # The user waits for the result of a test, so it has one attempt.
    if is_permanent or delivery.kind == "test" or now - delivery.created_at >= RETRY_PERIODS[delivery.transport]:
        delivery.state, delivery.due_at = "failed", None
    else:
        delivery.due_at = now + timedelta(seconds=min(2**delivery.failure_count, MAX_BACKOFF_SEC))
    if delivery.severity == "alarm" and delivery.kind != "test" and all(map(is_failing_push, member_deliveries)):
        add_deliveries([build_fallback_email(delivery, now)])


def lock_member_deliveries(delivery: Delivery) -> list[Delivery]:
    """Return all deliveries of the same notification to the same member.

    Without the lock, two pushes that fail at once would each see the other as pending and neither would add the email.
    """
    acquire_advisory_lock(f"deliveries:{delivery.notification_id}:{delivery.user_id}")
    statement = select(Delivery).filter_by(notification_id=delivery.notification_id, user_id=delivery.user_id)
    return list(db.session.scalars(statement))


def is_failing_push(delivery: Delivery) -> bool:
    if delivery.transport != "push" or delivery.state == "sent":
        return False
    return delivery.state == "failed" or delivery.failure_count >= FALLBACK_FAILURE_COUNT


def build_fallback_email(push: Delivery, now: datetime) -> Delivery:
    return Delivery(
        id=uuid7(),
        notification_id=push.notification_id,
        kind=push.kind,
        device_id=push.device_id,
        event_id=push.event_id,
        event_at=push.event_at,
        title=push.title,
        message=push.message,
        severity=push.severity,
        sound=push.sound,
        user_id=push.user_id,
        transport="email",
        created_at=now,
        due_at=now,
    )


def delete_expired_deliveries(now: datetime) -> None:
    db.session.execute(
        delete(Delivery).where(Delivery.state != "pending", Delivery.created_at < now - DELIVERY_RETENTION)
    )
