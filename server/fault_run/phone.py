"""A client that behaves like the app: it reconnects, refetches after `ready`, and sends commands on its socket."""

import threading
from collections import deque
from contextlib import suppress
from queue import Empty, SimpleQueue
from typing import NamedTuple, Self

from dev.api_client import ApiClient, SocketEvent
from fault_run.checker.evidence import Payload, SentCommand
from fault_run.provisioning import Operator

POLL_INTERVAL_SEC = 0.1
RECONNECT_DELAY_SEC = 0.3
# So many commands are sent again on each new connection, as by a client that cannot know which ones arrived.
REPEATED_COMMAND_COUNT = 5


class ConnectionLog(NamedTuple):
    fetched_devices: list[Payload]
    events: list[SocketEvent]


class Phone:
    def __init__(self, operator: Operator, base_url: str) -> None:
        self.operator = operator
        self.connection_logs: list[ConnectionLog] = []
        self._base_url = base_url
        self._queued_commands: SimpleQueue[SentCommand] = SimpleQueue()
        self._recent_commands: deque[SentCommand] = deque(maxlen=REPEATED_COMMAND_COUNT)
        self._stop_requested = threading.Event()
        self._thread = threading.Thread(target=self._reconnect_until_stopped, daemon=True)

    def __enter__(self) -> Self:
        self._thread.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._stop_requested.set()
        self._thread.join()

    def send_command(self, command: SentCommand) -> None:
        """Without a connection the command waits for the next one, however late, as in socket.io-client."""
        self._queued_commands.put(command)

    def _reconnect_until_stopped(self) -> None:
        while not self._stop_requested.wait(RECONNECT_DELAY_SEC):
            # A link that fails at any byte can raise an error of the HTTP, WebSocket or Socket.IO library.
            with suppress(Exception), ApiClient(self._base_url, self.operator.session_token) as client:
                client.connect_socket()
                self.connection_logs.append(ConnectionLog(client.get("/devices"), client.events))
                self._emit_commands(client)

    def _emit_commands(self, client: ApiClient) -> None:
        for command in self._recent_commands:
            client.emit("command", build_payload(command))
        while client.is_connected and not self._stop_requested.is_set():
            with suppress(Empty):
                command = self._queued_commands.get(timeout=POLL_INTERVAL_SEC)
                self._recent_commands.append(command)
                client.emit("command", build_payload(command))


def build_payload(command: SentCommand) -> Payload:
    return {
        "serial": command.serial,
        "cmdId": command.cmd_id,
        "outputIndex": command.output_index,
        "value": command.value,
        "expiresAt": command.expires_at.isoformat(),
    }
