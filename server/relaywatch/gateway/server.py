"""The life of one device socket: `hello`, then reports, within the limits that protect the other devices."""

import logging
import socket
import ssl
import time
from collections import OrderedDict
from contextlib import closing

import gevent

from relaywatch.gateway.authentication import Authenticator
from relaywatch.gateway.clocks import DeviceClock
from relaywatch.gateway.connections import Connection, ConnectionsBySerial
from relaywatch.gateway.frame_socket import FrameSocket
from relaywatch.gateway.throttle import TokenBucket
from relaywatch.gateway.writer import Writer
from relaywatch.protocol import ConfigAckFrame, ErrorFrame, FrameError, HelloFrame, ReportFrame

logger = logging.getLogger(__name__)

HELLO_TIMEOUT_SEC = 10
# All devices of a gateway at once. With less, slow handshakes after a restart would keep evicting each other.
MAX_SOCKETS_BEFORE_HELLO = 10_000
MAX_FRAMES_PER_SEC = 200
# Twice the report buffer that a device must have, so a resend after a reconnect is not slowed down.
MAX_FRAME_BURST = 2000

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
        writer: Writer,
        tls_context: ssl.SSLContext | None,
    ) -> None:
        self._connections = connections
        self._authenticator = authenticator
        self._writer = writer
        self._tls_context = tls_context
        self._sockets_before_hello = SocketLimit(MAX_SOCKETS_BEFORE_HELLO)

    def handle_socket(self, tcp_socket: socket.socket, address: tuple[str, int]) -> None:
        try:
            with closing(FrameSocket(tcp_socket, self._tls_context)) as frame_socket:
                self._serve_connection(self._open_connection(frame_socket))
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
                frame = frame_socket.receive_frame()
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

    def _serve_connection(self, connection: Connection) -> None:
        try:
            self._receive_frames(connection)
        except FrameError as error:
            connection.abort(build_error_frame(error))
        except OSError as error:
            logger.info("serial=%s disconnected: %s", connection.serial, error)
        finally:
            if self._connections.get(connection.serial) is connection:
                del self._connections[connection.serial]

    def _receive_frames(self, connection: Connection) -> None:
        """While this greenlet waits for a token or for the writer, TCP makes the device wait too."""
        token_bucket = TokenBucket(MAX_FRAMES_PER_SEC, MAX_FRAME_BURST)
        while connection.socket.is_open:
            frame = connection.socket.receive_frame()
            arrival_time = connection.last_frame_time = time.monotonic()
            if isinstance(frame, ReportFrame):
                connection.clock.add_sample(frame.uptime_ms, arrival_time)
                self._writer.add_report(connection, frame)
            elif isinstance(frame, ConfigAckFrame):
                self._writer.add_config_ack(connection, frame)
            else:
                raise FrameError("type: hello must be sent only once")
            if (delay_sec := token_bucket.take_token(arrival_time)) > 0:
                gevent.sleep(delay_sec)


def build_error_frame(error: FrameError) -> ErrorFrame:
    return ErrorFrame(code="invalidFrame", message=str(error))
