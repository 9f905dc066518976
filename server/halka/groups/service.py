from uuid import UUID, uuid4, uuid5

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.codes.allocation import allocate_code
from halka.errors import GroupNotFoundError, MemberNotFoundError
from halka.groups.access import get_membership, lock_group_as_admin
from halka.groups.memberships import add_member
from halka.groups.models import Group, Membership
from halka.groups.queries import find_group_preview
from halka.groups.schemas import GroupCreate, GroupPreview, GroupUpdate
from halka.realtime.events import publish_board_refresh
from halka.rounds.service import insert_round
from halka.text import fold_search_text


async def create_group(session: AsyncSession, user_id: UUID, request: GroupCreate) -> Group:
    # Deriving the id recognises a repeat without storing the key, and no two users' keys collide.
    group_id = uuid5(user_id, str(request.idempotency_key))
    if existing_group := await session.get(Group, group_id):
        await get_membership(session, group_id, user_id)
        return existing_group
    group = Group(
        id=group_id,
        name=request.name,
        search_name=fold_search_text(request.name),
        book=request.book,
        mode=request.mode,
        is_public=request.is_public,
        invite_code=await allocate_code(session),
        admin_id=user_id,
        expected_members=request.expected_members,
        current_round_id=uuid4(),
    )
    session.add(group)
    await session.flush()
    await insert_round(session, group, number=1, owner_ids={})
    await add_member(session, group, user_id, request)
    return group


async def update_group(
    session: AsyncSession, group_id: UUID, user_id: UUID, changes: GroupUpdate
) -> Group:
    group = await lock_group_as_admin(session, group_id, user_id)
    if changes.admin_id is not None:
        if await session.get(Membership, (group.id, changes.admin_id)) is None:
            raise MemberNotFoundError("adminId is not a member of the group.")
        group.admin_id = changes.admin_id
    if changes.name is not None:
        group.name = changes.name
        group.search_name = fold_search_text(changes.name)
    if changes.is_public is not None:
        group.is_public = changes.is_public
    publish_board_refresh(session, group.id)
    return group


async def replace_invite_code(session: AsyncSession, group_id: UUID, user_id: UUID) -> Group:
    group = await lock_group_as_admin(session, group_id, user_id)
    group.invite_code = await allocate_code(session)
    publish_board_refresh(session, group.id)
    return group


async def get_group_preview(session: AsyncSession, group_id: UUID, user_id: UUID) -> GroupPreview:
    preview = await find_group_preview(session, col(Group.id) == group_id, user_id)
    if preview is None or not (preview.is_public or preview.is_member):
        raise GroupNotFoundError
    return preview
