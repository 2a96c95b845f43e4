"""Keeps one device connected to the gateway for the duration of one boot."""

import asyncio
import logging
import random
from collections.abc import Awaitable, Callable
from contextlib import closing

from relaywatch.device_client.channel_io import ChannelIo
from relaywatch.device_client.channels import ChannelController
from relaywatch.device_client.clock import UptimeClock
from relaywatch.device_client.concurrency import run_until_first_exit
from relaywatch.device_client.link import Link
from relaywatch.device_client.network import NetworkSelector, NetworkSettings
from relaywatch.device_client.outputs import OutputDriver
from relaywatch.device_client.report_buffer import ReportBuffer
from relaywatch.device_client.session import GatewayError, GatewaySession
from relaywatch.device_client.settings import DeviceIdentity, Timings
from relaywatch.protocol import ErrorFrame, FrameError, HelloFrame, NetConfigFrame, WelcomeFrame

logger = logging.getLogger(__name__)


class DeviceClient:
    """The owner of the hardware reports changes through `channels.poll_channels` or `channels.record_reading`."""

    def __init__(
        self,
        identity: DeviceIdentity,
        clock: UptimeClock,
        channel_io: ChannelIo,
        open_link: Callable[[NetworkSettings], Awaitable[Link]],
        network_settings: NetworkSettings,
        timings: Timings,
    ) -> None:
        self.is_connected = False
        self.reports = ReportBuffer(clock)
        self.channels = ChannelController(channel_io, self.reports)
        self.outputs = OutputDriver(self.channels, clock, timings.partner_timeout_sec)
        self.network = NetworkSelector(network_settings, timings.net_config_timeout_sec)
        self._identity = identity
        self._clock = clock
        self._open_link = open_link
        self._timings = timings

    @property
    def is_synced(self) -> bool:
        """Whether the device is connected and the gateway has acknowledged all its reports."""
        return self.is_connected and not self.reports.unacknowledged_count and not self.channels.is_report_requested

    async def run(self) -> None:
        """Run until cancelled."""
        await run_until_first_exit(self.outputs.run(), self._reconnect_forever())

    async def _reconnect_forever(self) -> None:
        backoff_sec = self._timings.initial_backoff_sec
        while True:
            previous_acknowledged_seq = self.reports.acknowledged_seq
            try:
                await self._run_connection()
            except (OSError, FrameError) as error:
                logger.warning("serial=%s no gateway connection: %r", self._identity.serial, error)
            # A welcome alone does not reset the backoff: the gateway may be unable to store reports.
            if self.reports.acknowledged_seq > previous_acknowledged_seq:
                backoff_sec = self._timings.initial_backoff_sec
            await asyncio.sleep(min(random.uniform(backoff_sec / 2, backoff_sec), self.network.remaining_trial_sec))
            backoff_sec = min(2 * backoff_sec, self._timings.max_backoff_sec)

    async def _run_connection(self) -> None:
        if self.network.remaining_trial_sec <= 0:
            self.network.end_trial(echoed_net_config_id=None)
        async with asyncio.timeout_at(self.network.trial_deadline):
            link = await self._open_link(self.network.active_settings)
        with closing(link):
            welcome = await self._exchange_hello(link)
            self._confirm_network(welcome)
            await self._run_session(link, welcome)

    async def _exchange_hello(self, link: Link) -> WelcomeFrame:
        async with asyncio.timeout_at(self.network.trial_deadline), asyncio.timeout(self._timings.ack_timeout_sec):
            await link.send_frame(self._build_hello())
            frame = await link.receive_frame()
        if isinstance(frame, ErrorFrame):
            raise GatewayError(frame)
        if not isinstance(frame, WelcomeFrame):
            raise FrameError(f"type: expected welcome, got {frame.type}")
        return frame

    def _build_hello(self) -> HelloFrame:
        return HelloFrame(
            protocol_version=1,
            serial=self._identity.serial,
            secret=self._identity.secret,
            firmware=self._identity.firmware,
            boot_id=self._clock.boot_id,
            uptime_ms=self._clock.get_uptime_ms(),
            net_type=self.network.active_settings.net_type,
            # Repeated after the trial too: the link can fail before the report that confirms the change.
            net_config_id=self.network.active_settings.net_config_id,
            supports_wireless_setup=self._identity.supports_wireless_setup,
            supports_wired_pair=self._identity.supports_wired_pair,
        )

    def _confirm_network(self, welcome: WelcomeFrame) -> None:
        link_settings = self.network.active_settings
        self.network.end_trial(welcome.net_config_id)
        if self.network.active_settings != link_settings:
            raise ConnectionAbortedError("welcome did not echo netConfigId; returning to the previous network")

    def _handle_net_config(self, frame: NetConfigFrame) -> None:
        if self._identity.supports_wireless_setup and self.network.start_trial(frame):
            raise ConnectionAbortedError(f"changing network for netConfigId {frame.net_config_id}")

    async def _run_session(self, link: Link, welcome: WelcomeFrame) -> None:
        logger.info("serial=%s connected to the gateway", self._identity.serial)
        session = GatewaySession(
            link, self.reports, self.channels, self.outputs, self._handle_net_config, self._timings.ack_timeout_sec
        )
        self.channels.request_report()
        self.is_connected = True
        try:
            await session.run(welcome.report_interval_sec)
        finally:
            self.is_connected = False
