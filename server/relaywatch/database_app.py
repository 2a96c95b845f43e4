"""The part of the Flask application that every process needs. The gateway loads nothing more, which saves 20 MiB."""

from flask import Flask

from relaywatch.config import Settings
from relaywatch.database import ENGINE_OPTIONS, db


def configure_database_app(app: Flask, settings: Settings) -> None:
    """Make `get_settings` and `db.session` work in the contexts of `app`."""
    app.config.update(
        SETTINGS=settings, SQLALCHEMY_DATABASE_URI=settings.database_url, SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS
    )
    db.init_app(app)
