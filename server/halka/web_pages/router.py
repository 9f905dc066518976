from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from halka.codes.format import build_join_url
from halka.codes.service import get_code_preview
from halka.database import open_transaction
from halka.rate_limits import ClientAddress, limit_failed_guesses
from halka.web_pages import app_links, deletion
from halka.web_pages.rendering import PageRoute, render_page

# Chat apps sometimes include the end of a sentence in a link.
TRAILING_PUNCTUATION = ".,;:!?)"

router = APIRouter(include_in_schema=False, route_class=PageRoute)
router.include_router(app_links.router)
router.include_router(deletion.router)


@router.get("/")
async def show_home(request: Request) -> HTMLResponse:
    return render_page(request, "home.html")


@router.get("/j/{code}")
async def show_invitation(request: Request, code: str, address: ClientAddress) -> HTMLResponse:
    async with open_transaction() as session, limit_failed_guesses(address):
        preview = await get_code_preview(session, code.rstrip(TRAILING_PUNCTUATION), None)
    return render_page(
        request, "invitation.html", preview=preview, url=build_join_url(preview.code)
    )


@router.get("/privacy")
async def show_privacy_policy(request: Request) -> HTMLResponse:
    return render_page(request, "policy.html", policy_name="privacy")


@router.get("/rules")
async def show_group_rules(request: Request) -> HTMLResponse:
    return render_page(request, "policy.html", policy_name="rules")
