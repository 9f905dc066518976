from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient

from halka.rate_limits import get_address_key
from halka.settings import Settings
from tests.factories import (
    ApiUser,
    Json,
    build_registration,
    create_user,
    get_board,
    join_group,
    parse_error,
)
from tests.servers import ServerProcess, StartServer

USER_GUESS_LIMIT = 20


def exhaust_guesses(user: ApiUser) -> None:
    for _ in range(USER_GUESS_LIMIT):
        assert user.get("/api/codes/000000").status_code == 404


def guess_recovery_code(server: ServerProcess, forwarded_for: str) -> int:
    headers = {"X-Forwarded-For": forwarded_for}
    return server.client.post(
        "/api/tokens", json={"recoveryCode": "0" * 20}, headers=headers
    ).status_code


def test_failed_guesses_are_limited_with_a_retry_time(admin: ApiUser) -> None:
    exhaust_guesses(admin)
    response = admin.get("/api/codes/000000")
    assert parse_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 600


def test_correct_code_is_refused_over_the_limit(client: TestClient, group: Json) -> None:
    user = create_user(client)
    exhaust_guesses(user)
    response = user.post("/api/memberships", {"inviteCode": group["inviteCode"]})
    assert parse_error(response) == (429, "rate_limited")


def test_correct_codes_are_not_counted(admin: ApiUser, group: Json) -> None:
    for _ in range(USER_GUESS_LIMIT + 1):
        assert admin.get(f"/api/codes/{group['inviteCode']}").status_code == 200


def test_limit_ends_with_its_window(admin: ApiUser) -> None:
    exhaust_guesses(admin)
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=11)):
        assert admin.get("/api/codes/000000").status_code == 404


def test_one_user_cannot_exhaust_a_shared_address(
    admin: ApiUser, member: ApiUser, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "address_guess_rate_limit", f"{USER_GUESS_LIMIT + 1}/hour")
    for _ in range(USER_GUESS_LIMIT + 5):
        admin.get("/api/codes/000000")
    assert member.get("/api/codes/000000").status_code == 404


def test_new_users_do_not_reset_the_address_limit(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "address_guess_rate_limit", "2/hour")
    statuses = [create_user(client).get("/api/codes/000000").status_code for _ in range(3)]
    assert statuses == [404, 404, 429]


def test_registrations_are_limited(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "registration_rate_limit", "1/hour")
    create_user(client)
    assert parse_error(client.post("/api/users", json=build_registration())) == (
        429,
        "rate_limited",
    )


def test_200_people_behind_one_address_join_after_a_typo_each(
    client: TestClient, admin: ApiUser, group: Json
) -> None:
    for _ in range(200):
        user = create_user(client)
        assert user.get("/api/codes/000000").status_code == 404
        join_group(user, group)
    assert len(get_board(admin, group)["members"]) == 201


def test_forwarded_header_from_an_untrusted_peer_is_ignored(start_server: StartServer) -> None:
    server = start_server(ADDRESS_GUESS_RATE_LIMIT="1/hour", FORWARDED_ALLOW_IPS="192.0.2.1")
    assert guess_recovery_code(server, "203.0.113.1") == 404
    assert guess_recovery_code(server, "203.0.113.2") == 429


def test_only_the_address_that_the_proxy_appended_is_counted(start_server: StartServer) -> None:
    server = start_server(ADDRESS_GUESS_RATE_LIMIT="1/hour", FORWARDED_ALLOW_IPS="127.0.0.1")
    assert guess_recovery_code(server, "198.51.100.1, 203.0.113.1") == 404
    assert guess_recovery_code(server, "198.51.100.2, 203.0.113.1") == 429
    assert guess_recovery_code(server, "198.51.100.2, 203.0.113.2") == 404


def test_ipv6_addresses_of_one_subscriber_share_a_key() -> None:
    assert get_address_key("2001:db8::1") == get_address_key("2001:db8::ffff:2")


def test_ipv4_mapped_address_keeps_its_own_key() -> None:
    assert get_address_key("::ffff:203.0.113.1") == "203.0.113.1"
