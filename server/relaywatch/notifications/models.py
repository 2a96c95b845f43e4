from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from relaywatch.database import SERIAL_TYPE, Model
from relaywatch.protocol import Severity

Platform = Literal["ios", "android"]
NotificationKind = Literal["alarm", "reminder", "online", "test"]
Transport = Literal["push", "email"]
DeliveryState = Literal["pending", "sent", "failed"]


class PushToken(Model):
    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform]
    sound_on: Mapped[bool]


class Delivery(Model):
    """A row of the outbox: one notification for one phone or one email address.

    The table has no foreign keys, so a concurrent sign-out or account deletion cannot fail an alarm's transaction.
    The recipient is checked again before each attempt.
    """

    __tablename__ = "deliveries"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Shared by all deliveries of one notification.
    notification_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[NotificationKind]
    # Both are NULL for a test alarm.
    device_id: Mapped[str | None] = mapped_column(SERIAL_TYPE, index=True)
    event_id: Mapped[UUID | None]
    event_at: Mapped[datetime]
    title: Mapped[str]
    message: Mapped[str]
    severity: Mapped[Severity]
    sound: Mapped[bool]

    user_id: Mapped[UUID]
    transport: Mapped[Transport]
    # For a push, the session whose current token receives it.
    session_id: Mapped[UUID | None]

    created_at: Mapped[datetime]
    state: Mapped[DeliveryState] = mapped_column(default="pending")
    # The time of the next attempt. During an attempt, the end of its lease. NULL unless the state is pending.
    due_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]


class FloodWindow(Model):
    """The recent firings of one input, and the summary of those that have not been notified."""

    __tablename__ = "flood_windows"

    device_id: Mapped[str] = mapped_column(ForeignKey("devices.serial"), primary_key=True)
    input_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    # Part of the key, so that a summary never mixes severities after the rule is edited.
    severity: Mapped[Severity] = mapped_column(primary_key=True)
    firing_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    notified_at: Mapped[datetime]
    suppressed_count: Mapped[int]
    # The alarm that the summary will name. NULL while `suppressed_count` is 0.
    summary_event_id: Mapped[UUID | None]


class Reminder(Model):
    """The reminder schedule of one input. It covers the input's alarms from `first_alarm_at` on."""

    __tablename__ = "reminders"

    device_id: Mapped[str] = mapped_column(ForeignKey("devices.serial"), primary_key=True)
    input_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    first_alarm_at: Mapped[datetime]
    started_at: Mapped[datetime]
    due_at: Mapped[datetime] = mapped_column(index=True)


Index("ix_deliveries_due", Delivery.transport, Delivery.due_at, postgresql_where=Delivery.due_at.is_not(None))
Index("ix_flood_windows_due", FloodWindow.notified_at, postgresql_where=FloodWindow.summary_event_id.is_not(None))
