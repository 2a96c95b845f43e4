"""An SMTP server that keeps what it receives."""

import email
import email.policy
import re
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email.message import EmailMessage
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import LOOPBACK_HOST, find_free_port
from dev.waiting import DEFAULT_TIMEOUT_SEC


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str
    received_at: datetime
    source: EmailMessage = field(repr=False)

    @property
    def sign_in_code(self) -> str | None:
        match = re.search(r"\b\d{6}\b", self.body)
        return match[0] if match and "sign-in code" in self.subject.lower() else None


class MailSink:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[MailMessage] = []
        self.is_failing = False
        self._controller = Controller(
            self, LOOPBACK_HOST, self.port, server_hostname="localhost", ready_timeout=DEFAULT_TIMEOUT_SEC
        )

    def __enter__(self) -> Self:
        self._controller.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._controller.stop()

    def get_messages(self, recipient: str) -> list[MailMessage]:
        return [message for message in self.messages if message.recipient == recipient]

    def reset(self) -> None:
        self.messages = []
        self.is_failing = False

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook)
        if self.is_failing:
            return "451 Temporary failure"
        received_at = datetime.now(UTC)
        source = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        text_part = source.get_body(["plain"])
        body = text_part.get_content() if text_part else ""
        for recipient in envelope.rcpt_tos:
            self.messages.append(MailMessage(recipient, str(source["Subject"]), body, received_at, source))
        return "250 OK"
