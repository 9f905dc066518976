from halka.errors import ApiError


class PlanNotFoundError(ApiError):
    """Also raised for another user's plan."""

    status_code = 404
    code = "plan_not_found"


class PlanConflictError(ApiError):
    status_code = 409
    code = "plan_conflict"


class TooManyPlansError(ApiError):
    status_code = 409
    code = "too_many_plans"


class HizbPlanChangedError(ApiError):
    """The request was made under a Hizb plan that the member has since replaced."""

    status_code = 409
    code = "hizb_plan_changed"
