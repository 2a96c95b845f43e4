from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask

from relaywatch.database import db


@contextmanager
def open_transaction(app: Flask) -> Iterator[None]:
    """Give `db.session` a new session, as a request does. Commit at the end, or roll back on an exception."""
    with app.app_context(), db.session.begin():
        yield
