"""Conversions between three clocks: a device's uptime, this process's monotonic clock and PostgreSQL's time.

Both offsets are overestimated by a transit delay, so a deadline that passes through them errs early.
"""

import math
import time
from datetime import UTC, datetime

from relaywatch.database import get_database_time

DEVICE_CLOCK_WINDOW_MINUTES = 10


class DatabaseClock:
    """PostgreSQL's time without a query. The wall clock of the gateway's host is never read."""

    def __init__(self) -> None:
        self._offset_sec = math.inf
        self._synchronization_time = -math.inf

    @property
    def age_sec(self) -> float:
        """The time since PostgreSQL last answered `synchronize`."""
        return time.monotonic() - self._synchronization_time

    def synchronize(self) -> datetime:
        """Query PostgreSQL's time, correct the offset with it, and return it."""
        request_time = time.monotonic()
        now = get_database_time()
        self._synchronization_time = time.monotonic()
        min_offset_sec = now.timestamp() - self._synchronization_time
        max_offset_sec = now.timestamp() - request_time
        # A slow query does not replace a better estimate, unless it proves that a clock has moved.
        if not min_offset_sec <= self._offset_sec <= max_offset_sec:
            self._offset_sec = max_offset_sec
        return now

    def get_time(self) -> datetime:
        return self.to_datetime(time.monotonic())

    def to_datetime(self, monotonic_time: float) -> datetime:
        return datetime.fromtimestamp(monotonic_time + self._offset_sec, UTC)

    def to_monotonic_time(self, at: datetime) -> float:
        return at.timestamp() - self._offset_sec


class DeviceClock:
    """Estimates a device's boot time as the smallest `arrival_time - uptime` of the last 10 minutes."""

    def __init__(self, uptime_ms: int, arrival_time: float) -> None:
        self.boot_time = math.inf
        self._boot_time_by_minute: dict[float, float] = {}
        self.add_sample(uptime_ms, arrival_time)

    def add_sample(self, uptime_ms: int, arrival_time: float) -> None:
        minute = arrival_time // 60
        boot_time = arrival_time - uptime_ms / 1000
        if boot_time < self._boot_time_by_minute.get(minute, math.inf):
            self._boot_time_by_minute[minute] = boot_time
            # Old samples leave the window, so that the estimate follows a drifting device clock.
            while (oldest_minute := min(self._boot_time_by_minute)) < minute - DEVICE_CLOCK_WINDOW_MINUTES:
                del self._boot_time_by_minute[oldest_minute]
            self.boot_time = min(self._boot_time_by_minute.values())

    def to_uptime_ms(self, monotonic_time: float) -> int:
        return math.floor((monotonic_time - self.boot_time) * 1000)
