from fastapi.testclient import TestClient
from sqlalchemy import event

from halka.database import get_engine
from tests.factories import ApiUser, Json, create_group, create_member, create_user, parse_success


def count_queries(user: ApiUser, method: str, path: str) -> int:
    statements = []

    def record_statement(*arguments: object) -> None:
        statements.append(arguments)

    event.listen(get_engine().sync_engine, "before_cursor_execute", record_statement)
    try:
        parse_success(user.request(method, path))
    finally:
        event.remove(get_engine().sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_group_list_takes_two_queries_for_any_number_of_groups(admin: ApiUser) -> None:
    for _ in range(5):
        create_group(admin)
    assert count_queries(admin, "GET", "/api/groups") == 2


def test_board_takes_one_query(member: ApiUser, group: Json) -> None:
    assert count_queries(member, "GET", f"/api/groups/{group['id']}/board") == 1


def test_deletion_takes_the_same_queries_for_any_number_of_groups(
    client: TestClient, admin: ApiUser, group: Json
) -> None:
    busy_user = create_user(client)
    for _ in range(5):
        create_member(client, create_group(busy_user))
    path = "/api/users/me"
    assert count_queries(busy_user, "DELETE", path) == count_queries(admin, "DELETE", path)
