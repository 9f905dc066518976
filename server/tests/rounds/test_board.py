"""The board's JSON is written in SQL, so no response model checks it at run time."""

from halka.rounds.schemas import Board
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    create_group,
    create_hizb_group,
    get_board,
    get_part,
)


def assert_matches_schema(board: Json) -> None:
    assert Board.model_validate(board).model_dump(mode="json") == board


def test_active_board_matches_the_schema(admin: ApiUser, member: ApiUser, group: Json) -> None:
    apply_part_action(admin, "claim", get_part(admin, group, 1))
    apply_part_action(member, "read", get_part(admin, group, 2), readAt="2025-03-01T20:00:00Z")
    apply_part_action(member, "read", get_part(admin, group, 3), readAt="2025-03-01T20:00:00.12Z")
    assert_matches_schema(get_board(admin, group))


def test_complete_board_matches_the_schema(admin: ApiUser, group: Json) -> None:
    complete_round(group, admin)
    assert_matches_schema(get_board(admin, group))


def test_hizb_board_matches_the_schema(admin: ApiUser) -> None:
    assert_matches_schema(get_board(admin, create_hizb_group(admin)))


def test_names_are_escaped(admin: ApiUser) -> None:
    name = 'Ş "\\ </script> 🌙'
    assert get_board(admin, create_group(admin, name=name))["group"]["name"] == name
