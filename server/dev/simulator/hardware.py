"""The channels of a simulated module, with a log of everything that they did."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from dev.simulator.faults import FaultInjector
from relaywatch.device_client import ChannelIoError, OutputWrite, Reading, UptimeClock, WriteCause
from relaywatch.protocol import CHANNEL_COUNT, get_channel_value, set_channel_value

ChannelKind = Literal["in", "out"]
TransitionCause = WriteCause | Literal["local", "reboot"]


@dataclass(frozen=True, slots=True)
class Transition:
    """One edge of one channel. `boot_id` and `seq` identify the report that carries it."""

    at: datetime
    kind: ChannelKind
    index: int
    value: bool
    cause: TransitionCause
    cmd_id: UUID | None
    boot_id: str
    seq: int


class SimulatedHardware:
    """The channels and the clock during one boot."""

    def __init__(self, inputs: int, outputs: int, faults: FaultInjector, get_next_seq: Callable[[], int]) -> None:
        self.clock = UptimeClock()
        self.is_powered = True
        self.transitions: list[Transition] = []
        self._masks: dict[ChannelKind, int] = {"in": inputs, "out": outputs}
        self._faults = faults
        self._get_next_seq = get_next_seq

    @property
    def reading(self) -> Reading:
        return Reading(inputs=self._masks["in"], outputs=self._masks["out"])

    async def read_channels(self) -> Reading:
        return self.reading

    async def write_output(self, write: OutputWrite) -> None:
        if not self.is_powered:
            raise ChannelIoError("moduleUnreachable", f"boot {self.clock.boot_id} has ended")
        if self.clock.get_uptime_ms() >= write.deadline_uptime_ms:
            raise ChannelIoError("expired", f"deadline_uptime_ms {write.deadline_uptime_ms} has passed")
        if write.cause == "command" and self._faults.command_behavior == "fail":
            raise ChannelIoError("writeRejected", 'command_behavior is "fail"')
        self.set_channel("out", write.output_index, write.value, write.cause, write.cmd_id)

    def set_channel(
        self, kind: ChannelKind, index: int, value: bool, cause: TransitionCause, cmd_id: UUID | None = None
    ) -> None:
        if not 1 <= index <= CHANNEL_COUNT:
            raise ValueError(f"index must be 1-{CHANNEL_COUNT}, got {index}")
        if get_channel_value(self._masks[kind], index) == value:
            return
        self.transitions.append(
            Transition(datetime.now(UTC), kind, index, value, cause, cmd_id, self.clock.boot_id, self._get_next_seq())
        )
        self._masks[kind] = set_channel_value(self._masks[kind], index, value)
