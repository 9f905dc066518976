"""The operations in the OpenAPI document, and a valid request for each."""

import json
from dataclasses import dataclass
from typing import Any
from urllib.parse import quote, urlencode

import httpx

from halka.api import create_api
from tests.factories import Json

DOCUMENT = create_api().openapi()
GROUP_SCOPED_NAMES = {"groupId", "roundId", "partId"}


def resolve_schema(schema: Json) -> Json:
    """Follows a reference, and takes the first alternative of an optional value."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_sample(name: str, schema: Json, samples: Json) -> Any:
    """A valid value: the one in `samples` under `name`, or else one that `schema` implies."""
    schema = resolve_schema(schema)
    if name in samples:
        return samples[name]
    if choices := schema.get("enum") or schema.get("examples"):
        return choices[0]
    if "properties" in schema:
        return {
            key: build_sample(key, value, samples) for key, value in schema["properties"].items()
        }
    if schema.get("type") == "array":
        return [build_sample(name, schema["items"], samples)]
    defaults = {
        "boolean": True,
        "integer": int(schema.get("minimum", 1)),
        "string": "Sample",
        "date": "2026-03-01",
        "date-time": "2026-03-01T12:00:00Z",
        "uuid": samples["id"],
    }
    return defaults[schema.get("format") or schema["type"]]


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    specification: Json

    @property
    def body_schema(self) -> Json | None:
        content = self.specification.get("requestBody", {}).get("content", {})
        return resolve_schema(content["application/json"]["schema"]) if content else None

    @property
    def is_group_scoped(self) -> bool:
        names = {parameter["name"] for parameter in self.specification.get("parameters", [])}
        return bool(
            GROUP_SCOPED_NAMES & (names | set((self.body_schema or {}).get("properties", {})))
        )

    def build_request(self, samples: Json) -> Json:
        """`{path, query, body}`, with every parameter and property set."""
        request: Json = {"path": {}, "query": {}}
        for parameter in self.specification.get("parameters", []):
            name = parameter["name"]
            request[parameter["in"]][name] = build_sample(name, parameter["schema"], samples)
        if self.body_schema is not None:
            request["body"] = build_sample("body", self.body_schema, samples)
        return request

    def send_request(
        self, client: httpx.Client, request: Json, headers: dict[str, str]
    ) -> httpx.Response:
        """Encodes by hand, since httpx refuses lone surrogates. A bytes body is sent as it is."""
        path = self.path.format_map(
            {
                name: quote(str(value), safe="", errors="surrogatepass")
                for name, value in request["path"].items()
            }
        )
        query = {name: value for name, value in request["query"].items() if value is not None}
        body = request.get("body")
        if "body" in request and not isinstance(body, bytes):
            body = json.dumps(body).encode()
        return client.request(
            self.method,
            f"{path}?{urlencode(query, errors='surrogatepass')}",
            content=body,
            headers=headers | {"Content-Type": "application/json"},
        )


OPERATIONS = [
    Operation(specification["operationId"], method.upper(), path, specification)
    for path, methods in DOCUMENT["paths"].items()
    for method, specification in methods.items()
]
