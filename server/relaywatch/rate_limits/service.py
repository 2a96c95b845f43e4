"""Sliding-window limits, counted in the database so that they are exact across workers, hosts and restarts."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select

from relaywatch.database import acquire_advisory_lock, db, delete_unlocked_rows
from relaywatch.errors import RateLimitError
from relaywatch.rate_limits.models import Attempt


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta
    error_code: str
    message: str

    def require_capacity(self, subject: str, now: datetime) -> None:
        """Raise if `subject` has reached the limit. Concurrent checks of it wait until this transaction ends."""
        key = self.build_key(subject)
        acquire_advisory_lock(key)
        attempt_count, first_expiry = db.session.execute(
            select(func.count(), func.min(Attempt.expires_at)).where(Attempt.key == key, Attempt.expires_at > now)
        ).one()
        if attempt_count >= self.max_attempts:
            delay_sec = math.ceil(min(first_expiry - now, self.window).total_seconds())
            raise RateLimitError(self.error_code, f"{self.message} Try again in {format_delay(delay_sec)}.", delay_sec)

    def record_attempt(self, subject: str, now: datetime) -> None:
        delete_unlocked_rows(Attempt.id, Attempt.expires_at <= now)
        db.session.add(Attempt(key=self.build_key(subject), expires_at=now + self.window))

    def consume_attempt(self, subject: str, now: datetime) -> None:
        self.require_capacity(subject, now)
        self.record_attempt(subject, now)

    def build_key(self, subject: str) -> str:
        """Hash `subject`, so that the table holds no email or IP address."""
        return f"{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"


def format_delay(delay_sec: int) -> str:
    minute_count = math.ceil(delay_sec / 60)
    if minute_count > 90:
        return f"{math.ceil(minute_count / 60)} hours"
    return "1 minute" if minute_count == 1 else f"{minute_count} minutes"
