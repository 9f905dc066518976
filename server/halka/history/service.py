"""A group's completed rounds and who read what."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.errors import GroupNotFoundError
from halka.groups.models import Group, Membership
from halka.history.schemas import CompletedRound, HistoryMember, RoundHistoryPage, RoundReader
from halka.rounds.models import Part, Round, RoundStatus
from halka.users.models import User

PAGE_SIZE = 10

# The index of a part, and its reader unless that user has been deleted.
PartOwner = tuple[int, UUID | None]


async def load_members(session: AsyncSession, group_id: UUID) -> dict[UUID | None, HistoryMember]:
    statement = (
        select(Membership.user_id, User.display_name, Membership.turn_order)
        .join(User)
        .where(Membership.group_id == group_id)
    )
    members = map(HistoryMember.model_validate, await session.exec(statement))
    return {member.user_id: member for member in members}


async def load_part_owners(
    session: AsyncSession, rounds: Sequence[Round]
) -> dict[UUID, list[PartOwner]]:
    statement = (
        select(Part.round_id, Part.index, Part.claimed_by)
        .where(col(Part.round_id).in_([completed_round.id for completed_round in rounds]))
        .order_by(col(Part.index))
    )
    owners_by_round = defaultdict(list)
    for round_id, index, owner_id in await session.exec(statement):
        owners_by_round[round_id].append((index, owner_id))
    return owners_by_round


def build_completed_round(
    completed_round: Round, owners: list[PartOwner], members: dict[UUID | None, HistoryMember]
) -> CompletedRound:
    """Lists readers by their first part. Someone who has left the group is no longer named."""
    indexes_by_member_id = defaultdict(list)
    for index, owner_id in owners:
        indexes_by_member_id[owner_id if owner_id in members else None].append(index)
    return CompletedRound(
        **completed_round.model_dump(include={"id", "number", "started_at", "completed_at"}),
        reader_count=len({owner_id for _, owner_id in owners if owner_id is not None}),
        readers=[
            RoundReader(member=members.get(member_id), indexes=indexes)
            for member_id, indexes in indexes_by_member_id.items()
        ],
    )


async def list_completed_rounds(
    session: AsyncSession, group_id: UUID, user_id: UUID, cursor: int | None
) -> RoundHistoryPage:
    members = await load_members(session, group_id)
    group = await session.get(Group, group_id)
    if group is None or user_id not in members:
        raise GroupNotFoundError

    is_completed = (col(Round.group_id) == group_id) & (col(Round.status) == RoundStatus.COMPLETE)
    completed_count = (await session.exec(select(func.count()).where(is_completed))).one()
    statement = select(Round).where(is_completed).order_by(col(Round.number).desc())
    if cursor is not None:
        statement = statement.where(Round.number < cursor)
    rounds = (await session.exec(statement.limit(PAGE_SIZE + 1))).all()
    page = rounds[:PAGE_SIZE]
    owners = await load_part_owners(session, page)
    return RoundHistoryPage(
        group_name=group.name,
        book=group.book,
        completed_count=completed_count,
        items=[build_completed_round(item, owners[item.id], members) for item in page],
        next_cursor=page[-1].number if len(rounds) > PAGE_SIZE else None,
    )
