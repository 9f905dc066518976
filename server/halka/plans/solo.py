"""Solo plans. Every write is idempotent, because the phone's queue repeats it after a timeout."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.plans.errors import PlanConflictError, PlanNotFoundError, TooManyPlansError
from halka.plans.models import DayStatus, SoloPlan, SoloPlanSegment
from halka.plans.schemas import PlanCreate, PlanPublic, SegmentPublic

MAX_PLANS_PER_USER = 200


async def list_plans(session: AsyncSession, user_id: UUID) -> list[PlanPublic]:
    rows = await session.exec(
        select(SoloPlan, SoloPlanSegment)
        .join(SoloPlanSegment)
        .where(SoloPlan.user_id == user_id)
        .order_by(col(SoloPlan.start_date), col(SoloPlan.id), col(SoloPlanSegment.day))
    )
    plans: dict[UUID, PlanPublic] = {}
    for plan, segment in rows:
        if plan.id not in plans:
            plans[plan.id] = PlanPublic.model_validate(plan.model_dump() | {"segments": []})
        plans[plan.id].segments.append(SegmentPublic.model_validate(segment))
    return list(plans.values())


async def create_plan(session: AsyncSession, user_id: UUID, plan: PlanCreate) -> None:
    inserted_id = await session.scalar(
        insert(SoloPlan)
        .values(user_id=user_id, **plan.model_dump(by_alias=False, exclude={"segments"}))
        .on_conflict_do_nothing()
        .returning(col(SoloPlan.id))
    )
    if inserted_id is None:
        owner_id = await session.scalar(select(SoloPlan.user_id).where(SoloPlan.id == plan.id))
        if owner_id != user_id:
            raise PlanConflictError(f"The plan id {plan.id} is in use.")
        return
    plan_count = (await session.exec(select(func.count()).where(SoloPlan.user_id == user_id))).one()
    if plan_count > MAX_PLANS_PER_USER:
        raise TooManyPlansError(f"A user can have at most {MAX_PLANS_PER_USER} plans.")
    session.add_all(
        SoloPlanSegment(plan_id=plan.id, **segment.model_dump(by_alias=False))
        for segment in plan.segments
    )


async def mark_segment(
    session: AsyncSession, user_id: UUID, plan_id: UUID, day: int, *, is_read: bool
) -> None:
    segment = await session.scalar(
        select(SoloPlanSegment)
        .join(SoloPlan)
        .where(SoloPlan.id == plan_id, SoloPlan.user_id == user_id, SoloPlanSegment.day == day)
    )
    if segment is None:
        raise PlanNotFoundError(f"The caller has no plan {plan_id} with day {day}.")
    segment.status = DayStatus.READ if is_read else DayStatus.DUE


async def delete_plan(session: AsyncSession, user_id: UUID, plan_id: UUID) -> None:
    await session.exec(
        delete(SoloPlan).where(col(SoloPlan.id) == plan_id, col(SoloPlan.user_id) == user_id)
    )
