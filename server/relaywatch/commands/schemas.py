from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, StrictBool

from relaywatch.commands.models import CommandState
from relaywatch.schemas import ApiSchema, ChannelIndex, Serial


class CommandRequestSchema(ApiSchema):
    cmd_id: UUID
    output_index: ChannelIndex
    value: StrictBool
    expires_at: AwareDatetime | None = None


class SocketCommandRequestSchema(CommandRequestSchema):
    serial: Serial


class CommandSchema(ApiSchema):
    cmd_id: UUID
    serial: str
    user_id: UUID | None
    user_name: str | None
    output_index: int
    value: bool
    state: CommandState
    sent_at: datetime
    ack_at: datetime | None
    error_code: str | None


class CommandDeliverySchema(ApiSchema):
    """What a gateway needs to send a command, so that it does not have to query for it."""

    cmd_id: UUID
    output_index: int
    value: bool
    sent_at: datetime
    expires_at: datetime
