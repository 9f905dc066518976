"""Deleting a user's data by recovery code, for someone who no longer has the app.

The code in the form is the only credential, so the form needs no cookie and no CSRF token.
"""

from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse

from halka.codes.format import parse_recovery_code
from halka.database import open_transaction
from halka.errors import RecoveryCodeNotFoundError
from halka.rate_limits import ClientAddress, limit_failed_guesses
from halka.users.service import delete_user, get_user_by_recovery_code, list_group_ids
from halka.web_pages.rendering import PageRoute, render_page

router = APIRouter(route_class=PageRoute)


def render_form(
    request: Request, typed_text: str = "", error_code: str | None = None, status_code: int = 200
) -> HTMLResponse:
    return render_page(
        request,
        "deletion_form.html",
        status_code=status_code,
        typed_text=typed_text,
        error_code=error_code,
    )


@router.get("/delete")
async def show_deletion_form(request: Request) -> HTMLResponse:
    return render_form(request)


@router.post("/delete")
async def submit_deletion_form(
    request: Request,
    address: ClientAddress,
    recovery_code: Annotated[str, Form()] = "",
    is_confirmed: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    """The first submission shows whose data the code names; only the confirmed one deletes."""
    code = parse_recovery_code(recovery_code)
    if code is None:
        return render_form(request, recovery_code, "invalid_recovery_code", 422)
    try:
        async with open_transaction() as session:
            async with limit_failed_guesses(address):
                user = await get_user_by_recovery_code(session, code)
            if not is_confirmed:
                return render_page(
                    request,
                    "deletion_confirmation.html",
                    recovery_code=code,
                    display_name=user.display_name,
                    group_count=len(await list_group_ids(session, user.id)),
                )
            await delete_user(session, user)
    except RecoveryCodeNotFoundError as error:
        return render_form(request, recovery_code, error.code, error.status_code)
    return render_page(request, "deletion_result.html")
