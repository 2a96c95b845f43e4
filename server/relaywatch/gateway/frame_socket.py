"""Frames over one TCP or TLS socket."""

import socket
import ssl
import sys
from collections.abc import Callable, Iterator
from contextlib import suppress

import gevent
import gevent.socket

from relaywatch.protocol import MAX_FRAME_BYTES, DeviceFrame, FrameError, ServerFrame, encode_frame, parse_device_frame

# A whole TLS record, so that no decrypted bytes remain in OpenSSL's buffer, where the event loop cannot see them.
RECEIVE_BYTES = 16 * 1024
SEND_BUFFER_BYTES = 64 * 1024
READ_EVENT = 1
# The first byte of Linux's TCP_INFO is the state of the connection.
TCP_ESTABLISHED = b"\x01"


def reject_abandoned_socket(tcp_socket: socket.socket) -> None:
    """In a mass reconnect, devices time out in the listen backlog. Their handshakes would delay those still waiting."""
    if sys.platform == "linux" and tcp_socket.getsockopt(socket.IPPROTO_TCP, socket.TCP_INFO, 1) != TCP_ESTABLISHED:
        raise ConnectionAbortedError("closed by the device before the TLS handshake")


class FrameSocket:
    """Any greenlet can send, and sending never waits, so a slow device delays no other."""

    def __init__(self, tcp_socket: socket.socket, tls_context: ssl.SSLContext | None) -> None:
        """Take over the file descriptor of `tcp_socket`; closing `tcp_socket` afterwards has no effect."""
        tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, SEND_BUFFER_BYTES)
        if tls_context is None:
            self._socket = socket.socket(fileno=tcp_socket.detach())
        else:
            reject_abandoned_socket(tcp_socket)
            # The handshake happens within `wait_for_frame`, and so within the limits that precede `hello`.
            self._socket = tls_context.wrap_socket(tcp_socket, server_side=True, do_handshake_on_connect=False)
        self._socket.setblocking(False)
        self.is_open = True
        self._read_watcher = gevent.get_hub().loop.io(self._socket.fileno(), READ_EVENT)
        self._buffer = b""

    def start_watching(self, on_readable: Callable[[], None]) -> None:
        self._read_watcher.start(on_readable)

    def stop_watching(self) -> None:
        self._read_watcher.stop()

    def wait_for_frame(self) -> DeviceFrame:
        """Return the next frame, and leave later ones in the buffer."""
        while (frame := next(self.read_frames(), None)) is None:
            gevent.socket.wait(self._read_watcher)
        return frame

    def read_frames(self) -> Iterator[DeviceFrame]:
        """Yield frames that have arrived, without waiting. Raises FrameError, or OSError after the connection ends."""
        if not self.is_open:
            raise ConnectionAbortedError("closed by the gateway")
        if b"\n" not in self._buffer:
            self._buffer += self._read_bytes()
        while b"\n" in self._buffer:
            line, newline, self._buffer = self._buffer.partition(b"\n")
            yield parse_device_frame(line + newline)
        if len(self._buffer) >= MAX_FRAME_BYTES:
            raise FrameError(f"frame must be at most {MAX_FRAME_BYTES} bytes")

    def _read_bytes(self) -> bytes:
        try:
            data = self._socket.recv(RECEIVE_BYTES)
        except (BlockingIOError, ssl.SSLWantReadError):
            return b""
        if not data:
            raise ConnectionAbortedError("closed by the device")
        return data

    def send_frame(self, frame: ServerFrame) -> None:
        """Shut the socket down if its send buffer is full. The device reconnects and is sent what is still due."""
        data = encode_frame(frame)
        try:
            is_sent = self._socket.send(data) == len(data)
        except OSError:
            is_sent = False
        if not is_sent:
            self.shut_down()

    def shut_down(self) -> None:
        """End the connection and make the socket readable, so that its reader calls `close`."""
        self.is_open = False
        with suppress(OSError):
            self._socket.shutdown(socket.SHUT_RDWR)

    def close(self) -> None:
        self.is_open = False
        self._read_watcher.close()
        self._socket.close()
