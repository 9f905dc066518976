"""Positions and counters. `CurrentUser` serialises one user's writes, so none of these race."""

from collections.abc import Sequence

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.books import Book
from halka.errors import ApiError, InvalidRequestError
from halka.reading_progress.models import Counter, Position
from halka.reading_progress.schemas import CounterUpdate, PositionUpdate
from halka.users.models import User

MAX_COUNTERS_PER_USER = 200


class TooManyCountersError(ApiError):
    status_code = 409
    code = "too_many_counters"


async def list_positions(session: AsyncSession, user: User) -> Sequence[Position]:
    statement = (
        select(Position)
        .where(Position.user_id == user.id)
        .order_by(col(Position.updated_at).desc())
    )
    return (await session.exec(statement)).all()


async def save_position(
    session: AsyncSession, user: User, book: Book, update: PositionUpdate
) -> Position:
    """Returns the stored position, which is unchanged if it is newer than `update`."""
    if not update.ref_id.startswith(f"{book}:"):
        raise InvalidRequestError(f"refId is not a page of book '{book}'.")
    position = await session.get(Position, {"user_id": user.id, "book": book})
    if position is None:
        position = Position(
            user_id=user.id, book=book, ref_id=update.ref_id, updated_at=update.updated_at
        )
        session.add(position)
    elif update.updated_at >= position.updated_at:
        position.ref_id = update.ref_id
        position.updated_at = update.updated_at
    return position


async def list_counters(session: AsyncSession, user: User) -> Sequence[Counter]:
    statement = select(Counter).where(Counter.user_id == user.id).order_by(Counter.passage_id)
    return (await session.exec(statement)).all()


async def enforce_counter_limit(session: AsyncSession, user: User) -> None:
    statement = select(func.count()).select_from(Counter).where(Counter.user_id == user.id)
    if (await session.exec(statement)).one() >= MAX_COUNTERS_PER_USER:
        raise TooManyCountersError(f"A user can have at most {MAX_COUNTERS_PER_USER} counters.")


async def save_counter(
    session: AsyncSession, user: User, passage_id: str, update: CounterUpdate
) -> Counter:
    counter = await session.get(Counter, {"user_id": user.id, "passage_id": passage_id})
    if counter is None:
        await enforce_counter_limit(session, user)
        counter = Counter(
            user_id=user.id, passage_id=passage_id, count=update.count, target=update.target
        )
        session.add(counter)
    else:
        counter.count = update.count
        counter.target = update.target
    return counter


async def delete_counter(session: AsyncSession, user: User, passage_id: str) -> None:
    await session.exec(
        delete(Counter).where(
            col(Counter.user_id) == user.id, col(Counter.passage_id) == passage_id
        )
    )
