from uuid import UUID

from pydantic import Field, RootModel, StrictBool, field_validator
from pydantic_core import PydanticCustomError

from relaywatch.events.schemas import PageQuerySchema
from relaywatch.protocol import CHANNEL_COUNT, AlarmTrigger, Severity
from relaywatch.schemas import ApiSchema, ChannelIndex, Serial


class AlarmRuleUpdateSchema(ApiSchema):
    input_index: ChannelIndex
    trigger: AlarmTrigger
    debounce_sec: int = Field(ge=0, le=60, strict=True)
    severity: Severity
    sound: StrictBool


class AlarmRuleUpdateListSchema(RootModel[list[AlarmRuleUpdateSchema]]):
    root: list[AlarmRuleUpdateSchema] = Field(max_length=CHANNEL_COUNT)

    @field_validator("root")
    @classmethod
    def reject_repeated_input(cls, rules: list[AlarmRuleUpdateSchema]) -> list[AlarmRuleUpdateSchema]:
        if len({rule.input_index for rule in rules}) < len(rules):
            raise PydanticCustomError("repeated_input", "An input can have only one rule")
        return rules


class AlarmRuleSchema(AlarmRuleUpdateSchema):
    device_id: str


class AlarmRuleListSchema(RootModel[list[AlarmRuleSchema]]):
    pass


class AlarmQuerySchema(PageQuerySchema):
    serial: Serial | None = None
    active_only: bool = False


class AlarmAcknowledgementSchema(ApiSchema):
    event_ids: list[UUID] = Field(min_length=1, max_length=500)
