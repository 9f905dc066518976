from datetime import datetime
from typing import Any

from halka.schemas import ApiSchema
from halka.users.schemas import UserPublic

# One table row with camelCase keys. The app saves these without interpreting them.
Record = dict[str, Any]


class UserExport(ApiSchema):
    exported_at: datetime
    user: UserPublic
    memberships: list[Record]
    parts: list[Record]
    hizb_progress: list[Record]
    solo_plans: list[Record]
    solo_plan_segments: list[Record]
    positions: list[Record]
    counters: list[Record]
    live_sessions: list[Record]
