from uuid import uuid4

import httpx
import pytest

from halka.plans import solo
from tests.factories import ApiUser, Json, create_user, parse_error, parse_success


def build_plan(**fields: object) -> Json:
    segments = [
        {"day": day, "from": f"juz:{3 * day - 2}", "to": f"juz:{3 * day}"} for day in range(1, 11)
    ]
    plan = {"id": str(uuid4()), "book": "quran", "days": 10, "startDate": "2027-01-10"}
    return {**plan, "segments": segments, **fields}


def create_plan(user: ApiUser, **fields: object) -> Json:
    plan = build_plan(**fields)
    parse_success(user.post("/api/plans", plan))
    return plan


def list_plans(user: ApiUser) -> list[Json]:
    plans: list[Json] = parse_success(user.get("/api/plans"))
    return plans


def mark_segment(user: ApiUser, plan: Json, day: int, *, is_read: bool = True) -> httpx.Response:
    return user.put(f"/api/plans/{plan['id']}/segments/{day}", {"isRead": is_read})


def list_read_days(user: ApiUser) -> list[int]:
    [plan] = list_plans(user)
    return [segment["day"] for segment in plan["segments"] if segment["status"] == "read"]


def test_a_created_plan_is_listed_with_every_segment_due(user: ApiUser) -> None:
    plan = create_plan(user)

    segments = [segment | {"status": "due"} for segment in plan["segments"]]
    assert list_plans(user) == [plan | {"segments": segments}]


def test_plans_are_listed_by_start_date(user: ApiUser) -> None:
    create_plan(user, startDate="2027-03-01")
    create_plan(user, startDate="2025-01-01")

    assert [plan["startDate"] for plan in list_plans(user)] == ["2025-01-01", "2027-03-01"]


def test_a_repeated_create_keeps_the_marks(user: ApiUser) -> None:
    plan = create_plan(user)
    parse_success(mark_segment(user, plan, 2))

    parse_success(user.post("/api/plans", plan))

    assert list_read_days(user) == [2]


def test_an_undo_clears_only_its_segment(user: ApiUser) -> None:
    plan = create_plan(user)
    for day in (1, 2, 2):
        parse_success(mark_segment(user, plan, day))

    parse_success(mark_segment(user, plan, 1, is_read=False))

    assert list_read_days(user) == [2]


def test_a_mark_does_not_recreate_a_deleted_plan(user: ApiUser) -> None:
    plan = create_plan(user)
    parse_success(user.delete(f"/api/plans/{plan['id']}"))

    assert parse_error(mark_segment(user, plan, 1)) == (404, "plan_not_found")
    assert list_plans(user) == []


def test_a_repeated_delete_succeeds(user: ApiUser) -> None:
    path = f"/api/plans/{create_plan(user)['id']}"

    assert [user.delete(path).status_code, user.delete(path).status_code] == [204, 204]


def test_a_mark_after_the_last_day_is_refused(user: ApiUser) -> None:
    assert parse_error(mark_segment(user, create_plan(user), 11)) == (404, "plan_not_found")


def test_another_user_can_neither_list_nor_change_a_plan(user: ApiUser) -> None:
    plan = create_plan(user)
    other_user = create_user(user.client)

    assert parse_error(other_user.post("/api/plans", plan)) == (409, "plan_conflict")
    assert parse_error(mark_segment(other_user, plan, 1)) == (404, "plan_not_found")
    other_user.delete(f"/api/plans/{plan['id']}")
    assert list_plans(other_user) == []
    assert list_read_days(user) == []


def test_the_plan_count_is_limited(user: ApiUser, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(solo, "MAX_PLANS_PER_USER", 1)
    create_plan(user)

    assert parse_error(user.post("/api/plans", build_plan())) == (409, "too_many_plans")


@pytest.mark.parametrize(
    "fields",
    [{"book": "hizb"}, {"book": "cevsen"}, {"days": 6}, {"days": 11}, {"startDate": "0001-01-01"}],
)
def test_an_invalid_plan_is_refused(user: ApiUser, fields: Json) -> None:
    assert parse_error(user.post("/api/plans", build_plan(**fields))) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("index", "fields", "expected_detail"),
    [
        (0, {"from": "juz:2"}, "from of day 1 must be juz:1"),
        (1, {"from": "juz:3"}, "from of day 2 must be juz:4"),
        (1, {"to": "juz:3"}, "to of day 2 must be juz:4 or later"),
        (1, {"to": "page:6"}, "to of day 2 must be juz:4 or later"),
        (9, {"to": "juz:31"}, "to of day 10 must be juz:30"),
        (1, {"day": 1}, "segments must have day 1 to 10 in order"),
    ],
)
def test_segments_must_cover_the_book_once(
    user: ApiUser, index: int, fields: Json, expected_detail: str
) -> None:
    plan = build_plan()
    plan["segments"][index] |= fields

    assert expected_detail in user.post("/api/plans", plan).json()["detail"]
