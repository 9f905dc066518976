from tests.factories import ApiUser, Json, create_group, get_board, parse_success


def create_public_group(admin: ApiUser, name: str, **fields: object) -> Json:
    return create_group(admin, name=name, isPublic=True, **fields)


def get_page(user: ApiUser, **params: str) -> Json:
    page: Json = parse_success(user.get("/api/discover", **params))
    return page


def list_names(user: ApiUser, **params: str) -> list[str]:
    return [group["name"] for group in get_page(user, **params)["items"]]


def claim_open_parts(user: ApiUser, group: Json) -> None:
    board = get_board(user, group)
    parts = [part for part in board["parts"] if part["state"] == "open"]
    parse_success(user.post(f"/api/rounds/{board['round']['id']}/claims", {"parts": parts}))
