"""Source changes that each remove one guarantee. They are applied to a temporary copy, to test the checker."""

import shutil
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple

from dev.local_stack import SERVER_DIRECTORY

COPIED_PACKAGES = ("relaywatch", "dev", "benchmarks", "fault_run")


class Mutation(NamedTuple):
    path: str
    original: str
    replacement: str


MUTATIONS = {
    "device-ignores-deadline": Mutation(
        "dev/simulator/hardware.py", "self.clock.get_uptime_ms() >= write.deadline_uptime_ms", "False"
    ),
    "server-ignores-expiry": Mutation(
        "relaywatch/commands/service.py", "request.expires_at or latest_time", "latest_time"
    ),
    "no-close-after-listening-gap": Mutation("relaywatch/web.py", "on_failure=connections.suspend,", ""),
    "acknowledge-before-commit": Mutation(
        "relaywatch/gateway/reader.py",
        "self._writer.add_report(connection, frame)",
        "from relaywatch.protocol import ReportAckFrame; connection.socket.send_frame(ReportAckFrame(seq=frame.seq));"
        " self._writer.add_report(connection, frame)",
    ),
    "no-duplicate-check": Mutation("relaywatch/gateway/ingestion.py", "report.seq > device.last_seq or", "True or"),
    "date-by-arrival": Mutation(
        "relaywatch/gateway/ingestion.py", "upload.booted_at + report.uptime_ms * MILLISECOND", "self._now"
    ),
    "mark-sent-before-send": Mutation(
        "relaywatch/notifications/attempts.py",
        "delivery.due_at = now + LEASE_DURATION",
        'delivery.state, delivery.due_at = "sent", None',
    ),
    "count-own-downtime": Mutation("relaywatch/alarms/offline.py", "now - healthy_since < OFFLINE_TIMEOUT", "False"),
}


def build_mutated_source(mutation: Mutation) -> str:
    source = (SERVER_DIRECTORY / mutation.path).read_text()
    if (match_count := source.count(mutation.original)) != 1:
        raise ValueError(f"{mutation.path} must contain {mutation.original!r} once, got {match_count} matches")
    return source.replace(mutation.original, mutation.replacement)


@contextmanager
def create_mutated_copy(mutation: Mutation) -> Iterator[Path]:
    with tempfile.TemporaryDirectory(prefix="relaywatch-mutation-") as directory_name:
        directory = Path(directory_name)
        for package in COPIED_PACKAGES:
            shutil.copytree(SERVER_DIRECTORY / package, directory / package)
        shutil.copy(SERVER_DIRECTORY / "Procfile", directory)
        (directory / mutation.path).write_text(build_mutated_source(mutation))
        yield directory
