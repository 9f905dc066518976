"""The language of a web page, and the texts in each language."""

import json
import re
from pathlib import Path
from typing import Any

from fastapi import Request

from halka.users.models import Language

LANGUAGE_RANGE = re.compile(r"\s*([a-z]+)[\w-]*\s*(?:;\s*q=([01](?:\.\d*)?))?\s*", re.ASCII)


def load_translations(directory_name: str) -> dict[Language, dict[str, Any]]:
    directory = Path(__file__).parent / directory_name
    return {
        language: json.loads((directory / f"{language}.json").read_bytes()) for language in Language
    }


TEXTS = load_translations("locales")
# scripts/generatePolicies.mjs copies these files into the app.
POLICIES = load_translations("policies")


def parse_accept_language(header: str) -> list[str]:
    """The accepted primary language tags, most preferred first."""
    matches = (LANGUAGE_RANGE.fullmatch(entry) for entry in header.lower().split(","))
    weighted_tags = [(match[1], float(match[2] or 1)) for match in matches if match]
    weighted_tags.sort(key=lambda weighted_tag: weighted_tag[1], reverse=True)
    return [tag for tag, weight in weighted_tags if weight > 0]


def choose_language(request: Request) -> Language:
    """The `lang` parameter, else the browser's preference, else English."""
    accepted_tags = parse_accept_language(request.headers.get("Accept-Language", ""))
    tags = [request.query_params.get("lang", ""), *accepted_tags]
    return next((Language(tag) for tag in tags if tag in TEXTS), Language.ENGLISH)
