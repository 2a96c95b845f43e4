from unittest.mock import AsyncMock

import pytest

from relaywatch.device_client import ChannelIoError, Reading, UptimeClock, channels
from relaywatch.device_client.report_buffer import ReportBuffer


@pytest.mark.parametrize(("max_gap_sec", "expected_seq"), [(0, 3), (3600, 2)])
async def test_only_a_long_read_failure_leaves_a_gap_in_seq(monkeypatch, max_gap_sec, expected_seq):
    monkeypatch.setattr(channels, "MAX_READ_GAP_SEC", max_gap_sec)
    results = [Reading(1, 0), ChannelIoError("moduleUnreachable", "no reply"), Reading(0, 0)]
    reports = ReportBuffer(UptimeClock())
    controller = channels.ChannelController(AsyncMock(read_channels=AsyncMock(side_effect=results)), reports)

    for _ in results:
        await controller.poll_channels()

    assert (await reports.wait_for_report(after_seq=1)).seq == expected_seq
