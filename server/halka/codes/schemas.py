from typing import Literal

from halka.books import Book
from halka.groups.schemas import GroupPreview
from halka.schemas import ApiSchema


class LiveSessionPreview(ApiSchema):
    code: str
    book: Book


class CodePreview(ApiSchema):
    """`type` names the one of `group` and `liveSession` that is set."""

    type: Literal["group", "liveSession"]
    code: str
    group: GroupPreview | None = None
    live_session: LiveSessionPreview | None = None
