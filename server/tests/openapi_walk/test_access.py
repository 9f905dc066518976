"""Every operation, as each kind of caller. An operation not listed below is for admins only."""

import httpx
import pytest
from fastapi.testclient import TestClient

from tests.factories import (
    ApiUser,
    create_user,
    parse_error,
    parse_success,
    remove_member,
)
from tests.openapi_walk.operations import OPERATIONS, Operation
from tests.openapi_walk.scenarios import Scenario, create_scenario

ANONYMOUS_OPERATIONS = {"createUser", "createToken", "getHealth"}
# Joining is how a non-member gets in; tests/groups/test_memberships.py covers its refusals.
NON_MEMBER_OPERATIONS = {"createMembership"}
MEMBER_OPERATIONS = NON_MEMBER_OPERATIONS | {
    "getBoard",
    "getGroupPreview",
    "claimPart",
    "claimParts",
    "releasePart",
    "markPartRead",
    "undoPartRead",
    "markHizbDay",
    "changeHizbPlan",
    "listCompletedRounds",
    "createReport",
}

GROUP_OPERATIONS = [operation for operation in OPERATIONS if operation.is_group_scoped]


def parametrize_operations(
    operations: list[Operation], excluded_ids: set[str]
) -> pytest.MarkDecorator:
    included = [operation for operation in operations if operation.id not in excluded_ids]
    return pytest.mark.parametrize("operation", included, ids=lambda operation: operation.id)


@pytest.fixture
def scenario(client: TestClient, operation: Operation) -> Scenario:
    return create_scenario(client, operation)


def send_as(user: ApiUser, operation: Operation, scenario: Scenario) -> httpx.Response:
    return operation.send_request(user.client, scenario.request, user.headers)


@parametrize_operations(OPERATIONS, set())
def test_sample_request_succeeds_for_the_admin(operation: Operation, scenario: Scenario) -> None:
    parse_success(send_as(scenario.admin, operation, scenario))


@parametrize_operations(OPERATIONS, ANONYMOUS_OPERATIONS)
def test_anonymous_caller_is_refused(
    client: TestClient, operation: Operation, scenario: Scenario
) -> None:
    assert parse_error(operation.send_request(client, scenario.request, {})) == (
        401,
        "invalid_token",
    )


@parametrize_operations(OPERATIONS, ANONYMOUS_OPERATIONS)
def test_deleted_user_is_refused(operation: Operation, scenario: Scenario) -> None:
    parse_success(scenario.admin.delete("/api/users/me"))
    assert parse_error(send_as(scenario.admin, operation, scenario)) == (401, "invalid_token")


@parametrize_operations(GROUP_OPERATIONS, NON_MEMBER_OPERATIONS)
def test_non_member_is_refused(
    client: TestClient, operation: Operation, scenario: Scenario
) -> None:
    assert send_as(create_user(client), operation, scenario).status_code == 404


@parametrize_operations(GROUP_OPERATIONS, NON_MEMBER_OPERATIONS)
def test_removed_member_is_refused(operation: Operation, scenario: Scenario) -> None:
    parse_success(remove_member(scenario.admin, scenario.group, scenario.member))
    assert send_as(scenario.member, operation, scenario).status_code == 404


@parametrize_operations(GROUP_OPERATIONS, MEMBER_OPERATIONS)
def test_non_admin_is_refused(operation: Operation, scenario: Scenario) -> None:
    assert parse_error(send_as(scenario.member, operation, scenario)) == (403, "admin_required")
