"""Maps every expected exception to a `{code, detail}` response."""

from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from halka.errors import ApiError, InvalidRequestError

HTTP_ERROR_CODES = {404: "route_not_found", 405: "method_not_allowed", 413: "body_too_large"}
MAX_REPORTED_ERRORS = 5


def describe_validation_errors(errors: Sequence[Any]) -> str:
    """Names each invalid field and its cause, without echoing the input."""
    description = "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERRORS]
    )
    return description.encode(errors="replace").decode()


async def handle_error(_: Request, error: Exception) -> JSONResponse:
    if isinstance(error, RequestValidationError):
        error = InvalidRequestError(describe_validation_errors(error.errors()))
    if isinstance(error, ApiError):
        code = error.code
    elif isinstance(error, HTTPException):
        code = HTTP_ERROR_CODES.get(error.status_code, InvalidRequestError.code)
    else:
        return JSONResponse({"code": "internal_error", "detail": "Unexpected server error."}, 500)
    return JSONResponse({"code": code, "detail": error.detail}, error.status_code, error.headers)


def register_error_handler(app: FastAPI) -> None:
    for error_class in (ApiError, RequestValidationError, HTTPException, Exception):
        app.add_exception_handler(error_class, handle_error)
