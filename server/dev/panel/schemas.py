from typing import Literal

from pydantic import AwareDatetime, Field

from dev.simulator import CommandBehavior, LinkState
from relaywatch.channels.models import ChannelKind
from relaywatch.protocol import ChannelIndex
from relaywatch.schemas import ApiSchema


class FaultsSchema(ApiSchema):
    command_behavior: CommandBehavior | None = None
    link_state: LinkState | None = None
    can_join_network: bool | None = None
    is_wired: bool | None = None


class ChannelValueSchema(ApiSchema):
    kind: ChannelKind
    index: ChannelIndex
    value: bool


class PulseSchema(ApiSchema):
    index: ChannelIndex
    duration_sec: float = Field(gt=0, le=3600)


class InputEventsSchema(ApiSchema):
    index: ChannelIndex
    times: list[AwareDatetime]


class MailQuerySchema(ApiSchema):
    recipient: str | None = None


class PushQuerySchema(ApiSchema):
    token: str | None = None
    after: int | None = Field(None, ge=0)


class PushGatewaySchema(ApiSchema):
    mode: Literal["normal", "slow", "refuse"]
