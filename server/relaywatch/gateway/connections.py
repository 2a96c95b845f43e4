"""Authenticated connections, and the ways in which the gateway ends one."""

import logging
import time
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from relaywatch.gateway.clocks import DeviceClock
from relaywatch.gateway.frame_socket import FrameSocket
from relaywatch.protocol import ErrorFrame, FrameError

logger = logging.getLogger(__name__)

IDLE_TIMEOUT_SEC = 120

IDLE_TIMEOUT = ErrorFrame(code="idleTimeout", message=f"no frame has arrived for {IDLE_TIMEOUT_SEC} s")
UNAUTHORIZED = ErrorFrame(code="unauthorized", message="serial and secret do not match a provisioned device")
REPLACED = ErrorFrame(code="replaced", message="a newer connection has authenticated with this serial")
UNAVAILABLE = ErrorFrame(code="unavailable", message="the server cannot store data now; reconnect later")


@dataclass(eq=False, slots=True)
class Connection:
    socket: FrameSocket
    serial: str
    boot_id: str
    clock: DeviceClock
    id: UUID = field(default_factory=uuid4)
    last_frame_time: float = field(default_factory=time.monotonic)
    # The netConfigId that `welcome` echoed, until the first stored report has confirmed it.
    net_config_id: UUID | None = None
    # The values of the newest `config` frame that was sent.
    config_version: int = 0
    partner_serial: str | None = None
    acknowledged_config_version: int | None = None
    # Set when reports could not be stored. Later ones must not be stored either, because `reportAck` is cumulative.
    has_lost_reports: bool = False

    def abort(self, error: ErrorFrame) -> None:
        logger.warning("serial=%s closing the connection: %s", self.serial, error.message)
        self.socket.send_frame(error)
        self.socket.shut_down()


ConnectionsBySerial = dict[str, Connection]


def build_error_frame(error: FrameError) -> ErrorFrame:
    return ErrorFrame(code="invalidFrame", message=str(error))


def close_idle_connections(connections: ConnectionsBySerial, monotonic_time: float) -> None:
    """A periodic sweep costs far less than a timer for each read."""
    for connection in list(connections.values()):
        if monotonic_time - connection.last_frame_time > IDLE_TIMEOUT_SEC:
            connection.abort(IDLE_TIMEOUT)


def run_idle_sweep(connections: ConnectionsBySerial) -> None:
    while True:
        time.sleep(IDLE_TIMEOUT_SEC / 4)
        close_idle_connections(connections, time.monotonic())
