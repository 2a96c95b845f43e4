import smtplib
from email.message import EmailMessage

import pytest

from dev.api_client import ApiClient
from dev.mail_sink import MailSink
from dev.ports import LOOPBACK_HOST
from dev.push_sink import PushSink


def send_mail(sink, subject, body):
    message = EmailMessage()
    message["Subject"] = subject
    message.set_content(body)
    with smtplib.SMTP(LOOPBACK_HOST, sink.port) as connection:
        connection.send_message(message, "server@example.com", "user@example.com")


def test_mail_sink_finds_no_sign_in_code_in_an_alarm():
    with MailSink() as sink:
        send_mail(sink, "펌프장 alarm", "Meter 123456 – Fault")

    assert [(message.subject, message.sign_in_code) for message in sink.messages] == [("펌프장 alarm", None)]


def test_failing_mail_sink_refuses_the_message():
    with MailSink() as sink:
        sink.is_failing = True
        with pytest.raises(smtplib.SMTPDataError):
            send_mail(sink, "Alarm", "Door – Open")

    assert sink.messages == []


def test_push_sink_reports_a_dead_token_in_a_successful_response():
    notifications = [{"tokens": [token], "platform": 1, "notif_id": f"id-{token}"} for token in ("live", "dead")]
    with PushSink() as sink, ApiClient(sink.url) as client:
        sink.token_errors["dead"] = "Unregistered"

        result = client.post("/api/push", {"notifications": notifications})

    assert [(log["notif_id"], log["error"]) for log in result["logs"]] == [("id-dead", "Unregistered")]
    assert [push.token for push in sink.pushes] == ["live"]
