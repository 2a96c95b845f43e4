"""Databases for development, tests and benchmarks, on the PostgreSQL server that `DATABASE_URL` names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///relaywatch_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return `DATABASE_URL`, or the URL of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(drivername="postgresql", database=database_name).render_as_string(hide_password=False)


def execute_database_statement(template: str, database_name: str) -> None:
    with psycopg.connect(get_database_url("postgres"), autocommit=True, connect_timeout=10) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


def create_database(database_name: str) -> None:
    execute_database_statement("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'", database_name)


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop the database afterwards."""
    database_name = f"relaywatch_scratch_{secrets.token_hex(6)}"
    create_database(database_name)
    try:
        yield get_database_url(database_name)
    finally:
        execute_database_statement("DROP DATABASE {} WITH (FORCE)", database_name)
