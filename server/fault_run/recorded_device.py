from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from itertools import zip_longest
from typing import NamedTuple

from benchmarks.support.fleet import FleetDevice
from dev.simulator import DeviceSimulator, Transition
from fault_run.checker.evidence import Boot, Edge, Outage, SentCommand, State, parse_state
from fault_run.provisioning import INITIAL_INPUTS
from relaywatch.device_client import GatewayAddress


class BootStart(NamedTuple):
    at: datetime
    state: State
    transition_index: int


class RecordedDevice(DeviceSimulator):
    """A simulator that also keeps its boots, its link's outages and the commands that were sent to it."""

    def __init__(self, credentials: FleetDevice, owner_address: str, gateway_address: GatewayAddress) -> None:
        self.owner_address = owner_address
        self.owner_token = credentials.owner_token
        self.outages: list[Outage] = []
        self.sent_commands: list[SentCommand] = []
        self.timing_error = timedelta(0)
        self._boot_starts = [BootStart(datetime.now(UTC), parse_state(INITIAL_INPUTS, 0), 0)]
        super().__init__(credentials.serial, credentials.secret, gateway_address, inputs=INITIAL_INPUTS)

    def set_input(self, index: int, value: bool) -> None:
        with self._measure_timing_error():
            super().set_input(index, value)

    def toggle_input(self, index: int) -> None:
        self.set_input(index, ("in", index) not in self._get_state())

    def toggle_output(self, index: int) -> None:
        self.set_output(index, ("out", index) not in self._get_state())

    def reboot(self) -> None:
        with self._measure_timing_error() as started_at:
            super().reboot()
        self._boot_starts.append(BootStart(started_at, self._get_state(), len(self.transitions)))

    def list_boots(self) -> list[Boot]:
        end_indexes = [start.transition_index for start in self._boot_starts[1:]]
        return [
            Boot(start.at, start.state, self._build_edges(self.transitions[start.transition_index : end_index]))
            for start, end_index in zip_longest(self._boot_starts, end_indexes)
        ]

    def _build_edges(self, transitions: list[Transition]) -> list[Edge]:
        """The outputs that a reboot switches OFF are part of the next boot's initial state."""
        return [
            Edge(
                at=transition.at,
                channel=(transition.kind, transition.index),
                value=transition.value,
                is_acknowledged=self.is_acknowledged(transition),
                cmd_id=str(transition.cmd_id) if transition.cmd_id else None,
            )
            for transition in transitions
            if transition.cause != "reboot"
        ]

    def _get_state(self) -> State:
        return parse_state(self.inputs, self.outputs)

    @contextmanager
    def _measure_timing_error(self) -> Iterator[datetime]:
        """On a loaded machine, the thread can be suspended between logging an edge and dating its report."""
        started_at = datetime.now(UTC)
        yield started_at
        self.timing_error = max(self.timing_error, datetime.now(UTC) - started_at)
