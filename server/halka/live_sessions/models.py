from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import Field, col

from halka.books import Book
from halka.models import TableModel, create_enum_column, get_current_time

MAX_SESSION_DURATION = timedelta(hours=3)


class LiveSession(TableModel, table=True):
    __tablename__ = "live_sessions"

    code: str = Field(primary_key=True, max_length=6)
    host_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    book: Book = Field(sa_column=create_enum_column(Book))
    page: str = Field(max_length=40)
    audio_on: bool = False
    started_at: datetime = Field(default_factory=get_current_time)
    ended_at: datetime | None = None

    def is_active(self) -> bool:
        """Derived from the clock, so the duration limit holds without a background worker."""
        return self.ended_at is None and get_current_time() < self.started_at + MAX_SESSION_DURATION


def build_active_condition() -> ColumnElement[bool]:
    """`LiveSession.is_active` as SQL."""
    return and_(
        col(LiveSession.ended_at).is_(None),
        col(LiveSession.started_at) > get_current_time() - MAX_SESSION_DURATION,
    )
