from datetime import timedelta

from relaywatch.gateway.deadlines import HealthyPeriod, check_long_deadlines
from tests.gateway.history import list_events


def list_offline_alarm_seconds(device, start_time, pass_seconds, get_connection_count=lambda _second: 0):
    """Run a pass at each of `pass_seconds` after `start_time`, and return when "Device offline" was raised."""
    healthy_period = HealthyPeriod(start_time + timedelta(seconds=pass_seconds[0]))
    for second in pass_seconds:
        now = start_time + timedelta(seconds=second)
        healthy_period.record_connection_count(get_connection_count(second), now)
        check_long_deadlines(now, healthy_period)
    return [(event.at - start_time).total_seconds() for event in list_events(device, "connection")]


def test_silent_device_is_marked_offline_after_60_seconds(device, now):
    assert list_offline_alarm_seconds(device, now, range(0, 80, 5)) == [60]


def test_silence_before_the_gateway_started_does_not_count(device, now):
    assert list_offline_alarm_seconds(device, now, range(300, 380, 5)) == [360]


def test_count_restarts_after_the_database_was_unreachable(device, now):
    assert list_offline_alarm_seconds(device, now, [*range(0, 50, 5), *range(100, 180, 5)]) == [160]


def test_alarm_waits_30_seconds_after_a_long_mass_reconnect(device, now):
    assert list_offline_alarm_seconds(device, now, range(0, 150, 5), lambda second: 100 * min(second, 90)) == [120]


def test_short_mass_reconnect_delays_no_alarm(device, now):
    assert list_offline_alarm_seconds(device, now, range(0, 150, 5), lambda second: 100 * min(second, 25)) == [60]


def test_mass_reconnect_after_a_database_outage_delays_the_alarm(device, now):
    def get_connection_count(second):
        return 9000 if second < 100 else 100 * min(second - 100, 90)

    assert list_offline_alarm_seconds(device, now, [0, 5, *range(100, 250, 5)], get_connection_count) == [220]


def test_devices_that_keep_reconnecting_delay_no_alarm(device, now):
    assert list_offline_alarm_seconds(device, now, range(0, 150, 5), lambda second: 100 * (second % 10)) == [60]
