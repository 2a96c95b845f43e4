"""Turns hardware readings into reports, and verifies each write by reading it back."""

import asyncio
import logging
import time
from uuid import UUID

from relaywatch.device_client.channel_io import ChannelIo, ChannelIoError, ErrorCode, OutputWrite, Reading
from relaywatch.device_client.report_buffer import ReportBuffer
from relaywatch.protocol import get_channel_value

# A module can answer a write before its output status has changed.
READ_BACK_DELAYS_SEC = (0, 0.05, 0.1)
# After failed reads of this duration, the gateway is told that changes may be missing.
MAX_READ_GAP_SEC = 10

logger = logging.getLogger(__name__)


class ChannelController:
    def __init__(self, channel_io: ChannelIo, reports: ReportBuffer) -> None:
        self._channel_io = channel_io
        self._reports = reports
        self._io_lock = asyncio.Lock()
        self._reported_reading: Reading | None = None
        self.is_report_requested = False
        self._has_read_failed = False
        self._last_read_time = time.monotonic()
        # Every report carries a fresh reading, so a command's result waits here for the next one.
        self._command_results: dict[UUID, ErrorCode | None] = {}

    def request_report(self) -> None:
        """Report the next reading even if nothing has changed."""
        self.is_report_requested = True

    def record_reading(self, reading: Reading) -> None:
        """Report `reading` if it differs from the last report, or if a report or command result is due."""
        if self._command_results:
            for cmd_id, error_code in self._command_results.items():
                self._reports.add_report(reading, cmd_id, error_code)
            self._command_results.clear()
        elif self.is_report_requested or reading != self._reported_reading:
            self._reports.add_report(reading)
        self._reported_reading = reading
        self.is_report_requested = False

    async def poll_channels(self) -> Reading | None:
        """Read and record the channels. Returns None, and reports nothing, if the read fails."""
        async with self._io_lock:
            return await self._read_and_record()

    async def switch_output(self, write: OutputWrite) -> None:
        """Perform `write` once, and report the resulting state with the command's result, if any."""
        # The lock spans the read-back: a poll in between would report the change without its cmd_id.
        async with self._io_lock:
            try:
                await self._write_output(write)
            except ChannelIoError as error:
                logger.warning("write to output %d failed: %s", write.output_index, error)
                self._store_result(write, error.error_code)
                await self._read_and_record()
            else:
                await self._verify_write(write)

    async def _write_output(self, write: OutputWrite) -> None:
        # A hung module could queue the write and execute it after the deadline, so it must answer a read first.
        if self._has_read_failed and await self._read_and_record() is None:
            raise ChannelIoError("moduleUnreachable", "the module does not answer reads")
        await self._channel_io.write_output(write)
        logger.info("wrote output %d: value=%s cause=%s", write.output_index, write.value, write.cause)

    async def _verify_write(self, write: OutputWrite) -> None:
        for delay_sec in READ_BACK_DELAYS_SEC:
            if delay_sec:
                await asyncio.sleep(delay_sec)
            reading = await self._read_channels()
            if reading is None:
                continue
            if get_channel_value(reading.outputs, write.output_index) == write.value:
                self._store_result(write, None)
                self.record_reading(reading)
                return
            self.record_reading(reading)
        logger.warning("output %d did not read back as %s", write.output_index, write.value)
        self._store_result(write, "moduleUnreachable" if self._has_read_failed else "notSwitched")
        await self._read_and_record()

    def _store_result(self, write: OutputWrite, error_code: ErrorCode | None) -> None:
        if write.cmd_id is not None:
            self._command_results[write.cmd_id] = error_code

    async def _read_and_record(self) -> Reading | None:
        reading = await self._read_channels()
        if reading is not None:
            self.record_reading(reading)
        return reading

    async def _read_channels(self) -> Reading | None:
        try:
            reading = await self._channel_io.read_channels()
        except ChannelIoError as error:
            if not self._has_read_failed:
                logger.warning("read failed, reports are suspended: %s", error)
            self._has_read_failed = True
            self.request_report()
            return None
        if self._has_read_failed:
            logger.info("read succeeded, reports are resumed")
            if time.monotonic() - self._last_read_time >= MAX_READ_GAP_SEC:
                self._reports.skip_seq()
        self._has_read_failed = False
        self._last_read_time = time.monotonic()
        return reading
