"""Renders self-contained pages: no script, no cookie and no request to any host."""

from base64 import b64encode
from collections.abc import Callable, Coroutine
from hashlib import sha256
from pathlib import Path
from typing import Any

from fastapi import Request, Response
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from jinja2 import DictLoader, Environment, StrictUndefined
from markupsafe import Markup

from halka.errors import ApiError
from halka.settings import get_settings
from halka.web_pages.languages import POLICIES, TEXTS, choose_language

# Read at import, so that no request handler reads a file.
SOURCES = {
    path.name: path.read_text(encoding="utf-8")
    for path in (Path(__file__).parent / "templates").iterdir()
}
STYLESHEET = SOURCES["style.css"]
STYLESHEET_HASH = b64encode(sha256(STYLESHEET.encode()).digest()).decode()

PAGE_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; style-src 'sha256-{STYLESHEET_HASH}'; img-src data:; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    # An invitation's address holds its code, which a store link must not receive.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}

environment = Environment(
    loader=DictLoader(SOURCES),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals |= {
    "stylesheet": Markup(STYLESHEET),
    "icon_source": SOURCES["icon.svg"],
    "language_names": {language: texts["languageName"] for language, texts in TEXTS.items()},
}


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **context: object
) -> HTMLResponse:
    language = choose_language(request)
    html = environment.get_template(template_name).render(
        language=language,
        texts=TEXTS[language],
        policies=POLICIES[language],
        settings=get_settings(),
        **context,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_error(request: Request, error: ApiError) -> HTMLResponse:
    response = render_page(
        request, "error.html", status_code=error.status_code, error_code=error.code
    )
    response.headers.update(error.headers or {})
    return response


class PageRoute(APIRoute):
    """Answers a typed error with a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except ApiError as error:
                return render_error(request, error)

        return handle_page_request
