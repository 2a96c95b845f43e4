from datetime import timedelta

import pytest

from dev.ports import LOOPBACK_HOST, find_free_port
from relaywatch.alarms.offline import mark_offline_devices
from relaywatch.database import db, get_database_time
from relaywatch.health.service import list_stalled_loops
from relaywatch.notifications.attempts import LEASE_DURATION, claim_due_deliveries, delete_expired_deliveries
from relaywatch.notifications.tasks import sweep_outbox
from tests.alarms.helpers import register_phone, register_token
from tests.gateway.report_source import ReportSource
from tests.notifications.helpers import list_deliveries, run_attempts, send_due_deliveries


@pytest.fixture
def token(source, owner_client):
    """The owner's push token, with one alarm waiting for it."""
    push_token = register_token(owner_client)
    source.report_pulses(1)
    return push_token


def count_claimed_pushes(now):
    attempts = claim_due_deliveries("push", 10, now)
    db.session.commit()
    return len(attempts)


def test_sent_push_is_not_repeated(token, push_sink):
    run_attempts(2)

    assert len(push_sink.attempts) == 1


def test_claimed_delivery_is_due_again_only_after_its_lease(token, now):
    claim_times = [now, now + LEASE_DURATION - timedelta(seconds=1), now + LEASE_DURATION]

    assert [count_claimed_pushes(time) for time in claim_times] == [1, 0, 1]


def test_two_workers_do_not_claim_the_same_delivery(app, token, now):
    assert len(claim_due_deliveries("push", 10, now)) == 1

    with app.app_context():
        assert count_claimed_pushes(now) == 0


@pytest.mark.parametrize(("earlier_failure_count", "expected_backoff_sec"), [(0, 2), (1, 4), (4, 32), (20, 300)])
def test_backoff_doubles_up_to_five_minutes(token, push_sink, earlier_failure_count, expected_backoff_sec):
    push_sink.is_failing = True
    [delivery] = list_deliveries()
    delivery.failure_count = earlier_failure_count
    start_time = get_database_time()

    send_due_deliveries()

    assert start_time <= delivery.due_at - timedelta(seconds=expected_backoff_sec) <= get_database_time()


def test_push_that_succeeds_on_retry_causes_no_email(token, push_sink, mail_sink):
    push_sink.is_failing = True
    run_attempts(2)

    push_sink.is_failing = False
    run_attempts(1)

    assert (len(push_sink.pushes), mail_sink.messages) == (1, [])


def test_push_that_keeps_failing_causes_one_email_and_is_still_retried(token, push_sink, mail_sink):
    push_sink.token_errors[token] = "InternalServerError"

    run_attempts(5)

    assert (len(push_sink.attempts), len(mail_sink.messages)) == (5, 1)


def test_push_fails_permanently_after_an_hour(token, push_sink, now):
    push_sink.is_failing = True
    [delivery] = list_deliveries()
    delivery.created_at = now - timedelta(hours=1)

    send_due_deliveries()

    assert delivery.state == "failed"
    assert "HTTP 503" in delivery.last_error


def test_push_server_that_does_not_answer_times_out(token, push_sink, monkeypatch):
    monkeypatch.setattr("relaywatch.notifications.push.REQUEST_TIMEOUT_SEC", 0.05)
    push_sink.token_delays_sec[token] = 10

    send_due_deliveries()

    [delivery] = list_deliveries(state="pending")
    assert "Timeout" in delivery.last_error


def test_push_that_waited_through_a_long_worker_outage_is_sent(token, push_sink, now):
    list_deliveries()[0].created_at = now - timedelta(days=2)

    send_due_deliveries()

    assert len(push_sink.pushes) == 1


@pytest.mark.parametrize("error", ["Unregistered", "NotRegistered", "Requested entity was not found."])
def test_dead_token_is_dropped_and_email_takes_over(token, owner_client, push_sink, mail_sink, error):
    push_sink.token_errors[token] = error

    send_due_deliveries()

    assert owner_client.get("/me/push-status").json["hasPushToken"] is False
    assert len(mail_sink.messages) == 1


def test_token_survives_an_error_that_a_wrong_apns_environment_causes(token, owner_client, push_sink):
    push_sink.token_errors[token] = "BadDeviceToken"

    send_due_deliveries()

    assert owner_client.get("/me/push-status").json["hasPushToken"] is True


@pytest.mark.parametrize(("dead_token_count", "expected_email_count"), [(1, 0), (2, 1)])
def test_email_is_sent_only_if_both_phones_fail(
    source, owner, push_sink, mail_sink, dead_token_count, expected_email_count
):
    tokens = [register_phone(owner), register_phone(owner)]
    push_sink.token_errors = dict.fromkeys(tokens[:dead_token_count], "Unregistered")

    source.report_value(1, True)
    send_due_deliveries()

    assert len(mail_sink.messages) == expected_email_count


def test_failed_info_push_causes_no_email(source, owner, push_sink, mail_sink):
    push_sink.token_errors[register_phone(owner)] = "Unregistered"
    source.save_rule(severity="info")

    source.report_value(1, True)
    send_due_deliveries()

    assert (len(push_sink.attempts), mail_sink.messages) == (1, [])


def test_offline_push_that_outlasts_the_outage_says_so(owner, device, push_sink, now):
    register_phone(owner)
    device.last_seen_at = now - timedelta(minutes=5)
    mark_offline_devices(now, healthy_since=device.last_seen_at)
    ReportSource(device, now).store_report()

    send_due_deliveries()

    assert {push.message for push in push_sink.pushes} == {"Device offline (now back online)", "Device back online"}


def test_failed_email_is_retried(source, mail_sink):
    source.report_value(1, True)
    mail_sink.is_failing = True
    run_attempts(4)

    mail_sink.is_failing = False
    run_attempts(2)

    assert len(mail_sink.messages) == 1


def test_failure_reveals_no_password_of_the_push_server(app, token, monkeypatch, caplog):
    url = f"http://relaywatch:proxy-password@{LOOPBACK_HOST}:{find_free_port()}"
    monkeypatch.setattr(app.config["SETTINGS"], "push_server_url", url)

    send_due_deliveries()

    assert "ConnectionError" in caplog.text
    assert "proxy-password" not in caplog.text + list_deliveries()[0].last_error


def test_failure_reveals_no_push_token(token, push_sink, caplog):
    push_sink.token_errors[token] = f'Post "/3/device/{token}": context deadline exceeded'

    send_due_deliveries()

    assert "context deadline exceeded" in caplog.text
    assert token not in caplog.text + list_deliveries()[0].last_error


def test_sweep_records_the_outbox_heartbeat(now):
    sweep_outbox()

    assert "outbox" not in list_stalled_loops(now)


def test_purge_keeps_pending_deliveries(source, token, now):
    send_due_deliveries()
    source.report_pulses(2)

    delete_expired_deliveries(now + timedelta(days=8))

    assert [delivery.state for delivery in list_deliveries()] == ["pending"]
