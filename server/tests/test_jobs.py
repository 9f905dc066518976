import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import pytest
from fastapi.testclient import TestClient

from halka import jobs
from tests.databases import SERVER_DIRECTORY, Database, create_migrated_database
from tests.factories import create_user
from tests.live_sessions.helpers import backdate_session, create_session
from tests.servers import wait_until

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "halka.jobs"]


def is_stored(database: Database, code: str) -> bool:
    return bool(database.execute("SELECT FROM live_sessions WHERE code = %s", (code,)).rowcount)


def create_expired_session(client: TestClient, database: Database) -> str:
    code: str = create_session(create_user(client))["code"]
    backdate_session(database, code, "3 hours")
    return code


@contextmanager
def run_task_in_worker(task_name: str, environment: dict[str, str]) -> Iterator[None]:
    environment = os.environ | environment
    call_command = [*CELERY_COMMAND, "call", task_name]
    subprocess.run(call_command, cwd=SERVER_DIRECTORY, env=environment, check=True)
    worker_command = [*CELERY_COMMAND, "worker", "--pool", "solo"]
    with subprocess.Popen(worker_command, cwd=SERVER_DIRECTORY, env=environment) as worker:
        try:
            yield
        finally:
            worker.kill()


def test_the_purge_deletes_ended_sessions_and_keeps_active_ones(
    client: TestClient, database: Database
) -> None:
    user = create_user(client)
    codes = [create_session(user)["code"], create_session(user)["code"]]
    jobs.purge_ended_sessions()
    assert [is_stored(database, code) for code in codes] == [False, True]


def test_every_scheduled_task_is_registered(database_url: str) -> None:
    assert {entry["task"] for entry in jobs.app.conf.beat_schedule.values()} <= set(jobs.app.tasks)


def test_a_worker_on_postgresql_runs_a_task_and_its_message_is_purged(
    client: TestClient, database: Database
) -> None:
    code = create_expired_session(client, database)
    with run_task_in_worker(jobs.purge_ended_sessions.name, {}):
        wait_until(lambda: not is_stored(database, code))
    jobs.purge_delivered_messages()
    assert database.execute("SELECT FROM jobs.kombu_message WHERE NOT visible").rowcount == 0


@pytest.mark.redis
def test_a_worker_on_redis_runs_a_task(
    client: TestClient, database: Database, redis_environment: dict[str, str]
) -> None:
    code = create_expired_session(client, database)
    with run_task_in_worker(jobs.purge_ended_sessions.name, redis_environment):
        wait_until(lambda: not is_stored(database, code))


def test_a_new_database_has_the_queue_so_that_no_processes_race_to_create_it(
    database_url: str,
) -> None:
    with create_migrated_database() as url, psycopg.connect(url) as connection:
        queue_names = connection.execute("SELECT name FROM jobs.kombu_queue").fetchall()
    assert queue_names == [(jobs.app.conf.task_default_queue,)]
