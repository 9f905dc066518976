"""The board, read in one statement.

One statement is one round trip and one snapshot, so the round, members and parts always agree.
PostgreSQL returns JSON that Pydantic parses directly, with no ORM objects in between.
"""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from halka.errors import GroupNotFoundError, InvalidTokenError
from halka.models import get_current_time
from halka.rounds.schemas import Board

BOARD_QUERY = text("""
SELECT json_build_object(
    'group', groups,
    'round', rounds,
    'members', (
        SELECT json_agg(member ORDER BY member.turn_order)
        FROM (
            SELECT m.user_id, users.display_name, m.turn_order, m.joined_at,
                m.hizb_plan_days, m.hizb_start_date,
                CASE WHEN m.hizb_plan_days IS NULL THEN '{}' ELSE ARRAY(
                    SELECT h.date
                    FROM hizb_progress h
                    WHERE h.group_id = m.group_id AND h.user_id = m.user_id
                        AND h.status = 'read' AND h.plan_days = m.hizb_plan_days
                        -- The longest cycle is 32 days; 2 more cover every time zone.
                        AND h.date >= greatest(m.hizb_start_date, CAST(:today AS date) - 34)
                    ORDER BY h.date
                ) END AS hizb_read_dates
            FROM memberships m JOIN users ON users.id = m.user_id
            WHERE m.group_id = groups.id
        ) member
    ),
    'parts', (
        SELECT coalesce(json_agg(parts ORDER BY parts.index), '[]')
        FROM parts
        WHERE parts.round_id = rounds.id
    )
)::text
FROM groups
JOIN rounds ON rounds.id = groups.current_round_id
JOIN memberships viewer ON viewer.group_id = groups.id AND viewer.user_id = :user_id
WHERE groups.id = :group_id
""")
USER_EXISTS_QUERY = text("SELECT EXISTS (SELECT FROM users WHERE id = :user_id)")


async def load_board(connection: AsyncConnection, group_id: UUID, user_id: UUID) -> Board:
    """Also authenticates: a membership implies that the user exists."""
    parameters = {"group_id": group_id, "user_id": user_id, "today": get_current_time().date()}
    document = await connection.scalar(BOARD_QUERY, parameters)
    if document is not None:
        return Board.model_validate_json(document)
    if await connection.scalar(USER_EXISTS_QUERY, {"user_id": user_id}):
        raise GroupNotFoundError
    raise InvalidTokenError("The token's user does not exist.")
