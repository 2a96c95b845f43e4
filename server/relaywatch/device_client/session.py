"""The exchange of frames on one authenticated connection."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress

from relaywatch.device_client.channels import ChannelController
from relaywatch.device_client.concurrency import run_until_first_exit
from relaywatch.device_client.link import Link
from relaywatch.device_client.outputs import OutputDriver
from relaywatch.device_client.report_buffer import ReportBuffer
from relaywatch.protocol import (
    CommandFrame,
    ConfigAckFrame,
    ConfigFrame,
    ErrorFrame,
    FrameError,
    NetConfigFrame,
    PartnerStateFrame,
    ReportAckFrame,
    ReportRequestFrame,
    ServerFrame,
)

logger = logging.getLogger(__name__)


class GatewayError(ConnectionError):
    """The gateway sent an `error` frame."""

    def __init__(self, frame: ErrorFrame) -> None:
        super().__init__(f"{frame.code}: {frame.message}")


class GatewaySession:
    def __init__(
        self,
        link: Link,
        reports: ReportBuffer,
        channels: ChannelController,
        outputs: OutputDriver,
        handle_net_config: Callable[[NetConfigFrame], None],
        ack_timeout_sec: float,
    ) -> None:
        self._link = link
        self._reports = reports
        self._channels = channels
        self._outputs = outputs
        self._handle_net_config = handle_net_config
        self._ack_timeout_sec = ack_timeout_sec
        self._ack_timeout = asyncio.timeout(None)
        self._report_requested = asyncio.Event()
        self._sent_seq = 0

    async def run(self, report_interval_sec: int) -> None:
        """Exchange frames until the connection fails. Raises OSError."""
        async with self._ack_timeout:
            await run_until_first_exit(
                self._send_reports(), self._report_periodically(report_interval_sec), self._receive_frames()
            )

    async def _send_reports(self) -> None:
        while True:
            report = await self._reports.wait_for_report(after_seq=self._sent_seq)
            self._sent_seq = report.seq
            if self._ack_timeout.when() is None:
                self._restart_ack_timeout()
            await self._link.send_frame(report)

    def _restart_ack_timeout(self) -> None:
        # An expired timeout is already cancelling the session, and refuses a new deadline.
        if not self._ack_timeout.expired():
            is_ack_expected = self._reports.acknowledged_seq < self._sent_seq
            deadline = asyncio.get_running_loop().time() + self._ack_timeout_sec
            self._ack_timeout.reschedule(deadline if is_ack_expected else None)

    async def _report_periodically(self, interval_sec: int) -> None:
        while True:
            self._report_requested.clear()
            self._channels.request_report()
            # The shield lets a hardware request finish when the connection ends, so its reply is consumed.
            await asyncio.shield(self._channels.poll_channels())
            with suppress(TimeoutError):
                async with asyncio.timeout(interval_sec):
                    await self._report_requested.wait()

    async def _receive_frames(self) -> None:
        while True:
            try:
                await self._handle_frame(await self._link.receive_frame())
            except FrameError as error:
                # A newer gateway may send frame types that this client does not know.
                logger.warning("ignored a frame from the gateway: %s", error)

    async def _handle_frame(self, frame: ServerFrame) -> None:
        match frame:
            case ReportAckFrame():
                self._reports.acknowledge_reports(frame.seq)
                self._restart_ack_timeout()
            case ReportRequestFrame():
                self._report_requested.set()
            case CommandFrame() | PartnerStateFrame():
                self._outputs.enqueue_frame(frame)
            case ConfigFrame():
                self._outputs.enqueue_frame(frame)
                await self._link.send_frame(ConfigAckFrame(config_version=frame.config_version))
            case NetConfigFrame():
                self._handle_net_config(frame)
            case ErrorFrame():
                raise GatewayError(frame)
