from celery import shared_task

from relaywatch.database import get_database_time
from relaywatch.events.retention import delete_expired_rows


@shared_task
def enforce_retention() -> None:
    delete_expired_rows(get_database_time())
