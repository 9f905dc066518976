from datetime import UTC, datetime

import httpx
import pytest

from tests.factories import (
    HIZB_PLAN,
    ApiUser,
    Json,
    create_group,
    create_hizb_group,
    create_member,
    create_user,
    get_board,
    parse_error,
    parse_success,
)
from tests.servers import ServerProcess
from tests.sockets import ConnectSocket

FIRST_PLAN = {"planDays": 7, "startDate": HIZB_PLAN["hizbStartDate"]}
PLAN_CHANGED_ERROR = (409, "hizb_plan_changed")


@pytest.fixture
def group(user: ApiUser) -> Json:
    """The user's plan has 7 days from 1 March 2026."""
    return create_hizb_group(user)


def mark_day(
    user: ApiUser, group: Json, date: str, *, plan_days: int = 7, is_read: bool = True
) -> httpx.Response:
    body = {"planDays": plan_days, "readAt": "2026-03-01T20:00:00+03:00" if is_read else None}
    return user.put(f"/api/groups/{group['id']}/hizb-marks/{date}", body)


def change_plan(user: ApiUser, group: Json, start_date: str, plan_days: int = 32) -> httpx.Response:
    body = {"previousPlan": FIRST_PLAN, "plan": {"planDays": plan_days, "startDate": start_date}}
    return user.put(f"/api/groups/{group['id']}/hizb-plan", body)


def list_marks(user: ApiUser) -> list[tuple[str, int, int, str]]:
    [progress] = parse_success(user.get("/api/hizb-progress"))
    return [
        (mark["date"], mark["dayIndex"], mark["planDays"], mark["status"])
        for mark in progress["marks"]
    ]


def test_one_request_lists_the_callers_plan_in_every_hizb_group(user: ApiUser, group: Json) -> None:
    create_group(user)
    second_group = create_hizb_group(user, hizbPlanDays=15)
    parse_success(mark_day(create_member(user.client, group, **HIZB_PLAN), group, "2026-03-01"))

    assert parse_success(user.get("/api/hizb-progress")) == [
        FIRST_PLAN | {"groupId": group["id"], "marks": []},
        FIRST_PLAN | {"groupId": second_group["id"], "planDays": 15, "marks": []},
    ]


def test_a_mark_in_the_second_cycle_has_its_day_index(user: ApiUser, group: Json) -> None:
    parse_success(mark_day(user, group, "2026-03-09"))

    assert list_marks(user) == [("2026-03-09", 2, 7, "read")]


def test_a_repeated_mark_is_stored_once(user: ApiUser, group: Json) -> None:
    for _ in range(2):
        parse_success(mark_day(user, group, "2026-03-01"))

    assert len(list_marks(user)) == 1


def test_a_repeated_undo_leaves_no_mark(user: ApiUser, group: Json) -> None:
    for is_read in (True, False, False):
        parse_success(mark_day(user, group, "2026-03-01", is_read=is_read))

    assert list_marks(user) == []


def test_the_board_shows_a_members_recent_read_dates(user: ApiUser, group: Json) -> None:
    today = datetime.now(UTC).date().isoformat()
    for date in ("2026-03-01", today):
        parse_success(mark_day(user, group, date))

    [member] = get_board(user, group)["members"]
    assert member["hizbReadDates"] == [today]


def test_a_mark_before_the_start_date_is_refused(user: ApiUser, group: Json) -> None:
    assert parse_error(mark_day(user, group, "2026-02-28")) == PLAN_CHANGED_ERROR


def test_a_non_member_cannot_mark(user: ApiUser, group: Json) -> None:
    response = mark_day(create_user(user.client), group, "2026-03-01")

    assert parse_error(response) == (404, "group_not_found")


def test_a_mark_in_a_quran_group_is_refused(user: ApiUser) -> None:
    assert parse_error(mark_day(user, create_group(user), "2026-03-01")) == (422, "invalid_request")


def test_a_plan_change_stores_the_missed_days(user: ApiUser, group: Json) -> None:
    parse_success(mark_day(user, group, "2026-03-02"))

    parse_success(change_plan(user, group, "2026-03-04"))

    assert list_marks(user) == [
        ("2026-03-01", 1, 7, "missed"),
        ("2026-03-02", 2, 7, "read"),
        ("2026-03-03", 3, 7, "missed"),
    ]


def test_a_plan_change_starts_with_day_1_unread(user: ApiUser, group: Json) -> None:
    parse_success(mark_day(user, group, "2026-03-01"))

    parse_success(change_plan(user, group, "2026-03-01"))

    [member] = get_board(user, group)["members"]
    assert (member["hizbPlanDays"], list_marks(user)) == (32, [])


def test_a_plan_change_after_two_years_stores_every_day(user: ApiUser, group: Json) -> None:
    parse_success(change_plan(user, group, "2028-03-01"))

    assert len(list_marks(user)) == 731


def test_a_plan_change_after_decades_is_refused(user: ApiUser, group: Json) -> None:
    assert parse_error(change_plan(user, group, "2099-01-01")) == (422, "invalid_request")


def test_a_repeated_plan_change_keeps_later_marks(user: ApiUser, group: Json) -> None:
    parse_success(change_plan(user, group, "2026-03-01"))
    parse_success(mark_day(user, group, "2026-03-01", plan_days=32))

    parse_success(change_plan(user, group, "2026-03-01"))

    assert list_marks(user) == [("2026-03-01", 1, 32, "read")]


def test_a_late_plan_change_from_another_phone_is_refused(user: ApiUser, group: Json) -> None:
    parse_success(change_plan(user, group, "2026-03-04"))

    assert parse_error(change_plan(user, group, "2026-03-02", 15)) == PLAN_CHANGED_ERROR


@pytest.mark.parametrize(
    ("intents", "expected_status"), [([True], "read"), ([True, False], "missed")]
)
def test_a_missed_day_of_the_previous_plan_can_be_read_and_undone(
    user: ApiUser, group: Json, intents: list[bool], expected_status: str
) -> None:
    parse_success(change_plan(user, group, "2026-03-02"))

    for is_read in intents:
        parse_success(mark_day(user, group, "2026-03-01", is_read=is_read))

    assert list_marks(user) == [("2026-03-01", 1, 7, expected_status)]


def test_a_late_mark_does_not_count_for_the_new_plan(user: ApiUser, group: Json) -> None:
    parse_success(change_plan(user, group, "2026-03-02"))

    assert parse_error(mark_day(user, group, "2026-03-02")) == PLAN_CHANGED_ERROR


@pytest.mark.anyio
async def test_a_mark_an_undo_and_a_plan_change_each_refresh_the_board(
    server: ServerProcess, connect_socket: ConnectSocket
) -> None:
    reader = create_user(server.client)
    group = create_hizb_group(reader)
    socket = await connect_socket(create_member(server.client, group, **HIZB_PLAN))
    await socket.subscribe(group)

    parse_success(mark_day(reader, group, "2026-03-01"))
    parse_success(mark_day(reader, group, "2026-03-01", is_read=False))
    parse_success(change_plan(reader, group, "2026-03-02"))

    assert await socket.drain_events("board:refresh") == [{"groupId": group["id"]}] * 3
