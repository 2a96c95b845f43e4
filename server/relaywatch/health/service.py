"""Detects that a background loop on the alarm path has stopped."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from relaywatch.database import db
from relaywatch.health.models import Heartbeat, HeartbeatName

STALL_TIMEOUTS: dict[HeartbeatName, timedelta] = {
    "deadlineLoop": timedelta(seconds=30),
    "outbox": timedelta(seconds=60),
}


def record_heartbeat(name: HeartbeatName, now: datetime) -> None:
    statement = insert(Heartbeat).values(name=name, at=now)
    db.session.execute(statement.on_conflict_do_update(index_elements=[Heartbeat.name], set_={"at": now}))


def list_stalled_loops(now: datetime) -> list[HeartbeatName]:
    """Return the loops whose heartbeat is too old, and those that have never run."""
    times = {heartbeat.name: heartbeat.at for heartbeat in db.session.scalars(select(Heartbeat))}
    return [name for name, timeout in STALL_TIMEOUTS.items() if name not in times or now - times[name] > timeout]
