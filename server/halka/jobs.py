"""The Celery application: `celery --app halka.jobs worker --beat`.

The broker is Redis when REDIS_URL is set, and otherwise PostgreSQL tables in the `jobs` schema.
"""

from datetime import timedelta
from typing import Any

from celery import Celery
from sqlalchemy import Engine, NullPool, create_engine, text

from halka.live_sessions.purge import delete_ended_sessions
from halka.settings import Settings, get_settings

BROKER_SCHEMA = "jobs"
PURGE_INTERVAL = timedelta(minutes=10)
# Modules with further tasks, which the worker imports at start.
TASK_MODULES: tuple[str, ...] = ("halka.reports.tasks",)


def build_broker_configuration(settings: Settings) -> dict[str, Any]:
    if settings.redis_url:
        return {
            "broker_url": settings.redis_url,
            "broker_transport_options": {"global_keyprefix": f"{settings.redis_prefix}:jobs:"},
        }
    return {
        "broker_url": f"sqla+{settings.sync_database_url}",
        "broker_transport_options": {
            "execution_options": {"schema_translate_map": {None: BROKER_SCHEMA}},
            "pool_pre_ping": True,
        },
    }


app = Celery("halka")
# A callable defers reading the settings, so importing a task needs no environment.
app.add_defaults(lambda: build_broker_configuration(get_settings()))
app.conf.update(
    imports=TASK_MODULES,
    task_ignore_result=True,
    worker_enable_remote_control=False,
    # No schedule file: an overdue entry would race with the worker to create the broker's queue.
    beat_scheduler="celery.beat:Scheduler",
    beat_schedule={
        task_name: {"task": f"halka.jobs.{task_name}", "schedule": PURGE_INTERVAL}
        for task_name in ("purge_ended_sessions", "purge_delivered_messages")
    },
)


def create_task_engine() -> Engine:
    """Unpooled, because worker processes fork and tasks are minutes apart."""
    return create_engine(get_settings().sync_database_url, poolclass=NullPool)


@app.task  # type: ignore[untyped-decorator]
def purge_ended_sessions() -> None:
    with create_task_engine().begin() as connection:
        delete_ended_sessions(connection)


@app.task  # type: ignore[untyped-decorator]
def purge_delivered_messages() -> None:
    """The SQLAlchemy transport only hides a delivered message, which still holds its arguments."""
    if get_settings().redis_url:
        return
    with create_task_engine().begin() as connection:
        connection.execute(text(f"DELETE FROM {BROKER_SCHEMA}.kombu_message WHERE NOT visible"))
