"""Generation and one-way storage of credentials."""

import hashlib
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Semaphore

import gevent
from werkzeug.security import check_password_hash, generate_password_hash

from relaywatch.database import db
from relaywatch.errors import RateLimitError

MAX_CONCURRENT_HASHES = 2
HASH_QUEUE_TIMEOUT_SEC = 10

hash_semaphore = Semaphore(MAX_CONCURRENT_HASHES)


def generate_token() -> str:
    return secrets.token_hex(32)


def hash_token(token: str) -> str:
    """Hash a session token or a device secret. Both are 256 random bits, so a fast hash is sufficient."""
    return hashlib.sha256(token.encode()).hexdigest()


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(code: str) -> str:
    """Hash a 6-digit code with scrypt, in a native thread so that the event loop keeps running."""
    return gevent.get_hub().threadpool.apply(generate_password_hash, (code,))


def check_code(code_hash: str, code: str) -> bool:
    return gevent.get_hub().threadpool.apply(check_password_hash, (code_hash, code))


@contextmanager
def begin_hashing_transaction() -> Iterator[None]:
    """Run a transaction that hashes or checks a code, and commit it unless it raises.

    Only MAX_CONCURRENT_HASHES run at a time, and the others wait without a database connection. A burst of sign-ins
    can therefore use up neither the processors nor the connection pool.
    """
    db.session.commit()
    if not hash_semaphore.acquire(timeout=HASH_QUEUE_TIMEOUT_SEC):
        raise RateLimitError("tooManyRequests", "The server is busy. Try again shortly.", HASH_QUEUE_TIMEOUT_SEC)
    try:
        with db.session.begin():
            yield
    finally:
        hash_semaphore.release()
