from fastapi import APIRouter

from halka.auth import CurrentUser
from halka.books import Book
from halka.database import SessionDependency
from halka.reading_progress import service
from halka.reading_progress.schemas import (
    CounterPublic,
    CounterUpdate,
    PassageIdPath,
    PositionPublic,
    PositionUpdate,
)

router = APIRouter(prefix="/api", tags=["reading_progress"])


@router.get("/positions")
async def list_positions(user: CurrentUser, session: SessionDependency) -> list[PositionPublic]:
    """The caller's position in each book, newest first."""
    positions = await service.list_positions(session, user)
    return [PositionPublic.model_validate(position) for position in positions]


@router.put("/positions/{book}")
async def save_position(
    book: Book, body: PositionUpdate, user: CurrentUser, session: SessionDependency
) -> PositionPublic:
    """The newest `updatedAt` wins, and one in the future counts as now."""
    return PositionPublic.model_validate(await service.save_position(session, user, book, body))


@router.get("/counters")
async def list_counters(user: CurrentUser, session: SessionDependency) -> list[CounterPublic]:
    counters = await service.list_counters(session, user)
    return [CounterPublic.model_validate(counter) for counter in counters]


@router.put("/counters/{passageId}")
async def save_counter(
    passage_id: PassageIdPath, body: CounterUpdate, user: CurrentUser, session: SessionDependency
) -> CounterPublic:
    """`count` is absolute, and the last write wins."""
    return CounterPublic.model_validate(await service.save_counter(session, user, passage_id, body))


@router.delete("/counters/{passageId}", status_code=204)
async def delete_counter(
    passage_id: PassageIdPath, user: CurrentUser, session: SessionDependency
) -> None:
    """Also succeeds when the counter does not exist."""
    await service.delete_counter(session, user, passage_id)
