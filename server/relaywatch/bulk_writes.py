"""Set-based writes that wait for the transaction's next statement or its commit, and then share one round trip.

As with the ORM's autoflush, `db.session.execute` sees every earlier write, but the session's raw connection does not.
"""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

import msgspec
from sqlalchemy import TextClause, event, text
from sqlalchemy.orm import ORMExecuteState, Session, SessionTransaction

from relaywatch.database import db


class BulkWrite(NamedTuple):
    """An INSERT or UPDATE of one table, whose rows are the JSON parameter that is named like the table.

    It must read no table that another `BulkWrite` changes, because the parts of one statement share a snapshot.
    """

    table_name: str
    sql: str


def queue_write(write: BulkWrite, rows: Sequence[object]) -> None:
    """`rows` are dictionaries or dataclasses. They travel as JSON, which encodes several times faster than arrays."""
    if not rows:
        return
    session = db.session()
    # This begins the transaction, whose rollback then discards the queue.
    session.connection()
    session.flush()
    # Of two changes to a row in one statement, PostgreSQL would keep only one.
    if any(queued_write.table_name == write.table_name for queued_write in session.info.get("writes", ())):
        flush_writes(session)
    session.info.setdefault("writes", {})[write] = msgspec.json.encode(rows).decode()


def execute_with_writes(session: Session, query: str, parameters: dict[str, str]) -> None:
    """Run the queued writes as the WITH clause of `query`, which therefore does not see their changes."""
    rows_by_write: dict[BulkWrite, str] = session.info.pop("writes", {})
    rows_by_table_name = {write.table_name: rows for write, rows in rows_by_write.items()}
    session.connection().execute(build_statement(tuple(rows_by_write), query), rows_by_table_name | parameters)


@cache
def build_statement(writes: tuple[BulkWrite, ...], query: str) -> TextClause:
    clauses = ", ".join(f"write_{write.table_name} AS ({write.sql})" for write in writes)
    return text(f"WITH {clauses} {query}" if writes else query)


@event.listens_for(db.session, "before_flush")
@event.listens_for(db.session, "before_commit")
def flush_writes(session: Session, *_event_arguments: object) -> None:
    if "writes" in session.info:
        execute_with_writes(session, "SELECT 1", {})


@event.listens_for(db.session, "do_orm_execute")
def flush_writes_before_statement(state: ORMExecuteState) -> None:
    flush_writes(state.session)


@event.listens_for(db.session, "after_transaction_end")
def discard_writes(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("writes", None)
