from bisect import bisect_right
from collections.abc import Sequence
from datetime import datetime

from fault_run.checker.evidence import Boot, State, apply_edge


class StateTimeline:
    """The true state of a device at any time."""

    def __init__(self, boots: Sequence[Boot]) -> None:
        self._times: list[datetime] = []
        self._states: list[State] = []
        for boot in boots:
            self._times.append(boot.started_at)
            self._states.append(boot.initial_state)
            for edge in boot.edges:
                self._times.append(edge.at)
                self._states.append(apply_edge(self._states[-1], edge))
        self.final_state = self._states[-1]

    def list_states(self, start: datetime, end: datetime) -> list[State]:
        first_index = max(0, bisect_right(self._times, start) - 1)
        return self._states[first_index : bisect_right(self._times, end)]
