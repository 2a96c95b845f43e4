from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from relaywatch.database import get_database_time
from relaywatch.gateway import clocks
from relaywatch.gateway.clocks import DatabaseClock, DeviceClock

BOOT_TIME = 1000.0


def test_device_clock_uses_the_sample_with_the_smallest_delay():
    clock = DeviceClock(uptime_ms=0, arrival_time=BOOT_TIME + 3)

    clock.add_sample(uptime_ms=10_000, arrival_time=BOOT_TIME + 10)
    clock.add_sample(uptime_ms=20_000, arrival_time=BOOT_TIME + 300)

    assert clock.boot_time == BOOT_TIME


@pytest.mark.parametrize(("elapsed_sec", "expected_drift_sec"), [(590, 0), (670, 1)])
def test_device_clock_keeps_a_sample_for_10_minutes(elapsed_sec, expected_drift_sec):
    clock = DeviceClock(uptime_ms=0, arrival_time=BOOT_TIME)

    clock.add_sample(uptime_ms=elapsed_sec * 1000, arrival_time=BOOT_TIME + elapsed_sec + 1)

    assert clock.boot_time == BOOT_TIME + expected_drift_sec


@given(
    samples=st.lists(st.tuples(st.integers(0, 3_600_000), st.integers(0, 60_000)), min_size=1),
    deadline_uptime_ms=st.integers(0, 3_600_000),
)
def test_transit_delays_never_extend_a_deadline(samples, deadline_uptime_ms):
    arrivals = sorted((BOOT_TIME + (uptime_ms + delay_ms) / 1000, uptime_ms) for uptime_ms, delay_ms in samples)
    clock = DeviceClock(arrivals[0][1], arrivals[0][0])
    for arrival_time, uptime_ms in arrivals[1:]:
        clock.add_sample(uptime_ms, arrival_time)

    assert clock.to_uptime_ms(BOOT_TIME + deadline_uptime_ms / 1000) <= deadline_uptime_ms


def test_database_clock_is_never_behind_postgresql(app):
    clock = DatabaseClock()
    clock.synchronize()

    assert get_database_time() <= clock.get_time() + timedelta(milliseconds=1)


@pytest.mark.parametrize("step", [timedelta(hours=1), timedelta(hours=-1)])
def test_database_clock_follows_a_step_of_the_database_time(app, monkeypatch, step):
    clock = DatabaseClock()
    clock.synchronize()
    monkeypatch.setattr(clocks, "get_database_time", lambda: get_database_time() + step)

    now = clock.synchronize()

    assert abs(clock.get_time() - now) < timedelta(minutes=1)
