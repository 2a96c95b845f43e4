from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from relaywatch.database import Model
from relaywatch.protocol import AlarmTrigger, Severity


class AlarmRule(Model):
    """The rule of one input and the state of its evaluation. An input without a row has the trigger `none`."""

    __tablename__ = "alarm_rules"

    device_id: Mapped[str] = mapped_column(ForeignKey("devices.serial"), primary_key=True)
    input_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    trigger: Mapped[AlarmTrigger]
    debounce_sec: Mapped[int] = mapped_column(SmallInteger)
    severity: Mapped[Severity]
    sound: Mapped[bool]
    # When the trigger took effect. Buffered readings from before this time raise nothing.
    armed_at: Mapped[datetime] = mapped_column(server_default=func.now())

    # The fields of `evaluator.RuleState`.
    held_value: Mapped[bool | None]
    edge_at: Mapped[datetime | None]
    edge_uptime_ms: Mapped[int | None] = mapped_column(BigInteger)
    # When to ask the device for the report that ends the running debounce.
    report_due_at: Mapped[datetime | None]
    uncleared_event_id: Mapped[UUID | None]


Index("ix_alarm_rules_report_due_at", AlarmRule.report_due_at, postgresql_where=AlarmRule.report_due_at.is_not(None))
