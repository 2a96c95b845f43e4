from datetime import datetime

from pydantic import Field

from relaywatch.health.models import HeartbeatName
from relaywatch.schemas import ApiSchema


class HealthSchema(ApiSchema):
    server_time: datetime
    stalled: list[HeartbeatName] = Field(description="Background loops that have stopped. If any, the status is 503.")
