from datetime import timedelta

import pytest

from dev.push_sink import PushSink
from tests.alarms.helpers import InputSource


@pytest.fixture
def push_sink(app, monkeypatch):
    with PushSink() as sink:
        monkeypatch.setattr(app.config["SETTINGS"], "push_server_url", sink.url)
        yield sink


@pytest.fixture
def source(device, owner, now, push_sink, mail_sink):
    """An input with a "goes ON" rule. Its clock starts 10 minutes ago, so its deliveries are due at once."""
    input_source = InputSource(device, owner, now - timedelta(minutes=10))
    input_source.save_rule()
    return input_source
