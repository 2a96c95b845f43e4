"""Limits on each WebSocket connection that python-engineio does not apply itself."""

import logging
import socket
import time
from collections.abc import Iterable
from contextlib import suppress
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

logger = logging.getLogger(__name__)

# simple-websocket takes the client's socket from this key of the WSGI environment.
SOCKET_KEY = "gunicorn.socket"
MAX_RECEIVED_BYTES_PER_SEC = 128 * 1024
# A live client answers a ping within 13 s, so only a dead one lets a read or a write block for this long.
SOCKET_TIMEOUT_SEC = 20


class Transport:
    """A client's TCP socket, read at a limited rate.

    simple-websocket buffers all that it can read. With the rate limit, a client that floods it falls behind with its
    own pongs and is disconnected while the buffer is still small.
    """

    def __init__(self, client_socket: socket.socket) -> None:
        client_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        client_socket.settimeout(SOCKET_TIMEOUT_SEC)
        self.client_socket = client_socket
        self.opened_at = self.next_read_at = time.monotonic()
        self.is_authenticated = False
        self.is_closed = False

    def sendall(self, data: bytes) -> None:
        """One `send` nearly always suffices, and gevent's `sendall` adds a system call for each phone of a room."""
        sent_byte_count = self.client_socket.send(data)
        if sent_byte_count < len(data):
            self.client_socket.sendall(data[sent_byte_count:])

    def recv(self, max_bytes: int) -> bytes:
        time.sleep(max(0, self.next_read_at - time.monotonic()))
        data = self.client_socket.recv(max_bytes)
        self.next_read_at = time.monotonic() + len(data) / MAX_RECEIVED_BYTES_PER_SEC
        # After a shutdown, the kernel still returns what it had buffered.
        return b"" if self.is_closed else data

    def close(self) -> None:
        """End the connection without blocking. Unlike after a Socket.IO disconnect, the client then reconnects."""
        self.is_closed = True
        with suppress(OSError):
            self.client_socket.shutdown(socket.SHUT_RDWR)


def get_transport(environ: WSGIEnvironment) -> Transport:
    transport: Transport = environ[SOCKET_KEY]
    return transport


class TransportMiddleware:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self.wsgi_app = wsgi_app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self.wsgi_app(environ, start_response)
        # permessage-deflate costs 100 KiB a client, and compresses a broadcast once for each.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        transport = environ[SOCKET_KEY] = Transport(environ[SOCKET_KEY])
        try:
            return self.wsgi_app(environ, start_response)
        except Exception as error:
            # StopIteration is how an application tells gunicorn that a WebSocket has ended.
            if not isinstance(error, StopIteration):
                logger.warning("Closing a socket after an invalid handshake or frame: %s", type(error).__name__)
            transport.close()
            raise StopIteration from None
