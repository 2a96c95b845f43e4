"""Authenticated connections, and the ways in which the gateway ends one."""

import logging
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from relaywatch.gateway.clocks import DeviceClock
from relaywatch.gateway.frame_socket import FrameSocket
from relaywatch.protocol import ErrorFrame

logger = logging.getLogger(__name__)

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
    # The netConfigId that `welcome` echoed, until the first stored report has confirmed it.
    net_config_id: UUID | None = None
    # The values of the newest `config` frame that was sent.
    config_version: int = 0
    partner_serial: str | None = None
    # Set when reports could not be stored. Later ones must not be stored either, because `reportAck` is cumulative.
    has_lost_reports: bool = False

    def abort(self, error: ErrorFrame) -> None:
        logger.warning("serial=%s closing the connection: %s", self.serial, error.message)
        self.socket.send_frame(error)
        self.socket.shut_down()


ConnectionsBySerial = dict[str, Connection]
