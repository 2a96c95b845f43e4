from functools import partial

import pytest

from tests import factories
from tests.alarms.helpers import register_phone, register_token
from tests.notifications.helpers import send_due_deliveries
from tests.web_fixtures import run_concurrently


def run_test_alarm(client):
    """Return the result that the app shows after the worker's attempt."""
    delivery_id = client.post("/me/test-alarms").json["deliveryId"]
    send_due_deliveries()
    return client.get(f"/me/test-alarms/{delivery_id}").json


def test_status_says_that_no_push_server_is_configured(owner_client):
    assert owner_client.get("/me/push-status").json["isPushServerConfigured"] is False


def test_registering_the_same_token_again_keeps_it(owner_client, push_sink):
    register_token(owner_client, token=register_token(owner_client))

    assert owner_client.get("/me/push-status").json == {"isPushServerConfigured": True, "hasPushToken": True}


def test_token_that_several_sessions_register_at_once_belongs_to_one(owner):
    clients = [factories.create_client(owner) for _ in range(4)]

    run_concurrently([partial(register_token, client, token="shared") for client in clients])

    assert sum(client.get("/me/push-status").json["hasPushToken"] for client in clients) == 1


def test_unregistering_affects_only_this_session(owner, owner_client):
    clients = [owner_client, factories.create_client(owner)]
    for client in clients:
        register_token(client)

    owner_client.delete("/me/push-token")

    assert [client.get("/me/push-status").json["hasPushToken"] for client in clients] == [False, True]


@pytest.mark.parametrize("fields", [{"token": ""}, {"token": "a\0b"}, {"token": "a" * 1025}, {"platform": "web"}])
def test_invalid_registration_is_refused(owner_client, fields):
    body = {"token": "token", "platform": "ios", "soundOn": True} | fields

    assert owner_client.put("/me/push-token", json=body).status_code == 422


def test_test_alarm_is_pushed_to_this_phone_only(owner, owner_client, push_sink):
    token = register_token(owner_client)
    register_phone(owner)

    result = run_test_alarm(owner_client)

    [push] = push_sink.pushes
    assert (push.token, push.body["kind"]) == (token, "test")
    assert result == {"deliveryId": push.body["notificationId"], "transport": "push", "state": "sent"}


def test_test_alarm_goes_by_email_without_a_token(owner, owner_client, push_sink, mail_sink):
    result = run_test_alarm(owner_client)

    assert (result["transport"], result["state"]) == ("email", "sent")
    assert [message.subject for message in mail_sink.get_messages(owner.email)] == ["Relaywatch: Test alarm"]


def test_test_alarm_reports_a_failed_push(owner_client, push_sink, mail_sink):
    register_token(owner_client)
    push_sink.is_failing = True

    assert run_test_alarm(owner_client)["state"] == "failed"


def test_test_alarm_of_another_user_is_not_found(owner_client):
    delivery_id = owner_client.post("/me/test-alarms").json["deliveryId"]

    assert factories.create_client(factories.create_user()).get(f"/me/test-alarms/{delivery_id}").status_code == 404


def test_sixth_test_alarm_in_a_minute_is_refused(owner_client):
    assert [owner_client.post("/me/test-alarms").status_code for _ in range(6)] == [200] * 5 + [429]
