from datetime import datetime
from uuid import UUID

from pydantic import Field, SecretStr

from relaywatch.net_config.models import NetConfigState
from relaywatch.protocol import NetType
from relaywatch.schemas import ApiSchema


class NetConfigRequestSchema(ApiSchema):
    net_type: NetType
    ssid: str = Field(min_length=1, max_length=63, description="Wi-Fi: 1 to 32 bytes of UTF-8. Modem: the APN.")
    password: SecretStr = Field(max_length=63, description="Wi-Fi: 8 to 63 characters. Modem: may be empty.")


class NetConfigSchema(ApiSchema):
    net_config_id: UUID
    net_type: NetType
    ssid: str
    state: NetConfigState
    requested_at: datetime
