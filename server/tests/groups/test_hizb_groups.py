from datetime import UTC, date, datetime, timedelta

from fastapi.testclient import TestClient

from tests.databases import (
    Database,
)
from tests.factories import (
    HIZB_PLAN,
    ApiUser,
    Json,
    build_group,
    create_group,
    create_hizb_group,
    create_member,
    create_user,
    get_board,
    parse_error,
    parse_success,
)


def insert_progress(
    database: Database, group: Json, user: ApiUser, day: date, status: str = "read"
) -> None:
    read_at = datetime.now(UTC) if status == "read" else None
    database.execute(
        "INSERT INTO hizb_progress (group_id, user_id, date, plan_days, day_index, status, read_at)"
        " VALUES (%s, %s, %s, 7, 1, %s, %s)",
        [group["id"], user.id, day, status, read_at],
    )


def get_past_date(days: int) -> date:
    return datetime.now(UTC).date() - timedelta(days=days)


def test_group_has_one_round_with_no_parts(admin: ApiUser) -> None:
    board = get_board(admin, create_hizb_group(admin))
    assert (board["round"]["number"], board["parts"]) == (1, [])


def test_group_never_starts_another_round(admin: ApiUser) -> None:
    group = create_hizb_group(admin)
    response = admin.post(
        f"/api/groups/{group['id']}/rounds", {"currentRoundId": group["currentRoundId"]}
    )
    assert parse_error(response) == (409, "round_not_complete")


def test_each_member_has_their_own_plan(client: TestClient, admin: ApiUser) -> None:
    group = create_hizb_group(admin)
    create_member(client, group, hizbPlanDays=32, hizbStartDate="2026-04-02")
    members = get_board(admin, group)["members"]
    assert [(member["hizbPlanDays"], member["hizbStartDate"]) for member in members] == [
        (7, "2026-03-01"),
        (32, "2026-04-02"),
    ]


def test_creation_without_a_plan_creates_nothing(admin: ApiUser, database: Database) -> None:
    response = admin.post("/api/groups", build_group(book="hizb", mode="perMember"))
    assert parse_error(response) == (422, "hizb_plan_required")
    assert database.execute("SELECT 1 FROM groups WHERE admin_id = %s", [admin.id]).fetchall() == []


def test_joining_needs_a_plan(client: TestClient, admin: ApiUser) -> None:
    body = {"inviteCode": create_hizb_group(admin)["inviteCode"]}
    assert parse_error(create_user(client).post("/api/memberships", body)) == (
        422,
        "hizb_plan_required",
    )


def test_plan_is_ignored_for_another_book(admin: ApiUser) -> None:
    assert get_board(admin, create_group(admin, **HIZB_PLAN))["members"][0]["hizbPlanDays"] is None


def test_group_list_has_the_own_plan(admin: ApiUser) -> None:
    create_hizb_group(admin, hizbPlanDays=15)
    [summary] = parse_success(admin.get("/api/groups"))
    assert (summary["hizbPlanDays"], summary["hizbStartDate"]) == (15, "2026-03-01")


def test_board_lists_only_recent_read_dates(admin: ApiUser, database: Database) -> None:
    group = create_hizb_group(admin, hizbStartDate=str(get_past_date(100)))
    for days in (60, 1, 30):
        insert_progress(database, group, admin, get_past_date(days))
    insert_progress(database, group, admin, get_past_date(2), "missed")
    assert get_board(admin, group)["members"][0]["hizbReadDates"] == [
        str(get_past_date(30)),
        str(get_past_date(1)),
    ]


def test_board_omits_dates_of_an_earlier_plan(admin: ApiUser, database: Database) -> None:
    group = create_hizb_group(admin, hizbStartDate=str(get_past_date(0)))
    insert_progress(database, group, admin, get_past_date(1))
    assert get_board(admin, group)["members"][0]["hizbReadDates"] == []
