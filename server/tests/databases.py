import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import psycopg
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
# Only the server address and credentials are used; the named database is never touched.
BASE_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost")

Database = psycopg.Connection[tuple[Any, ...]]


def build_database_url(name: str) -> str:
    return BASE_URL.set(database=name).render_as_string(hide_password=False)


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
