from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from halka.codes.format import JOIN_CODE_LENGTH, generate_code
from tests.databases import (
    Database,
)
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    create_group,
    create_user,
    get_part,
    parse_error,
    parse_success,
)


def insert_live_session(database: Database, host: ApiUser, age: timedelta = timedelta()) -> str:
    code = generate_code(JOIN_CODE_LENGTH)
    database.execute(
        "INSERT INTO live_sessions (code, host_id, book, page, audio_on, started_at)"
        " VALUES (%s, %s, 'cevsen', 'cevsen:bab1', false, now() - %s)",
        [code, host.id, age],
    )
    return code


def test_group_preview_has_counts_and_no_names(
    client: TestClient, admin: ApiUser, group: Json
) -> None:
    apply_part_action(admin, "claim", get_part(admin, group, 1))
    preview = parse_success(create_user(client).get(f"/api/codes/{group['inviteCode'].lower()}"))
    assert preview["type"] == "group"
    assert preview["group"] == {
        "id": group["id"],
        "name": "Aile hatmi",
        "book": "quran",
        "mode": "open",
        "isPublic": False,
        "memberCount": 1,
        "roundNumber": 1,
        "partCount": 30,
        "openPartCount": 29,
        "readCount": 0,
        "isMember": False,
    }


def test_group_preview_tells_a_member_that_they_have_joined(member: ApiUser, group: Json) -> None:
    assert parse_success(member.get(f"/api/codes/{group['inviteCode']}"))["group"]["isMember"]


def test_live_session_code_has_a_preview(admin: ApiUser, database: Database) -> None:
    code = insert_live_session(database, admin)
    preview = parse_success(admin.get(f"/api/codes/{code}"))
    assert (preview["type"], preview["liveSession"]["book"]) == ("liveSession", "cevsen")


def test_expired_live_session_code_is_not_found(admin: ApiUser, database: Database) -> None:
    code = insert_live_session(database, admin, age=timedelta(hours=3))
    assert parse_error(admin.get(f"/api/codes/{code}")) == (404, "code_not_found")


@pytest.mark.parametrize("code", ["000000", "short", "%00"])
def test_unknown_code_is_not_found(admin: ApiUser, code: str) -> None:
    assert parse_error(admin.get(f"/api/codes/{code}")) == (404, "code_not_found")


def test_allocator_skips_codes_of_groups_and_live_sessions(
    admin: ApiUser, group: Json, database: Database, monkeypatch: pytest.MonkeyPatch
) -> None:
    unused_code = generate_code(JOIN_CODE_LENGTH)
    candidates = iter([group["inviteCode"], insert_live_session(database, admin), unused_code])
    monkeypatch.setattr("halka.codes.allocation.generate_code", lambda _: next(candidates))
    assert create_group(admin)["inviteCode"] == unused_code


def test_public_group_has_a_preview_by_id(client: TestClient, admin: ApiUser) -> None:
    group = create_group(admin, isPublic=True)
    response = create_user(client).get(f"/api/groups/{group['id']}/preview")
    assert parse_success(response)["name"] == group["name"]
    assert group["inviteCode"] not in response.text


def test_private_group_has_no_preview_by_id(client: TestClient, group: Json) -> None:
    response = create_user(client).get(f"/api/groups/{group['id']}/preview")
    assert parse_error(response) == (404, "group_not_found")
