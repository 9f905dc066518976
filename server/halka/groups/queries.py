"""Read-only group queries. Each is one statement, whatever the number of groups.

The statements are cached, because building one takes longer than running it.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, Uuid, bindparam, exists, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.groups.models import Group, Membership
from halka.groups.schemas import GroupPreview, GroupSummary
from halka.rounds.models import Part, PartState, Round

VIEWER_ID = bindparam("viewer_id", type_=Uuid())


@cache
def select_member_count() -> Label[int]:
    member = aliased(Membership)
    count = select(func.count()).where(col(member.group_id) == Group.id).correlate(Group)
    return count.scalar_subquery().label("member_count")


def select_part_counts() -> Any:
    """A lateral subquery with one row of aggregates over the group's current round."""
    is_claimed = col(Part.state) == PartState.CLAIMED
    is_read = col(Part.state) == PartState.READ
    is_own = col(Part.claimed_by) == VIEWER_ID
    indexes = func.array_agg(aggregate_order_by(col(Part.index), col(Part.index)))
    return (
        select(
            func.count().label("part_count"),
            func.count().filter(col(Part.state) == PartState.OPEN).label("open_part_count"),
            func.count().filter(is_claimed).label("claimed_count"),
            func.count().filter(is_read).label("read_count"),
            func.count().filter(is_read, is_own).label("my_read_count"),
            func.array_cat(indexes.filter(is_claimed, is_own), []).label("my_claimed_indexes"),
        )
        .where(col(Part.round_id) == Group.current_round_id)
        .lateral()
    )


@cache
def select_groups_with_counts() -> Any:
    part_counts = select_part_counts()
    return (
        select(
            *Group.metadata.tables["groups"].columns,
            col(Round.number).label("round_number"),
            col(Round.status).label("round_status"),
            select_member_count(),
            part_counts,
        )
        .select_from(Group)
        .join(Round, col(Round.id) == Group.current_round_id)
        .join(part_counts, true())
    )


@cache
def select_group_summaries() -> Any:
    return (
        select_groups_with_counts()
        .add_columns(Membership.hizb_plan_days, Membership.hizb_start_date)
        .join(Membership, col(Membership.group_id) == Group.id)
        .where(Membership.user_id == VIEWER_ID)
        .order_by(col(Membership.joined_at).desc(), Group.id)
    )


async def list_group_summaries(session: AsyncSession, user_id: UUID) -> list[GroupSummary]:
    """The user's groups, most recently joined first."""
    rows = (await session.exec(select_group_summaries(), params={"viewer_id": user_id})).mappings()
    return [GroupSummary.model_validate(dict(row)) for row in rows]


async def find_group_preview(
    session: AsyncSession, condition: ColumnElement[bool], viewer_id: UUID | None
) -> GroupPreview | None:
    is_member = exists().where(
        col(Membership.group_id) == Group.id, col(Membership.user_id) == VIEWER_ID
    )
    statement = (
        select_groups_with_counts().add_columns(is_member.label("is_member")).where(condition)
    )
    row = (await session.exec(statement, params={"viewer_id": viewer_id})).mappings().first()
    return None if row is None else GroupPreview.model_validate(dict(row))
