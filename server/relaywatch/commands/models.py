from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, literal_column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from relaywatch.auth.models import User
from relaywatch.database import Model
from relaywatch.events.models import Event

CommandState = Literal["pending", "acked", "failed", "timeout"]


class Command(Model):
    __tablename__ = "commands"

    cmd_id: Mapped[UUID] = mapped_column(primary_key=True)
    serial: Mapped[str] = mapped_column(ForeignKey("devices.serial"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    output_index: Mapped[int] = mapped_column(SmallInteger)
    value: Mapped[bool]
    state: Mapped[CommandState] = mapped_column(default="pending")
    sent_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    # The time of the reading that confirmed the command. With the state `timeout`, it was confirmed late.
    ack_at: Mapped[datetime | None]
    error_code: Mapped[str | None]
    event_id: Mapped[UUID]

    user: Mapped[User | None] = relationship()
    event: Mapped[Event] = relationship(primaryjoin="foreign(Command.event_id) == Event.id")

    @property
    def user_name(self) -> str | None:
        return self.user.name if self.user else None


# A SQL literal, not a parameter, so that prepared statements still match the index below.
IS_PENDING = Command.state == literal_column("'pending'")

Index("uq_commands_pending", Command.serial, Command.output_index, unique=True, postgresql_where=IS_PENDING)
