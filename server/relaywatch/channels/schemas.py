from typing import Annotated

from pydantic import BeforeValidator, Field, RootModel, StrictBool, StringConstraints

from relaywatch.channels.models import ChannelKind
from relaywatch.protocol import CHANNEL_COUNT
from relaywatch.schemas import ApiSchema, ChannelIndex, normalize_text

Label = Annotated[str, StringConstraints(min_length=1, max_length=24), BeforeValidator(normalize_text)]
StateText = Annotated[str, StringConstraints(min_length=1, max_length=20), BeforeValidator(normalize_text)]
Color = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]


class ChannelUpdateSchema(ApiSchema):
    kind: ChannelKind
    index: ChannelIndex
    label: Label
    on_text: StateText
    off_text: StateText
    critical: StrictBool
    color: Color


class ChannelUpdateListSchema(RootModel[list[ChannelUpdateSchema]]):
    root: list[ChannelUpdateSchema] = Field(max_length=2 * CHANNEL_COUNT)


class ChannelSchema(ChannelUpdateSchema):
    device_id: str


class ChannelListSchema(RootModel[list[ChannelSchema]]):
    pass
