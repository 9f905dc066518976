import json
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from halka.exports.service import build_statements
from halka.settings import Settings
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    create_group,
    create_hizb_group,
    create_user,
    get_part,
    join_group,
    parse_error,
    parse_success,
)
from tests.live_sessions.helpers import create_session
from tests.plans.test_solo_plans import create_plan

EXPORT_PATH = "/api/users/me/export"


def get_export(user: ApiUser) -> Json:
    export: Json = parse_success(user.get(EXPORT_PATH))
    return export


def count_records(user: ApiUser) -> dict[str, int]:
    return {key: len(value) for key, value in get_export(user).items() if isinstance(value, list)}


def create_user_with_records(client: TestClient) -> ApiUser:
    user = create_user(client)
    group = create_group(user)
    apply_part_action(user, "claim", get_part(user, group, 7))
    hizb_group = create_hizb_group(user)
    mark = {"planDays": 7, "readAt": "2026-03-01T20:00:00Z"}
    parse_success(user.put(f"/api/groups/{hizb_group['id']}/hizb-marks/2026-03-01", mark))
    create_plan(user)
    position = {"refId": "quran:juz7:p3", "updatedAt": "2026-03-01T20:00:00Z"}
    parse_success(user.put("/api/positions/quran", position))
    parse_success(user.put("/api/counters/cevsen:12:3", {"count": 2, "target": 3}))
    create_session(user)
    return user


def test_the_export_has_each_kind_of_record(client: TestClient) -> None:
    assert count_records(create_user_with_records(client)) == {
        "memberships": 2,
        "parts": 1,
        "hizbProgress": 1,
        "soloPlans": 1,
        "soloPlanSegments": 10,
        "positions": 1,
        "counters": 1,
        "liveSessions": 1,
    }


def test_the_export_has_no_record_of_another_user(client: TestClient) -> None:
    create_user_with_records(client)
    assert set(count_records(create_user(client)).values()) == {0}


def test_every_table_of_personal_records_is_exported(client: TestClient) -> None:
    other_tables = {"users", "groups", "rounds"}
    assert set(build_statements(uuid4())) == set(SQLModel.metadata.tables) - other_tables


def test_records_name_their_group_and_round(client: TestClient) -> None:
    user = create_user(client)
    group = create_group(user)
    apply_part_action(user, "read", get_part(user, group, 7), viaPrint=True)
    export = get_export(user)
    expected_membership = {"groupId": group["id"], "groupName": "Aile hatmi", "isAdmin": True}
    expected_part = {"groupId": group["id"], "roundNumber": 1, "index": 7, "viaPrint": True}
    assert export["memberships"][0].items() >= expected_membership.items()
    assert export["parts"][0].items() >= expected_part.items()


def test_the_export_has_no_credential_and_no_other_member(client: TestClient) -> None:
    admin, user = create_user(client, displayName="Hatice"), create_user(client)
    group = create_group(admin)
    join_group(user, group)
    content = json.dumps(get_export(user))
    for secret in ("pbkdf2", user.recovery_code, group["inviteCode"], admin.id, "Hatice"):
        assert secret not in content


def test_exports_are_rate_limited(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "export_rate_limit", "1/hour")
    user = create_user(client)
    get_export(user)
    assert parse_error(user.get(EXPORT_PATH)) == (429, "rate_limited")
