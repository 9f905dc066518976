from halka.models import TableModel
from tests.databases import (
    Database,
)
from tests.factories import (
    HIZB_PLAN,
    ApiUser,
    Json,
    apply_part_action,
    create_hizb_group,
    get_board,
    get_part,
    join_group,
    parse_error,
    parse_success,
    remove_member,
)


def delete_user(user: ApiUser) -> None:
    parse_success(user.delete("/api/users/me"))


def list_tables_containing(database: Database, text: str) -> set[str]:
    tables = database.execute(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    ).fetchall()
    query = 'SELECT 1 FROM "{}" AS entry WHERE strpos(entry::text, %s) > 0'
    return {
        table for (table,) in tables if database.execute(query.format(table), [text]).fetchone()
    }


def insert_personal_records(database: Database, user: ApiUser, hizb_group: Json) -> None:
    for statement in (
        "INSERT INTO solo_plans (id, user_id, book, days, start_date)"
        " VALUES (gen_random_uuid(), %(user_id)s, 'quran', 30, '2026-03-01')",
        "INSERT INTO hizb_progress (group_id, user_id, date, plan_days, day_index, status)"
        " VALUES (%(group_id)s, %(user_id)s, '2026-03-01', 7, 1, 'missed')",
        "INSERT INTO positions (user_id, book, ref_id, updated_at)"
        " VALUES (%(user_id)s, 'quran', 'quran:juz7:p3', now())",
        "INSERT INTO counters (user_id, passage_id, count, target)"
        " VALUES (%(user_id)s, 'cevsen:1:1', 1, 3)",
    ):
        database.execute(statement, {"user_id": user.id, "group_id": hizb_group["id"]})
    parse_success(user.post("/api/live-sessions", {"page": "cevsen:bab1"}))


def test_token_stops_working_at_once(member: ApiUser, group: Json) -> None:
    delete_user(member)
    assert parse_error(member.get("/api/groups")) == (401, "invalid_token")
    assert parse_error(member.get(f"/api/groups/{group['id']}/board")) == (401, "invalid_token")


def test_recovery_code_stops_working(admin: ApiUser) -> None:
    delete_user(admin)
    response = admin.post("/api/tokens", {"recoveryCode": admin.recovery_code})
    assert parse_error(response) == (404, "recovery_code_not_found")


def test_claimed_parts_reopen(admin: ApiUser, member: ApiUser, group: Json) -> None:
    apply_part_action(member, "claim", get_part(member, group, 1))
    delete_user(member)
    assert get_part(admin, group, 1)["state"] == "open"


def test_read_parts_stay_read_with_no_owner(admin: ApiUser, member: ApiUser, group: Json) -> None:
    read_part = apply_part_action(member, "read", get_part(member, group, 1))
    delete_user(member)
    part = get_part(admin, group, 1)
    assert (part["state"], part["claimedBy"]) == ("read", None)
    assert part["version"] > read_part["version"]


def test_admin_rights_pass_on(admin: ApiUser, member: ApiUser, group: Json) -> None:
    delete_user(admin)
    assert get_board(member, group)["group"]["adminId"] == member.id


def test_group_with_no_other_member_is_deleted(
    admin: ApiUser, group: Json, database: Database
) -> None:
    apply_part_action(admin, "claim", get_part(admin, group, 1))
    delete_user(admin)
    assert list_tables_containing(database, group["id"]) == set()


def test_no_table_holds_the_user_id(
    admin: ApiUser, member: ApiUser, group: Json, database: Database
) -> None:
    apply_part_action(member, "read", get_part(member, group, 1))
    remove_member(member, group, member)
    hizb_group = create_hizb_group(member)
    join_group(admin, hizb_group, **HIZB_PLAN)
    insert_personal_records(database, member, hizb_group)
    tables = set(TableModel.metadata.tables) - {"rounds", "solo_plan_segments"}
    assert list_tables_containing(database, member.id) == tables

    delete_user(member)

    assert list_tables_containing(database, member.id) == set()
