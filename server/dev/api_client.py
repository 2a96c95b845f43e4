"""A client of the HTTP and Socket.IO API that records the events it receives."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Self

import requests
import socketio

from dev.waiting import DEFAULT_TIMEOUT_SEC, wait_until


@dataclass(frozen=True)
class SocketEvent:
    name: str
    payload: dict[str, Any]
    received_at: datetime


class ApiClient:
    def __init__(self, base_url: str, token: str | None = None) -> None:
        self.base_url = base_url
        self.token = token
        self.events: list[SocketEvent] = []
        self._session = requests.Session()
        # A proxy from the environment could not reach loopback.
        self._session.trust_env = False
        self._socket = socketio.Client(reconnection=False, handle_sigint=False, request_timeout=DEFAULT_TIMEOUT_SEC)
        self._socket.on("*", self._record_event)

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.close()

    def close(self) -> None:
        self._socket.disconnect()
        # engineio leaves the TCP socket open when the server ended the connection.
        if self._socket.eio.ws:
            self._socket.eio.ws.shutdown()
        self._session.close()

    def request(self, method: str, path: str, json: Any = None, **params: Any) -> requests.Response:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self._session.request(
            method, self.base_url + path, json=json, params=params, headers=headers, timeout=DEFAULT_TIMEOUT_SEC
        )

    def get(self, path: str, **params: Any) -> Any:
        return parse_response(self.request("GET", path, **params))

    def post(self, path: str, json: Any = None) -> Any:
        return parse_response(self.request("POST", path, json))

    def put(self, path: str, json: Any) -> Any:
        return parse_response(self.request("PUT", path, json))

    def patch(self, path: str, json: Any) -> Any:
        return parse_response(self.request("PATCH", path, json))

    def delete(self, path: str) -> Any:
        return parse_response(self.request("DELETE", path))

    @property
    def is_connected(self) -> bool:
        return bool(self._socket.connected)

    def connect_socket(self) -> None:
        """Connect and wait for `ready`, after which the socket has joined its rooms."""
        ready_count = len(self.get_payloads("ready"))
        self._socket.connect(
            self.base_url, auth={"token": self.token}, transports=["websocket"], wait_timeout=DEFAULT_TIMEOUT_SEC
        )
        wait_until(lambda: len(self.get_payloads("ready")) > ready_count)

    def emit(self, event_name: str, payload: Any) -> None:
        self._socket.emit(event_name, payload)

    def call(self, event_name: str, payload: Any) -> Any:
        return self._socket.call(event_name, payload, timeout=DEFAULT_TIMEOUT_SEC)

    def get_payloads(self, event_name: str, /, **fields: Any) -> list[dict[str, Any]]:
        """Return the received payloads of `event_name` that have all of `fields`, oldest first."""
        return [
            event.payload
            for event in self.events
            if event.name == event_name and all(event.payload.get(key) == value for key, value in fields.items())
        ]

    def wait_for_event(
        self, event_name: str, /, timeout_sec: float = DEFAULT_TIMEOUT_SEC, **fields: Any
    ) -> dict[str, Any]:
        return wait_until(lambda: self.get_payloads(event_name, **fields), timeout_sec)[0]

    def _record_event(self, event_name: str, payload: dict[str, Any]) -> None:
        self.events.append(SocketEvent(event_name, payload, datetime.now(UTC)))


def parse_response(response: requests.Response) -> Any:
    if not response.ok:
        message = f"{response.request.method} {response.url} returned {response.status_code}: {response.text}"
        raise requests.HTTPError(message, response=response)
    return response.json() if response.content else None
