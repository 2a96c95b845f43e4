from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from relaywatch.database import Model


class Attempt(Model):
    """One attempt that counts towards a limit until it expires."""

    __tablename__ = "rate_limit_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
