from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    create_group,
    get_part,
    parse_success,
    start_next_round,
)


def test_list_has_what_home_shows(admin: ApiUser, member: ApiUser, group: Json) -> None:
    for index in (9, 4):
        apply_part_action(member, "claim", get_part(member, group, index))
    apply_part_action(member, "read", get_part(member, group, 5))
    apply_part_action(admin, "claim", get_part(admin, group, 1))
    apply_part_action(admin, "read", get_part(admin, group, 2))
    assert parse_success(member.get("/api/groups")) == [
        group
        | {
            "memberCount": 2,
            "roundNumber": 1,
            "roundStatus": "active",
            "partCount": 30,
            "claimedCount": 3,
            "readCount": 2,
            "myClaimedIndexes": [4, 9],
            "myReadCount": 1,
            "hizbPlanDays": None,
            "hizbStartDate": None,
        }
    ]


def test_list_counts_only_the_current_round(admin: ApiUser, group: Json) -> None:
    complete_round(group, admin)
    start_next_round(admin, group)
    [summary] = parse_success(admin.get("/api/groups"))
    assert (summary["roundNumber"], summary["partCount"], summary["readCount"]) == (2, 30, 0)


def test_list_has_only_joined_groups_newest_first(
    admin: ApiUser, member: ApiUser, group: Json
) -> None:
    create_group(admin)
    own_group = create_group(member)
    assert [summary["id"] for summary in parse_success(member.get("/api/groups"))] == [
        own_group["id"],
        group["id"],
    ]
