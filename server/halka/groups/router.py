from fastapi import APIRouter

from halka.auth import CurrentUser
from halka.database import SessionDependency
from halka.groups import memberships, queries, service
from halka.groups.schemas import (
    GroupCreate,
    GroupPreview,
    GroupPublic,
    GroupSummary,
    GroupUpdate,
    MembershipCreate,
)
from halka.rate_limits import ClientAddress, limit_failed_guesses
from halka.schemas import GroupIdPath, UserIdPath

router = APIRouter(prefix="/api", tags=["groups"])


@router.post("/groups", status_code=201)
async def create_group(
    body: GroupCreate, user: CurrentUser, session: SessionDependency
) -> GroupPublic:
    return GroupPublic.model_validate(await service.create_group(session, user.id, body))


@router.get("/groups")
async def list_groups(user: CurrentUser, session: SessionDependency) -> list[GroupSummary]:
    return await queries.list_group_summaries(session, user.id)


@router.patch("/groups/{groupId}")
async def update_group(
    group_id: GroupIdPath, body: GroupUpdate, user: CurrentUser, session: SessionDependency
) -> GroupPublic:
    return GroupPublic.model_validate(await service.update_group(session, group_id, user.id, body))


@router.post("/groups/{groupId}/invite-code")
async def replace_invite_code(
    group_id: GroupIdPath, user: CurrentUser, session: SessionDependency
) -> GroupPublic:
    return GroupPublic.model_validate(await service.replace_invite_code(session, group_id, user.id))


@router.get("/groups/{groupId}/preview")
async def get_group_preview(
    group_id: GroupIdPath, user: CurrentUser, session: SessionDependency
) -> GroupPreview:
    """A public group, or one that the caller has joined."""
    return await service.get_group_preview(session, group_id, user.id)


@router.post("/memberships", status_code=201)
async def create_membership(
    body: MembershipCreate, user: CurrentUser, address: ClientAddress, session: SessionDependency
) -> GroupPublic:
    """Joins by `inviteCode`, or by the `groupId` of a public group. A repeat changes nothing."""
    if body.invite_code is None:
        group = await memberships.lock_public_group(session, body.group_id)
    else:
        async with limit_failed_guesses(address, user.id):
            group = await memberships.lock_invited_group(session, body.invite_code)
    await memberships.add_member(session, group, user.id, body)
    return GroupPublic.model_validate(group)


@router.delete("/groups/{groupId}/members/{userId}", status_code=204)
async def delete_membership(
    group_id: GroupIdPath, user_id: UserIdPath, user: CurrentUser, session: SessionDependency
) -> None:
    """Leaves the group when `userId` is the caller; otherwise the admin removes that member."""
    await memberships.remove_member(session, group_id, user.id, user_id)
