"""Detects that a background loop on the alarm path has stopped."""

from datetime import datetime, timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert

from relaywatch.database import db
from relaywatch.health.models import Heartbeat, HeartbeatName
from relaywatch.notifications.models import Delivery

STALL_TIMEOUTS: dict[HeartbeatName, timedelta] = {
    "deadlineLoop": timedelta(seconds=30),
    "outbox": timedelta(seconds=60),
}
DELIVERY_TIMEOUT = timedelta(minutes=5)


def record_heartbeat(name: HeartbeatName, now: datetime) -> None:
    statement = insert(Heartbeat).values(name=name, at=now)
    db.session.execute(statement.on_conflict_do_update(index_elements=[Heartbeat.name], set_={"at": now}))


def list_stalled_loops(now: datetime) -> list[HeartbeatName]:
    """Return the loops whose heartbeat is too old or missing, and the outbox if it runs but delivers nothing."""
    times = {heartbeat.name: heartbeat.at for heartbeat in db.session.scalars(select(Heartbeat))}
    stalled = {name for name, timeout in STALL_TIMEOUTS.items() if name not in times or now - times[name] > timeout}
    if is_delivery_stalled(now):
        stalled.add("outbox")
    return sorted(stalled)


def is_delivery_stalled(now: datetime) -> bool:
    """Whether a delivery is overdue and none as recent has been sent, as when the mail server is down."""
    is_overdue = Delivery.due_at.is_not(None) & (Delivery.created_at < now - DELIVERY_TIMEOUT)
    created_at = db.session.scalar(select(func.max(Delivery.created_at)).where(is_overdue))
    if created_at is None:
        return False
    return not db.session.scalar(select(exists().where(Delivery.state == "sent", Delivery.created_at >= created_at)))
