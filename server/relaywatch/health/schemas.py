from datetime import datetime

from relaywatch.schemas import ApiSchema


class HealthSchema(ApiSchema):
    server_time: datetime
