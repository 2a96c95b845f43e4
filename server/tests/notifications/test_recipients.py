from relaywatch.alarms.evaluation import evaluate_readings
from relaywatch.alarms.service import apply_transitions
from relaywatch.database import db
from tests import factories
from tests.alarms.helpers import list_events, register_phone, register_token
from tests.notifications.helpers import list_deliveries, send_due_deliveries


def test_alarm_is_pushed_to_every_token_of_every_member(source, device, owner, push_sink, mail_sink):
    users = [owner, owner, factories.create_member(device, "operator"), factories.create_member(device, "viewer")]
    tokens = [register_phone(user) for user in users]
    register_phone(factories.create_user())
    factories.create_token(owner)

    source.report_value(1, True)
    send_due_deliveries()

    assert sorted(push.token for push in push_sink.pushes) == sorted(tokens)
    assert mail_sink.messages == []


def test_alarm_and_its_deliveries_roll_back_together(source, device, now):
    apply_transitions(evaluate_readings({device.serial: [source.build_reading(1, True)]}), now)
    assert len(list_deliveries()) == 1

    db.session.rollback()

    assert (list_events("alarm"), list_deliveries()) == ([], [])


def test_member_without_a_token_gets_an_email(source, owner, mail_sink):
    source.report_value(1, True)
    send_due_deliveries()

    [message] = mail_sink.messages
    assert (message.recipient, message.subject) == (owner.email, "Pump station: Input 1 – ON")
    assert f"{source.get_time(1):%Y-%m-%d %H:%M:%S} UTC" in message.body


def test_member_with_two_tokens_gets_one_email_without_a_push_server(app, source, owner, mail_sink, monkeypatch):
    monkeypatch.setattr(app.config["SETTINGS"], "push_server_url", None)
    register_phone(owner)
    register_phone(owner)

    source.report_value(1, True)
    send_due_deliveries()

    assert [message.recipient for message in mail_sink.messages] == [owner.email]


def test_info_event_is_pushed_but_not_emailed(source, device):
    register_phone(factories.create_member(device, "viewer"))
    source.save_rule(severity="info")

    source.report_value(1, True)

    assert [delivery.transport for delivery in list_deliveries()] == ["push"]


def test_invited_address_gets_nothing_before_its_first_sign_in(source, device, owner):
    factories.create_member(device, "operator", first_sign_in_at=None)

    source.report_value(1, True)

    assert [delivery.user_id for delivery in list_deliveries()] == [owner.id]


def test_member_removed_after_the_alarm_gets_neither_push_nor_email(source, device, owner_client, push_sink, mail_sink):
    member = factories.create_member(device, "operator")
    register_phone(member)
    source.report_value(1, True)

    owner_client.delete(f"/devices/{device.serial}/members/{member.id}")
    send_due_deliveries()

    assert (push_sink.attempts, mail_sink.get_messages(member.email)) == ([], [])


def test_phone_gets_no_push_of_a_user_who_signed_out(source, owner_client, push_sink):
    token = register_token(owner_client)
    source.report_pulses(1)

    owner_client.post("/auth/signout")
    register_phone(factories.create_user(), token=token)
    source.report_pulses(2)
    send_due_deliveries()

    assert push_sink.attempts == []


def test_token_that_another_user_registers_leaves_the_former_user(source, owner, push_sink, mail_sink):
    token = register_phone(owner)
    source.report_value(1, True)

    register_phone(factories.create_user(), token=token)
    send_due_deliveries()

    assert push_sink.attempts == []
    assert [message.recipient for message in mail_sink.messages] == [owner.email]


def test_waiting_push_goes_to_the_rotated_token(source, owner_client, push_sink):
    register_token(owner_client)
    source.report_value(1, True)

    new_token = register_token(owner_client)
    send_due_deliveries()

    assert [push.token for push in push_sink.attempts] == [new_token]


def test_removing_the_device_deletes_its_deliveries(source, device, owner_client):
    source.report_value(1, True)

    owner_client.delete(f"/devices/{device.serial}")

    assert list_deliveries() == []
