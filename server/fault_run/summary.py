"""Prints what a run has covered and what the checker has found."""

import statistics
from collections import Counter
from collections.abc import Sequence

from fault_run.checker.evidence import DeviceEvidence, Violation
from fault_run.checker.history import match_history

MAX_EXAMPLES_PER_KIND = 3


def print_coverage(evidence: Sequence[DeviceEvidence]) -> None:
    counts: Counter[str] = Counter()
    for device in evidence:
        counts.update(count_evidence(device))
    for name, count in counts.items():
        print(f"{count:>9,} {name}")


def count_evidence(device: DeviceEvidence) -> dict[str, int]:
    edges = [edge for boot in device.boots for edge in boot.edges]
    results = Counter(event["commandResult"] for event in device.events)
    connections = [connection for items in device.connections_by_phone.values() for connection in items]
    return {
        "acknowledged edges": sum(edge.is_acknowledged for edge in edges),
        "reboots": len(device.boots) - 1,
        "edges unacknowledged at a reboot": sum(not edge.is_acknowledged for edge in edges),
        "commands sent": len(device.sent_commands),
        "commands acknowledged": results["acked"],
        "commands confirmed late": results["late"],
        "commands timed out": results["timeout"],
        "commands refused or not received": len(device.sent_commands) - len(device.stored_commands),
        "input alarms": sum(event["type"] == "alarm" for event in device.events),
        "offline alarms": sum(event["connectionChange"] == "offline" for event in device.events),
        "distinct notifications": len(set(device.notifications)),
        "repeated notifications": len(device.notifications) - len(set(device.notifications)),
        "states received by phones": sum(len(connection.states) for connection in connections),
    }


def print_dating_error(evidence: Sequence[DeviceEvidence]) -> None:
    errors_ms = [
        abs(stored_at - edge.at).total_seconds() * 1000
        for device in evidence
        for edge, _, stored_at in match_history(device)
    ]
    percentiles = statistics.quantiles(errors_ms, n=100, method="inclusive")
    print(f"Dating error: p50 {percentiles[49]:.0f} ms, p99 {percentiles[98]:.0f} ms, max {max(errors_ms):.0f} ms")


def print_violations(violations: Sequence[Violation]) -> None:
    for kind, count in Counter(violation.kind for violation in violations).most_common():
        print(f"VIOLATION {kind}: {count}")
        examples = [violation for violation in violations if violation.kind == kind][:MAX_EXAMPLES_PER_KIND]
        for example in examples:
            print(f"  serial={example.serial} {example.detail}")
