from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from relaywatch.database import Model


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # NULL while the address has only been invited.
    first_sign_in_at: Mapped[datetime | None]

    @property
    def name(self) -> str:
        return self.display_name or self.email

    @property
    def is_pending(self) -> bool:
        return self.first_sign_in_at is None


class UserSession(Model):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Not stored. The query that authenticates a request also reads PostgreSQL's clock, which saves a round trip.
    loaded_at: Mapped[datetime] = query_expression()

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    # Flask-Login reads this from the object that its request loader returns.
    is_authenticated = True


class SignInCode(Model):
    """The newest code that was sent to an address, until it is used."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int]
