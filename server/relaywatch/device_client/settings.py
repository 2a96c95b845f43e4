from dataclasses import dataclass, field


@dataclass(frozen=True)
class DeviceIdentity:
    """The fields of `hello` that never change."""

    serial: str
    secret: str = field(repr=False)
    firmware: str
    supports_wireless_setup: bool = True
    supports_wired_pair: bool = True


@dataclass(frozen=True)
class Timings:
    """The defaults are the durations that the protocol specifies."""

    ack_timeout_sec: float = 15
    initial_backoff_sec: float = 0.5
    max_backoff_sec: float = 15
    net_config_timeout_sec: float = 90
    partner_timeout_sec: float = 60
