from datetime import timedelta

import pytest

from relaywatch.commands.results import expire_pending_commands
from relaywatch.commands.service import list_unexpired_commands
from relaywatch.database import db
from tests import factories
from tests.commands.command_requests import submit_command
from tests.gateway.history import list_events
from tests.gateway.report_source import ReportSource


@pytest.fixture
def source(device, now):
    return ReportSource(device, now + timedelta(seconds=1))


@pytest.fixture
def command(owner, device, now):
    """Pending since `now`: switch output 1 ON."""
    return submit_command(owner, device, now)


def test_report_with_the_requested_value_acknowledges_the_command(source, command):
    source.store_report(cmd_id=command.cmd_id, outputs=1)

    assert (command.state, command.ack_at) == ("acked", source.now)
    assert (command.event.command_result, command.event.started_at) == ("acked", source.now)


def test_acknowledged_command_sets_the_last_operator(owner, device, source, command):
    source.store_report(cmd_id=command.cmd_id, outputs=1)

    assert (device.last_operator_id, device.last_operated_at) == (owner.id, source.now)


def test_later_report_keeps_the_last_operator(owner, device, source, command):
    source.store_report(cmd_id=command.cmd_id, outputs=1)

    source.store_report(source.now + timedelta(seconds=1), inputs=1, outputs=1)

    assert (device.last_operator_id, device.last_operated_at) == (owner.id, source.now)


def test_newest_confirmation_of_a_batch_sets_the_last_operator(device, source, command, now):
    operator = factories.create_member(device, "operator")
    operator_command = submit_command(operator, device, now, output_index=2)

    source.store_upload(
        source.build_report(cmd_id=command.cmd_id, outputs=0b01),
        source.build_report(cmd_id=operator_command.cmd_id, outputs=0b11),
    )

    assert device.last_operator_id == operator.id


def test_only_the_other_outputs_of_an_acknowledging_report_get_output_events(device, source, command):
    source.store_report(cmd_id=command.cmd_id, outputs=0b11)

    assert [event.channel_index for event in list_events(device, "output")] == [2]


def test_command_that_changes_nothing_is_acknowledged_without_an_edge(device, source, command):
    device.outputs = 1

    source.store_report(cmd_id=command.cmd_id, outputs=1)

    assert (command.state, command.event.started_at) == ("acked", None)


@pytest.mark.parametrize(
    ("error_code", "expected_result"),
    [
        (None, ("failed", "outputMismatch")),
        ("writeRejected", ("failed", "writeRejected")),
        ("expired", ("timeout", "expired")),
    ],
)
def test_unsuccessful_answer_sets_no_last_operator(device, source, command, error_code, expected_result):
    source.store_report(cmd_id=command.cmd_id, error_code=error_code)

    assert (command.state, command.error_code) == expected_result
    assert device.last_operator_id is None


def test_output_that_changed_despite_an_error_gets_an_output_event(device, source, command):
    source.store_report(cmd_id=command.cmd_id, outputs=1, error_code="writeRejected")

    assert [event.value for event in list_events(device, "output")] == [True]


def test_another_device_cannot_acknowledge_the_command(owner, command, now):
    ReportSource(factories.create_device(owner), now).store_report(cmd_id=command.cmd_id, outputs=1)

    assert command.state == "pending"


@pytest.mark.parametrize(("elapsed_sec", "expected_state"), [(9.999, "pending"), (10, "timeout")])
def test_unanswered_command_times_out_after_10_seconds(command, now, elapsed_sec, expected_state):
    expire_pending_commands(now + timedelta(seconds=elapsed_sec))

    db.session.expire_all()
    assert (command.state, command.event.command_result) == (expected_state, expected_state)


def test_confirmation_after_the_timeout_is_recorded_as_late(source, command, now):
    expire_pending_commands(now + timedelta(seconds=10))

    source.store_report(cmd_id=command.cmd_id, outputs=1)

    assert (command.state, command.event.command_result) == ("timeout", "late")


@pytest.mark.parametrize(("elapsed_sec", "expected_count"), [(7.999, 1), (8, 0)])
def test_command_is_due_for_resending_until_it_expires(device, command, now, elapsed_sec, expected_count):
    assert len(list_unexpired_commands([device.serial], now + timedelta(seconds=elapsed_sec))) == expected_count
