"""Joining, leaving and removal."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.books import Book
from halka.codes.allocation import allocate_code
from halka.codes.format import parse_join_code
from halka.errors import (
    CodeNotFoundError,
    GroupFullError,
    GroupNotFoundError,
    HizbPlanRequiredError,
    MemberNotFoundError,
    TooManyGroupsError,
)
from halka.groups.access import lock_group, lock_group_as_member, require_admin
from halka.groups.models import Group, Membership
from halka.groups.schemas import HizbPlanChoice
from halka.realtime.events import publish_board_refresh, publish_group_closed
from halka.rounds.service import assign_next_share, reopen_claimed_parts
from halka.settings import get_settings


async def lock_invited_group(session: AsyncSession, invite_code: str) -> Group:
    code = parse_join_code(invite_code)
    group = None if code is None else await lock_group(session, col(Group.invite_code) == code)
    if group is None:
        raise CodeNotFoundError("No group has this inviteCode.")
    return group


async def lock_public_group(session: AsyncSession, group_id: UUID | None) -> Group:
    group = await lock_group(session, (col(Group.id) == group_id) & col(Group.is_public))
    if group is None:
        raise GroupNotFoundError
    return group


async def enforce_group_count_limit(session: AsyncSession, user_id: UUID) -> None:
    max_groups = get_settings().max_groups_per_user
    count = await session.exec(select(func.count()).where(Membership.user_id == user_id))
    if count.one() >= max_groups:
        raise TooManyGroupsError(f"A user can be in at most {max_groups} groups.")


async def allocate_turn_order(session: AsyncSession, group_id: UUID) -> int:
    max_members = get_settings().max_members_per_group
    statement = select(func.count(), func.coalesce(func.max(Membership.turn_order), 0)).where(
        Membership.group_id == group_id
    )
    member_count, last_turn_order = (await session.exec(statement)).one()
    if member_count >= max_members:
        raise GroupFullError(f"A group can have at most {max_members} members.")
    return last_turn_order + 1


async def add_member(
    session: AsyncSession, group: Group, user_id: UUID, plan: HizbPlanChoice
) -> None:
    """Adds the user to a locked group. Does nothing for an existing member."""
    if await session.get(Membership, (group.id, user_id)) is not None:
        return
    await enforce_group_count_limit(session, user_id)
    turn_order = await allocate_turn_order(session, group.id)
    membership = Membership(group_id=group.id, user_id=user_id, turn_order=turn_order)
    if group.book is Book.HIZB:
        if plan.hizb_plan_days is None or plan.hizb_start_date is None:
            raise HizbPlanRequiredError("A Hizb group needs hizbPlanDays and hizbStartDate.")
        membership.hizb_plan_days = plan.hizb_plan_days
        membership.hizb_start_date = plan.hizb_start_date
    session.add(membership)
    await assign_next_share(session, group, user_id)
    publish_board_refresh(session, group.id)


async def end_memberships(session: AsyncSession, groups: Sequence[Group], user_id: UUID) -> None:
    """Takes a member out of locked groups, passes on admin rights and deletes emptied groups."""
    group_ids = [group.id for group in groups]
    await reopen_claimed_parts(session, [group.current_round_id for group in groups], user_id)
    await session.exec(
        delete(Membership).where(
            col(Membership.group_id).in_(group_ids), col(Membership.user_id) == user_id
        )
    )
    # The admin's foreign key is checked at commit, so it may dangle between these statements.
    has_lost_admin = col(Group.id).in_(group_ids) & (col(Group.admin_id) == user_id)
    member_ids = select(Membership.user_id).where(Membership.group_id == Group.id)
    successor_id = member_ids.order_by(col(Membership.turn_order)).limit(1).scalar_subquery()
    await session.exec(delete(Group).where(has_lost_admin, ~member_ids.exists()))
    await session.exec(update(Group).where(has_lost_admin).values(admin_id=successor_id))
    for group_id in group_ids:
        publish_group_closed(session, group_id, user_id)
        publish_board_refresh(session, group_id)


async def end_membership(session: AsyncSession, group: Group, user_id: UUID) -> None:
    await end_memberships(session, [group], user_id)


async def remove_member(
    session: AsyncSession, group_id: UUID, caller_id: UUID, user_id: UUID
) -> None:
    group = await lock_group_as_member(session, group_id, caller_id)
    if user_id != caller_id:
        require_admin(group, caller_id)
        if await session.get(Membership, (group.id, user_id)) is None:
            raise MemberNotFoundError("userId is not a member of the group.")
        # The removed member knows the old code.
        group.invite_code = await allocate_code(session)
    await end_membership(session, group, user_id)
