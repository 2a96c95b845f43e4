import pytest

from fault_run.checker.evidence import Notification
from tests.fault_run.evidence_builders import OWNER_ADDRESS, build_event, list_violation_kinds

ALARMS = [build_event("alarm", second, channelIndex=1, severity="alarm") for second in range(3)]


def build_push(alarm_index, message="Door – Open"):
    return Notification("phone", message, ALARMS[alarm_index]["id"])


def build_email(alarm_index, message="Door – Open"):
    return Notification(OWNER_ADDRESS, message, f"2027-01-08 12:00:{alarm_index:02}")


def check_notifications(alarms, notifications):
    kinds = list_violation_kinds(events=alarms, push_tokens=["phone"], notifications=notifications)
    return [kind for kind in kinds if "notification" in kind]


@pytest.mark.parametrize("repeat_count", [1, 2])
def test_alarm_that_reaches_each_member_passes(repeat_count):
    assert check_notifications(ALARMS[:1], [build_push(0), build_email(0)] * repeat_count) == []


@pytest.mark.parametrize("notification", [build_push(0), build_email(0)])
def test_alarm_that_misses_one_member_fails(notification):
    assert check_notifications(ALARMS[:1], [notification]) == ["missing notification"]


def test_info_alarm_needs_no_email():
    assert check_notifications([ALARMS[0] | {"severity": "info"}], [build_push(0)]) == []


def test_reminder_does_not_replace_the_first_notification():
    notifications = [build_push(0, "Not acknowledged: Door – Open"), build_email(0)]

    assert check_notifications(ALARMS[:1], notifications) == ["missing notification"]


@pytest.mark.parametrize(
    ("suffix", "expected_kinds"), [("2 more times", []), ("1 more time", ["missing notification"])]
)
def test_flood_summary_covers_as_many_alarms_as_it_counts(suffix, expected_kinds):
    pushes = [build_push(0), build_push(2, f"Door – Open ({suffix})")]

    assert check_notifications(ALARMS, [*pushes, *map(build_email, range(3))]) == expected_kinds


def test_notification_of_an_alarm_that_is_not_in_history_fails():
    assert check_notifications([], [build_push(0)]) == ["notification without alarm"]
