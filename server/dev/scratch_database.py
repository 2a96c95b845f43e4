"""Databases for development, tests and benchmarks, on the PostgreSQL server that `DATABASE_URL` names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///relaywatch_dev"
CONNECT_TIMEOUT_SEC = 10


def get_database_url(database_name: str | None = None) -> str:
    """Return `DATABASE_URL`, or the URL of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(drivername="postgresql", database=database_name).render_as_string(hide_password=False)


def execute_database_statement(template: str, database_name: str) -> None:
    with psycopg.connect(
        get_database_url("postgres"), autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC
    ) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


def create_database(database_name: str) -> None:
    execute_database_statement("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'", database_name)


def ensure_development_database() -> str:
    """Return `DATABASE_URL`, after creating its database if it does not exist."""
    database_url = get_database_url()
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SEC).close()
    except psycopg.OperationalError:
        # A failed connection has no error code. If the database was not the cause, this fails with the same error.
        create_database(make_url(database_url).database or "")
    return database_url


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop the database afterwards."""
    database_name = f"relaywatch_scratch_{secrets.token_hex(6)}"
    create_database(database_name)
    try:
        yield get_database_url(database_name)
    finally:
        execute_database_statement("DROP DATABASE {} WITH (FORCE)", database_name)
