"""Starts the gateway's greenlets, and stops them on SIGTERM or SIGINT."""

import logging
import signal
import ssl
from typing import Any

import gevent
from flask import Flask
from gevent.event import Event
from sqlalchemy.exc import OperationalError

from relaywatch.config import Settings, load_settings
from relaywatch.database import db, limit_idle_transactions
from relaywatch.database_app import configure_database_app
from relaywatch.garbage_collection import tune_garbage_collector
from relaywatch.gateway.authentication import Authenticator
from relaywatch.gateway.clocks import DatabaseClock
from relaywatch.gateway.connections import ConnectionsBySerial, run_idle_sweep
from relaywatch.gateway.deadlines import run_deadline_loop
from relaywatch.gateway.dispatcher import Dispatcher
from relaywatch.gateway.listening import accept_devices, create_tls_context
from relaywatch.gateway.server import SocketHandler
from relaywatch.gateway.transactions import configure_planner
from relaywatch.gateway.writer import Writer
from relaywatch.logs import configure_logging
from relaywatch.open_files import raise_open_file_limit
from relaywatch.realtime.listener import listen_forever
from relaywatch.realtime.publisher import GATEWAY_CHANNEL

logger = logging.getLogger(__name__)

DRAIN_TIMEOUT_SEC = 10
# One writer prepares or acknowledges its batch while PostgreSQL stores the other's.
WRITER_COUNT = 2


def run_gateway() -> None:
    configure_logging()
    settings = load_settings()
    tls_context = create_tls_context(settings)
    stop_requested = Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        gevent.signal_handler(signal_number, stop_requested.set)
    app = Flask(__name__)
    configure_database_app(app, settings)
    configure_planner(app)
    limit_idle_transactions(app)
    raise_open_file_limit()
    tune_garbage_collector()

    clock = DatabaseClock()
    while not try_synchronize_clock(app, clock):
        if stop_requested.wait(timeout=1):
            return
    serve_devices(app, settings, tls_context, clock, stop_requested)


def serve_devices(
    app: Flask, settings: Settings, tls_context: ssl.SSLContext | None, clock: DatabaseClock, stop_requested: Event
) -> None:
    connections: ConnectionsBySerial = {}
    dispatcher = Dispatcher(app, connections, clock)
    authenticator = Authenticator(app, connections, clock, dispatcher)
    writers = [Writer(app, clock) for _ in range(WRITER_COUNT)]
    handler = SocketHandler(connections, authenticator, writers, tls_context)
    acceptor_greenlet = gevent.spawn(accept_devices, settings, handler, clock)
    writer_greenlets = [gevent.spawn(writer.run) for writer in writers]
    stop_conditions: list[Any] = [
        stop_requested,
        acceptor_greenlet,
        *writer_greenlets,
        gevent.spawn(authenticator.run),
        gevent.spawn(run_listener, app, dispatcher),
        gevent.spawn(run_deadline_loop, app, clock, connections),
        gevent.spawn(run_idle_sweep, connections),
    ]

    gevent.wait(stop_conditions, count=1)
    if not stop_requested.is_set():
        raise SystemExit("A greenlet of the gateway has ended; exiting so that the process is restarted")
    logger.info("Stopping: storing the queued reports")
    acceptor_greenlet.kill()
    for writer in writers:
        writer.start_draining()
    gevent.joinall(writer_greenlets, DRAIN_TIMEOUT_SEC)


def try_synchronize_clock(app: Flask, clock: DatabaseClock) -> bool:
    try:
        with app.app_context():
            clock.synchronize()
    except OperationalError as error:
        logger.warning("Waiting for PostgreSQL: %s", error.orig)
        return False
    return True


def run_listener(app: Flask, dispatcher: Dispatcher) -> None:
    with app.app_context():
        database_url = db.engine.url
    listen_forever(database_url, GATEWAY_CHANNEL, dispatcher.dispatch_messages, dispatcher.recover_from_listening_gap)
