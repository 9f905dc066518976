"""Starting rounds and assigning their parts."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlmodel import col, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.books import PART_COUNTS
from halka.errors import (
    RedistributionNotAllowedError,
    RoundClosedError,
    RoundNotCompleteError,
    RoundNotFoundError,
)
from halka.groups.access import lock_group_as_admin, lock_joined_group, require_admin
from halka.groups.models import Group, Membership
from halka.realtime.events import publish_board_refresh
from halka.rounds.distribution import ASSIGNED_MODES, distribute_parts, split_into_shares
from halka.rounds.models import Part, PartState, Round, RoundStatus
from halka.rounds.transitions import assign_part


def list_part_indexes(group: Group) -> range:
    return range(1, PART_COUNTS[group.book] + 1)


async def list_parts(session: AsyncSession, round_id: UUID) -> list[Part]:
    statement = select(Part).where(Part.round_id == round_id).order_by(col(Part.index))
    return list(await session.exec(statement))


async def list_member_ids(session: AsyncSession, group_id: UUID) -> list[UUID]:
    statement = select(Membership.user_id).where(Membership.group_id == group_id)
    return list(await session.exec(statement.order_by(col(Membership.turn_order))))


async def lock_round_group(session: AsyncSession, round_id: UUID, user_id: UUID) -> Group:
    group_id = select(Round.group_id).where(Round.id == round_id).scalar_subquery()
    group = await lock_joined_group(session, col(Group.id) == group_id, user_id)
    if group is None:
        raise RoundNotFoundError("The round does not exist or the caller is not a member.")
    return group


def require_current_round(group: Group, round_id: UUID) -> None:
    if round_id != group.current_round_id:
        raise RoundClosedError("A later round has started.")


async def insert_round(
    session: AsyncSession, group: Group, *, number: int, owner_ids: Mapping[int, UUID]
) -> None:
    """Inserts the round `group.current_round_id`. Indexes missing from `owner_ids` are open."""
    new_round = Round(id=group.current_round_id, group_id=group.id, number=number)
    session.add(new_round)
    await session.flush()
    rows = [
        {
            "round_id": new_round.id,
            "index": index,
            "state": PartState.CLAIMED if index in owner_ids else PartState.OPEN,
            "claimed_by": owner_ids.get(index),
            "claimed_at": new_round.started_at if index in owner_ids else None,
        }
        for index in list_part_indexes(group)
    ]
    if rows:
        await session.exec(insert(Part), params=rows)


async def start_next_round(
    session: AsyncSession, group_id: UUID, user_id: UUID, previous_round_id: UUID
) -> None:
    group = await lock_group_as_admin(session, group_id, user_id)
    previous_round = await session.get(Round, previous_round_id)
    if previous_round is None or previous_round.group_id != group.id:
        raise RoundNotFoundError("currentRoundId is not a round of the group.")
    if previous_round.id != group.current_round_id:
        # A repeated request: the round that it asks for exists.
        return
    if previous_round.status is not RoundStatus.COMPLETE:
        raise RoundNotCompleteError(f"Round {previous_round.number} is not complete.")
    number = previous_round.number + 1
    member_ids = await list_member_ids(session, group.id)
    owner_ids = distribute_parts(group.mode, number, list_part_indexes(group), member_ids)
    group.current_round_id = uuid4()
    await insert_round(session, group, number=number, owner_ids=owner_ids)
    publish_board_refresh(session, group.id)


async def is_first_round(session: AsyncSession, group: Group) -> bool:
    return (await session.get_one(Round, group.current_round_id)).number == 1


async def redistribute_round(session: AsyncSession, round_id: UUID, user_id: UUID) -> Group:
    """Divides the first round's unread babs among the current members."""
    group = await lock_round_group(session, round_id, user_id)
    require_admin(group, user_id)
    require_current_round(group, round_id)
    if group.mode not in ASSIGNED_MODES or not await is_first_round(session, group):
        raise RedistributionNotAllowedError("Only round 1 of mode equal or turn is redistributed.")
    parts = await list_parts(session, round_id)
    unread_parts = {part.index: part for part in parts if part.state is not PartState.READ}
    member_ids = await list_member_ids(session, group.id)
    for index, owner_id in distribute_parts(group.mode, 1, list(unread_parts), member_ids).items():
        if unread_parts[index].claimed_by != owner_id:
            assign_part(unread_parts[index], owner_id)
    publish_board_refresh(session, group.id)
    return group


async def assign_next_share(session: AsyncSession, group: Group, user_id: UUID) -> None:
    """In round 1 of an equal group, gives a joiner the first share that is wholly open."""
    if group.expected_members is None or not await is_first_round(session, group):
        return
    parts = await list_parts(session, group.current_round_id)
    open_parts = {part.index: part for part in parts if part.state is PartState.OPEN}
    for share in split_into_shares(list_part_indexes(group), group.expected_members):
        if all(index in open_parts for index in share):
            for index in share:
                assign_part(open_parts[index], user_id)
            return


async def reopen_claimed_parts(session: AsyncSession, round_ids: list[UUID], user_id: UUID) -> None:
    await session.exec(
        update(Part)
        .where(
            col(Part.round_id).in_(round_ids),
            col(Part.claimed_by) == user_id,
            col(Part.state) == PartState.CLAIMED,
        )
        .values(
            state=PartState.OPEN, claimed_by=None, claimed_at=None, version=col(Part.version) + 1
        )
    )
