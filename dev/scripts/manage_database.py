"""Create or drop a development or test database: manage_database.py create|drop URL."""

import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


def create_database(database_url: str) -> None:
    """Create the database that database_url names, unless it exists."""
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


if __name__ == "__main__":
    command, url = sys.argv[1:]
    try:
        {"create": create_database, "drop": drop_database}[command](url)
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
