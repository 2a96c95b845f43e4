from fault_run.checker.evidence import SentCommand
from tests.fault_run.evidence_builders import build_edge, build_event, format_time, get_time, list_violation_kinds

COMMAND = SentCommand("command-1", "DEV000000000", 1, True, created_at=get_time(1), expires_at=get_time(9))


def check_command(switch_seconds, *, state="acked", ack_second=None, event_count=1, output_index=1):
    edges = [build_edge(second, True, ("out", output_index), cmd_id=COMMAND.cmd_id) for second in switch_seconds]
    return list_violation_kinds(
        edges,
        sent_commands=[COMMAND],
        stored_commands={COMMAND.cmd_id: {"state": state, "sentAt": format_time(1), "ackAt": format_time(ack_second)}},
        events=[build_event("command", 1, startedAt=format_time(ack_second))] * event_count,
    )


def test_switching_before_the_deadline_passes():
    assert check_command([8.9], ack_second=8.9) == []


def test_timeout_without_switching_passes():
    assert check_command([], state="timeout") == []


def test_switching_after_the_deadline_fails():
    assert "late switching" in check_command([9.2], ack_second=9.2)


def test_switching_twice_fails():
    assert "unrequested switching" in check_command([2, 3], ack_second=2)


def test_switching_another_output_fails():
    assert "unrequested switching" in check_command([2], ack_second=2, output_index=2)


def test_switching_that_history_does_not_confirm_fails():
    assert check_command([2], state="timeout") == ["lost or duplicated change"]


def test_confirmation_without_switching_fails():
    assert check_command([], ack_second=2) == ["wrong command result"]


def test_command_that_stays_pending_fails():
    assert check_command([], state="pending") == ["wrong command result"]


def test_command_without_an_event_fails():
    assert check_command([], state="timeout", event_count=0) == ["wrong command result"]
