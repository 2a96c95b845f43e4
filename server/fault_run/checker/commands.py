"""No late switching: a command moves its output at most once, before its deadline, and its result is true."""

from collections import Counter
from collections.abc import Iterator

from fault_run.checker.evidence import DeviceEvidence, Violation
from fault_run.checker.history import CLOCK_TOLERANCE
from fault_run.checker.timeline import StateTimeline


def check_switching(device: DeviceEvidence) -> Iterator[Violation]:
    unused_commands = {command.cmd_id: command for command in device.sent_commands}
    for edge in (edge for boot in device.boots for edge in boot.edges):
        if edge.cmd_id is None:
            continue
        command = unused_commands.pop(edge.cmd_id, None)
        if command is None or (edge.channel, edge.value) != (("out", command.output_index), command.value):
            yield Violation("unrequested switching", device.serial, f"{edge} by cmdId {edge.cmd_id}")
        elif edge.at > command.expires_at + CLOCK_TOLERANCE:
            yield Violation("late switching", device.serial, f"{edge}, {edge.at - command.expires_at} after expiresAt")


def check_command_results(device: DeviceEvidence) -> Iterator[Violation]:
    timeline = StateTimeline(device.boots)
    event_counts = Counter(event["at"] for event in device.events if event["type"] == "command")
    for command in device.sent_commands:
        result = device.stored_commands.get(command.cmd_id)
        if result is None:
            continue
        states = timeline.list_states(command.created_at, command.expires_at + CLOCK_TOLERANCE)
        output_values = {("out", command.output_index) in state for state in states}
        if result["state"] == "pending":
            yield Violation("wrong command result", device.serial, f"cmdId {command.cmd_id} is still pending")
        if result["ackAt"] and command.value not in output_values:
            yield Violation("wrong command result", device.serial, f"cmdId {command.cmd_id} is wrongly confirmed")
        if (event_count := event_counts[result["sentAt"]]) != 1:
            yield Violation("wrong command result", device.serial, f"cmdId {command.cmd_id} has {event_count} events")
