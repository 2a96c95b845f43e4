import time
from collections.abc import Callable
from typing import TypeVar

_Value = TypeVar("_Value")

DEFAULT_TIMEOUT_SEC = 30
POLL_INTERVAL_SEC = 0.02


def wait_until(get_value: Callable[[], _Value | None], timeout_sec: float = DEFAULT_TIMEOUT_SEC) -> _Value:
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + timeout_sec
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still {value!r} after timeout_sec={timeout_sec}")
        time.sleep(POLL_INTERVAL_SEC)
    return value
