"""Writes server/openapi.json: `python -m halka.export_openapi`."""

import json
from pathlib import Path

from halka.api import create_api

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    OUTPUT_PATH.write_text(document + "\n", encoding="utf-8")
