"""Passes the frames of an authenticated connection to the writer, within the limits that protect other devices."""

import logging
import time

import gevent

from relaywatch.gateway.connections import Connection, ConnectionsBySerial, build_error_frame
from relaywatch.gateway.throttle import TokenBucket
from relaywatch.gateway.writer import Writer
from relaywatch.protocol import ConfigAckFrame, FrameError, ReportFrame

logger = logging.getLogger(__name__)

MAX_FRAMES_PER_SEC = 200
# Twice the report buffer that a device must have, so a resend after a reconnect is not slowed down.
MAX_FRAME_BURST = 2000


class Reader:
    """Runs in event loop callbacks, because a greenlet for each connection costs 8 KiB and a switch for each frame.

    A callback cannot wait. At a limit the reader stops watching its socket instead, and TCP makes the device wait.
    """

    def __init__(self, connection: Connection, connections: ConnectionsBySerial, writer: Writer) -> None:
        self._connection = connection
        self._connections = connections
        self._writer = writer
        self._token_bucket = TokenBucket(MAX_FRAMES_PER_SEC, MAX_FRAME_BURST)

    def start_reading(self) -> None:
        self._connection.socket.start_watching(self._handle_readable_socket)
        self._handle_readable_socket()

    def _handle_readable_socket(self) -> None:
        try:
            self._read_frames()
            return
        except FrameError as error:
            self._connection.abort(build_error_frame(error))
        except OSError as error:
            logger.info("serial=%s disconnected: %s", self._connection.serial, error)
        except Exception:
            logger.exception("serial=%s reading failed", self._connection.serial)
        self._close_connection()

    def _read_frames(self) -> None:
        connection = self._connection
        if connection.socket.is_open and not self._writer.has_capacity():
            connection.socket.stop_watching()
            self._writer.add_capacity_callback(self.start_reading)
            return
        delay_sec = 0.0
        for frame in connection.socket.read_frames():
            arrival_time = connection.last_frame_time = time.monotonic()
            if isinstance(frame, ReportFrame):
                connection.clock.add_sample(frame.uptime_ms, arrival_time)
                self._writer.add_report(connection, frame)
            elif isinstance(frame, ConfigAckFrame):
                self._writer.add_config_ack(connection, frame)
            else:
                raise FrameError("type: hello must be sent only once")
            delay_sec = self._token_bucket.take_token(arrival_time)
        if delay_sec > 0:
            connection.socket.stop_watching()
            gevent.spawn_later(delay_sec, self.start_reading)

    def _close_connection(self) -> None:
        self._connection.socket.close()
        if self._connections.get(self._connection.serial) is self._connection:
            del self._connections[self._connection.serial]
