from datetime import datetime
from uuid import UUID

from pydantic import Field, RootModel

from relaywatch.commands.schemas import CommandSchema
from relaywatch.members.models import Role
from relaywatch.protocol import DeviceMode, NetType
from relaywatch.schemas import ApiSchema, Name, Serial, SixDigitCode


class DeviceStateSchema(ApiSchema):
    serial: str
    inputs: int
    outputs: int
    last_seen_at: datetime | None = Field(description="Null before the first report; the masks then mean nothing.")
    online: bool
    state_version: int


class InputAlarmSchema(ApiSchema):
    """The newest active alarm of one input."""

    input_index: int
    at: datetime
    is_cleared: bool


class LastOperatorSchema(ApiSchema):
    user_id: UUID | None = Field(description="Null if the account has been deleted.")
    user_name: str | None
    at: datetime


class PendingNetConfigSchema(ApiSchema):
    ssid: str
    requested_at: datetime


class DeviceSchema(DeviceStateSchema):
    name: str
    owner_id: UUID
    assigned_role: Role
    effective_role: Role
    mode: DeviceMode
    partner_serial: str | None
    partner_cross_map: list[int | None] = Field(description="Item i is the output that partner input i + 1 drives.")
    firmware: str | None
    net_type: NetType | None
    ssid: str | None
    pending_net_config: PendingNetConfigSchema | None
    supports_wireless_setup: bool
    supports_wired_pair: bool
    is_config_confirmed: bool = Field(description="Whether the device has confirmed its current rules and pairing.")
    active_alarm_count: int
    unacknowledged_alarm_count: int = Field(description="Active alarms that nobody has acknowledged.")
    input_alarms: list[InputAlarmSchema]
    pending_commands: list[CommandSchema]
    last_operator: LastOperatorSchema | None


class DeviceListSchema(RootModel[list[DeviceSchema]]):
    pass


class DeviceClaimSchema(ApiSchema):
    serial: Serial
    claim_code: SixDigitCode
    name: Name


class DeviceUpdateSchema(ApiSchema):
    name: Name


class DeviceCredentialsSchema(ApiSchema):
    serial: str
    claim_code: str = Field(repr=False)
    secret: str = Field(repr=False)
