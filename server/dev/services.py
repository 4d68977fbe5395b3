"""Finds the local PostgreSQL, Redis and Tesseract for development and tests."""

import os
import re
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from lusoma.migrate import migrate_database

# With no host, libpq tries its Unix socket, whose directory differs between builds.
_DEFAULT_POSTGRESQL_URL = (
    "postgresql:///postgres?host=/var/run/postgresql,/tmp,127.0.0.1&port=5432,5432,5432"
)
_DEFAULT_REDIS_URL = "redis://127.0.0.1:6379"


class ServiceUnavailableError(Exception):
    """The message is one line that names the service and the fix."""


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the server in `DATABASE_URL`, or on the local one."""
    server_url = make_url(os.environ.get("DATABASE_URL") or _DEFAULT_POSTGRESQL_URL)
    return server_url.set(database=database_name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database if it is missing."""
    with _connect_to_server(database_url) as (connection, name):
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def prepare_database(database_url: str) -> None:
    create_database(database_url)
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    database_url = build_database_url(f"lusoma_test_{uuid4().hex[:12]}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(database_url) as (connection, name):
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[tuple[psycopg.Connection, str]]:
    """Yield a connection to the maintenance database, and the name in `database_url`."""
    url = make_url(database_url)
    server_url = url.set(drivername="postgresql", database="postgres")
    try:
        with psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        ) as connection:
            yield connection, url.database or "postgres"
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise ServiceUnavailableError(
            f"PostgreSQL is not usable ({str(error).splitlines()[0]}). Start it and run "
            "`sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL."
        ) from None


def find_redis_url(*, database_index: int) -> str:
    """Return the URL of `database_index` on the server in `REDIS_URL`, or on the local one."""
    server_url = make_url(os.environ.get("REDIS_URL") or _DEFAULT_REDIS_URL)
    redis_url = server_url.set(database=str(database_index)).render_as_string(hide_password=False)
    try:
        with Redis.from_url(redis_url, socket_timeout=5, socket_connect_timeout=5) as redis:
            redis.ping()
    except RedisError as error:
        raise ServiceUnavailableError(
            f"Redis is not usable ({error}). Start it with `redis-server`, or set REDIS_URL."
        ) from None
    return redis_url


def find_tessdata_directory() -> str:
    try:
        output = subprocess.check_output(["tesseract", "--list-langs"], text=True)
    except FileNotFoundError:
        output = ""
    directory = re.search(r'"(.+)"', output)
    if directory is None or "eng" not in output.split():
        raise ServiceUnavailableError(
            "Tesseract 5 with English data is not installed. Run "
            "`apt install tesseract-ocr` or `brew install tesseract`."
        )
    return directory[1]
