"""The interface between the device client and the hardware."""

from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

ErrorCode = Literal["expired", "noSuchOutput", "moduleUnreachable", "writeRejected", "notSwitched"]
WriteCause = Literal["command", "partner", "linkLoss"]


@dataclass(frozen=True)
class Reading:
    inputs: int
    outputs: int


@dataclass(frozen=True)
class OutputWrite:
    output_index: int
    value: bool
    deadline_uptime_ms: int
    cause: WriteCause
    cmd_id: UUID | None = None


class ChannelIoError(Exception):
    """A read or write failed. `error_code` is reported as the result of a command."""

    def __init__(self, error_code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.error_code = error_code


class ChannelIo(Protocol):
    """The client never overlaps two calls. Both methods raise ChannelIoError on failure."""

    async def read_channels(self) -> Reading:
        """Read the hardware now; never return a cached value."""

    async def write_output(self, write: OutputWrite) -> None:
        """Attempt `write` once, or fail with "expired" if it cannot finish before its deadline.

        Fail only if the output was certainly not switched; in doubt, the client's read-back decides.
        """
