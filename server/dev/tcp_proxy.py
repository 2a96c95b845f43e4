"""A TCP proxy on loopback that can delay or drop traffic."""

import socket
import threading
from collections.abc import Callable
from contextlib import suppress
from typing import Literal, Self

from dev.ports import LOOPBACK_HOST

Direction = Literal["toServer", "toClient"]
READ_SIZE_BYTES = 65_536


class TcpProxy:
    def __init__(self, target_port: int) -> None:
        self._target_port = target_port
        self._listener = socket.create_server((LOOPBACK_HOST, 0), backlog=socket.SOMAXCONN)
        self._is_closed = False
        self._changed = threading.Condition()
        self._held_directions: set[Direction] = set()
        self._open_sockets: set[socket.socket] = set()
        self._connection_threads: list[threading.Thread] = []
        self.port: int = self._listener.getsockname()[1]
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"

    def __enter__(self) -> Self:
        self._accept_thread = start_thread(self._accept_connections)
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._is_closed = True
        self.cut()
        # Closing a listener does not interrupt accept(), and a connection does.
        socket.create_connection((LOOPBACK_HOST, self.port)).close()
        self._accept_thread.join()
        self._listener.close()
        for thread in self._connection_threads:
            thread.join()

    def hold(self, direction: Direction | Literal["both"] = "both") -> None:
        """Keep the sockets open, and forward nothing in `direction` until `release`."""
        with self._changed:
            self._held_directions |= {"toServer", "toClient"} if direction == "both" else {direction}

    def release(self) -> None:
        with self._changed:
            self._held_directions.clear()
            self._changed.notify_all()

    def cut(self) -> None:
        """Close the open connections and discard their held bytes. New connections are still accepted."""
        with self._changed:
            for open_socket in self._open_sockets:
                shut_down_socket(open_socket)
            self._open_sockets.clear()
            self._changed.notify_all()

    def _accept_connections(self) -> None:
        while not self._is_closed:
            client, _ = self._listener.accept()
            self._connection_threads.append(start_thread(self._serve_connection, client))

    def _serve_connection(self, client: socket.socket) -> None:
        with client, suppress(OSError), socket.create_connection((LOOPBACK_HOST, self._target_port)) as server:
            with self._changed:
                if self._is_closed:
                    return
                self._open_sockets |= {client, server}
            reply_thread = start_thread(self._forward_bytes, server, client, "toClient")
            self._forward_bytes(client, server, "toServer")
            reply_thread.join()
            with self._changed:
                self._open_sockets -= {client, server}

    def _forward_bytes(self, source: socket.socket, target: socket.socket, direction: Direction) -> None:
        with suppress(OSError):
            target.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
            while data := source.recv(READ_SIZE_BYTES):
                self._wait_for_release(target, direction)
                target.sendall(data)
        # The end of the stream is held like its data, as on a link that passes no packets.
        self._wait_for_release(target, direction)
        shut_down_socket(target)

    def _wait_for_release(self, target: socket.socket, direction: Direction) -> None:
        with self._changed:
            self._changed.wait_for(lambda: direction not in self._held_directions or target not in self._open_sockets)


def start_thread(function: Callable[..., None], *args: object) -> threading.Thread:
    thread = threading.Thread(target=function, args=args, daemon=True)
    thread.start()
    return thread


def shut_down_socket(open_socket: socket.socket) -> None:
    with suppress(OSError):
        open_socket.shutdown(socket.SHUT_RDWR)
