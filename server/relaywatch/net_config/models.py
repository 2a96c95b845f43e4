from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from relaywatch.database import Model
from relaywatch.protocol import NetType

NetConfigState = Literal["pending", "confirmed", "timeout"]


class NetConfig(Model):
    """The latest network change requested for a device."""

    __tablename__ = "net_configs"

    device_id: Mapped[str] = mapped_column(ForeignKey("devices.serial"), primary_key=True)
    net_config_id: Mapped[UUID] = mapped_column(default=uuid4)
    net_type: Mapped[NetType]
    ssid: Mapped[str]
    # Erased on confirmation or timeout.
    encrypted_password: Mapped[bytes | None]
    state: Mapped[NetConfigState] = mapped_column(default="pending")
    requested_at: Mapped[datetime]
    # Whether a gateway has taken the `netConfig` frame.
    is_sent: Mapped[bool] = mapped_column(default=False)
    # Whether a `welcome` has echoed the id, which tells the device to keep the new settings.
    is_accepted: Mapped[bool] = mapped_column(default=False)
