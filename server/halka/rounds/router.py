from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.auth import CurrentUser, TokenUserId
from halka.database import SessionDependency, open_autocommit_connection
from halka.rounds import parts, service
from halka.rounds.board import load_board_json
from halka.rounds.schemas import (
    Board,
    PartPublic,
    PartReadMark,
    PartsClaim,
    PartVersion,
    RoundCreate,
)
from halka.schemas import GroupIdPath, PartIdPath, RoundIdPath

router = APIRouter(prefix="/api", tags=["rounds"])


async def load_changed_board(session: AsyncSession, group_id: UUID, user_id: UUID) -> Board:
    await session.flush()
    board_json = await load_board_json(await session.connection(), group_id, user_id)
    return Board.model_validate_json(board_json)


@router.get("/groups/{groupId}/board", response_model=Board)
async def get_board(group_id: GroupIdPath, user_id: TokenUserId) -> Response:
    async with open_autocommit_connection() as connection:
        board_json = await load_board_json(connection, group_id, user_id)
    return Response(board_json, media_type="application/json")


@router.post("/groups/{groupId}/rounds", status_code=201)
async def create_round(
    group_id: GroupIdPath, body: RoundCreate, user: CurrentUser, session: SessionDependency
) -> Board:
    """Starts the round after `currentRoundId`. A repeat creates nothing."""
    await service.start_next_round(session, group_id, user.id, body.current_round_id)
    return await load_changed_board(session, group_id, user.id)


@router.post("/rounds/{roundId}/redistribute")
async def redistribute_round(
    round_id: RoundIdPath, user: CurrentUser, session: SessionDependency
) -> Board:
    group = await service.redistribute_round(session, round_id, user.id)
    return await load_changed_board(session, group.id, user.id)


@router.post("/rounds/{roundId}/claims")
async def claim_parts(
    round_id: RoundIdPath, body: PartsClaim, user: CurrentUser, session: SessionDependency
) -> list[PartPublic]:
    """Claims all of `parts` or none."""
    claimed_parts = await parts.claim_parts(session, round_id, user.id, body.parts)
    return [PartPublic.model_validate(part) for part in claimed_parts]


@router.post("/parts/{partId}/claim")
async def claim_part(
    part_id: PartIdPath, body: PartVersion, user: CurrentUser, session: SessionDependency
) -> PartPublic:
    part = await parts.claim_part(session, part_id, user.id, body.version)
    return PartPublic.model_validate(part)


@router.post("/parts/{partId}/release")
async def release_part(
    part_id: PartIdPath, body: PartVersion, user: CurrentUser, session: SessionDependency
) -> PartPublic:
    """The owner or the admin returns a claimed part to the pool."""
    part = await parts.release_part(session, part_id, user.id, body.version)
    return PartPublic.model_validate(part)


@router.post("/parts/{partId}/read")
async def mark_part_read(
    part_id: PartIdPath, body: PartReadMark, user: CurrentUser, session: SessionDependency
) -> PartPublic:
    """Marks the caller's claimed part, or any open part, as read. Idempotent."""
    return PartPublic.model_validate(await parts.mark_part_read(session, part_id, user.id, body))


@router.post("/parts/{partId}/undo")
async def undo_part_read(
    part_id: PartIdPath, body: PartVersion, user: CurrentUser, session: SessionDependency
) -> PartPublic:
    """Returns the caller's read part to claimed. Idempotent."""
    part = await parts.undo_part_read(session, part_id, user.id, body.version)
    return PartPublic.model_validate(part)
