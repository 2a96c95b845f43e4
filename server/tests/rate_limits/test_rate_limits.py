from datetime import timedelta

import pytest
from sqlalchemy import func, select

from relaywatch.database import db
from relaywatch.errors import RateLimitError
from relaywatch.rate_limits.models import Attempt
from relaywatch.rate_limits.service import RateLimit
from tests.web_fixtures import run_concurrently

LIMIT = RateLimit("test", 2, timedelta(hours=1), "tooManyRequests", "Too many.")


def test_limit_is_exact_across_concurrent_transactions(now):
    def try_attempt():
        try:
            LIMIT.consume_attempt("subject", now)
        except RateLimitError:
            return False
        db.session.commit()
        return True

    assert sum(run_concurrently([try_attempt] * 12)) == 2


def test_window_slides(now):
    for minute_offset in (0, 50, 60):
        LIMIT.consume_attempt("subject", now + timedelta(minutes=minute_offset))

    with pytest.raises(RateLimitError, match="Try again in 49 minutes") as raised:
        LIMIT.consume_attempt("subject", now + timedelta(minutes=61))

    assert raised.value.retry_after_sec == 49 * 60


def test_expired_attempts_are_deleted(now):
    LIMIT.consume_attempt("subject", now)

    LIMIT.consume_attempt("other subject", now + timedelta(hours=1))

    assert db.session.scalar(select(func.count(Attempt.id))) == 1
