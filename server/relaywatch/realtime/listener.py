"""Receives the messages of `publisher` on a dedicated LISTEN connection."""

import logging
import time
from collections.abc import Callable
from typing import Any, NoReturn

import psycopg
from psycopg import sql
from pydantic_core import from_json
from sqlalchemy import URL

from relaywatch.database import CONNECTION_OPTIONS

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SEC = 0.5

# The message's name, its key (a serial or a session id) and its payload.
Message = tuple[str, str, Any]


def listen_forever(
    database_url: URL,
    channel: str,
    on_messages: Callable[[list[Message]], None],
    on_listen: Callable[[], None],
    on_failure: Callable[[], None] = lambda: None,
) -> NoReturn:
    """Pass on messages in commit order. `on_listen` follows each LISTEN, because earlier messages may be missing."""
    conninfo = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
    while True:
        try:
            with psycopg.connect(conninfo, autocommit=True, **CONNECTION_OPTIONS) as connection:
                connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                on_listen()
                while True:
                    on_messages(receive_messages(connection))
        except Exception:
            logger.exception("Listening on %s failed; reconnecting", channel)
            on_failure()
            time.sleep(RECONNECT_DELAY_SEC)


def receive_messages(connection: psycopg.Connection) -> list[Message]:
    """Wait for a notification, then return the messages of all notifications that have arrived."""
    notifications = list(connection.notifies(stop_after=1))
    return [message for notification in notifications for message in from_json(notification.payload)[1]]
