from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, RootModel

from relaywatch.members.models import Membership, Role
from relaywatch.schemas import ApiSchema, EmailAddress


class MemberSchema(ApiSchema):
    user_id: UUID
    email: str
    display_name: str | None
    role: Role
    added_at: datetime
    is_pending: bool = Field(description="True until the invited address signs in for the first time.")

    @classmethod
    def from_membership(cls, membership: Membership) -> Self:
        return cls(
            user_id=membership.user_id,
            email=membership.user.email,
            display_name=membership.user.display_name,
            role=membership.role,
            added_at=membership.added_at,
            is_pending=membership.user.is_pending,
        )


class MemberListSchema(RootModel[list[MemberSchema]]):
    pass


class InvitationSchema(ApiSchema):
    email: EmailAddress
    role: Literal["operator", "viewer"]


class MemberUpdateSchema(ApiSchema):
    role: Role
