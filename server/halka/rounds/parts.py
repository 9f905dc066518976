"""Claims, releases, read marks and undo, each under the group's lock."""

from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.errors import PartNotFoundError
from halka.groups.access import lock_joined_group
from halka.groups.models import Group
from halka.models import get_current_time
from halka.realtime.events import publish_board_refresh, publish_part_changed
from halka.rounds import transitions
from halka.rounds.models import Part, PartState, Round, RoundStatus
from halka.rounds.schemas import PartReadMark, PartReference
from halka.rounds.service import list_parts, lock_round_group, require_current_round


async def lock_part(session: AsyncSession, part_id: UUID, user_id: UUID) -> tuple[Group, Part]:
    group_id = select(Round.group_id).join(Part).where(Part.id == part_id).scalar_subquery()
    group = await lock_joined_group(session, col(Group.id) == group_id, user_id)
    if group is None:
        raise PartNotFoundError("The part does not exist or the caller is not a member.")
    return group, await session.get_one(Part, part_id)


async def update_round_status(session: AsyncSession, group: Group) -> None:
    has_unread_part = exists().where(
        col(Part.round_id) == Round.id, col(Part.state) != PartState.READ
    )
    statement = select(Round, has_unread_part).where(Round.id == group.current_round_id)
    current_round, is_active = (await session.exec(statement)).one()
    status = RoundStatus.ACTIVE if is_active else RoundStatus.COMPLETE
    if current_round.status is not status:
        current_round.status = status
        current_round.completed_at = None if is_active else get_current_time()
        publish_board_refresh(session, group.id)


async def claim_part(session: AsyncSession, part_id: UUID, user_id: UUID, version: int) -> Part:
    group, part = await lock_part(session, part_id, user_id)
    require_current_round(group, part.round_id)
    transitions.apply_claim(part, user_id, version)
    publish_part_changed(session, group.id, part)
    return part


async def claim_parts(
    session: AsyncSession, round_id: UUID, user_id: UUID, references: list[PartReference]
) -> list[Part]:
    group = await lock_round_group(session, round_id, user_id)
    require_current_round(group, round_id)
    versions = {reference.id: reference.version for reference in references}
    parts = [part for part in await list_parts(session, round_id) if part.id in versions]
    if len(parts) != len(versions):
        raise PartNotFoundError("parts names a part that is not in the round.")
    for part in parts:
        transitions.apply_claim(part, user_id, versions[part.id])
        publish_part_changed(session, group.id, part)
    return parts


async def release_part(session: AsyncSession, part_id: UUID, user_id: UUID, version: int) -> Part:
    group, part = await lock_part(session, part_id, user_id)
    require_current_round(group, part.round_id)
    transitions.apply_release(part, user_id, version, is_admin=group.admin_id == user_id)
    publish_part_changed(session, group.id, part)
    return part


async def mark_part_read(
    session: AsyncSession, part_id: UUID, user_id: UUID, mark: PartReadMark
) -> Part:
    group, part = await lock_part(session, part_id, user_id)
    if transitions.is_own_in_state(part, user_id, PartState.READ):
        # A repeat: the first attempt may have committed and died before it could publish.
        publish_part_changed(session, group.id, part)
        return part
    require_current_round(group, part.round_id)
    transitions.apply_read_mark(part, user_id, mark)
    publish_part_changed(session, group.id, part)
    await update_round_status(session, group)
    return part


async def undo_part_read(session: AsyncSession, part_id: UUID, user_id: UUID, version: int) -> Part:
    group, part = await lock_part(session, part_id, user_id)
    if transitions.is_own_in_state(part, user_id, PartState.CLAIMED):
        publish_part_changed(session, group.id, part)
        return part
    require_current_round(group, part.round_id)
    transitions.apply_undo(part, user_id, version)
    publish_part_changed(session, group.id, part)
    await update_round_status(session, group)
    return part
