"""Random sequences of commands, answers and timeouts, compared with a model of the expected results."""

from datetime import timedelta

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule, run_state_machine_as_test

from relaywatch.commands.results import expire_pending_commands
from relaywatch.database import db
from relaywatch.errors import ConflictError
from tests import factories
from tests.commands.command_requests import submit_command
from tests.gateway.history import list_events
from tests.gateway.report_source import ReportSource


class CommandMachine(RuleBasedStateMachine):
    """All commands are for output 1."""

    def __init__(self, owner, now):
        super().__init__()
        self.owner = owner
        self.device = factories.create_device(owner, last_seen_at=now)
        self.source = ReportSource(self.device, now)
        self.expected_results = {}
        self.answered_commands = set()
        self.expected_edge_count = 0

    def is_overdue(self, command):
        return self.source.now - command.sent_at >= timedelta(seconds=10)

    def store_output(self, value, **fields):
        self.expected_edge_count += value != self.device.outputs
        self.source.store_report(outputs=int(value), **fields)

    @precondition(lambda self: "pending" not in self.expected_results.values())
    @rule(reported_value=st.booleans(), value=st.booleans())
    def send_command(self, reported_value, value):
        self.store_output(reported_value)
        self.expected_results[submit_command(self.owner, self.device, self.source.now, value=value)] = "pending"

    @precondition(lambda self: "pending" in self.expected_results.values())
    @rule()
    def send_second_command(self):
        with pytest.raises(ConflictError):
            submit_command(self.owner, self.device, self.source.now)
        db.session.rollback()

    @rule(elapsed_sec=st.sampled_from([1, 9, 10]))
    def advance_time(self, elapsed_sec):
        self.source.now += timedelta(seconds=elapsed_sec)

    @rule()
    def expire_commands(self):
        expire_pending_commands(self.source.now)
        db.session.commit()
        for command, result in self.expected_results.items():
            if result == "pending" and self.is_overdue(command):
                self.expected_results[command] = "timeout"

    @precondition(lambda self: self.expected_results)
    @rule(data=st.data(), value=st.booleans(), error_code=st.sampled_from([None, None, "expired", "writeRejected"]))
    def answer_command(self, data, value, error_code):
        command = list(self.expected_results)[data.draw(st.integers(-len(self.expected_results), -1))]
        self.store_output(value, cmd_id=command.cmd_id, error_code=error_code)
        if command in self.answered_commands:
            return
        self.answered_commands.add(command)
        if value == command.value and not error_code:
            self.expected_results[command] = "late" if self.is_overdue(command) else "acked"
        else:
            self.expected_results[command] = (
                "timeout" if self.is_overdue(command) or error_code == "expired" else "failed"
            )

    @invariant()
    def check_results(self):
        for command, result in self.expected_results.items():
            assert (command.state, command.event.command_result) == ("timeout" if result == "late" else result, result)

    @invariant()
    def check_each_edge_has_one_event(self):
        command_edges = [event for event in list_events(self.device, "command") if event.started_at]
        assert len(command_edges) + len(list_events(self.device, "output")) == self.expected_edge_count


def test_commands_follow_the_model(owner, now):
    run_state_machine_as_test(
        lambda: CommandMachine(owner, now), settings=settings(max_examples=20, stateful_step_count=20)
    )
