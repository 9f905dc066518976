"""Builds test data through the API, as the app would."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

import httpx

from halka.codes.format import RECOVERY_CODE_LENGTH, generate_code

Json = dict[str, Any]

HIZB_PLAN = {"hizbPlanDays": 7, "hizbStartDate": "2026-03-01"}


@dataclass
class ApiUser:
    """A registered user whose requests carry their token."""

    client: httpx.Client
    id: str
    recovery_code: str
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method: str, path: str, json: object = None) -> httpx.Response:
        return self.client.request(method, path, json=json, headers=self.headers)

    def get(self, path: str, **params: str | int) -> httpx.Response:
        return self.client.get(path, params=params or None, headers=self.headers)

    def post(self, path: str, json: object = None) -> httpx.Response:
        return self.request("POST", path, json)

    def put(self, path: str, json: object = None) -> httpx.Response:
        return self.request("PUT", path, json)

    def patch(self, path: str, json: object = None) -> httpx.Response:
        return self.request("PATCH", path, json)

    def delete(self, path: str) -> httpx.Response:
        return self.request("DELETE", path)


def parse_success(response: httpx.Response) -> Any:
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def parse_error(response: httpx.Response) -> tuple[int, str | None]:
    """The status and the error code."""
    return response.status_code, response.json().get("code") if response.is_error else None


def build_registration(**fields: object) -> Json:
    return {
        "id": str(uuid4()),
        "recoveryCode": generate_code(RECOVERY_CODE_LENGTH),
        "displayName": "Ayşe",
        "language": "tr",
        **fields,
    }


def create_user(client: httpx.Client, **fields: object) -> ApiUser:
    registration = build_registration(**fields)
    token = parse_success(client.post("/api/users", json=registration))["token"]
    return ApiUser(client, registration["id"], registration["recoveryCode"], token)


def build_group(**fields: object) -> Json:
    return {"name": "Aile hatmi", "book": "quran", "mode": "open", "isPublic": False, **fields}


def create_group(admin: ApiUser, **fields: object) -> Json:
    """A private Qur'an group unless `fields` say otherwise."""
    group: Json = parse_success(admin.post("/api/groups", build_group(**fields)))
    return group


def create_hizb_group(admin: ApiUser, **fields: object) -> Json:
    return create_group(admin, book="hizb", mode="perMember", **(HIZB_PLAN | fields))


def join_group(user: ApiUser, group: Json, **fields: object) -> None:
    parse_success(user.post("/api/memberships", {"inviteCode": group["inviteCode"], **fields}))


def create_member(client: httpx.Client, group: Json, **fields: object) -> ApiUser:
    """A new user who has joined `group`; `fields` go into the membership request."""
    user = create_user(client)
    join_group(user, group, **fields)
    return user


def remove_member(caller: ApiUser, group: Json, member: ApiUser) -> httpx.Response:
    return caller.delete(f"/api/groups/{group['id']}/members/{member.id}")


def get_board(user: ApiUser, group: Json) -> Json:
    board: Json = parse_success(user.get(f"/api/groups/{group['id']}/board"))
    return board


def get_part(user: ApiUser, group: Json, index: int) -> Json:
    part: Json = get_board(user, group)["parts"][index - 1]
    return part


def send_part_action(user: ApiUser, action: str, part: Json, **fields: object) -> httpx.Response:
    """Sends "claim", "release", "read" or "undo" with the version in `part`."""
    body: Json = {"version": part["version"]}
    if action == "read":
        body |= {"viaPrint": False, "readAt": datetime.now(UTC).isoformat()}
    return user.post(f"/api/parts/{part['id']}/{action}", body | fields)


def apply_part_action(user: ApiUser, action: str, part: Json, **fields: object) -> Json:
    changed_part: Json = parse_success(send_part_action(user, action, part, **fields))
    return changed_part


def complete_round(group: Json, *members: ApiUser) -> None:
    """Each owner reads their parts, and the first of `members` reads the open ones."""
    members_by_id = {member.id: member for member in members}
    for part in get_board(members[0], group)["parts"]:
        if part["state"] != "read":
            apply_part_action(members_by_id[part["claimedBy"] or members[0].id], "read", part)


def start_next_round(admin: ApiUser, group: Json) -> Json:
    body = {"currentRoundId": get_board(admin, group)["round"]["id"]}
    board: Json = parse_success(admin.post(f"/api/groups/{group['id']}/rounds", body))
    return board


def list_owned_indexes(board: Json, user: ApiUser) -> list[int]:
    return [part["index"] for part in board["parts"] if part["claimedBy"] == user.id]
