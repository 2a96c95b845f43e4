"""Sends due deliveries, each in its own greenlet, so that one slow recipient delays no other."""

import logging
from functools import cache

import gevent
from flask import current_app
from flask.ctx import AppContext
from gevent.lock import Semaphore
from gevent.pool import Pool

from relaywatch.config import get_settings
from relaywatch.database import db, get_database_time
from relaywatch.logs import set_log_context
from relaywatch.notifications.attempts import (
    ATTEMPT_TIMEOUT,
    Attempt,
    claim_due_deliveries,
    record_failure,
    record_success,
)
from relaywatch.notifications.email import MAX_CONCURRENT_EMAILS, send_alarm_email
from relaywatch.notifications.models import Delivery, PushToken, Transport
from relaywatch.notifications.push import MAX_CONCURRENT_PUSHES, DeadTokenError, GorushSender, PushSender
from relaywatch.notifications.tokens import delete_push_token

logger = logging.getLogger(__name__)

# After this wait for a free greenlet, the remaining deliveries are left to the next sweep.
CAPACITY_TIMEOUT_SEC = 2


class UndeliverableError(Exception):
    """No later attempt can succeed."""


class Dispatcher:
    """Claims only as many deliveries as it can start at once, so that no lease expires in a queue."""

    def __init__(self, transport: Transport, concurrency: int) -> None:
        self.transport = transport
        self.pool = Pool(concurrency)
        self.claim_lock = Semaphore()

    def start_due_attempts(self) -> None:
        while self.pool.wait_available(CAPACITY_TIMEOUT_SEC):
            with self.claim_lock:
                attempts = claim_due_deliveries(self.transport, self.pool.free_count(), get_database_time())
                db.session.commit()
                # The greenlets read these objects, so this session must not expire them.
                db.session.expunge_all()
                for attempt in attempts:
                    self.pool.spawn(run_attempt, current_app.app_context(), attempt)
            if not attempts:
                return


# Separate pools keep a stalled mail server from delaying pushes.
DISPATCHERS = [Dispatcher("push", MAX_CONCURRENT_PUSHES), Dispatcher("email", MAX_CONCURRENT_EMAILS)]


def wait_for_attempts() -> None:
    for dispatcher in DISPATCHERS:
        dispatcher.pool.join()


def run_attempt(context: AppContext, attempt: Attempt) -> None:
    delivery = attempt.delivery
    with context:
        set_log_context(serial=delivery.device_id or "-", delivery_id=str(delivery.id))
        try:
            with gevent.Timeout(ATTEMPT_TIMEOUT.total_seconds(), TimeoutError):
                send_delivery(delivery, attempt.destination)
        # Any kind of failure must count towards the email fallback.
        except Exception as error:
            reason = repr(error)
            logger.warning("Sending by %s failed: %s", delivery.transport, reason)
            record_failure(delivery, reason, get_database_time(), is_permanent=isinstance(error, UndeliverableError))
        else:
            logger.info("Sent by %s", delivery.transport)
            record_success(delivery)
        db.session.commit()


def send_delivery(delivery: Delivery, destination: PushToken | str | None) -> None:
    if destination is None:
        raise UndeliverableError("the recipient is no longer subscribed to this notification")
    if isinstance(destination, PushToken):
        send_push(delivery, destination)
    else:
        send_alarm_email(delivery, destination)


def send_push(delivery: Delivery, token: PushToken) -> None:
    settings = get_settings()
    if settings.push_server_url is None:
        raise UndeliverableError("PUSH_SERVER_URL is not set for the worker")
    try:
        get_push_sender(settings.push_server_url, settings.push_ios_bundle_id).send_push(delivery, token)
    except DeadTokenError as error:
        delete_push_token(token.token)
        raise UndeliverableError(str(error)) from error


@cache
def get_push_sender(base_url: str, ios_bundle_id: str) -> PushSender:
    """All attempts share one sender, and so its open connections."""
    return GorushSender(base_url, ios_bundle_id)
