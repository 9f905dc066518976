import pytest
from fastapi.testclient import TestClient

from tests.databases import Database
from tests.factories import create_user, parse_error, parse_success
from tests.live_sessions.helpers import FIRST_PAGE, backdate_session, create_session


@pytest.mark.parametrize("page", ["quran:juz7:p3", "cevsen:bab12", "hizb:portion2:p4"])
def test_a_session_starts_in_any_book(client: TestClient, page: str) -> None:
    live_session = create_session(create_user(client), page)
    assert (live_session["book"], live_session["page"]) == (page.split(":")[0], page)


def test_the_link_holds_the_code(client: TestClient) -> None:
    live_session = create_session(create_user(client))
    assert live_session["url"] == f"https://halka.example/j/{live_session['code']}"


@pytest.mark.parametrize("page", ["", "quran:juz7", "cevsen:bab0", "cevsen:bab1\n", "x:bab1"])
def test_a_malformed_page_is_refused(client: TestClient, page: str) -> None:
    response = create_user(client).post("/api/live-sessions", {"page": page})
    assert parse_error(response) == (422, "invalid_request")


def test_the_code_resolves_to_a_live_session(client: TestClient) -> None:
    code = create_session(create_user(client))["code"]
    assert parse_success(create_user(client).get(f"/api/codes/{code}"))["type"] == "liveSession"


def test_a_new_session_ends_the_hosts_previous_one(client: TestClient) -> None:
    user = create_user(client)
    previous_code = create_session(user)["code"]
    create_session(user)
    assert parse_error(user.get(f"/api/codes/{previous_code}")) == (404, "code_not_found")


@pytest.mark.parametrize(("age", "expected_status"), [("2 hours 59 min", 200), ("3 hours", 404)])
def test_the_code_expires_after_three_hours(
    client: TestClient, database: Database, age: str, expected_status: int
) -> None:
    user = create_user(client)
    code = create_session(user)["code"]
    backdate_session(database, code, age)
    assert user.get(f"/api/codes/{code}").status_code == expected_status


def test_creating_sessions_is_rate_limited(client: TestClient) -> None:
    user = create_user(client)
    responses = [user.post("/api/live-sessions", {"page": FIRST_PAGE}) for _ in range(21)]
    assert parse_error(responses[-1]) == (429, "rate_limited")


def test_deleting_the_host_deletes_the_session(client: TestClient, database: Database) -> None:
    user = create_user(client)
    code = create_session(user)["code"]
    parse_success(user.delete("/api/users/me"))
    assert not database.execute("SELECT FROM live_sessions WHERE code = %s", (code,)).rowcount


def test_only_the_specified_fields_are_stored(database: Database) -> None:
    columns = database.execute("SELECT * FROM live_sessions LIMIT 0").description or []
    expected = {"code", "host_id", "book", "page", "audio_on", "started_at", "ended_at"}
    assert {column.name for column in columns} == expected
