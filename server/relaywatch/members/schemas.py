from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from relaywatch.members.models import Role
from relaywatch.schemas import ApiSchema, EmailAddress


class MemberSchema(ApiSchema):
    user_id: UUID
    email: str
    display_name: str | None
    role: Role
    added_at: datetime
    is_pending: bool = Field(description="True until the invited address signs in for the first time.")


class MemberListSchema(RootModel[list[MemberSchema]]):
    pass


class InvitationSchema(ApiSchema):
    email: EmailAddress
    role: Literal["operator", "viewer"]


class MemberUpdateSchema(ApiSchema):
    role: Role
