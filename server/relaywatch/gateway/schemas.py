from datetime import datetime

from relaywatch.schemas import ApiSchema


class PartnerStateSchema(ApiSchema):
    """The inputs of the device `serial`, on their way to the gateway of its partner."""

    serial: str
    inputs: int
    expires_at: datetime
