from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, computed_field, model_validator

from halka.books import Book
from halka.codes.format import build_join_url
from halka.groups.models import MAX_GROUP_NAME_LENGTH, MIN_GROUP_NAME_LENGTH, DistributionMode
from halka.rounds.models import RoundStatus
from halka.schemas import ApiSchema, CalendarDate
from halka.text import normalize_name

BOOK_MODES = {
    Book.CEVSEN: (DistributionMode.EQUAL, DistributionMode.TURN, DistributionMode.OPEN),
    Book.QURAN: (DistributionMode.OPEN,),
    Book.HIZB: (DistributionMode.PER_MEMBER,),
}


def validate_group_name(name: str) -> str:
    return normalize_name(name, min_length=MIN_GROUP_NAME_LENGTH, max_length=MAX_GROUP_NAME_LENGTH)


GroupName = Annotated[str, AfterValidator(validate_group_name)]
HizbPlanDays = Literal[7, 15, 32]


class HizbPlanChoice(ApiSchema):
    """Required for a Hizb group and ignored for any other."""

    hizb_plan_days: HizbPlanDays | None = None
    hizb_start_date: CalendarDate | None = None


class GroupCreate(HizbPlanChoice):
    name: GroupName
    book: Book
    mode: DistributionMode
    is_public: bool
    expected_members: Annotated[int, Field(ge=1, le=100)] | None = None
    idempotency_key: UUID = Field(
        default_factory=uuid4, description="A repeat with the same key returns the same group."
    )

    @model_validator(mode="after")
    def validate_mode(self) -> Self:
        modes = BOOK_MODES[self.book]
        if self.mode not in modes:
            raise ValueError(f"mode must be {' or '.join(modes)} for book {self.book}")
        if self.mode is not DistributionMode.EQUAL:
            self.expected_members = None
        elif self.expected_members is None:
            raise ValueError("expectedMembers is required for mode equal")
        return self


class GroupUpdate(ApiSchema):
    """An absent or null field keeps its value."""

    name: GroupName | None = None
    is_public: bool | None = None
    admin_id: UUID | None = None


class MembershipCreate(HizbPlanChoice):
    invite_code: str | None = None
    group_id: UUID | None = None

    @model_validator(mode="after")
    def validate_target(self) -> Self:
        if (self.invite_code is None) == (self.group_id is None):
            raise ValueError("exactly one of inviteCode and groupId is required")
        return self


class GroupPublic(ApiSchema):
    id: UUID
    name: str
    book: Book
    mode: DistributionMode
    is_public: bool
    invite_code: str
    admin_id: UUID
    expected_members: int | None
    current_round_id: UUID
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def invite_url(self) -> str:
        return build_join_url(self.invite_code)


class GroupSummary(GroupPublic):
    """A group with its current round's counts and the caller's parts or Hizb plan."""

    member_count: int
    round_number: int
    round_status: RoundStatus
    part_count: int
    claimed_count: int
    read_count: int
    my_claimed_indexes: list[int]
    my_read_count: int
    hizb_plan_days: HizbPlanDays | None
    hizb_start_date: date | None


class GroupPreview(ApiSchema):
    """What a non-member may see: no names and no invite code."""

    id: UUID
    name: str
    book: Book
    mode: DistributionMode
    is_public: bool
    member_count: int
    round_number: int
    part_count: int
    open_part_count: int
    read_count: int
    is_member: bool
