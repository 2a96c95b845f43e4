"""The bridge's TOML file."""

import ipaddress
import re
import ssl
import tomllib
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, ValidationError, model_validator
from pydantic_core import ErrorDetails

from relaywatch.device_client import GatewayAddress
from relaywatch.protocol import CHANNEL_COUNT, ChannelIndex, DeviceSecret, Serial

MODBUS_ADDRESS_COUNT = 0x10000
NETWORK_KEYS = {"host", "port"}
SERIAL_PORT_KEYS = {"serial_port", "baud_rate", "parity", "stop_bits"}

Framing = Literal["tcp", "rtu-over-tcp", "serial-rtu"]


class ConfigError(Exception):
    """The file is unusable. Each line of the message names a key, and none contains the secret."""


def _normalize_serial(value: object) -> object:
    return re.sub(r"[\s-]", "", value).upper() if isinstance(value, str) else value


def _normalize_keyword(value: object) -> object:
    return re.sub(r"[\s_]+", "-", value.strip().lower()) if isinstance(value, str) else value


def _validate_host(value: object) -> object:
    if not isinstance(value, str):
        return value
    host = value.strip().lower()
    if not re.fullmatch(r"([\w-]{1,63}\.)*[\w-]{1,63}\.?", host) and _parse_ip_address(host) is None:
        raise ValueError("must be a host name or an IP address, without a scheme or port")
    return host


def _parse_ip_address(host: str) -> ipaddress.IPv4Address | ipaddress.IPv6Address | None:
    try:
        return ipaddress.ip_address(host)
    except ValueError:
        return None


_Host = Annotated[str, BeforeValidator(_validate_host)]
_Port = Annotated[int, Field(ge=1, le=65535)]
_StartAddress = Annotated[int, Field(ge=0, le=MODBUS_ADDRESS_COUNT - CHANNEL_COUNT)]
_ChannelCount = Annotated[int, Field(ge=0, le=CHANNEL_COUNT)]


class _Section(BaseModel):
    model_config = ConfigDict(extra="forbid", strict=True, frozen=True, str_strip_whitespace=True)


class GatewayConfig(_Section):
    host: _Host
    port: _Port = 7016
    tls: bool = True
    ca_file: str | None = None

    @model_validator(mode="after")
    def require_tls_beyond_loopback(self) -> Self:
        ip_address = _parse_ip_address(self.host)
        is_loopback = self.host == "localhost" if ip_address is None else ip_address.is_loopback
        if not self.tls and not is_loopback:
            raise ConfigError("gateway.tls: can be false only if gateway.host is a loopback address")
        return self


class DeviceConfig(_Section):
    serial: Annotated[Serial, BeforeValidator(_normalize_serial)]
    secret: DeviceSecret = Field(repr=False)


class ModbusConfig(_Section):
    framing: Annotated[Framing, BeforeValidator(_normalize_keyword)]
    host: _Host = ""
    port: _Port = 502
    serial_port: str = ""
    baud_rate: int = Field(default=9600, ge=1200, le=921_600)
    parity: Annotated[Literal["none", "even", "odd"], BeforeValidator(_normalize_keyword)] = "none"
    stop_bits: Literal[1, 2] = 1
    unit_id: int = Field(default=1, ge=0, le=255)
    input_start_address: _StartAddress = 0
    input_count: _ChannelCount = CHANNEL_COUNT
    output_start_address: _StartAddress = 0
    output_count: _ChannelCount = CHANNEL_COUNT
    inverted_inputs: list[ChannelIndex] = []
    poll_interval_ms: int = Field(default=100, ge=10, le=5000)
    # A write needs this much of its deadline left, and a partner's reading allows 5 s at most.
    timeout_ms: int = Field(default=500, ge=50, le=3000)

    @model_validator(mode="after")
    def check_framing_keys(self) -> Self:
        is_serial = self.framing == "serial-rtu"
        required_key, unused_keys = ("serial_port", NETWORK_KEYS) if is_serial else ("host", SERIAL_PORT_KEYS)
        if not getattr(self, required_key):
            raise ConfigError(f'modbus.{required_key}: required with framing "{self.framing}"')
        if invalid_keys := unused_keys & self.model_fields_set:
            raise ConfigError(f'modbus.{min(invalid_keys)}: not used with framing "{self.framing}"')
        if self.unit_id == 0 and self.framing != "tcp":
            raise ConfigError("modbus.unit_id: 0 is the RTU broadcast address and would switch every module on the bus")
        return self

    @model_validator(mode="after")
    def check_channel_keys(self) -> Self:
        if self.input_count == self.output_count == 0:
            raise ConfigError("modbus.input_count: must be at least 1 if modbus.output_count is 0")
        if (index := max(self.inverted_inputs, default=0)) > self.input_count:
            raise ConfigError(f"modbus.inverted_inputs: input {index} exceeds input_count {self.input_count}")
        return self


class BridgeConfig(_Section):
    gateway: GatewayConfig
    device: DeviceConfig
    modbus: ModbusConfig


def load_config(config_path: Path) -> BridgeConfig:
    try:
        # utf-8-sig accepts the byte order mark that some Windows editors add.
        return BridgeConfig.model_validate(_parse_toml(config_path.read_text(encoding="utf-8-sig")))
    except (OSError, UnicodeDecodeError) as error:
        raise ConfigError(f"cannot read {config_path}: {error}") from None
    except ValidationError as error:
        raise ConfigError("\n".join(_describe_error(details) for details in error.errors())) from None


def create_gateway_address(config: GatewayConfig, config_directory: Path) -> GatewayAddress:
    """With TLS, the certificate must match `config.host` and chain to `config.ca_file`, or else to a system CA."""
    if not config.tls:
        return GatewayAddress(config.host, config.port)
    ca_path = None if config.ca_file is None else config_directory / config.ca_file
    try:
        return GatewayAddress(config.host, config.port, ssl.create_default_context(cafile=ca_path))
    except OSError as error:
        raise ConfigError(f"gateway.ca_file: cannot load a PEM certificate from {ca_path}: {error}") from None


def _parse_toml(content: str) -> dict[str, object]:
    try:
        return tomllib.loads(content + "\n")
    except tomllib.TOMLDecodeError as error:
        # tomllib gives only a line number. The rest of that line can be the secret, so only its key is quoted.
        position = re.search(r"at line (\d+)", str(error))
        line = content.split("\n")[int(position[1]) - 1] if position else ""
        assignment = re.match(r"\s*([a-z_]+)\s*[=:]", line)
        raise ConfigError(f"{assignment[1] if assignment else 'TOML syntax'}: {error}") from None


def _describe_error(details: ErrorDetails) -> str:
    key = ".".join(part for part in details["loc"] if isinstance(part, str))
    message = {"extra_forbidden": "unknown key", "missing": "required"}.get(details["type"], details["msg"])
    return f"{key}: {message.removeprefix('Value error, ')}"
