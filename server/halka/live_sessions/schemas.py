from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, computed_field

from halka.books import Book
from halka.codes.format import ALPHABET, JOIN_CODE_LENGTH, build_join_url
from halka.schemas import ApiSchema

# 500 ms of 16 kHz μ-law.
MAX_CHUNK_BYTES = 8000
NUMBER = "[1-9][0-9]{0,2}"

SessionCode = Annotated[str, Field(pattern=f"^[{ALPHABET}]{{{JOIN_CODE_LENGTH}}}$")]
PageId = Annotated[
    str,
    Field(
        pattern=f"^(quran:juz{NUMBER}:p{NUMBER}|cevsen:bab{NUMBER}|hizb:portion{NUMBER}:p{NUMBER})$"
    ),
]
Role = Literal["host", "listener"]
VerseKey = Annotated[str, Field(pattern="^(quran|cevsen|hizb):[A-Za-z0-9:-]{1,60}$")]


class EndReason(StrEnum):
    HOST_LEFT = "hostLeft"
    HOST_DISCONNECTED = "hostDisconnected"
    DURATION_LIMIT = "durationLimit"


class LiveSessionCreate(ApiSchema):
    """The page id names the book."""

    page: PageId


class LiveSessionPublic(ApiSchema):
    code: str
    book: Book
    page: str
    audio_on: bool
    started_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return build_join_url(self.code)


class JoinRequest(ApiSchema):
    """`code` is text as typed or pasted. Later events use the code in the acknowledgement."""

    code: str = Field(max_length=2000)
    role: Role = "listener"


class SessionEvent(ApiSchema):
    code: SessionCode


class LeaveRequest(SessionEvent):
    """Without `role`, the socket leaves in every role that it has."""

    role: Role | None = None


class PageEvent(SessionEvent):
    page: PageId
    verse_key: VerseKey | None = None


class MicrophoneEvent(SessionEvent):
    audio_on: bool


class MuteRequest(SessionEvent):
    is_muted: bool


class AudioEvent(SessionEvent):
    sequence: int = Field(ge=0, lt=2**31)
    data: bytes = Field(strict=True, min_length=1, max_length=MAX_CHUNK_BYTES)
