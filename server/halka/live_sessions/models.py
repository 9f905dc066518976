from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Field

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
        now = get_current_time()
        has_ended = self.ended_at is not None and self.ended_at <= now
        return not has_ended and now < self.started_at + MAX_SESSION_DURATION
