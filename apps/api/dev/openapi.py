"""Writes openapi.json from the routes and their marshmallow schemas."""

import json

from dev.app import create_dev_app
from dev.environment import API_DIRECTORY


def write_openapi_file() -> None:
    document = create_dev_app().extensions["api"].spec.to_dict()
    text = json.dumps(document, indent=2, sort_keys=True)
    (API_DIRECTORY / "openapi.json").write_text(f"{text}\n")


if __name__ == "__main__":
    write_openapi_file()
