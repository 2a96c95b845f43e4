"""No lost or duplicated change: History has each acknowledged edge once, in order and at its true time."""

from collections import deque
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from fault_run.checker.evidence import Boot, DeviceEvidence, Edge, Payload, State, Violation, apply_edge, parse_time

# The server dates a report by the fastest frame of its connection, and a device abandons a `hello` after 15 s.
MAX_DATING_DELAY = timedelta(seconds=15)
# Uptimes are whole milliseconds, and the wall clock can be slewed.
CLOCK_TOLERANCE = timedelta(milliseconds=100)


class StoredEdge(NamedTuple):
    edge: Edge
    event_id: str
    stored_at: datetime


class HistoryMismatchError(Exception):
    """The first difference between a device's edges and its History."""


def match_history(device: DeviceEvidence) -> list[StoredEdge]:
    """Pair edges with events. An edge may lack one only if a reboot erased its unacknowledged report."""
    events_by_boot = split_events_by_boot(device.events)
    if len(events_by_boot) != len(device.boots):
        raise HistoryMismatchError(f"History has {len(events_by_boot)} boots, expected {len(device.boots)}")
    switch_events = find_switch_events(device)
    stored_edges = []
    stored_state = device.boots[0].initial_state
    for boot, events in zip(device.boots, events_by_boot, strict=True):
        for edge in [*list_boot_edges(stored_state, boot), *boot.edges]:
            if stored_edge := take_stored_edge(edge, events, switch_events):
                stored_edges.append(stored_edge)
                stored_state = apply_edge(stored_state, edge)
            elif edge.is_acknowledged or boot is device.boots[-1]:
                raise HistoryMismatchError(f"History does not continue with {edge}")
        if events:
            raise HistoryMismatchError(f"no edge explains the event {events[0]['text']!r} at {events[0]['at']}")
    return stored_edges


def split_events_by_boot(events: Sequence[Payload]) -> list[deque[Payload]]:
    events_by_boot: list[deque[Payload]] = [deque()]
    for event in events:
        if event["connectionChange"] == "restarted":
            events_by_boot.append(deque())
        elif event["type"] in ("input", "output"):
            events_by_boot[-1].append(event)
    return events_by_boot


def find_switch_events(device: DeviceEvidence) -> dict[str, Payload]:
    """Return, by cmdId, the events of the commands that History says have moved an output."""
    events_by_time = {event["at"]: event for event in device.events if event["type"] == "command"}
    return {
        cmd_id: event
        for cmd_id, command in device.stored_commands.items()
        if (event := events_by_time.get(command["sentAt"])) and event["startedAt"]
    }


def list_boot_edges(stored_state: State, boot: Boot) -> list[Edge]:
    """Return the changes that the first report of `boot` shows against `stored_state`."""
    changed_channels = sorted(stored_state ^ boot.initial_state)
    return [Edge(boot.started_at, channel, channel in boot.initial_state) for channel in changed_channels]


def take_stored_edge(edge: Edge, events: deque[Payload], switch_events: dict[str, Payload]) -> StoredEdge | None:
    if edge.cmd_id:
        event = switch_events.pop(edge.cmd_id, None)
        return StoredEdge(edge, event["id"], parse_time(event, "startedAt")) if event else None
    if events and is_event_of_edge(events[0], edge):
        event = events.popleft()
        return StoredEdge(edge, event["id"], parse_time(event))
    return None


def is_event_of_edge(event: Payload, edge: Edge) -> bool:
    return (event["channelKind"], event["channelIndex"], event["value"]) == (*edge.channel, edge.value)


def check_times(device: DeviceEvidence, stored_edges: Sequence[StoredEdge]) -> Iterator[Violation]:
    for edge, _, stored_at in stored_edges:
        if not -CLOCK_TOLERANCE <= stored_at - edge.at <= MAX_DATING_DELAY:
            yield Violation("wrong time", device.serial, f"{edge} is stored at {stored_at.isoformat()}")
