from datetime import UTC, datetime

import pytest

from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    get_part,
    parse_error,
    remove_member,
    send_part_action,
    start_next_round,
)


@pytest.fixture
def part(member: ApiUser, group: Json) -> Json:
    """A part that `member` has claimed."""
    return apply_part_action(member, "claim", get_part(member, group, 5))


def test_mark_stores_via_print_and_the_phones_time(
    member: ApiUser, group: Json, part: Json
) -> None:
    apply_part_action(member, "read", part, viaPrint=True, readAt="2025-03-01T20:00:00+03:00")
    assert get_part(member, group, 5) == part | {
        "state": "read",
        "viaPrint": True,
        "readAt": "2025-03-01T17:00:00Z",
        "version": 3,
    }


def test_future_read_time_is_clamped(member: ApiUser, part: Json) -> None:
    read_part = apply_part_action(member, "read", part, readAt="9999-12-31T23:59:59-12:00")
    assert datetime.fromisoformat(read_part["readAt"]) <= datetime.now(UTC)


def test_read_time_needs_an_offset(member: ApiUser, part: Json) -> None:
    response = send_part_action(member, "read", part, readAt="2025-03-01T20:00:00")
    assert parse_error(response) == (422, "invalid_request")


def test_repeated_mark_succeeds_without_a_change(member: ApiUser, part: Json) -> None:
    read_part = apply_part_action(member, "read", part)
    assert apply_part_action(member, "read", part, viaPrint=True) == read_part


def test_repeated_mark_succeeds_after_the_next_round_started(
    admin: ApiUser, member: ApiUser, group: Json, part: Json
) -> None:
    complete_round(group, admin, member)
    start_next_round(admin, group)
    assert apply_part_action(member, "read", part)["state"] == "read"


def test_undo_returns_the_part_to_its_reader(member: ApiUser, part: Json) -> None:
    read_part = apply_part_action(member, "read", part, viaPrint=True)
    assert apply_part_action(member, "undo", read_part) == part | {"version": 4}


def test_repeated_undo_succeeds_without_a_change(member: ApiUser, part: Json) -> None:
    read_part = apply_part_action(member, "read", part)
    claimed_part = apply_part_action(member, "undo", read_part)
    assert apply_part_action(member, "undo", read_part) == claimed_part


def test_admin_cannot_undo_another_members_mark(
    admin: ApiUser, member: ApiUser, part: Json
) -> None:
    read_part = apply_part_action(member, "read", part)
    assert parse_error(send_part_action(admin, "undo", read_part)) == (409, "part_taken")


def test_undo_ends_when_the_next_round_starts(
    admin: ApiUser, member: ApiUser, group: Json, part: Json
) -> None:
    read_part = apply_part_action(member, "read", part)
    complete_round(group, admin, member)
    start_next_round(admin, group)
    assert parse_error(send_part_action(member, "undo", read_part)) == (409, "round_closed")


def test_stale_mark_keeps_an_undo_from_another_phone(member: ApiUser, part: Json) -> None:
    apply_part_action(member, "undo", apply_part_action(member, "read", part))
    assert parse_error(send_part_action(member, "read", part)) == (409, "part_changed")


def test_stale_undo_keeps_a_mark_from_another_phone(member: ApiUser, part: Json) -> None:
    read_part = apply_part_action(member, "read", part)
    apply_part_action(member, "read", apply_part_action(member, "undo", read_part))
    assert parse_error(send_part_action(member, "undo", read_part)) == (409, "part_changed")


def test_late_mark_on_a_reopened_part_is_accepted(
    admin: ApiUser, member: ApiUser, part: Json
) -> None:
    apply_part_action(admin, "release", part)
    read_part = apply_part_action(member, "read", part)
    assert (read_part["state"], read_part["claimedBy"]) == ("read", member.id)


@pytest.mark.parametrize("action", ["claim", "read"])
def test_late_mark_on_another_members_part_is_refused(
    admin: ApiUser, member: ApiUser, part: Json, action: str
) -> None:
    apply_part_action(admin, action, apply_part_action(admin, "release", part))
    assert parse_error(send_part_action(member, "read", part)) == (409, "part_taken")


def test_late_mark_in_a_past_round_is_refused(
    admin: ApiUser, member: ApiUser, group: Json, part: Json
) -> None:
    apply_part_action(admin, "release", part)
    complete_round(group, admin)
    start_next_round(admin, group)
    assert parse_error(send_part_action(member, "read", part)) == (409, "round_closed")


def test_late_mark_after_removal_is_refused(
    admin: ApiUser, member: ApiUser, group: Json, part: Json
) -> None:
    remove_member(admin, group, member)
    assert parse_error(send_part_action(member, "read", part)) == (404, "part_not_found")
