from datetime import datetime
from uuid import UUID

from relaywatch.schemas import ApiSchema, EmailAddress, Name, SixDigitCode


class UserSchema(ApiSchema):
    id: UUID
    email: str
    display_name: str | None
    created_at: datetime


class UserUpdateSchema(ApiSchema):
    display_name: Name


class CodeRequestSchema(ApiSchema):
    email: EmailAddress


class CodeVerificationSchema(ApiSchema):
    email: EmailAddress
    code: SixDigitCode


class SessionSchema(ApiSchema):
    token: str
    user: UserSchema


class DeviceSummarySchema(ApiSchema):
    serial: str
    name: str


class DeletionPreviewSchema(ApiSchema):
    """Deleting the account removes the devices that have no other owner, for all of their members."""

    solely_owned_devices: list[DeviceSummarySchema]
