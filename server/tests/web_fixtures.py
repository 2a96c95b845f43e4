"""Fixtures and helpers for tests of the HTTP API."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from flask import current_app
from sqlalchemy import select

from dev.mail_sink import MailSink
from relaywatch.database import db
from relaywatch.events.models import Event


@pytest.fixture
def mail_sink(app, monkeypatch):
    """A real SMTP server that receives the mail of the in-process application."""
    with MailSink() as sink:
        monkeypatch.setattr(app.extensions["mail"], "port", sink.port)
        yield sink


def run_concurrently(functions):
    """Call each function in its own thread and application context, and return the results in order."""
    app = current_app._get_current_object()

    def run_in_context(function):
        with app.app_context():
            return function()

    db.session.commit()
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_in_context, functions))


def get_error(response):
    return response.status_code, response.json["code"]


def list_config_events(device):
    statement = select(Event).where(Event.device_id == device.serial, Event.type == "config")
    return db.session.scalars(statement.order_by(Event.at, Event.id)).all()


def build_channel_update(**fields):
    defaults = {"kind": "in", "index": 3, "label": "Door", "onText": "Open", "offText": "Closed"}
    return defaults | {"critical": False, "color": "#0B7285"} | fields
