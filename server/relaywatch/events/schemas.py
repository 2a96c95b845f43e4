from datetime import datetime
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime, Field, RootModel, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from relaywatch.channels.models import ChannelKind
from relaywatch.events.models import CommandResult, ConnectionChange, EventType
from relaywatch.protocol import CHANNEL_COUNT, Severity
from relaywatch.schemas import ApiSchema

TimelineRange = Literal["24h", "7d", "30d"]


class EventSchema(ApiSchema):
    id: UUID
    device_id: str
    type: EventType
    at: datetime
    text: str
    channel_kind: ChannelKind | None
    channel_index: int | None
    value: bool | None
    label: str | None
    state_text: str | None
    user_id: UUID | None
    user_name: str | None
    member_name: str | None = Field(description="The member whom a config event concerns.")
    command_result: CommandResult | None = Field(description="`late` is a timeout that the device confirmed later.")
    connection_change: ConnectionChange | None
    severity: Severity | None
    sound: bool | None
    started_at: datetime | None = Field(description="The channel's edge, or the last report before an outage.")
    cleared_at: datetime | None
    ack_at: datetime | None
    ack_by: UUID | None
    ack_by_name: str | None


class EventListSchema(RootModel[list[EventSchema]]):
    pass


class EventPageSchema(ApiSchema):
    items: list[EventSchema]
    next_cursor: str | None


class QuerySchema(ApiSchema):
    @model_validator(mode="before")
    @classmethod
    def omit_empty_parameters(cls, parameters: dict[str, object]) -> dict[str, object]:
        return {name: value for name, value in parameters.items() if value != ""}


class PageQuerySchema(QuerySchema):
    cursor: str | None = Field(None, max_length=200)
    limit: int = Field(50, ge=1, le=200)


class EventFilterSchema(QuerySchema):
    type: EventType | None = None
    start: AwareDatetime | None = Field(None, alias="from", description="Inclusive.")
    end: AwareDatetime | None = Field(None, alias="to", description="Exclusive.")
    channel_kind: ChannelKind | None = None
    channel_index: int | None = Field(None, ge=1, le=CHANNEL_COUNT)

    @field_validator("end")
    @classmethod
    def reject_reversed_range(cls, end: datetime | None, info: ValidationInfo) -> datetime | None:
        start = info.data.get("start")
        if start and end and end < start:
            raise PydanticCustomError("reversed_range", "The date range ends before it starts")
        return end


class EventQuerySchema(EventFilterSchema, PageQuerySchema):
    pass


class ExportQuerySchema(EventFilterSchema):
    time_zone: ZoneInfo = Field(ZoneInfo("UTC"), description="IANA name, such as Europe/Berlin.")


class TimelineQuerySchema(QuerySchema):
    channel_kind: ChannelKind
    channel_index: int = Field(ge=1, le=CHANNEL_COUNT)
    range: TimelineRange = "24h"


class TimelineBucketSchema(ApiSchema):
    on_sec: float
    offline_sec: float
    no_data_sec: float


class TimelineSchema(ApiSchema):
    start: datetime
    end: datetime
    on_sec: float
    offline_sec: float = Field(description="Time without a connection, whether or not the device buffered its changes.")
    no_data_sec: float = Field(description="Time in which the state is unknown. It counts neither as ON nor as OFF.")
    start_count: int = Field(description="Changes from OFF to ON.")
    buckets: list[TimelineBucketSchema] = Field(description="Equal slices of the range, oldest first.")
    last_change: EventSchema | None
