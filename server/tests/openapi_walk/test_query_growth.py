from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.factories import (
    HIZB_PLAN,
    apply_part_action,
    create_group,
    create_hizb_group,
    create_member,
    get_part,
    parse_success,
)
from tests.openapi_walk.operations import OPERATIONS, Operation
from tests.openapi_walk.scenarios import PLAN_SEGMENTS, Scenario, create_scenario
from tests.query_counts import count_queries


def add_records(scenario: Scenario, day: int) -> None:
    """Adds a member to the group, and one of each record that the admin can have many of."""
    admin = scenario.admin
    create_member(admin.client, scenario.group, **HIZB_PLAN)
    other_group = create_group(admin, isPublic=True)
    apply_part_action(admin, "claim", get_part(admin, other_group, 1))
    mark = {"planDays": 7, "readAt": "2026-03-01T12:00:00Z"}
    hizb_group = create_hizb_group(admin)
    parse_success(admin.put(f"/api/groups/{hizb_group['id']}/hizb-marks/2026-03-0{day}", mark))
    plan = {"book": "quran", "days": 30, "startDate": "2026-03-01", "segments": PLAN_SEGMENTS}
    parse_success(admin.post("/api/plans", plan | {"id": str(uuid4())}))
    parse_success(admin.put(f"/api/counters/quran:2:{day}", {"count": 1, "target": 3}))


def count_operation_queries(client: TestClient, operation: Operation, record_count: int) -> int:
    scenario = create_scenario(client, operation)
    for day in range(1, record_count + 1):
        add_records(scenario, day)
    return count_queries(
        lambda: operation.send_request(client, scenario.request, scenario.admin.headers)
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.id)
def test_query_count_does_not_grow_with_the_data(client: TestClient, operation: Operation) -> None:
    initial_count = count_operation_queries(client, operation, record_count=1)
    assert count_operation_queries(client, operation, record_count=3) == initial_count
