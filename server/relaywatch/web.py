"""The web process: the HTTP API and Socket.IO. It needs gunicorn with `relaywatch.gunicorn_config`."""

import logging
from collections.abc import Callable, Sequence
from functools import partial
from typing import Any
from urllib.parse import urlsplit
from wsgiref.types import WSGIEnvironment

import gevent
from flask import Flask
from flask_socketio import SocketIO

from relaywatch.app import create_app
from relaywatch.config import load_settings
from relaywatch.database import db, limit_idle_transactions, prefer_index_scans
from relaywatch.garbage_collection import tune_garbage_collector
from relaywatch.logs import configure_logging
from relaywatch.open_files import raise_open_file_limit
from relaywatch.realtime.connections import Connections
from relaywatch.realtime.dispatcher import Dispatcher
from relaywatch.realtime.handlers import register_event_handlers
from relaywatch.realtime.listener import listen_forever
from relaywatch.realtime.publisher import CLIENT_CHANNEL
from relaywatch.realtime.transport import TransportMiddleware

SOCKET_OPTIONS: dict[str, Any] = {
    "async_mode": "gevent",
    # Without long polling, a load balancer needs no sticky sessions.
    "transports": ["websocket"],
    # A client takes the connection for dead after the sum of the two.
    "ping_interval": 5,
    "ping_timeout": 8,
    "max_http_buffer_size": 8 * 1024,
    # Each socket's commands run one at a time and in order, so a flood occupies one database connection.
    "async_handlers": False,
}


def create_web_app(allowed_origins: Sequence[str] = ()) -> Flask:
    """`allowed_origins` may open sockets in addition to the server's own origin."""
    configure_logging()
    raise_open_file_limit()
    settings = load_settings()
    app = create_app(settings)
    limit_idle_transactions(app)
    prefer_index_scans(app)
    if settings.public_url:
        public_url = urlsplit(settings.public_url)
        allowed_origins = [*allowed_origins, f"{public_url.scheme}://{public_url.netloc}"]
    attach_socket_server(app, allowed_origins)
    return app


def attach_socket_server(app: Flask, allowed_origins: Sequence[str]) -> None:
    # Below this level the libraries log whole packets, session tokens included.
    library_logger = logging.getLogger("socketio")
    library_logger.setLevel(logging.ERROR)
    options: dict[str, Any] = SOCKET_OPTIONS | {
        "cors_allowed_origins": partial(is_origin_allowed, allowed_origins),
        "logger": library_logger,
        "engineio_logger": library_logger,
    }
    socketio = SocketIO(app, **options)
    register_event_handlers(socketio)
    app.extensions["connections"] = Connections(socketio.server)  # type: ignore[attr-defined]  # Not in the stubs.
    app.wsgi_app = TransportMiddleware(app.wsgi_app)  # type: ignore[method-assign]  # Flask's way to add middleware.


def is_origin_allowed(allowed_origins: Sequence[str], origin: str | None, environ: WSGIEnvironment) -> bool:
    """React Native sends the URL that it connects to as the origin."""
    host = environ.get("HTTP_HOST")
    return origin in [*allowed_origins, f"https://{host}", f"http://{host}"]


def start_background_tasks(app: Flask, is_running: Callable[[], bool]) -> None:
    connections: Connections = app.extensions["connections"]
    dispatcher = Dispatcher(app, connections)
    with app.app_context():
        engine = db.engine

    def resume_connections() -> None:
        # Whatever ended the listening connection, such as a restart of PostgreSQL, has also ended the pooled ones.
        engine.dispose()
        connections.resume()

    gevent.spawn(
        listen_forever,
        engine.url,
        CLIENT_CHANNEL,
        on_messages=dispatcher.dispatch_messages,
        on_listen=resume_connections,
        on_failure=connections.suspend,
    )
    gevent.spawn(dispatcher.send_events_forever)
    gevent.spawn(connections.monitor_forever, is_running)
    tune_garbage_collector()
