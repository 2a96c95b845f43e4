"""Frames over one TCP or TLS socket."""

import socket
import ssl
from contextlib import suppress

import gevent
import gevent.socket

from relaywatch.protocol import MAX_FRAME_BYTES, DeviceFrame, FrameError, ServerFrame, encode_frame, parse_device_frame

# A whole TLS record, so that no decrypted bytes remain in OpenSSL's buffer, where the event loop cannot see them.
RECEIVE_BYTES = 16 * 1024
SEND_BUFFER_BYTES = 64 * 1024
READ_EVENT = 1


class FrameSocket:
    """One greenlet receives. Any greenlet can send, and sending never waits, so a slow device delays no other."""

    def __init__(self, tcp_socket: socket.socket, tls_context: ssl.SSLContext | None) -> None:
        tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, SEND_BUFFER_BYTES)
        if tls_context is not None:
            # The handshake happens within the first `receive_frame`, and so within the limits that precede `hello`.
            tcp_socket = tls_context.wrap_socket(tcp_socket, server_side=True, do_handshake_on_connect=False)
        tcp_socket.setblocking(False)
        self.is_open = True
        self._socket = tcp_socket
        self._read_watcher = gevent.get_hub().loop.io(tcp_socket.fileno(), READ_EVENT)
        self._buffer = b""

    def receive_frame(self) -> DeviceFrame:
        """Raises FrameError, or OSError when the connection has ended."""
        while b"\n" not in self._buffer:
            if len(self._buffer) >= MAX_FRAME_BYTES:
                raise FrameError(f"frame must be at most {MAX_FRAME_BYTES} bytes")
            self._buffer += self._receive_bytes()
        line, newline, self._buffer = self._buffer.partition(b"\n")
        return parse_device_frame(line + newline)

    def _receive_bytes(self) -> bytes:
        gevent.socket.wait(self._read_watcher)
        try:
            data = self._socket.recv(RECEIVE_BYTES)
        except (BlockingIOError, ssl.SSLWantReadError):
            return b""
        if not data or not self.is_open:
            raise ConnectionAbortedError("connection closed")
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
        """End the connection and wake the receiving greenlet, which then calls `close`."""
        self.is_open = False
        with suppress(OSError):
            self._socket.shutdown(socket.SHUT_RDWR)

    def close(self) -> None:
        self.is_open = False
        self._read_watcher.close()
        self._socket.close()
