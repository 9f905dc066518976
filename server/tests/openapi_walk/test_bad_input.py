"""Every parameter and property of every operation, with values that no app would send."""

from collections.abc import AsyncIterator, Iterator
from copy import deepcopy
from typing import Any

import httpx
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.database import get_session, open_transaction
from halka.middleware import MAX_BODY_BYTES
from halka.rate_limits import get_memory_limiter, get_shared_limiter
from tests.factories import (
    Json,
    parse_error,
)
from tests.openapi_walk.operations import OPERATIONS, Operation
from tests.openapi_walk.scenarios import create_scenario

FieldPath = tuple[str | int, ...]

BAD_VALUES: list[object] = [
    None,
    True,
    -1,
    0,
    2**31,
    10**30,
    1.5,
    float("nan"),
    "",
    "abc\x00def",
    "abc\ud800def",
    "%_\\'\"",
    "a" * 20_000,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "00000000-0000-0000-0000-000000000000",
    [],
    {"\ud800": "\x00"},
]
BAD_BODIES = [b"", b"{", b"null", b"[]", b"\xff\xfe\x00", b"[" * 50_000, b"9" * 5000]

BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.body_schema is not None]


def list_field_paths(value: object, prefix: FieldPath = ()) -> Iterator[FieldPath]:
    """Every nested field. The first item stands for a whole list."""
    children = (
        value.items()
        if isinstance(value, dict)
        else enumerate(value[:1])
        if isinstance(value, list)
        else ()
    )
    for key, child in children:
        if prefix:
            yield (*prefix, key)
        yield from list_field_paths(child, (*prefix, key))


def replace_field(request: Json, path: FieldPath, value: object) -> Json:
    changed_request = deepcopy(request)
    parent: Any = changed_request
    for key in path[:-1]:
        parent = parent[key]
    parent[path[-1]] = value
    return changed_request


@pytest.fixture
def commits(client: TestClient, monkeypatch: pytest.MonkeyPatch) -> list[AsyncSession]:
    """Grows by one item for each request that commits; background tasks are not counted."""
    committed_sessions: list[AsyncSession] = []

    async def get_recorded_session() -> AsyncIterator[AsyncSession]:
        async with open_transaction() as session:
            yield session
        committed_sessions.append(session)

    assert isinstance(client.app, FastAPI)
    monkeypatch.setitem(client.app.dependency_overrides, get_session, get_recorded_session)
    return committed_sessions


def assert_typed_refusal(response: httpx.Response) -> None:
    assert response.is_client_error, response.text
    assert set(response.json()) == {"code", "detail"}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.id)
def test_bad_field_is_accepted_or_refused_without_a_commit(
    client: TestClient, operation: Operation, commits: list[AsyncSession]
) -> None:
    scenario = create_scenario(client, operation)
    for path in list(list_field_paths(scenario.request)):
        for value in BAD_VALUES:
            # A 429 would hide what the route does with the value.
            get_memory_limiter.cache_clear()
            get_shared_limiter.cache_clear()
            commits.clear()
            request = replace_field(scenario.request, path, value)
            response = operation.send_request(client, request, scenario.admin.headers)
            if not response.is_success:
                assert_typed_refusal(response)
                assert commits == [], (path, value)
            elif operation.method != "GET":
                assert len(commits) == 1
                scenario = create_scenario(client, operation)


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=lambda operation: operation.id)
def test_malformed_body_is_refused(client: TestClient, operation: Operation) -> None:
    scenario = create_scenario(client, operation)
    for body in BAD_BODIES:
        assert_typed_refusal(
            operation.send_request(
                client, scenario.request | {"body": body}, scenario.admin.headers
            )
        )


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=lambda operation: operation.id)
def test_oversized_body_is_refused(client: TestClient, operation: Operation) -> None:
    scenario = create_scenario(client, operation)
    request = replace_field(scenario.request, ("body", "padding"), "a" * MAX_BODY_BYTES)
    response = operation.send_request(client, request, scenario.admin.headers)
    assert parse_error(response) == (413, "body_too_large")
