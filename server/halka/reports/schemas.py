from enum import StrEnum
from uuid import UUID

from pydantic import Field

from halka.schemas import ApiSchema

MAX_COMMENT_LENGTH = 500


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    SPAM = "spam"
    HARASSMENT = "harassment"
    OTHER = "other"


class ReportCreate(ApiSchema):
    group_id: UUID
    user_id: UUID | None = Field(default=None, description="The reported member, if any.")
    reason: ReportReason
    comment: str = Field(default="", max_length=MAX_COMMENT_LENGTH)
