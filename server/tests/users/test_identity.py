import secrets
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient

from halka.settings import Settings
from tests.databases import (
    Database,
)
from tests.factories import (
    ApiUser,
    build_registration,
    create_user,
    parse_error,
    parse_success,
)
from tests.servers import StartServer


def test_registration_returns_a_working_token(client: TestClient) -> None:
    user = create_user(client, displayName="Fatma", language="nl")
    profile = parse_success(user.get("/api/users/me"))
    assert (profile["id"], profile["displayName"], profile["language"]) == (user.id, "Fatma", "nl")


def test_repeated_registration_returns_the_stored_user(client: TestClient) -> None:
    registration = build_registration()
    first = parse_success(client.post("/api/users", json=registration))
    second = parse_success(client.post("/api/users", json=registration | {"displayName": "Other"}))
    assert second["user"] == first["user"]


def test_known_user_id_yields_no_token(client: TestClient, admin: ApiUser) -> None:
    response = client.post("/api/users", json=build_registration(id=admin.id))
    assert parse_error(response) == (409, "identity_conflict")


def test_recovery_code_cannot_be_registered_twice(client: TestClient, admin: ApiUser) -> None:
    response = client.post("/api/users", json=build_registration(recoveryCode=admin.recovery_code))
    assert parse_error(response) == (409, "identity_conflict")


def test_display_name_is_optional(client: TestClient) -> None:
    user = create_user(client, displayName=None)
    assert parse_success(user.get("/api/users/me"))["displayName"] == ""


@pytest.mark.parametrize("name", ["Şükrü Öğüt", "\u0627\u0628\u062a", "🌙" * 30])
def test_display_name_accepts_any_script(client: TestClient, name: str) -> None:
    user = create_user(client, displayName=name)
    assert parse_success(user.get("/api/users/me"))["displayName"] == name


def test_display_name_over_30_characters_is_refused(admin: ApiUser) -> None:
    response = admin.patch("/api/users/me", {"displayName": "a" * 31})
    assert parse_error(response) == (422, "invalid_request")


def test_update_keeps_absent_fields(admin: ApiUser) -> None:
    parse_success(admin.patch("/api/users/me", {"language": "en"}))
    profile = parse_success(admin.get("/api/users/me"))
    assert (profile["displayName"], profile["language"]) == ("Ayşe", "en")


def test_empty_display_name_clears_the_name(admin: ApiUser) -> None:
    assert parse_success(admin.patch("/api/users/me", {"displayName": " "}))["displayName"] == ""


def test_only_a_hash_of_the_recovery_code_is_stored(admin: ApiUser, database: Database) -> None:
    [(row,)] = database.execute("SELECT users::text FROM users WHERE id = %s", [admin.id])
    assert "$pbkdf2-sha256$" in row
    assert admin.recovery_code not in row


def test_typed_recovery_code_restores_the_identity(client: TestClient, admin: ApiUser) -> None:
    typed_code = " ".join(admin.recovery_code.lower().replace("0", "o").replace("1", "ı"))
    restored = parse_success(client.post("/api/tokens", json={"recoveryCode": typed_code}))
    assert restored["user"]["id"] == admin.id


def test_unknown_recovery_code_has_a_typed_error(client: TestClient) -> None:
    response = client.post("/api/tokens", json={"recoveryCode": "0" * 20})
    assert parse_error(response) == (404, "recovery_code_not_found")


def test_token_expires(admin: ApiUser, settings: Settings) -> None:
    with time_machine.travel(
        datetime.now(UTC) + timedelta(seconds=settings.token_lifetime_seconds + 1)
    ):
        assert parse_error(admin.get("/api/users/me")) == (401, "token_expired")


def test_unsigned_token_is_refused(admin: ApiUser) -> None:
    admin.token = admin.token.rpartition(".")[0] + "."
    assert parse_error(admin.get("/api/users/me")) == (401, "invalid_token")


def test_change_of_jwt_secret_ends_tokens_but_not_recovery_codes(
    admin: ApiUser, start_server: StartServer
) -> None:
    admin.client = start_server(JWT_SECRET=secrets.token_hex(32)).client
    assert parse_error(admin.get("/api/users/me")) == (401, "invalid_token")
    assert admin.post("/api/tokens", {"recoveryCode": admin.recovery_code}).status_code == 200
