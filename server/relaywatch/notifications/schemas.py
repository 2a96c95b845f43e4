from uuid import UUID

from pydantic import Field, StrictBool

from relaywatch.notifications.models import DeliveryState, Platform, Transport
from relaywatch.schemas import ApiSchema


class PushTokenSchema(ApiSchema):
    token: str = Field(pattern=r"^[!-~]+$", max_length=1024)
    platform: Platform
    sound_on: StrictBool


class PushStatusSchema(ApiSchema):
    is_push_server_configured: bool = Field(description="If false, alarms go by email.")
    has_push_token: bool


class DeliverySchema(ApiSchema):
    delivery_id: UUID
    transport: Transport
    state: DeliveryState
