"""Membership and admin checks.

Every write to a group, its members, rounds or parts first locks the group's row. Writes to one
group therefore run one at a time, and each sees the previous one's result.
"""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.errors import AdminRequiredError, GroupNotFoundError
from halka.groups.models import Group, Membership


async def get_membership(session: AsyncSession, group_id: UUID, user_id: UUID) -> Membership:
    membership = await session.get(Membership, (group_id, user_id))
    if membership is None:
        raise GroupNotFoundError
    return membership


async def lock_group(session: AsyncSession, condition: ColumnElement[bool]) -> Group | None:
    return (await session.exec(select(Group).where(condition).with_for_update())).first()


async def lock_joined_group(
    session: AsyncSession, condition: ColumnElement[bool], user_id: UUID
) -> Group | None:
    """Returns None unless a group matches `condition` and has the user as a member."""
    group = await lock_group(session, condition)
    # A separate statement, so it sees a removal that committed while waiting for the lock.
    if group is None or await session.get(Membership, (group.id, user_id)) is None:
        return None
    return group


async def lock_group_as_member(session: AsyncSession, group_id: UUID, user_id: UUID) -> Group:
    group = await lock_joined_group(session, col(Group.id) == group_id, user_id)
    if group is None:
        raise GroupNotFoundError
    return group


def require_admin(group: Group, user_id: UUID) -> None:
    if group.admin_id != user_id:
        raise AdminRequiredError("Only the group's admin can do this.")


async def lock_group_as_admin(session: AsyncSession, group_id: UUID, user_id: UUID) -> Group:
    group = await lock_group_as_member(session, group_id, user_id)
    require_admin(group, user_id)
    return group
