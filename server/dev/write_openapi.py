"""Writes `openapi.json` from the routes: `python -m dev.write_openapi`."""

import json
import secrets
from pathlib import Path

from dev.scratch_database import DEFAULT_DATABASE_URL
from relaywatch.app import create_app
from relaywatch.config import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    # Building the document opens no database connection.
    app = create_app(Settings(database_url=DEFAULT_DATABASE_URL, secret_key=secrets.token_hex(32)))
    return json.dumps(app.spec, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
