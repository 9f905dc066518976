"""Data on which an operation's sample request succeeds for the group's admin.

A new route is walked automatically. If its sample request fails, add a value to `samples`.
"""

from dataclasses import dataclass
from uuid import uuid4

import httpx

from tests.factories import (
    HIZB_PLAN,
    ApiUser,
    Json,
    apply_part_action,
    build_registration,
    complete_round,
    create_group,
    create_hizb_group,
    create_member,
    create_user,
    get_part,
    parse_success,
)
from tests.openapi_walk.operations import Operation

HIZB_OPERATIONS = {"markHizbDay", "changeHizbPlan"}
PLAN_SEGMENTS = [{"day": day, "from": f"juz:{day}", "to": f"juz:{day}"} for day in range(1, 31)]


@dataclass
class Scenario:
    admin: ApiUser
    member: ApiUser
    group: Json
    request: Json


def create_operation_group(operation: Operation, admin: ApiUser) -> Json:
    if operation.id in HIZB_OPERATIONS:
        return create_hizb_group(admin)
    if operation.id == "redistributeRound":
        return create_group(admin, book="cevsen", mode="turn")
    return create_group(admin)


def prepare_part(operation: Operation, admin: ApiUser, group: Json) -> Json:
    if operation.id == "createRound":
        complete_round(group, admin)
    part = get_part(admin, group, 1)
    action = {"releasePart": "claim", "undoPartRead": "read"}.get(operation.id)
    return apply_part_action(admin, action, part) if action else part


def build_operation_samples(operation: Operation, admin: ApiUser) -> Json:
    """Values that only `operation` accepts."""
    plan = {
        "id": str(uuid4()),
        "book": "quran",
        "days": 30,
        "startDate": "2026-03-01",
        "segments": PLAN_SEGMENTS,
    }
    if "{planId}" in operation.path:
        parse_success(admin.post("/api/plans", plan))
        return {"planId": plan["id"]}
    samples: dict[str, Json] = {
        "createUser": build_registration(),
        "createGroup": {"mode": "equal"},
        "createMembership": {"groupId": None},
        "createPlan": plan,
    }
    return samples.get(operation.id, {})


def create_scenario(client: httpx.Client, operation: Operation) -> Scenario:
    admin = create_user(client)
    group = create_operation_group(operation, admin)
    member = create_member(client, group, **HIZB_PLAN)
    samples = {
        "id": str(uuid4()),
        "recoveryCode": admin.recovery_code,
        "groupId": group["id"],
        "roundId": group["currentRoundId"],
        "currentRoundId": group["currentRoundId"],
        "code": group["inviteCode"],
        "inviteCode": group["inviteCode"],
        "adminId": member.id,
        "userId": create_member(client, group, **HIZB_PLAN).id,
        "page": "cevsen:bab1",
        "refId": "cevsen:bab1",
        "passageId": "cevsen:1:1",
        "cursor": None,
    }
    if operation.id not in HIZB_OPERATIONS:
        part = prepare_part(operation, admin, group)
        reference = {"id": part["id"], "version": part["version"]}
        samples |= {"partId": part["id"], "version": part["version"], "parts": [reference]}
    request = operation.build_request(samples | build_operation_samples(operation, admin))
    return Scenario(admin, member, group, request)
