import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from pathlib import Path
from typing import Any

import psycopg
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent

Database = psycopg.Connection[tuple[Any, ...]]


@cache
def find_server_url() -> str:
    """The PostgreSQL server to use. The database that DATABASE_URL names is never touched."""
    if url := os.environ.get("DATABASE_URL"):
        return url
    try:
        psycopg.connect("postgresql://localhost/postgres").close()
    except psycopg.OperationalError:
        # Debian and Ubuntu authenticate a local user without a password only on the Unix socket.
        return "postgresql://"
    return "postgresql://localhost"


def build_database_url(name: str) -> str:
    return make_url(find_server_url()).set(database=name).render_as_string(hide_password=False)


def execute_maintenance_statement(statement: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        check=True,
    )


@contextmanager
def create_migrated_database() -> Iterator[str]:
    """Yields the URL of a uniquely named database, so parallel runs never collide."""
    name = f"halka_test_{secrets.token_hex(6)}"
    execute_maintenance_statement(f"CREATE DATABASE {name}")
    try:
        run_alembic(build_database_url(name), "upgrade", "head")
        yield build_database_url(name)
    finally:
        execute_maintenance_statement(f"DROP DATABASE {name} WITH (FORCE)")
