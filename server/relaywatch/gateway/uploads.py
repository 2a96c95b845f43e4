from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal
from uuid import UUID

from relaywatch.protocol import ReportFrame

# "locked": another transaction holds the device's row; try again. "replaced": the device has a newer connection.
UploadResult = Literal["stored", "locked", "replaced"]


@dataclass(slots=True)
class Upload:
    """What one connection has sent since the previous batch."""

    serial: str
    connection_id: UUID
    boot_id: str
    # When the device's uptime was 0, on PostgreSQL's clock.
    booted_at: datetime
    reports: list[ReportFrame] = field(default_factory=list)
    # The version in the newest `configAck`.
    config_version: int | None = None
    # The network change that these reports confirm.
    net_config_id: UUID | None = None
