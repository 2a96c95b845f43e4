"""A new device socket until it has authenticated, within the limits that protect the other devices."""

import logging
import socket
import ssl
import time
from collections import OrderedDict
from collections.abc import Sequence
from contextlib import ExitStack

import gevent

from relaywatch.gateway.authentication import Authenticator
from relaywatch.gateway.clocks import DeviceClock
from relaywatch.gateway.connections import Connection, ConnectionsBySerial, build_error_frame
from relaywatch.gateway.frame_socket import FrameSocket
from relaywatch.gateway.reader import Reader
from relaywatch.gateway.writer import Writer
from relaywatch.protocol import ErrorFrame, FrameError, HelloFrame

logger = logging.getLogger(__name__)

HELLO_TIMEOUT_SEC = 10
# All devices of a gateway at once. With less, slow handshakes after a restart would keep evicting each other.
MAX_SOCKETS_BEFORE_HELLO = 10_000

HELLO_TIMEOUT = ErrorFrame(code="helloTimeout", message=f"hello must arrive within {HELLO_TIMEOUT_SEC} s")
TOO_MANY_CONNECTIONS = ErrorFrame(
    code="tooManyConnections", message=f"more than {MAX_SOCKETS_BEFORE_HELLO} connections have not sent hello"
)


class SocketLimit:
    """At the limit, the oldest socket is closed. Refusing the newest would let idle sockets lock every device out."""

    def __init__(self, max_socket_count: int) -> None:
        self._max_socket_count = max_socket_count
        self._sockets: OrderedDict[FrameSocket, None] = OrderedDict()

    def add_socket(self, frame_socket: FrameSocket) -> None:
        self._sockets[frame_socket] = None
        if len(self._sockets) > self._max_socket_count:
            oldest_socket, _ = self._sockets.popitem(last=False)
            oldest_socket.send_frame(TOO_MANY_CONNECTIONS)
            oldest_socket.shut_down()

    def remove_socket(self, frame_socket: FrameSocket) -> None:
        self._sockets.pop(frame_socket, None)


class SocketHandler:
    def __init__(
        self,
        connections: ConnectionsBySerial,
        authenticator: Authenticator,
        writers: Sequence[Writer],
        tls_context: ssl.SSLContext | None,
    ) -> None:
        self._connections = connections
        self._authenticator = authenticator
        self._writers = writers
        self._tls_context = tls_context
        self._sockets_before_hello = SocketLimit(MAX_SOCKETS_BEFORE_HELLO)

    def handle_socket(self, tcp_socket: socket.socket, address: tuple[str, int]) -> None:
        """Return when a `Reader` has taken over the socket, or when it has been closed."""
        try:
            with ExitStack() as cleanup:
                frame_socket = FrameSocket(tcp_socket, self._tls_context)
                cleanup.callback(frame_socket.close)
                connection = self._open_connection(frame_socket)
                writer = self._writers[hash(connection.serial) % len(self._writers)]
                Reader(connection, self._connections, writer).start_reading()
                cleanup.pop_all()
        except (OSError, FrameError) as error:
            logger.info("address=%s closed before hello: %s", address[0], error)

    def _open_connection(self, frame_socket: FrameSocket) -> Connection:
        hello = self._receive_hello(frame_socket)
        device_clock = DeviceClock(hello.uptime_ms, time.monotonic())
        connection = Connection(frame_socket, hello.serial, hello.boot_id, device_clock)
        self._authenticator.authenticate_connection(connection, hello)
        return connection

    def _receive_hello(self, frame_socket: FrameSocket) -> HelloFrame:
        self._sockets_before_hello.add_socket(frame_socket)
        try:
            with gevent.Timeout(HELLO_TIMEOUT_SEC, TimeoutError(HELLO_TIMEOUT.message)):
                frame = frame_socket.wait_for_frame()
            if not isinstance(frame, HelloFrame):
                raise FrameError(f"type: the first frame must be hello, got {frame.type}")
            return frame
        except TimeoutError:
            frame_socket.send_frame(HELLO_TIMEOUT)
            raise
        except FrameError as error:
            frame_socket.send_frame(build_error_frame(error))
            raise
        finally:
            self._sockets_before_hello.remove_socket(frame_socket)
