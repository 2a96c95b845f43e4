import time
from uuid import uuid4

# Linux stops CLOCK_MONOTONIC during suspend, which would extend a deadline. macOS has no CLOCK_BOOTTIME.
_CLOCK_ID = getattr(time, "CLOCK_BOOTTIME", time.CLOCK_MONOTONIC)


class UptimeClock:
    """The device's time base. Each instance is one boot."""

    def __init__(self) -> None:
        self.boot_id = uuid4().hex
        self._boot_time_ns = time.clock_gettime_ns(_CLOCK_ID)

    def get_uptime_ms(self) -> int:
        return (time.clock_gettime_ns(_CLOCK_ID) - self._boot_time_ns) // 1_000_000
