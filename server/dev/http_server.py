"""Serves a WSGI application from background threads."""

import threading
from typing import Self
from wsgiref.types import WSGIApplication

from werkzeug.serving import ThreadedWSGIServer, WSGIRequestHandler

SHUTDOWN_POLL_INTERVAL_SEC = 0.05


class QuietRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Write no access log."""


class BackgroundHttpServer(ThreadedWSGIServer):
    # An alarm on many devices opens hundreds of connections at once, and a dropped SYN is retried only after 1 s.
    request_queue_size = 4096

    def __init__(self, host: str, port: int, app: WSGIApplication) -> None:
        super().__init__(host, port, app, QuietRequestHandler)

    def __enter__(self) -> Self:
        threading.Thread(target=self.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SEC], daemon=True).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.shutdown()
        self.server_close()
