"""Celery tasks. All state is in the database, so a lost or repeated task does no harm."""

from celery import shared_task

from relaywatch.database import db, get_database_time
from relaywatch.health.service import record_heartbeat
from relaywatch.notifications.attempts import delete_expired_deliveries
from relaywatch.notifications.dispatcher import DISPATCHERS
from relaywatch.notifications.flood import enqueue_due_summaries
from relaywatch.notifications.reminders import enqueue_due_reminders


@shared_task
def sweep_outbox() -> None:
    """Send what has become due: flood summaries, reminders, retries, and deliveries whose lease has expired."""
    for enqueue_due_notifications in (enqueue_due_summaries, enqueue_due_reminders):
        enqueue_due_notifications(get_database_time())
        db.session.commit()
    for dispatcher in DISPATCHERS:
        dispatcher.start_due_attempts()
    record_heartbeat("outbox", get_database_time())
    db.session.commit()


@shared_task
def purge_outbox() -> None:
    delete_expired_deliveries(get_database_time())
    db.session.commit()
