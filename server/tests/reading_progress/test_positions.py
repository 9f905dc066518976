from datetime import UTC, datetime

import httpx
import pytest
from fastapi.testclient import TestClient

from tests.databases import Database
from tests.factories import ApiUser, create_user, parse_error, parse_success

EARLIER_TIME = "2025-03-01T10:00:00Z"
LATER_TIME = "2025-03-01T11:00:00Z"
FUTURE_TIME = "2099-01-01T00:00:00Z"


@pytest.fixture
def user(client: TestClient) -> ApiUser:
    return create_user(client)


def put_position(user: ApiUser, ref_id: str, updated_at: str = EARLIER_TIME) -> httpx.Response:
    book = ref_id.split(":")[0]
    return user.put(f"/api/positions/{book}", {"refId": ref_id, "updatedAt": updated_at})


def list_ref_ids(user: ApiUser) -> list[str]:
    return [position["refId"] for position in parse_success(user.get("/api/positions"))]


@pytest.mark.parametrize("ref_id", ["quran:juz7:p3", "cevsen:bab101", "hizb:portion2:p4"])
def test_stores_a_page_of_each_book(user: ApiUser, ref_id: str) -> None:
    put_position(user, ref_id)

    assert parse_success(user.get("/api/positions")) == [
        {"book": ref_id.split(":")[0], "refId": ref_id, "updatedAt": EARLIER_TIME}
    ]


def test_lists_one_position_per_book_newest_first(user: ApiUser) -> None:
    put_position(user, "cevsen:bab12", EARLIER_TIME)
    put_position(user, "quran:juz7:p3", LATER_TIME)

    assert list_ref_ids(user) == ["quran:juz7:p3", "cevsen:bab12"]


def test_newer_write_replaces_the_position(user: ApiUser) -> None:
    put_position(user, "quran:juz7:p3", EARLIER_TIME)
    put_position(user, "quran:juz7:p4", LATER_TIME)

    assert list_ref_ids(user) == ["quran:juz7:p4"]


def test_older_write_returns_the_stored_position(user: ApiUser) -> None:
    put_position(user, "quran:juz7:p4", LATER_TIME)

    position = parse_success(put_position(user, "quran:juz7:p3", EARLIER_TIME))

    assert position["refId"] == "quran:juz7:p4"


def test_compares_timestamps_across_offsets(user: ApiUser) -> None:
    put_position(user, "quran:juz7:p4", LATER_TIME)
    put_position(user, "quran:juz7:p3", "2025-03-01T13:00:00+03:00")

    assert list_ref_ids(user) == ["quran:juz7:p4"]


def test_future_timestamp_does_not_freeze_the_position(user: ApiUser) -> None:
    put_position(user, "quran:juz7:p3", FUTURE_TIME)
    put_position(user, "quran:juz7:p4", datetime.now(UTC).isoformat())

    assert list_ref_ids(user) == ["quran:juz7:p4"]


@pytest.mark.parametrize(
    "ref_id", ["cevsen:bab12", "quran:juz7", "quran:juz0:p1", "quran:juz7:p3\n", ""]
)
def test_refuses_a_ref_id_that_is_not_a_page_of_the_book(user: ApiUser, ref_id: str) -> None:
    response = user.put("/api/positions/quran", {"refId": ref_id, "updatedAt": EARLIER_TIME})

    assert parse_error(response) == (422, "invalid_request")


def test_refuses_a_timestamp_without_an_offset(user: ApiUser) -> None:
    response = put_position(user, "quran:juz7:p3", "2025-03-01T10:00:00")

    assert parse_error(response) == (422, "invalid_request")


def test_positions_are_private(client: TestClient, user: ApiUser) -> None:
    put_position(user, "quran:juz7:p3")

    assert list_ref_ids(create_user(client)) == []


def test_deleting_the_user_deletes_positions(user: ApiUser, database: Database) -> None:
    parse_success(put_position(user, "quran:juz7:p3"))

    user.delete("/api/users/me")

    rows = database.execute("SELECT 1 FROM positions WHERE user_id = %s", [user.id]).fetchall()
    assert rows == []
