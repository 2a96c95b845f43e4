"""The Celery application, for the `worker` and `beat` processes. `--pool gevent` patches before this is imported."""

import logging
from typing import Any

import gevent
from celery import Celery, Task, signals
from celery.beat import ScheduleEntry, Scheduler
from celery.schedules import crontab
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import make_url, text
from sqlalchemy.exc import SQLAlchemyError

from relaywatch.app import create_app
from relaywatch.config import load_settings
from relaywatch.database import CONNECTION_OPTIONS, acquire_advisory_lock, db, limit_idle_transactions
from relaywatch.events.tasks import enforce_retention
from relaywatch.logs import configure_logging
from relaywatch.notifications.dispatcher import DISPATCHERS, Dispatcher, wait_for_attempts
from relaywatch.notifications.outbox import WORKER_CHANNEL
from relaywatch.notifications.tasks import purge_outbox, sweep_outbox
from relaywatch.realtime.listener import listen_forever

logger = logging.getLogger(__name__)

SWEEP_INTERVAL_SEC = 2

settings = load_settings()
flask_app = create_app(settings)
limit_idle_transactions(flask_app)
uses_database_broker = settings.celery_broker_url is None


class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its type stubs.
    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with flask_app.app_context():
            return self.run(*args, **kwargs)


class ReconnectingScheduler(Scheduler):
    """Celery's scheduler keeps one producer, which never recovers from an outage of the database broker."""

    def apply_entry(self, entry: ScheduleEntry, producer: Any = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, connection.Producer(auto_declare=False))


class DatabaseTransport(Transport):
    """A connection that ends during a poll raises PendingRollbackError, on which kombu's transport stops the worker."""

    connection_errors = (SQLAlchemyError,)  # type: ignore[assignment]  # The stubs allow only OperationalError.


app = Celery("relaywatch", broker=settings.celery_broker_url, task_cls=AppContextTask)
app.set_default()
if uses_database_broker:
    app.conf.update(
        # kombu would take the part before a "+" for the name of the transport.
        broker_url=settings.database_url.replace("+psycopg", "", 1),
        broker_transport=f"{__name__}:DatabaseTransport",
        broker_transport_options={"connect_args": CONNECTION_OPTIONS},
    )


@app.task
def purge_broker() -> None:
    """The database broker keeps each message after it has been consumed."""
    if uses_database_broker:
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
        db.session.commit()


app.conf.update(
    task_ignore_result=True,
    broker_connection_max_retries=None,
    beat_scheduler=ReconnectingScheduler,
    beat_schedule={
        task.name: {"task": task.name, "schedule": schedule}
        for task, schedule in [
            (sweep_outbox, SWEEP_INTERVAL_SEC),
            (enforce_retention, crontab(minute="10")),
            (purge_outbox, crontab(minute="30")),
            (purge_broker, crontab(minute="40")),
        ]
    },
)


def run_dispatcher(dispatcher: Dispatcher) -> None:
    try:
        with flask_app.app_context():
            dispatcher.start_due_attempts()
    except SQLAlchemyError:
        logger.exception("Claiming %s deliveries failed; the next sweep retries", dispatcher.transport)


def wake_dispatchers() -> None:
    for dispatcher in DISPATCHERS:
        gevent.spawn(run_dispatcher, dispatcher)


def listen_for_deliveries() -> None:
    """Send new deliveries when they commit, without waiting for the broker or the next sweep."""
    listen_forever(make_url(settings.database_url), WORKER_CHANNEL, lambda _: wake_dispatchers(), wake_dispatchers)


listener = gevent.Greenlet(listen_for_deliveries)


@signals.setup_logging.connect
def configure_celery_logging(**_: Any) -> None:
    configure_logging()
    # These log each sweep at INFO.
    for name in ("celery.worker.strategy", "celery.app.trace"):
        logging.getLogger(name).setLevel(logging.WARNING)
    logging.getLogger("celery.beat").addFilter(lambda record: "Sending due task" not in record.getMessage())


@signals.worker_init.connect
@signals.beat_init.connect
def declare_queue(**_: Any) -> None:
    """The database broker creates its tables on first use, which fails if two processes do so at once."""
    if not uses_database_broker:
        return
    with flask_app.app_context(), app.connection_for_write() as connection:
        acquire_advisory_lock("celeryBroker")
        connection.SimpleQueue(app.conf.task_default_queue).close()


@signals.worker_init.connect
def start_listener(**_: Any) -> None:
    listener.start()


@signals.worker_shutdown.connect
def drain_dispatchers(**_: Any) -> None:
    listener.kill()
    wait_for_attempts()
