import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller

from dev.ports import LOOPBACK_HOST, find_free_port
from relaywatch import mail
from relaywatch.mail import send_mail

RECIPIENT = "sam@example.com"


@pytest.fixture(params=[("use_tls", "tls_context"), ("use_ssl", "ssl_context")], ids=["starttls", "implicit"])
def certificate_authority(request, app, monkeypatch, mail_sink):
    """Put a TLS port in front of `mail_sink`, and return the authority that signed its certificate."""
    mail_option, controller_option = request.param
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    controller = Controller(
        mail_sink, LOOPBACK_HOST, find_free_port(), ready_timeout=30, **{controller_option: context}
    )
    monkeypatch.setattr(app.extensions["mail"], "port", controller.port)
    monkeypatch.setattr(app.extensions["mail"], mail_option, True)
    controller.start()
    yield authority
    controller.stop()


@pytest.mark.parametrize(
    "text",
    [
        "Pumpe Süd 水 🚰",
        "<b>{device.secret_hash}</b> %s",
        "=?utf-8?q?a=0D=0ABcc:_b@c.de?=",
        "Süd =?utf-8?q?a=0D=0ABcc:_b@c.de?= " * 3 + "end",
        "配水池" * 30,
    ],
)
def test_subject_and_body_stay_literal(mail_sink, text):
    send_mail(RECIPIENT, text, text)

    [message] = mail_sink.messages
    assert (message.subject, message.body.strip()) == (text, text)
    assert (message.source.get_content_type(), message.source["Bcc"]) == ("text/plain", None)


def test_line_break_in_a_subject_adds_no_header(mail_sink):
    send_mail(RECIPIENT, "Door\r\nBcc: other@example.com", "Body")

    assert [message.subject for message in mail_sink.messages] == ["Door Bcc: other@example.com"]


def test_silent_mail_server_times_out(app, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SEC", 0.1)
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        monkeypatch.setattr(app.extensions["mail"], "port", server.getsockname()[1])

        with pytest.raises(OSError, match="timed out"):
            send_mail(RECIPIENT, "Subject", "Body")


@pytest.mark.usefixtures("certificate_authority")
def test_untrusted_certificate_is_refused():
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(RECIPIENT, "Subject", "Body")


def test_trusted_certificate_is_accepted(monkeypatch, mail_sink, certificate_authority):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        send_mail(RECIPIENT, "Subject", "Body")

    assert len(mail_sink.messages) == 1
