import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from halka.groups.schemas import HizbPlanDays
from halka.plans.models import DayStatus
from halka.schemas import ApiSchema, CalendarDate, ClientTimestamp

MIN_PLAN_DAYS = 7
MAX_PLAN_DAYS = 60
UNIT_COUNTS = {"cevsen": {"bab": 100}, "quran": {"juz": 30, "page": 604}}

SoloBook = Literal["cevsen", "quran"]
UnitReference = Annotated[
    str, Field(pattern=r"^(bab|juz|page):[1-9][0-9]{0,2}$", examples=["juz:7"])
]


def parse_reference(reference: str) -> tuple[str, int]:
    unit, _, index = reference.partition(":")
    return unit, int(index)


class Segment(ApiSchema):
    day: int
    from_ref: UnitReference = Field(alias="from")
    to_ref: UnitReference = Field(alias="to")


class SegmentPublic(Segment):
    status: DayStatus


class PlanCreate(ApiSchema):
    id: UUID
    book: SoloBook
    days: Annotated[int, Field(ge=MIN_PLAN_DAYS, le=MAX_PLAN_DAYS)]
    start_date: CalendarDate
    segments: Annotated[list[Segment], Field(min_length=MIN_PLAN_DAYS, max_length=MAX_PLAN_DAYS)]

    @model_validator(mode="after")
    def validate_segments(self) -> Self:
        """The phone decides where to split; the segments must cover the book once, in order."""
        if [segment.day for segment in self.segments] != list(range(1, self.days + 1)):
            raise ValueError(f"segments must have day 1 to {self.days} in order")
        unit, _ = parse_reference(self.segments[0].from_ref)
        unit_count = UNIT_COUNTS[self.book].get(unit)
        if unit_count is None:
            raise ValueError(f"unit {unit} is not valid for book {self.book}")
        next_index = 1
        for segment in self.segments:
            if segment.from_ref != f"{unit}:{next_index}":
                raise ValueError(f"from of day {segment.day} must be {unit}:{next_index}")
            last_unit, last_index = parse_reference(segment.to_ref)
            if last_unit != unit or last_index < next_index:
                raise ValueError(f"to of day {segment.day} must be {unit}:{next_index} or later")
            next_index = last_index + 1
        if next_index != unit_count + 1:
            raise ValueError(f"to of day {self.days} must be {unit}:{unit_count}")
        return self


class PlanPublic(ApiSchema):
    id: UUID
    book: SoloBook
    days: int
    start_date: dt.date
    segments: list[SegmentPublic]


class SegmentMarkUpdate(ApiSchema):
    is_read: bool


class HizbPlan(ApiSchema):
    plan_days: HizbPlanDays
    start_date: CalendarDate


class HizbPlanChange(ApiSchema):
    previous_plan: HizbPlan = Field(description="The plan that the caller last saw.")
    plan: HizbPlan


class HizbMarkUpdate(ApiSchema):
    plan_days: HizbPlanDays = Field(description="The length of the plan that the date belongs to.")
    read_at: ClientTimestamp | None = Field(description="Null undoes the mark.")


class HizbMarkPublic(ApiSchema):
    date: dt.date
    day_index: int
    plan_days: HizbPlanDays
    status: DayStatus


class HizbProgressPublic(HizbPlan):
    group_id: UUID
    marks: list[HizbMarkPublic] = Field(
        description="Read days, and days before startDate that an earlier plan missed."
    )
