"""No stale state shown as live: an open socket misses nothing, each state is true, and the last one is current."""

from collections.abc import Iterator, Sequence

from fault_run.checker.evidence import DeviceEvidence, Payload, PhoneConnection, Violation, parse_state, parse_time
from fault_run.checker.history import CLOCK_TOLERANCE, MAX_DATING_DELAY, StoredEdge
from fault_run.checker.timeline import StateTimeline


def check_phones(device: DeviceEvidence, stored_edges: Sequence[StoredEdge]) -> Iterator[Violation]:
    timeline = StateTimeline(device.boots)
    for phone_name, connections in device.connections_by_phone.items():
        states = [state for connection in connections for state in connection.states if state["lastSeenAt"]]
        for state in states:
            if not is_true_state(state, timeline):
                yield Violation("false state", device.serial, f"{phone_name} received {state}")
        newest = max(states, key=lambda state: state["stateVersion"], default=None)
        if newest is None or parse_state(newest["inputs"], newest["outputs"]) != timeline.final_state:
            yield Violation("stale final state", device.serial, f"{phone_name} ends on {newest}")
        for connection in connections:
            for missed_edge in list_missed_edges(connection, stored_edges):
                yield Violation("missed live update", device.serial, f"{phone_name} missed {missed_edge.edge}")


def is_true_state(state: Payload, timeline: StateTimeline) -> bool:
    seen_at = parse_time(state, "lastSeenAt")
    true_states = timeline.list_states(seen_at - MAX_DATING_DELAY, seen_at + CLOCK_TOLERANCE)
    return parse_state(state["inputs"], state["outputs"]) in true_states


def list_missed_edges(connection: PhoneConnection, stored_edges: Sequence[StoredEdge]) -> list[StoredEdge]:
    """Return the edges after `ready` that the socket skipped. Those after its last event ended with the connection."""
    # A command's event is first sent before its edge, so it says nothing about the edges in between.
    due_edges = [item for item in stored_edges if item.edge.at > connection.ready_at and not item.edge.cmd_id]
    while due_edges and due_edges[-1].event_id not in connection.event_ids:
        due_edges.pop()
    return [item for item in due_edges if item.event_id not in connection.event_ids]
