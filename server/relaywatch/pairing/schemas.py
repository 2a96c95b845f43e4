from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from relaywatch.protocol import CHANNEL_COUNT, DeviceMode, LinkLossState
from relaywatch.schemas import ApiSchema, ChannelIndex, Serial


def reject_repeated_output(cross_map: list[int | None]) -> list[int | None]:
    for output_index in cross_map:
        if output_index is not None and cross_map.count(output_index) > 1:
            raise PydanticCustomError(
                "repeated_output", "Two inputs cannot drive output {index}", {"index": output_index}
            )
    return cross_map


CrossMap = Annotated[
    list[ChannelIndex | None],
    Field(min_length=CHANNEL_COUNT, max_length=CHANNEL_COUNT),
    AfterValidator(reject_repeated_output),
]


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
