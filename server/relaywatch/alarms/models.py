from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from relaywatch.database import Model
from relaywatch.protocol import AlarmTrigger, Severity


class AlarmRule(Model):
    """The rule of one input. An input without a row has the trigger `none`."""

    __tablename__ = "alarm_rules"

    device_id: Mapped[str] = mapped_column(ForeignKey("devices.serial"), primary_key=True)
    input_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    trigger: Mapped[AlarmTrigger]
    debounce_sec: Mapped[int] = mapped_column(SmallInteger)
    severity: Mapped[Severity]
    sound: Mapped[bool]
