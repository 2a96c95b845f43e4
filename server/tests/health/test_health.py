from datetime import timedelta

import pytest
from sqlalchemy import select

from relaywatch.app import create_app
from relaywatch.config import get_settings
from relaywatch.database import db
from relaywatch.health.service import record_heartbeat
from relaywatch.notifications.attempts import record_success
from relaywatch.notifications.models import Delivery
from relaywatch.notifications.outbox import Notification, enqueue_notifications
from tests import factories
from tests.web_fixtures import get_error


@pytest.fixture
def _record_heartbeats(now):
    record_heartbeat("deadlineLoop", now)
    record_heartbeat("outbox", now)


@pytest.mark.usefixtures("_record_heartbeats")
def test_health_is_ok_while_both_loops_run(app):
    response = app.test_client().get("/health")

    assert (response.status_code, response.json["stalled"]) == (200, [])


@pytest.mark.usefixtures("_record_heartbeats")
@pytest.mark.parametrize(("name", "age_sec"), [("deadlineLoop", 31), ("outbox", 61)])
def test_health_names_a_stalled_loop(app, now, name, age_sec):
    record_heartbeat(name, now - timedelta(seconds=age_sec))

    response = app.test_client().get("/health")

    assert (response.status_code, response.json["stalled"]) == (503, [name])
    assert "serverTime" in response.json


@pytest.mark.usefixtures("_record_heartbeats")
@pytest.mark.parametrize(
    ("age_minutes", "sent_count", "expected_stalled"), [(4, 0, []), (6, 1, []), (6, 0, ["outbox"])]
)
def test_outbox_is_stalled_when_an_alarm_reaches_nobody(app, now, device, age_minutes, sent_count, expected_stalled):
    factories.create_member(device, "operator")
    alarm = factories.create_event(device, type="alarm", severity="alarm")
    enqueue_notifications([Notification("alarm", alarm, alarm.text)], now - timedelta(minutes=age_minutes))
    for delivery in db.session.scalars(select(Delivery).limit(sent_count)).all():
        record_success(delivery)

    assert app.test_client().get("/health").json["stalled"] == expected_stalled


def test_loop_that_never_ran_is_stalled(app):
    assert app.test_client().get("/health").json["stalled"] == ["deadlineLoop", "outbox"]


def test_unreachable_database_is_unavailable(app):
    database_url = db.engine.url.set(database="missing_database").render_as_string(hide_password=False)
    other_app = create_app(get_settings().model_copy(update={"database_url": database_url}))

    assert get_error(other_app.test_client().get("/health")) == (503, "unavailable")
