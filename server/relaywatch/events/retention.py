"""Deletes history after 90 days, in short transactions that never hold up ingestion."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import InstrumentedAttribute

from relaywatch.commands.models import Command
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.events.models import CHANNEL_INDEX_OR_ZERO, IS_LISTED_ALARM, Event
from relaywatch.events.queries import CHANNEL_INDEXES, EVENT_TYPES

RETENTION_PERIOD = timedelta(days=90)
BATCH_SIZE = 5000


def delete_expired_rows(now: datetime, batch_size: int = BATCH_SIZE) -> None:
    cutoff = now - RETENTION_PERIOD
    delete_in_batches(Command.cmd_id, [Command.sent_at < cutoff], batch_size)
    for serial in db.session.scalars(select(Device.serial).where(Device.owner_id.is_not(None))).all():
        conditions = [
            Event.device_id == serial,
            # Naming every type and channel lets PostgreSQL read only the expired end of each index range.
            Event.type.in_(EVENT_TYPES),
            CHANNEL_INDEX_OR_ZERO.in_(CHANNEL_INDEXES),
            Event.at < cutoff,
            ~(IS_LISTED_ALARM & Event.cleared_at.is_(None)),
        ]
        delete_in_batches(Event.id, conditions, batch_size)


def delete_in_batches(
    primary_key: InstrumentedAttribute[UUID], conditions: list[ColumnElement[bool]], batch_size: int
) -> None:
    # Removing a device or an account locks the same rows in another order, so waiting for one could deadlock.
    batch = select(primary_key).where(*conditions).limit(batch_size).with_for_update(skip_locked=True)
    statement = delete(primary_key.class_).where(primary_key.in_(batch))
    while True:
        deleted_count = db.session.connection().execute(statement).rowcount
        db.session.commit()
        if deleted_count < batch_size:
            return
