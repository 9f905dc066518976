import asyncio
from collections.abc import Callable, Sequence

import httpx
from sqlalchemy import event

from halka.database import get_engine
from halka.live_sessions.monitor import MONITOR_TASK_NAME
from tests.factories import parse_success


def count_queries(send_request: Callable[[], httpx.Response]) -> int:
    """The statements that the in-process app runs; an executemany is one per parameter set."""
    query_count = 0

    def record_query(parameters: Sequence[object], executemany: bool, **_: object) -> None:
        nonlocal query_count
        # The monitor ends other tests' live sessions at any time.
        if asyncio.current_task().get_name() == MONITOR_TASK_NAME:
            return
        query_count += len(parameters) if executemany else 1

    engine = get_engine().sync_engine
    event.listen(engine, "before_cursor_execute", record_query, named=True)
    try:
        parse_success(send_request())
    finally:
        event.remove(engine, "before_cursor_execute", record_query)
    return query_count
