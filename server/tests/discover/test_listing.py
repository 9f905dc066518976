import pytest
from fastapi.testclient import TestClient

from halka.discover import service
from tests.databases import Database
from tests.discover.helpers import claim_open_parts, create_public_group, get_page, list_names
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    create_hizb_group,
    create_member,
    create_user,
    get_part,
    parse_success,
    remove_member,
    start_next_round,
)


def create_group_before_full_one(user: ApiUser, **fields: object) -> Json:
    """The returned group "Older" is listed first exactly when it has an open part."""
    group = create_public_group(user, "Older", **fields)
    claim_open_parts(user, create_public_group(user, "Newer"))
    return group


def is_listed_first(user: ApiUser) -> bool:
    return list_names(user)[0] == "Older"


def list_all_pages(user: ApiUser) -> list[list[str]]:
    pages = [get_page(user)]
    while pages[-1]["nextCursor"] is not None:
        pages.append(get_page(user, cursor=pages[-1]["nextCursor"]))
    return [[group["name"] for group in page["items"]] for page in pages]


def test_an_item_has_counts_and_nothing_private(client: TestClient, user: ApiUser) -> None:
    group = create_public_group(user, "Aile hatmi")
    apply_part_action(create_member(client, group), "claim", get_part(user, group, 1))
    assert get_page(create_user(client))["items"] == [
        {
            "id": group["id"],
            "name": "Aile hatmi",
            "book": "quran",
            "memberCount": 2,
            "openPartCount": 29,
            "isMember": False,
        }
    ]


def test_a_joined_group_is_flagged(user: ApiUser) -> None:
    create_public_group(user, "Aile hatmi")
    assert get_page(user)["items"][0]["isMember"]


def test_discover_needs_a_token(client: TestClient) -> None:
    assert client.get("/api/discover").status_code == 401


def test_groups_with_open_parts_come_first_and_then_the_newest(user: ApiUser) -> None:
    create_public_group(user, "Open 1")
    claim_open_parts(user, create_public_group(user, "Full"))
    create_public_group(user, "Open 2")
    create_hizb_group(user, name="Hizb", isPublic=True)
    assert list_names(user) == ["Open 2", "Open 1", "Hizb", "Full"]


def test_releasing_a_part_moves_a_full_group_up(user: ApiUser) -> None:
    group = create_group_before_full_one(user)
    claim_open_parts(user, group)
    assert not is_listed_first(user)
    apply_part_action(user, "release", get_part(user, group, 1))
    assert is_listed_first(user)


def test_removing_a_member_with_parts_moves_a_full_group_up(
    client: TestClient, user: ApiUser
) -> None:
    group = create_group_before_full_one(user)
    member = create_member(client, group)
    claim_open_parts(member, group)
    parse_success(remove_member(user, group, member))
    assert is_listed_first(user)


def test_assigning_the_last_share_moves_a_group_down(client: TestClient, user: ApiUser) -> None:
    group = create_group_before_full_one(user, book="cevsen", mode="equal", expectedMembers=2)
    assert is_listed_first(user)
    create_member(client, group)
    assert not is_listed_first(user)


def test_a_new_round_moves_a_completed_group_up(user: ApiUser) -> None:
    group = create_group_before_full_one(user)
    complete_round(group, user)
    assert not is_listed_first(user)
    start_next_round(user, group)
    assert is_listed_first(user)


def test_pages_continue_from_open_groups_into_full_ones(
    user: ApiUser, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    for name in ("Open 1", "Open 2", "Open 3"):
        create_public_group(user, name)
    for name in ("Hizb 1", "Hizb 2", "Hizb 3"):
        create_hizb_group(user, name=name, isPublic=True)
    assert list_all_pages(user) == [
        ["Open 3", "Open 2"],
        ["Open 1", "Hizb 3"],
        ["Hizb 2", "Hizb 1"],
    ]


def test_groups_created_at_the_same_instant_are_each_listed_once(
    user: ApiUser, database: Database, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "PAGE_SIZE", 1)
    names = ["Group 1", "Group 2", "Group 3"]
    for name in names:
        create_public_group(user, name)
    database.execute("UPDATE groups SET created_at = now() WHERE is_public")
    assert sorted(name for [name] in list_all_pages(user)) == names


def test_a_group_created_between_pages_repeats_no_row(
    user: ApiUser, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "PAGE_SIZE", 1)
    create_public_group(user, "First")
    create_public_group(user, "Second")
    cursor = get_page(user)["nextCursor"]
    create_public_group(user, "Third")
    assert list_names(user, cursor=cursor) == ["First"]
