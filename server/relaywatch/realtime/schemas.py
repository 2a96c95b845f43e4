from datetime import datetime

from pydantic import Field

from relaywatch.schemas import ApiSchema


class HandshakeSchema(ApiSchema):
    token: str = Field(max_length=256, repr=False)


class ReadySchema(ApiSchema):
    server_time: datetime
