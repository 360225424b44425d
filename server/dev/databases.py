"""Creates the development database and throwaway test databases on the server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from alongside.migrate import apply_migrations

DEFAULT_DATABASE_URL = "postgresql:///alongside_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_throwaway_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it on exit."""
    name = f"alongside_test_{uuid4().hex}"
    database_url = _replace_database_name(get_database_url(), name)
    create_database_if_missing(database_url)
    try:
        apply_migrations(database_url)
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = _replace_database_name(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)
