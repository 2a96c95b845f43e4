"""Plain-text mail over SMTP."""

import logging
import smtplib
import ssl
from contextlib import ExitStack
from email.header import Header

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from relaywatch.config import Settings
from relaywatch.errors import UnavailableError
from relaywatch.schemas import encode_email

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SEC = 10


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        with ExitStack() as cleanup:
            host = self.open_host()
            cleanup.callback(host.close)
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username and self.mail.password:
                host.login(self.mail.username, self.mail.password)
            cleanup.pop_all()
        return host

    def open_host(self) -> smtplib.SMTP:
        if self.mail.use_ssl:
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SEC, context=context)
        return smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SEC)


def configure_mail(app: Flask, settings: Settings) -> None:
    app.config.update({name.upper(): value for name, value in settings if name.startswith("mail_")})
    Mail(app)


def encode_subject(subject: str) -> str:
    """Keep `subject` literal: on one line, and encoded if a mail client would decode a part of it (RFC 2047)."""
    line = " ".join(subject.splitlines())
    return Header(line, "utf-8", header_name="Subject").encode(linesep="\r\n") if "=?" in line else line


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Return once the mail server has accepted the message. Raises OSError, the base class of smtplib's errors."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(encode_subject(subject), recipients=[encode_email(recipient)], body=body))


def send_requested_mail(recipient: str, subject: str, body: str) -> None:
    """Send mail during a request, and fail the request if the mail server does not accept it."""
    try:
        send_mail(recipient, subject, body)
    except OSError as error:
        logger.error("Sending mail failed: %r", error)
        raise UnavailableError(
            "mailUnavailable", "Could not send the email. Check the address and try again."
        ) from None
