from halka.errors import ApiError


class HostRequiredError(ApiError):
    """Also raised for an unknown code, so that host events cannot be used to guess codes."""

    status_code = 403
    code = "host_required"

    def __init__(self) -> None:
        super().__init__("The caller is not the host of an active live session with this code.")
