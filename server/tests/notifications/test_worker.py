from contextlib import contextmanager

from sqlalchemy import func, select, text

from dev.scratch_database import execute_database_statement
from dev.waiting import wait_until
from relaywatch.database import db, get_database_time
from relaywatch.health.models import Heartbeat
from tests.locks import wait_for_blocked_backend

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
""")


@contextmanager
def simulate_database_outage():
    execute_database_statement("ALTER DATABASE {} ALLOW_CONNECTIONS false", db.engine.url.database)
    try:
        db.session.execute(TERMINATE_OTHER_CONNECTIONS)
        yield
    finally:
        execute_database_statement("ALTER DATABASE {} ALLOW_CONNECTIONS true", db.engine.url.database)
        db.session.close()
        db.engine.dispose()


def wait_for_next_sweep():
    statement = select(Heartbeat.at).where(Heartbeat.name == "outbox", Heartbeat.at > get_database_time())
    return wait_until(lambda: db.session.scalar(statement))


def test_sweeps_resume_after_a_database_outage(stack):
    stack.start("worker", "beat")
    wait_for_next_sweep()

    with simulate_database_outage():
        wait_until(lambda: "Message Error" in stack.read_log("beat"))

    # The first sweep can come from a task that was queued before the outage.
    assert wait_for_next_sweep() < wait_for_next_sweep()


def test_worker_reconnects_when_its_connection_ends_during_a_broker_poll(stack):
    stack.kill("beat")
    stack.start("worker")
    db.session.execute(text("LOCK TABLE kombu_message"))

    db.session.execute(select(func.pg_terminate_backend(wait_for_blocked_backend())))
    db.session.commit()

    stack.start("beat")
    assert wait_for_next_sweep()
