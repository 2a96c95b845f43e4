class TokenBucket:
    def __init__(self, rate_per_sec: float, capacity: int) -> None:
        self._interval_sec = 1 / rate_per_sec
        self._capacity_sec = capacity / rate_per_sec
        self._refill_time = 0.0

    def take_token(self, now: float) -> float:
        """Return the seconds that the caller must wait for the token. Zero or less means that it is available."""
        self._refill_time = max(self._refill_time, now) + self._interval_sec
        return self._refill_time - now - self._capacity_sec
