from datetime import timedelta

from relaywatch.gateway.deadlines import HealthyPeriod, check_long_deadlines
from tests.gateway.history import list_events


def list_offline_alarm_seconds(device, start_time, pass_seconds):
    """Run a pass at each of `pass_seconds` after `start_time`, and return when "Device offline" was raised."""
    healthy_period = HealthyPeriod(start_time + timedelta(seconds=pass_seconds[0]))
    for second in pass_seconds:
        check_long_deadlines(start_time + timedelta(seconds=second), healthy_period)
    return [(event.at - start_time).total_seconds() for event in list_events(device, "connection")]


def test_silent_device_is_marked_offline_after_60_seconds(device, now):
    assert list_offline_alarm_seconds(device, now, range(0, 80, 5)) == [60]


def test_silence_before_the_gateway_started_does_not_count(device, now):
    assert list_offline_alarm_seconds(device, now, range(300, 380, 5)) == [360]


def test_count_restarts_after_the_database_was_unreachable(device, now):
    assert list_offline_alarm_seconds(device, now, [*range(0, 50, 5), *range(100, 180, 5)]) == [160]
