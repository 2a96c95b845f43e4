"""What the checker reads: what the devices and phones did, and what the server made of it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Literal, NamedTuple

# A JSON object as the API returned it.
Payload = Mapping[str, Any]
Channel = tuple[Literal["in", "out"], int]
# The channels that are ON.
State = frozenset[Channel]


class Violation(NamedTuple):
    kind: str
    serial: str
    detail: str


@dataclass(frozen=True)
class Edge:
    """A change of one channel, as the simulated hardware logged it."""

    at: datetime
    channel: Channel
    value: bool
    is_acknowledged: bool = True
    cmd_id: str | None = None

    def __str__(self) -> str:
        return f"{self.channel[0]} {self.channel[1]} = {self.value} at {self.at.isoformat()}"


@dataclass(frozen=True)
class Boot:
    started_at: datetime
    initial_state: State
    edges: Sequence[Edge]


class Outage(NamedTuple):
    started_at: datetime
    ended_at: datetime


class Rule(NamedTuple):
    input_index: int
    trigger: Literal["on", "off", "change"]
    debounce_sec: int
    severity: Literal["alarm", "info"]


@dataclass(frozen=True)
class SentCommand:
    cmd_id: str
    serial: str
    output_index: int
    value: bool
    created_at: datetime
    expires_at: datetime


@dataclass(frozen=True)
class Notification:
    """A push or an email that a sink accepted. A push names its event by id, an email by the time in its body."""

    recipient: str
    message: str
    event_reference: str


@dataclass(frozen=True)
class PhoneConnection:
    """What one socket connection, and the refetch after its `ready`, told a phone about one device."""

    ready_at: datetime
    states: Sequence[Payload]
    event_ids: frozenset[str]


@dataclass(frozen=True)
class DeviceEvidence:
    serial: str
    rules: Sequence[Rule]
    push_tokens: Sequence[str]
    email_address: str

    boots: Sequence[Boot]
    # The longest interval between an input edge and the reading of the uptime for its report.
    timing_error: timedelta
    # Outages of this device's own link.
    outages: Sequence[Outage]
    sent_commands: Sequence[SentCommand]

    # History, oldest first.
    events: Sequence[Payload]
    stored_commands: Mapping[str, Payload]
    notifications: Sequence[Notification]
    connections_by_phone: Mapping[str, Sequence[PhoneConnection]]


def parse_time(payload: Payload, key: str = "at") -> datetime:
    return datetime.fromisoformat(payload[key])


def parse_state(inputs: int, outputs: int) -> State:
    masks: dict[Literal["in", "out"], int] = {"in": inputs, "out": outputs}
    return frozenset((kind, bit + 1) for kind, mask in masks.items() for bit in range(16) if mask >> bit & 1)


def apply_edge(state: State, edge: Edge) -> State:
    return state | {edge.channel} if edge.value else state - {edge.channel}
