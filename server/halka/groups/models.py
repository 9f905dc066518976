from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from halka.books import Book
from halka.models import TableModel, create_enum_column, get_current_time

MIN_GROUP_NAME_LENGTH = 3
MAX_GROUP_NAME_LENGTH = 40


class DistributionMode(StrEnum):
    EQUAL = "equal"
    TURN = "turn"
    OPEN = "open"
    PER_MEMBER = "perMember"


class Group(TableModel, table=True):
    __tablename__ = "groups"
    __table_args__ = (
        # Both keys are circular, so they are checked at commit.
        ForeignKeyConstraint(
            ["id", "admin_id"],
            ["memberships.group_id", "memberships.user_id"],
            deferrable=True,
            initially="DEFERRED",
            use_alter=True,
        ),
        ForeignKeyConstraint(
            ["current_round_id"],
            ["rounds.id"],
            deferrable=True,
            initially="DEFERRED",
            use_alter=True,
        ),
        CheckConstraint(f"char_length(name) >= {MIN_GROUP_NAME_LENGTH}", name="name_length"),
        CheckConstraint(
            "(book = 'cevsen' AND mode IN ('equal', 'turn', 'open'))"
            " OR (book = 'quran' AND mode = 'open') OR (book = 'hizb' AND mode = 'perMember')",
            name="book_mode",
        ),
        CheckConstraint(
            "(mode = 'equal') = (expected_members IS NOT NULL)"
            " AND expected_members BETWEEN 1 AND 100",
            name="expected_members",
        ),
        Index(
            "ix_groups_public_search_name",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
            postgresql_where=text("is_public"),
        ),
        # For search terms without a trigram. Not partial, because the planner uses statistics on
        # an index's expression only then, and needs them to tell common letters from rare ones.
        Index(
            "ix_groups_short_substrings",
            text("list_short_substrings(search_name::text)"),
            postgresql_using="gin",
        ),
        # Discover's order. A common search term is filtered during an index-only scan of these.
        *(
            Index(
                name,
                *columns,
                postgresql_include=["search_name"],
                postgresql_where=text("is_public"),
            )
            for name, columns in (
                ("ix_groups_public_order", ("has_open_parts", "created_at", "id")),
                ("ix_groups_public_book_order", ("book", "has_open_parts", "created_at", "id")),
            )
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str = Field(max_length=MAX_GROUP_NAME_LENGTH)
    # fold_search_text(name); whatever writes `name` writes this too.
    search_name: str
    book: Book = Field(sa_column=create_enum_column(Book))
    mode: DistributionMode = Field(sa_column=create_enum_column(DistributionMode))
    is_public: bool
    invite_code: str = Field(max_length=6, unique=True)
    admin_id: UUID
    expected_members: int | None = None
    current_round_id: UUID = Field(unique=True)
    # Written only by the `update_has_open_parts` trigger on `parts`, for Discover's order.
    has_open_parts: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    created_at: datetime = Field(default_factory=get_current_time)


class Membership(TableModel, table=True):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("group_id", "turn_order"),
        CheckConstraint("turn_order >= 1", name="turn_order"),
        CheckConstraint(
            "(hizb_plan_days IS NULL) = (hizb_start_date IS NULL)"
            " AND hizb_plan_days IN (7, 15, 32)",
            name="hizb_plan",
        ),
    )

    group_id: UUID = Field(primary_key=True, foreign_key="groups.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    joined_at: datetime = Field(default_factory=get_current_time)
    # Join order from 1. It keeps its value when earlier members leave, so it may have gaps.
    turn_order: int
    hizb_plan_days: int | None = None
    hizb_start_date: date | None = None
