import asyncio
from bisect import bisect_right
from collections import deque
from uuid import UUID

from relaywatch.device_client.channel_io import ErrorCode, Reading
from relaywatch.device_client.clock import UptimeClock
from relaywatch.protocol import ReportFrame

MAX_BUFFERED_REPORTS = 10_000


class ReportBuffer:
    """Numbers and dates reports, and keeps each until it is acknowledged. Overflow drops the oldest."""

    def __init__(self, clock: UptimeClock) -> None:
        self.last_seq = 0
        self.acknowledged_seq = 0
        self._clock = clock
        self._reports: deque[ReportFrame] = deque(maxlen=MAX_BUFFERED_REPORTS)
        self._report_added = asyncio.Event()

    @property
    def unacknowledged_count(self) -> int:
        return len(self._reports)

    def add_report(self, reading: Reading, cmd_id: UUID | None = None, error_code: ErrorCode | None = None) -> None:
        self.last_seq += 1
        report = ReportFrame(
            seq=self.last_seq,
            uptime_ms=self._clock.get_uptime_ms(),
            inputs=reading.inputs,
            outputs=reading.outputs,
            cmd_id=cmd_id,
            error_code=error_code,
        )
        self._reports.append(report)
        self._report_added.set()

    def skip_seq(self) -> None:
        """Leave a gap in `seq`, so that the gateway treats the state before the next report as unknown."""
        self.last_seq += 1

    def acknowledge_reports(self, seq: int) -> None:
        """Drop every report up to and including `seq`."""
        while self._reports and self._reports[0].seq <= seq:
            self.acknowledged_seq = self._reports.popleft().seq

    async def wait_for_report(self, after_seq: int) -> ReportFrame:
        """Return the oldest buffered report whose seq exceeds `after_seq`."""
        while not self._reports or self._reports[-1].seq <= after_seq:
            self._report_added.clear()
            await self._report_added.wait()
        return self._reports[bisect_right(self._reports, after_seq, key=lambda report: report.seq)]
