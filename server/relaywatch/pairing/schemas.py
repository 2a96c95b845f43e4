from typing import Annotated

from pydantic import Field

from relaywatch.protocol import CHANNEL_COUNT, DeviceMode, LinkLossState
from relaywatch.schemas import ApiSchema, ChannelIndex, Serial

CrossMap = Annotated[list[ChannelIndex | None], Field(min_length=CHANNEL_COUNT, max_length=CHANNEL_COUNT)]


class PairingSchema(ApiSchema):
    mode: DeviceMode
    partner_serial: str | None
    cross_map: CrossMap = Field(description="Item i is the partner's output that input i + 1 drives.")
    partner_cross_map: CrossMap = Field(description="Item i is the output that the partner's input i + 1 drives.")
    link_loss_state: LinkLossState


class PairingUpdateSchema(ApiSchema):
    mode: DeviceMode
    partner_serial: Serial | None = None
    cross_map: CrossMap | None = None
    partner_cross_map: CrossMap | None = None
    link_loss_state: LinkLossState = "off"
