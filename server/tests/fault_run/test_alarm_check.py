from datetime import timedelta

import pytest

from fault_run.checker.evidence import Outage, Rule
from tests.fault_run.evidence_builders import (
    build_boot,
    build_edge,
    build_event,
    build_input_event,
    build_restart_event,
    format_time,
    get_time,
    list_violation_kinds,
)

RULE = Rule(1, "on", 5, "alarm")


def build_alarm(start_second, clear_second, value=True):
    times = {"startedAt": format_time(start_second), "clearedAt": format_time(clear_second)}
    return build_event("alarm", start_second, channelIndex=1, value=value, **times)


def build_offline_alarm(second, clear_second=200):
    return build_event("connection", second, connectionChange="offline", clearedAt=format_time(clear_second))


def check_pulse(duration_sec, alarms, rule=RULE, **fields):
    """Check a pulse of input 1 that starts at second 10."""
    edges = [build_edge(10, True), build_edge(10 + duration_sec, False)]
    events = [build_input_event(10, True), build_input_event(10 + duration_sec, False), *alarms]
    return list_violation_kinds(edges, rules=[rule], events=events, **fields)


@pytest.mark.parametrize(
    ("duration_sec", "alarm_count", "expected_kinds"),
    [
        (6, 1, []),
        (6, 0, ["missing alarm"]),
        (6, 2, ["false or duplicated alarm"]),
        (4, 0, []),
        (4, 1, ["false or duplicated alarm"]),
    ],
)
def test_only_a_pulse_longer_than_the_debounce_has_one_alarm(duration_sec, alarm_count, expected_kinds):
    assert check_pulse(duration_sec, [build_alarm(10, 16) for _ in range(alarm_count)]) == expected_kinds


@pytest.mark.parametrize("alarms", [[], [build_alarm(10, 16)]])
def test_pulse_within_the_timing_error_of_the_debounce_passes_either_way(alarms):
    assert check_pulse(5.5, alarms, timing_error=timedelta(seconds=0.5)) == []


def test_change_rule_needs_an_alarm_for_each_edge():
    assert check_pulse(1, [build_alarm(10, 10)], Rule(1, "change", 0, "info")) == ["missing alarm"]


def test_alarm_that_outlasts_its_cause_fails():
    assert check_pulse(6, [build_alarm(10, None)]) == ["wrong clearing"]


def test_alarm_that_is_cleared_while_its_cause_lasts_fails():
    assert check_pulse(1, [build_alarm(11, 20, value=False)], Rule(1, "off", 0, "alarm")) == ["wrong clearing"]


def test_reboot_restarts_the_debounce():
    boots = [build_boot(0, [build_edge(10, True)]), build_boot(13, [build_edge(16, False)], [("in", 1)])]
    events = [build_input_event(10, True), build_restart_event(13), build_input_event(16, False)]

    assert list_violation_kinds(boots=boots, rules=[RULE], events=events) == []


@pytest.mark.parametrize(
    ("duration_sec", "alarms", "expected_kinds"),
    [
        (75, [build_offline_alarm(160)], []),
        (75, [], ["missing offline alarm"]),
        (75, [build_offline_alarm(160), build_offline_alarm(161)], ["false offline alarm"]),
        (75, [build_offline_alarm(160, clear_second=None)], ["wrong clearing"]),
        (3, [], []),
        (3, [build_offline_alarm(160)], ["false offline alarm"]),
    ],
)
def test_only_a_long_outage_of_the_device_has_one_offline_alarm(duration_sec, alarms, expected_kinds):
    outage = Outage(get_time(100), get_time(100 + duration_sec))

    assert list_violation_kinds(outages=[outage], events=alarms) == expected_kinds
