"""Everything that the server stores about one user, and nothing about any other."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Table, select
from sqlmodel import SQLModel, col
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.exports.schemas import UserExport
from halka.groups.models import Group, Membership
from halka.live_sessions.models import LiveSession
from halka.models import get_current_time
from halka.plans.models import HizbProgress, SoloPlan, SoloPlanSegment
from halka.reading_progress.models import Counter, Position
from halka.rounds.models import Part, Round
from halka.users.models import User
from halka.users.schemas import UserPublic


def get_table(model: type[SQLModel]) -> Table:
    return model.metadata.tables[str(model.__tablename__)]


def select_rows(model: type[SQLModel], owner_column: Any, user_id: UUID) -> Select[Any]:
    """Selects every column, so that a column added later is exported too."""
    table = get_table(model)
    return select(table).where(owner_column == user_id).order_by(*table.primary_key)


def build_statements(user_id: UUID) -> dict[str, Select[Any]]:
    """One statement per list in UserExport, by the name of its table."""
    return {
        "memberships": select_rows(Membership, Membership.user_id, user_id)
        .join(Group, col(Group.id) == Membership.group_id)
        .add_columns(
            col(Group.name).label("group_name"),
            col(Group.book),
            (col(Group.admin_id) == user_id).label("is_admin"),
        ),
        "parts": select_rows(Part, Part.claimed_by, user_id)
        .join(Round)
        .add_columns(col(Round.group_id), col(Round.number).label("round_number"))
        .order_by(None)
        .order_by(col(Round.started_at), col(Round.id), col(Part.index)),
        "hizb_progress": select_rows(HizbProgress, HizbProgress.user_id, user_id),
        "solo_plans": select_rows(SoloPlan, SoloPlan.user_id, user_id),
        "solo_plan_segments": select_rows(SoloPlanSegment, SoloPlan.user_id, user_id).join(
            SoloPlan
        ),
        "positions": select_rows(Position, Position.user_id, user_id),
        "counters": select_rows(Counter, Counter.user_id, user_id),
        "live_sessions": select_rows(LiveSession, LiveSession.host_id, user_id),
    }


async def export_user(session: AsyncSession, user: User) -> UserExport:
    """Leaves out the recovery code's hash, which is a credential."""
    connection = await session.connection()
    records = {}
    for name, statement in build_statements(user.id).items():
        result = await connection.execute(statement)
        keys = [to_camel(key) for key in result.keys()]  # noqa: SIM118 (a Result, not a dict)
        records[name] = [dict(zip(keys, row, strict=True)) for row in result]
    return UserExport(
        exported_at=get_current_time(), user=UserPublic.model_validate(user), **records
    )
