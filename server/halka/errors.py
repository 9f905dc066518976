"""Typed errors. Every failure reaches the client as `{code, detail}`."""

from typing import ClassVar


class ApiError(Exception):
    """Base class. The app translates `code`; `detail` is technical English."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"


class TokenExpiredError(ApiError):
    status_code = 401
    code = "token_expired"


class IdentityConflictError(ApiError):
    status_code = 409
    code = "identity_conflict"


class RecoveryCodeNotFoundError(ApiError):
    status_code = 404
    code = "recovery_code_not_found"


class CodeNotFoundError(ApiError):
    status_code = 404
    code = "code_not_found"


class GroupNotFoundError(ApiError):
    """Also raised for a non-member, who must not learn that a private group exists."""

    status_code = 404
    code = "group_not_found"

    def __init__(self) -> None:
        super().__init__("The group does not exist or the caller is not a member.")


class MemberNotFoundError(ApiError):
    status_code = 404
    code = "member_not_found"


class AdminRequiredError(ApiError):
    status_code = 403
    code = "admin_required"


class GroupFullError(ApiError):
    status_code = 409
    code = "group_full"


class TooManyGroupsError(ApiError):
    status_code = 409
    code = "too_many_groups"


class HizbPlanRequiredError(ApiError):
    status_code = 422
    code = "hizb_plan_required"


class RoundNotFoundError(ApiError):
    status_code = 404
    code = "round_not_found"


class RoundNotCompleteError(ApiError):
    status_code = 409
    code = "round_not_complete"


class RoundClosedError(ApiError):
    """The next round has started, so this one no longer changes."""

    status_code = 409
    code = "round_closed"


class RedistributionNotAllowedError(ApiError):
    status_code = 409
    code = "redistribution_not_allowed"


class PartNotFoundError(ApiError):
    status_code = 404
    code = "part_not_found"


class PartTakenError(ApiError):
    """Another member has claimed or read the part."""

    status_code = 409
    code = "part_taken"


class PartChangedError(ApiError):
    """No other member has the part, but it changed after the caller saw it."""

    status_code = 409
    code = "part_changed"


class PartAlreadyReadError(ApiError):
    status_code = 409
    code = "part_already_read"
