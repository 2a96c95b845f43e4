"""The web process, opened to the origins of the browser preview."""

from flask import Flask
from flask_cors import CORS

from relaywatch.web import create_web_app

PREFLIGHT_MAX_AGE_SEC = 600


def create_dev_app(app_origins: list[str]) -> Flask:
    app = create_web_app(allowed_origins=app_origins)
    CORS(app, origins=app_origins, expose_headers="*", max_age=PREFLIGHT_MAX_AGE_SEC)
    return app
