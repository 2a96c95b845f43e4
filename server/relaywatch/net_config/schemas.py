import re
from datetime import datetime
from uuid import UUID

from pydantic import Field, SecretStr, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from relaywatch.net_config.models import NetConfigState
from relaywatch.protocol import NetType
from relaywatch.schemas import ApiSchema

MAX_SSID_BYTES = 32
MIN_WIFI_PASSWORD_LENGTH = 8
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f]")


def reject_control_characters(text: str) -> None:
    if CONTROL_CHARACTER.search(text):
        raise PydanticCustomError("control_character", "Text cannot contain line breaks or control characters")


# Neither value is trimmed or normalised, because the access point compares bytes.
class NetConfigRequestSchema(ApiSchema):
    net_type: NetType
    ssid: str = Field(min_length=1, max_length=63, description="Wi-Fi: 1 to 32 bytes of UTF-8. Modem: the APN.")
    password: SecretStr = Field(max_length=63, description="Wi-Fi: 8 to 63 characters. Modem: may be empty.")

    @field_validator("ssid")
    @classmethod
    def validate_ssid(cls, ssid: str, info: ValidationInfo) -> str:
        reject_control_characters(ssid)
        if info.data.get("net_type") == "wifi" and len(ssid.encode()) > MAX_SSID_BYTES:
            raise PydanticCustomError("ssid_length", "A Wi-Fi network name can be at most 32 bytes long")
        return ssid

    @field_validator("password")
    @classmethod
    def validate_password(cls, password: SecretStr, info: ValidationInfo) -> SecretStr:
        reject_control_characters(password.get_secret_value())
        if info.data.get("net_type") == "wifi" and len(password) < MIN_WIFI_PASSWORD_LENGTH:
            raise PydanticCustomError("password_length", "A Wi-Fi password has 8 to 63 characters")
        return password


class NetConfigSchema(ApiSchema):
    net_config_id: UUID
    net_type: NetType
    ssid: str
    state: NetConfigState
    requested_at: datetime
