from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from relaywatch.auth.models import User
from relaywatch.database import Model
from relaywatch.devices.models import Device

Role = Literal["owner", "operator", "viewer"]


class Membership(Model):
    __tablename__ = "memberships"

    device_id: Mapped[str] = mapped_column(ForeignKey("devices.serial"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    role: Mapped[Role]
    added_at: Mapped[datetime] = mapped_column(server_default=func.now())

    device: Mapped[Device] = relationship()
    user: Mapped[User] = relationship()
