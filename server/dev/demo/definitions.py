from dataclasses import KW_ONLY, dataclass
from datetime import timedelta

from relaywatch.protocol import AlarmTrigger, NetType, Severity


@dataclass(frozen=True)
class DemoRule:
    trigger: AlarmTrigger
    debounce_sec: int
    severity: Severity = "alarm"


@dataclass(frozen=True)
class DemoChannel:
    label: str
    on_text: str
    off_text: str
    color: str
    _: KW_ONLY
    idle_value: bool = False
    critical: bool = False
    # The history assumes that a rule fires on the opposite of `idle_value`.
    rule: DemoRule | None = None


@dataclass(frozen=True)
class DemoActivity:
    """Channels that leave their idle value together, about once an `interval`. A channel is in one activity at most."""

    labels: list[str]
    interval: timedelta
    duration: timedelta
    _: KW_ONLY
    is_commanded: bool = False
    is_ongoing: bool = False


@dataclass(frozen=True)
class DemoSite:
    """The channels are numbered from 1 in list order, and the others keep their default labels."""

    name: str
    net_type: NetType
    inputs: list[DemoChannel]
    outputs: list[DemoChannel]
    activities: list[DemoActivity]
