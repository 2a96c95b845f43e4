from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from relaywatch.database import Model

HeartbeatName = Literal["deadlineLoop", "outbox"]


class Heartbeat(Model):
    """When a background loop last completed a pass, in whichever process."""

    __tablename__ = "heartbeats"

    name: Mapped[HeartbeatName] = mapped_column(primary_key=True)
    at: Mapped[datetime]
