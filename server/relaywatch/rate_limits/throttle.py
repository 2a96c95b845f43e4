"""Keeps one client from using up a web worker. The counts are in memory, so a refusal costs no query."""

import ipaddress
import math
import time
from collections import Counter
from threading import Semaphore
from weakref import WeakValueDictionary

from flask import Flask, current_app, g, request

from relaywatch.errors import RateLimitError
from relaywatch.hashing import hash_token

WINDOW_SEC = 10
MAX_REQUESTS_PER_WINDOW = 2000
MAX_CONCURRENT_REQUESTS = 4
QUEUE_TIMEOUT_SEC = 10


class Throttle:
    def __init__(self) -> None:
        self.window_end = 0.0
        self.request_counts: Counter[str] = Counter()
        self.semaphores: WeakValueDictionary[str, Semaphore] = WeakValueDictionary()

    def count_request(self, token: str | None) -> None:
        """Raise if the session, or without a token the client's network, is over the limit."""
        now = time.monotonic()
        if now >= self.window_end:
            self.window_end = now + WINDOW_SEC
            self.request_counts.clear()
        key = hash_token(token) if token else get_client_network()
        self.request_counts[key] += 1
        if self.request_counts[key] > MAX_REQUESTS_PER_WINDOW:
            raise build_throttle_error(math.ceil(self.window_end - now))

    def admit_request(self) -> None:
        token = request.authorization.token if request.authorization else None
        self.count_request(token)
        # Receive the body now, so that a slow upload holds no database connection.
        request.get_data()
        if token:
            # A session's surplus requests wait here, and not ahead of other sessions in the connection pool's queue.
            semaphore = self.semaphores.setdefault(token, Semaphore(MAX_CONCURRENT_REQUESTS))
            if not semaphore.acquire(timeout=QUEUE_TIMEOUT_SEC):
                raise build_throttle_error(QUEUE_TIMEOUT_SEC)
            g.request_semaphore = semaphore


def build_throttle_error(retry_after_sec: int) -> RateLimitError:
    return RateLimitError("tooManyRequests", "Too many requests. Try again in a few seconds.", retry_after_sec)


def release_request(_error: BaseException | None) -> None:
    if semaphore := g.pop("request_semaphore", None):
        semaphore.release()


def get_client_network() -> str:
    """Return the client's IPv4 address, or its IPv6 /64, since one subscriber holds all addresses of that prefix."""
    remote_address = request.remote_addr or ""
    try:
        address = ipaddress.IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


def get_throttle() -> Throttle:
    throttle: Throttle = current_app.extensions["throttle"]
    return throttle


def register_throttle(app: Flask) -> None:
    throttle = app.extensions["throttle"] = Throttle()
    app.before_request(throttle.admit_request)
    app.teardown_request(release_request)
