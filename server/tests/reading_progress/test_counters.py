import httpx
import pytest
from fastapi.testclient import TestClient

from halka.reading_progress import service
from tests.databases import Database
from tests.factories import ApiUser, Json, create_user, parse_error, parse_success

PASSAGE_ID = "quran:2:255"


@pytest.fixture
def user(client: TestClient) -> ApiUser:
    return create_user(client)


@pytest.fixture
def user_at_limit(user: ApiUser, monkeypatch: pytest.MonkeyPatch) -> ApiUser:
    monkeypatch.setattr(service, "MAX_COUNTERS_PER_USER", 1)
    parse_success(put_counter(user))
    return user


def put_counter(
    user: ApiUser, passage_id: str = PASSAGE_ID, count: int = 3, target: int = 7
) -> httpx.Response:
    return user.put(f"/api/counters/{passage_id}", {"count": count, "target": target})


def list_counters(user: ApiUser) -> list[Json]:
    counters: list[Json] = parse_success(user.get("/api/counters"))
    return counters


@pytest.mark.parametrize("passage_id", [PASSAGE_ID, "cevsen:12:3", "cevsen:12", "hizb:19:sekine"])
def test_stores_a_counter_for_each_kind_of_passage(user: ApiUser, passage_id: str) -> None:
    put_counter(user, passage_id)

    assert list_counters(user) == [{"passageId": passage_id, "count": 3, "target": 7}]


def test_repeated_write_does_not_add_to_the_count(user: ApiUser) -> None:
    put_counter(user, count=3)
    put_counter(user, count=3)

    assert list_counters(user)[0]["count"] == 3


def test_last_write_wins_with_a_lower_count(user: ApiUser) -> None:
    put_counter(user, count=5, target=7)
    put_counter(user, count=0, target=11)

    assert list_counters(user) == [{"passageId": PASSAGE_ID, "count": 0, "target": 11}]


@pytest.mark.parametrize(("count", "target"), [(-1, 7), (8, 7), (0, 0), (0, 10_000)])
def test_refuses_values_out_of_range(user: ApiUser, count: int, target: int) -> None:
    assert parse_error(put_counter(user, count=count, target=target)) == (422, "invalid_request")


def test_refuses_a_malformed_passage_id(user: ApiUser) -> None:
    assert parse_error(put_counter(user, "2:255")) == (422, "invalid_request")


def test_deletes_only_the_given_counter(user: ApiUser) -> None:
    put_counter(user)
    put_counter(user, "cevsen:12:3")

    user.delete(f"/api/counters/{PASSAGE_ID}")

    assert [counter["passageId"] for counter in list_counters(user)] == ["cevsen:12:3"]


def test_deleting_a_missing_counter_succeeds(user: ApiUser) -> None:
    assert user.delete(f"/api/counters/{PASSAGE_ID}").status_code == 204


def test_refuses_a_new_counter_at_the_limit(user_at_limit: ApiUser) -> None:
    assert parse_error(put_counter(user_at_limit, "cevsen:12:3")) == (409, "too_many_counters")


def test_updates_an_existing_counter_at_the_limit(user_at_limit: ApiUser) -> None:
    assert parse_success(put_counter(user_at_limit, count=4))["count"] == 4


def test_counters_are_private(client: TestClient, user: ApiUser) -> None:
    put_counter(user)

    assert list_counters(create_user(client)) == []


def test_deletion_keeps_the_counter_of_another_user(client: TestClient, user: ApiUser) -> None:
    put_counter(user)

    create_user(client).delete(f"/api/counters/{PASSAGE_ID}")

    assert len(list_counters(user)) == 1


def test_deleting_the_user_deletes_counters(user: ApiUser, database: Database) -> None:
    parse_success(put_counter(user))

    user.delete("/api/users/me")

    rows = database.execute("SELECT 1 FROM counters WHERE user_id = %s", [user.id]).fetchall()
    assert rows == []
