import pytest

from tests.fault_run.evidence_builders import (
    build_boot,
    build_edge,
    build_input_event,
    build_restart_event,
    list_violation_kinds,
)

PULSE = [build_edge(1, True), build_edge(2, False)]
PULSE_EVENTS = [build_input_event(1, True), build_input_event(2, False)]


def test_history_with_each_edge_once_passes():
    assert list_violation_kinds(PULSE, events=PULSE_EVENTS) == []


@pytest.mark.parametrize(
    "events",
    [[], PULSE_EVENTS[:1], PULSE_EVENTS * 2, PULSE_EVENTS[::-1], [*PULSE_EVENTS, build_restart_event(3)]],
    ids=["lost pulse", "lost edge", "duplicated pulse", "wrong order", "restart without a reboot"],
)
def test_history_that_differs_from_the_edges_fails(events):
    assert list_violation_kinds(PULSE, events=events) == ["lost or duplicated change"]


@pytest.mark.parametrize(("is_acknowledged", "expected_kinds"), [(False, []), (True, ["lost or duplicated change"])])
def test_reboot_may_erase_only_unacknowledged_edges(is_acknowledged, expected_kinds):
    edges = [build_edge(1, True, is_acknowledged=is_acknowledged), build_edge(2, False, is_acknowledged=False)]
    boots = [build_boot(0, edges), build_boot(3)]

    assert list_violation_kinds(boots=boots, events=[build_restart_event(3)]) == expected_kinds


def test_unacknowledged_edge_of_the_running_boot_must_be_stored():
    assert list_violation_kinds([build_edge(1, True, is_acknowledged=False)]) == ["lost or duplicated change"]


@pytest.mark.parametrize(
    ("events", "expected_kinds"), [([build_input_event(3, True)], []), ([], ["lost or duplicated change"])]
)
def test_erased_edge_that_outlasts_the_reboot_must_be_stored_with_the_first_report(events, expected_kinds):
    boots = [build_boot(0, [build_edge(1, True, is_acknowledged=False)]), build_boot(3, on_channels=[("in", 1)])]

    assert list_violation_kinds(boots=boots, events=[build_restart_event(3), *events]) == expected_kinds


@pytest.mark.parametrize("stored_second", [9, 26])
def test_event_far_from_the_time_of_its_edge_fails(stored_second):
    events = [build_input_event(stored_second, True)]

    assert list_violation_kinds([build_edge(10, True)], events=events) == ["wrong time"]
