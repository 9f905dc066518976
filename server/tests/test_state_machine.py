"""Random sequences of requests keep a group's invariants."""

import httpx
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.factories import (
    ApiUser,
    Json,
    complete_round,
    create_group,
    create_user,
    get_board,
    join_group,
    parse_success,
    remove_member,
    send_part_action,
)

GROUP_FIELDS = [
    {"book": "quran", "mode": "open"},
    {"book": "cevsen", "mode": "turn"},
    {"book": "cevsen", "mode": "equal", "expectedMembers": 3},
]
USER_COUNT = 4

user_indexes = st.integers(0, USER_COUNT - 1)
requires_group = precondition(lambda machine: machine.member_ids)


class GroupMachine(RuleBasedStateMachine):
    """`member_ids` and `admin_id` are the model; `board` is the server's state before a step."""

    def __init__(self, client: httpx.Client) -> None:
        super().__init__()
        self.client = client
        self.users = [create_user(client) for _ in range(USER_COUNT)]
        self.member_ids: list[str] = []
        self.deleted_ids: set[str] = set()

    @initialize(fields=st.sampled_from(GROUP_FIELDS), joiner_count=user_indexes)
    def create_first_group(self, fields: Json, joiner_count: int) -> None:
        self.group = create_group(self.users[0], isPublic=True, **fields)
        for user in self.users[1 : joiner_count + 1]:
            join_group(user, self.group)
        self.member_ids = [user.id for user in self.users[: joiner_count + 1]]
        self.admin_id = self.users[0].id
        self.board = get_board(self.users[0], self.group)

    @precondition(lambda machine: not machine.member_ids)
    @rule(fields=st.sampled_from(GROUP_FIELDS), joiner_count=user_indexes)
    def replace_deleted_group(self, fields: Json, joiner_count: int) -> None:
        self.create_first_group(fields=fields, joiner_count=joiner_count)

    def list_members(self) -> list[ApiUser]:
        return [user for user in self.users if user.id in self.member_ids]

    def forget_member(self, user: ApiUser) -> None:
        self.member_ids = [member_id for member_id in self.member_ids if member_id != user.id]
        if self.admin_id == user.id and self.member_ids:
            self.admin_id = self.member_ids[0]

    @requires_group
    @rule(user_index=user_indexes)
    def join_group(self, user_index: int) -> None:
        user = self.users[user_index]
        parse_success(user.post("/api/memberships", {"groupId": self.group["id"]}))
        if user.id not in self.member_ids:
            self.member_ids.append(user.id)

    @requires_group
    @rule(caller_index=user_indexes, user_index=user_indexes)
    def leave_or_remove(self, caller_index: int, user_index: int) -> None:
        caller, user = self.users[caller_index], self.users[user_index]
        is_allowed = user.id in self.member_ids and caller.id in (user.id, self.admin_id)
        assert remove_member(caller, self.group, user).is_success == is_allowed
        if is_allowed:
            self.forget_member(user)

    @requires_group
    @rule(user_index=user_indexes)
    def delete_user(self, user_index: int) -> None:
        user = self.users[user_index]
        parse_success(user.delete("/api/users/me"))
        self.forget_member(user)
        self.deleted_ids.add(user.id)
        self.users[user_index] = create_user(self.client)

    @requires_group
    @rule(
        user_index=user_indexes,
        actions=st.lists(
            st.sampled_from(["claim", "release", "read", "undo"]), min_size=1, max_size=4
        ),
        part_index=st.integers(0, 2),
        is_stale=st.booleans(),
    )
    def change_part(
        self, user_index: int, actions: list[str], part_index: int, is_stale: bool
    ) -> None:
        user = self.users[user_index]
        for action in actions:
            part = self.board["parts"][part_index]
            response = send_part_action(user, action, part, version=part["version"] - is_stale)
            assert response.is_success == self.is_action_allowed(user, action, part, is_stale)
            board = get_board(self.list_members()[0], self.group)
            if response.is_success:
                assert board["parts"][part_index] == response.json()
            else:
                assert board == self.board
            self.check_board()

    def is_action_allowed(self, user: ApiUser, action: str, part: Json, is_stale: bool) -> bool:
        state, is_own = part["state"], part["claimedBy"] == user.id
        rules = {
            "claim": state == "open" and not is_stale,
            "release": state == "claimed" and not is_stale and (is_own or user.id == self.admin_id),
            "read": state == "open" or (is_own and (state == "read" or not is_stale)),
            "undo": is_own and (state == "claimed" or not is_stale),
        }
        return user.id in self.member_ids and rules[action]

    @requires_group
    @rule()
    def read_all_parts(self) -> None:
        complete_round(self.group, *self.list_members())

    @requires_group
    @rule(user_index=user_indexes)
    def start_round(self, user_index: int) -> None:
        user, current_round = self.users[user_index], self.board["round"]
        response = user.post(
            f"/api/groups/{self.group['id']}/rounds", {"currentRoundId": current_round["id"]}
        )
        assert response.is_success == (
            user.id == self.admin_id and current_round["status"] == "complete"
        )
        if response.is_success:
            assert response.json()["round"]["number"] == current_round["number"] + 1

    @requires_group
    @rule(user_index=user_indexes)
    def redistribute_round(self, user_index: int) -> None:
        user = self.users[user_index]
        response = user.post(f"/api/rounds/{self.board['round']['id']}/redistribute")
        is_assignable = self.group["mode"] != "open" and self.board["round"]["number"] == 1
        assert response.is_success == (user.id == self.admin_id and is_assignable)

    @invariant()
    def check_board(self) -> None:
        if not self.member_ids:
            assert self.users[0].get(f"/api/groups/{self.group['id']}/preview").status_code == 404
            return
        board = get_board(self.list_members()[0], self.group)
        assert [member["userId"] for member in board["members"]] == self.member_ids
        assert board["group"]["adminId"] == self.admin_id
        assert (board["round"]["status"] == "complete") == all(
            part["state"] == "read" for part in board["parts"]
        )
        for part, previous_part in zip(board["parts"], self.board["parts"], strict=True):
            assert part["claimedBy"] not in self.deleted_ids
            assert part["state"] != "claimed" or part["claimedBy"] in self.member_ids
            if part["id"] == previous_part["id"] and part != previous_part:
                assert part["version"] > previous_part["version"]
                assert (previous_part["state"], part["state"]) != ("read", "open")
        self.board = board


def test_request_sequences_keep_the_invariants(client: TestClient) -> None:
    class ClientMachine(GroupMachine):
        def __init__(self) -> None:
            super().__init__(client)

    run_state_machine_as_test(
        ClientMachine,
        settings=settings(
            max_examples=15,
            stateful_step_count=30,
            deadline=None,
            derandomize=True,
            suppress_health_check=list(HealthCheck),
        ),
    )
