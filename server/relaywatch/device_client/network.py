"""Network settings, and the trial of new ones that ends in confirmation or roll-back."""

import asyncio
import math
from dataclasses import dataclass, field
from uuid import UUID

from relaywatch.protocol import NetConfigFrame, NetType


@dataclass(frozen=True)
class NetworkSettings:
    net_type: NetType
    ssid: str = ""
    password: str = field(default="", repr=False)
    net_config_id: UUID | None = None


class NetworkSelector:
    def __init__(self, confirmed_settings: NetworkSettings, trial_timeout_sec: float) -> None:
        self.confirmed_settings = confirmed_settings
        self.active_settings = confirmed_settings
        # On the event loop's clock; None while no trial is running.
        self.trial_deadline: float | None = None
        self._trial_timeout_sec = trial_timeout_sec
        self._last_net_config_id = confirmed_settings.net_config_id

    @property
    def remaining_trial_sec(self) -> float:
        return math.inf if self.trial_deadline is None else self.trial_deadline - asyncio.get_running_loop().time()

    def start_trial(self, frame: NetConfigFrame) -> bool:
        """Activate the settings of `frame`. Returns False for a repetition of the last frame."""
        if frame.net_config_id == self._last_net_config_id:
            return False
        self._last_net_config_id = frame.net_config_id
        self.active_settings = NetworkSettings(frame.net_type, frame.ssid, frame.password, frame.net_config_id)
        self.trial_deadline = asyncio.get_running_loop().time() + self._trial_timeout_sec
        return True

    def end_trial(self, echoed_net_config_id: UUID | None) -> None:
        """Keep the settings on trial if the gateway echoed their id; otherwise return to the confirmed ones."""
        if echoed_net_config_id == self.active_settings.net_config_id:
            self.confirmed_settings = self.active_settings
        self.active_settings = self.confirmed_settings
        self.trial_deadline = None
