"""Frames of the device protocol, shared by the gateway and the device client.

Every field is bounded, so a parsed value fits its database column and cannot overflow date arithmetic.
"""

from typing import Annotated, Literal, TypeVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import to_json

CHANNEL_COUNT = 16
SERIAL_PATTERN = r"^[A-Z0-9]{12}$"
MAX_FRAME_BYTES = 8 * 1024
MAX_SEQ = 2**53 - 1
MAX_UPTIME_MS = 100 * 365 * 24 * 60 * 60 * 1000

DeviceMode = Literal["multi", "wiredPair", "netPair", "expansion"]
NetType = Literal["wifi", "modem"]
LinkLossState = Literal["off", "hold"]
AlarmTrigger = Literal["none", "on", "off", "change"]
Severity = Literal["info", "alarm"]

_NO_NUL = r"^[^\x00]*$"
_NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f]*$"
_OMIT_NONE = Field(exclude_if=lambda value: value is None)

Serial = Annotated[str, Field(pattern=SERIAL_PATTERN)]
DeviceSecret = Annotated[str, Field(min_length=1, max_length=256, pattern=_NO_CONTROL_CHARACTERS)]
ChannelIndex = Annotated[int, Field(ge=1, le=CHANNEL_COUNT)]
_ChannelMask = Annotated[int, Field(ge=0, lt=1 << CHANNEL_COUNT)]
_CrossMap = Annotated[list[ChannelIndex | None], Field(min_length=CHANNEL_COUNT, max_length=CHANNEL_COUNT)]
_Identifier = Annotated[str, Field(min_length=1, max_length=64, pattern=_NO_CONTROL_CHARACTERS)]
_Seq = Annotated[int, Field(ge=1, le=MAX_SEQ)]
_ConfigVersion = Annotated[int, Field(ge=0, lt=2**31)]
_UptimeMs = Annotated[int, Field(ge=0, le=MAX_UPTIME_MS)]
# A deadline can precede the boot, or follow the largest valid uptime.
_DeadlineUptimeMs = Annotated[int, Field(ge=-MAX_UPTIME_MS, le=2 * MAX_UPTIME_MS)]


def get_channel_value(mask: int, index: int) -> bool:
    """Return the value of channel `index` (1-16) in `mask`."""
    return bool(mask >> (index - 1) & 1)


def set_channel_value(mask: int, index: int, value: bool) -> int:
    """Return `mask` with channel `index` (1-16) set to `value`."""
    bit = 1 << (index - 1)
    return mask | bit if value else mask & ~bit


class FrameError(ValueError):
    """A line is not a valid frame. The message names the field and never contains its value."""


class _WireModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, strict=True, hide_input_in_errors=True)


class HelloFrame(_WireModel):
    type: Literal["hello"] = "hello"
    protocol_version: Literal[1]
    serial: Serial
    secret: DeviceSecret = Field(repr=False)
    firmware: _Identifier
    boot_id: _Identifier
    uptime_ms: _UptimeMs
    net_type: NetType
    net_config_id: Annotated[UUID | None, _OMIT_NONE] = None
    supports_wireless_setup: bool = True
    supports_wired_pair: bool = True


class ReportFrame(_WireModel):
    type: Literal["report"] = "report"
    seq: _Seq
    uptime_ms: _UptimeMs
    inputs: _ChannelMask
    outputs: _ChannelMask
    cmd_id: Annotated[UUID | None, _OMIT_NONE] = None
    error_code: Annotated[_Identifier | None, _OMIT_NONE] = None


class ConfigAckFrame(_WireModel):
    type: Literal["configAck"] = "configAck"
    config_version: _ConfigVersion


class WelcomeFrame(_WireModel):
    type: Literal["welcome"] = "welcome"
    report_interval_sec: int = Field(default=20, ge=1, le=3600)
    net_config_id: Annotated[UUID | None, _OMIT_NONE] = None


class ErrorFrame(_WireModel):
    type: Literal["error"] = "error"
    code: _Identifier
    message: str = Field(max_length=1024)


class ReportAckFrame(_WireModel):
    type: Literal["reportAck"] = "reportAck"
    seq: _Seq


class ReportRequestFrame(_WireModel):
    type: Literal["reportRequest"] = "reportRequest"


class CommandFrame(_WireModel):
    type: Literal["command"] = "command"
    cmd_id: UUID
    output_index: ChannelIndex
    value: bool
    deadline_uptime_ms: _DeadlineUptimeMs


class AlarmRuleConfig(_WireModel):
    input_index: ChannelIndex
    trigger: AlarmTrigger
    debounce_sec: int = Field(ge=0, le=60)
    severity: Severity
    sound: bool


class ConfigFrame(_WireModel):
    """`cross_map[i]` is the partner's output that this device's input i+1 drives.

    `partner_cross_map[i]` is this device's output that the partner's input i+1 drives.
    """

    type: Literal["config"] = "config"
    config_version: _ConfigVersion
    mode: DeviceMode
    partner_serial: Serial | None
    cross_map: _CrossMap
    partner_cross_map: _CrossMap
    link_loss_state: LinkLossState
    alarm_rules: list[AlarmRuleConfig] = Field(max_length=CHANNEL_COUNT)


class PartnerStateFrame(_WireModel):
    type: Literal["partnerState"] = "partnerState"
    inputs: _ChannelMask
    deadline_uptime_ms: _DeadlineUptimeMs


class NetConfigFrame(_WireModel):
    """For a modem, `ssid` is the APN and `password` may be empty."""

    type: Literal["netConfig"] = "netConfig"
    net_config_id: UUID
    net_type: NetType
    ssid: str = Field(min_length=1, max_length=100, pattern=_NO_NUL)
    password: str = Field(max_length=63, pattern=_NO_NUL, repr=False)


DeviceFrame = HelloFrame | ReportFrame | ConfigAckFrame
ServerFrame = (
    WelcomeFrame
    | ErrorFrame
    | ReportAckFrame
    | ReportRequestFrame
    | CommandFrame
    | ConfigFrame
    | PartnerStateFrame
    | NetConfigFrame
)

_FrameT = TypeVar("_FrameT")
_DEVICE_FRAME_ADAPTER: TypeAdapter[DeviceFrame] = TypeAdapter(Annotated[DeviceFrame, Field(discriminator="type")])
_SERVER_FRAME_ADAPTER: TypeAdapter[ServerFrame] = TypeAdapter(Annotated[ServerFrame, Field(discriminator="type")])


def parse_device_frame(line: bytes) -> DeviceFrame:
    """Parse one line from a device, with or without its newline. Raises FrameError."""
    return _parse_frame(_DEVICE_FRAME_ADAPTER, line)


def parse_server_frame(line: bytes) -> ServerFrame:
    """Parse one line from the gateway, with or without its newline. Raises FrameError."""
    return _parse_frame(_SERVER_FRAME_ADAPTER, line)


def encode_frame(frame: DeviceFrame | ServerFrame) -> bytes:
    """Return `frame` as one line of JSON, newline included."""
    return to_json(frame, by_alias=True) + b"\n"


def _parse_frame(adapter: TypeAdapter[_FrameT], line: bytes) -> _FrameT:
    if len(line) > MAX_FRAME_BYTES:
        raise FrameError(f"frame must be at most {MAX_FRAME_BYTES} bytes, got {len(line)}")
    try:
        return adapter.validate_json(line, by_name=False)
    except ValidationError as error:
        # The ValidationError holds the input, which can contain a secret, so it is not chained.
        raise FrameError(_describe_first_error(error)) from None


def _describe_first_error(error: ValidationError) -> str:
    details = error.errors()[0]
    if details["type"] in ("union_tag_invalid", "union_tag_not_found"):
        # pydantic's own message quotes the received value.
        return "type: missing or unknown frame type"
    location = ".".join(str(part) for part in details["loc"]) or "frame"
    return f"{location}: {details['msg']}"
