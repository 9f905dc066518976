"""The base schema and the field types that several packages share."""

from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Path
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2100, 1, 1)
MIN_TIMESTAMP = datetime(2000, 1, 1, tzinfo=UTC)


class ApiSchema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiSchema):
    code: str
    detail: str


def clamp_timestamp(timestamp: datetime) -> datetime:
    """Bounds a phone's timestamp to the past, so that a wrong clock loses no write."""
    return max(MIN_TIMESTAMP, min(timestamp, datetime.now(UTC))).astimezone(UTC)


def validate_date_range(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValueError(f"must be between {MIN_DATE} and {MAX_DATE}")
    return value


ClientTimestamp = Annotated[AwareDatetime, AfterValidator(clamp_timestamp)]
CalendarDate = Annotated[date, AfterValidator(validate_date_range)]

GroupIdPath = Annotated[UUID, Path(alias="groupId")]
UserIdPath = Annotated[UUID, Path(alias="userId")]
RoundIdPath = Annotated[UUID, Path(alias="roundId")]
PartIdPath = Annotated[UUID, Path(alias="partId")]
