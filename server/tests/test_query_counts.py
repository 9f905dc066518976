"""tests/openapi_walk/test_query_growth.py checks every operation against more data."""

from tests.factories import ApiUser, Json, create_hizb_group
from tests.query_counts import count_queries


def test_group_list_takes_two_queries(admin: ApiUser, group: Json) -> None:
    assert count_queries(lambda: admin.get("/api/groups")) == 2


def test_board_takes_one_query(member: ApiUser, group: Json) -> None:
    assert count_queries(lambda: member.get(f"/api/groups/{group['id']}/board")) == 1


def count_plan_change_queries(user: ApiUser, start_date: str) -> int:
    group = create_hizb_group(user, hizbPlanDays=7, hizbStartDate=start_date)
    change = {
        "previousPlan": {"planDays": 7, "startDate": start_date},
        "plan": {"planDays": 15, "startDate": "2026-03-01"},
    }
    return count_queries(lambda: user.put(f"/api/groups/{group['id']}/hizb-plan", change))


def test_plan_change_takes_the_same_queries_for_a_plan_of_any_age(admin: ApiUser) -> None:
    recent_plan_count = count_plan_change_queries(admin, "2026-02-27")
    assert count_plan_change_queries(admin, "2024-03-01") == recent_plan_count
