"""The database refuses states that the services must never write."""

import psycopg
import pytest

from tests.databases import (
    Database,
)
from tests.factories import (
    Json,
)

PARTS = "WHERE round_id = %(round_id)s"


@pytest.mark.parametrize(
    "statement",
    [
        f"UPDATE parts SET state = 'claimed' {PARTS}",
        f"UPDATE parts SET state = 'read' {PARTS}",
        f"UPDATE parts SET via_print = true {PARTS}",
        f"UPDATE parts SET claimed_by = %(admin_id)s {PARTS}",
        f"UPDATE parts SET index = 1 {PARTS}",
        "UPDATE rounds SET status = 'complete' WHERE id = %(round_id)s",
        "INSERT INTO rounds VALUES (gen_random_uuid(), %(group_id)s, 2, 'active', now())",
        "DELETE FROM rounds WHERE id = %(round_id)s",
        "UPDATE groups SET mode = 'turn' WHERE id = %(group_id)s",
        "UPDATE groups SET expected_members = 3 WHERE id = %(group_id)s",
        "DELETE FROM memberships WHERE user_id = %(admin_id)s",
        "UPDATE memberships SET turn_order = 1 WHERE group_id = %(group_id)s",
        "UPDATE memberships SET hizb_plan_days = 7 WHERE group_id = %(group_id)s",
    ],
)
@pytest.mark.usefixtures("member")
def test_invalid_state_is_refused(group: Json, database: Database, statement: str) -> None:
    parameters = {
        "group_id": group["id"],
        "round_id": group["currentRoundId"],
        "admin_id": group["adminId"],
    }
    with pytest.raises(psycopg.IntegrityError):
        database.execute(statement, parameters)
