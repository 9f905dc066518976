"""The board, read in one statement.

One statement is one round trip and one snapshot, so the round, members and parts always agree.
PostgreSQL writes the response body itself: building 100 Pydantic objects would double the cost
of the most frequent request. tests/rounds/test_board.py holds the body to the Board schema.
"""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from halka.codes.format import build_join_url
from halka.errors import GroupNotFoundError, InvalidTokenError
from halka.models import get_current_time


def format_timestamp(column: str) -> str:
    """SQL for a timestamp as Pydantic writes it. The connection's time zone is UTC."""
    return f"""replace(to_char({column}, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), '.000000', '')"""


BOARD_QUERY = text(f"""
SELECT row_to_json(board)::text
FROM groups g
JOIN memberships viewer ON viewer.group_id = g.id AND viewer.user_id = :user_id
JOIN rounds r ON r.id = g.current_round_id
CROSS JOIN LATERAL (
    SELECT g.id, g.name, g.book, g.mode, g.is_public AS "isPublic",
        g.invite_code AS "inviteCode", g.admin_id AS "adminId",
        g.expected_members AS "expectedMembers", g.current_round_id AS "currentRoundId",
        {format_timestamp("g.created_at")} AS "createdAt",
        CAST(:join_url_prefix AS text) || g.invite_code AS "inviteUrl"
) group_row
CROSS JOIN LATERAL (
    SELECT r.id, r.group_id AS "groupId", r.number, r.status,
        {format_timestamp("r.started_at")} AS "startedAt",
        {format_timestamp("r.completed_at")} AS "completedAt"
) round_row
CROSS JOIN LATERAL (
    SELECT group_row AS "group", round_row AS round,
        ARRAY(
            SELECT member_row FROM (
                SELECT m.user_id AS "userId", u.display_name AS "displayName",
                    m.turn_order AS "turnOrder", {format_timestamp("m.joined_at")} AS "joinedAt",
                    m.hizb_plan_days AS "hizbPlanDays", m.hizb_start_date AS "hizbStartDate",
                    CASE WHEN m.hizb_plan_days IS NULL THEN '{{}}' ELSE ARRAY(
                        SELECT h.date
                        FROM hizb_progress h
                        WHERE h.group_id = m.group_id AND h.user_id = m.user_id
                            AND h.status = 'read' AND h.plan_days = m.hizb_plan_days
                            -- The longest cycle is 32 days; 2 more cover every time zone.
                            AND h.date >= greatest(m.hizb_start_date, CAST(:today AS date) - 34)
                        ORDER BY h.date
                    ) END AS "hizbReadDates"
                FROM memberships m JOIN users u ON u.id = m.user_id
                WHERE m.group_id = g.id
            ) member_row
            ORDER BY "turnOrder"
        ) AS members,
        ARRAY(
            SELECT part_row FROM (
                SELECT p.id, p.round_id AS "roundId", p.index, p.state,
                    p.claimed_by AS "claimedBy", {format_timestamp("p.claimed_at")} AS "claimedAt",
                    {format_timestamp("p.read_at")} AS "readAt", p.via_print AS "viaPrint",
                    p.version
                FROM parts p
                WHERE p.round_id = r.id
            ) part_row
            ORDER BY index
        ) AS parts
) board
WHERE g.id = :group_id
""")
USER_EXISTS_QUERY = text("SELECT EXISTS (SELECT FROM users WHERE id = :user_id)")


async def load_board_json(connection: AsyncConnection, group_id: UUID, user_id: UUID) -> str:
    """Also authenticates: a membership implies that the user exists."""
    parameters = {
        "group_id": group_id,
        "user_id": user_id,
        "today": get_current_time().date(),
        "join_url_prefix": build_join_url(""),
    }
    board_json: str | None = await connection.scalar(BOARD_QUERY, parameters)
    if board_json is not None:
        return board_json
    if await connection.scalar(USER_EXISTS_QUERY, {"user_id": user_id}):
        raise GroupNotFoundError
    raise InvalidTokenError("The token's user does not exist.")
