"""Writes server/openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.app import create_dev_app

if __name__ == "__main__":
    document = json.dumps(create_dev_app().openapi(), indent=2)
    (Path(__file__).parents[1] / "openapi.json").write_text(f"{document}\n")
