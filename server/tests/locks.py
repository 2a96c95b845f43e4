from sqlalchemy import text

from dev.waiting import wait_until
from relaywatch.database import db

BLOCKED_PID = text("SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))")


def wait_for_blocked_backend():
    """Return the pid of a backend that waits for a lock of the test's transaction."""
    return wait_until(lambda: db.session.scalar(BLOCKED_PID))
