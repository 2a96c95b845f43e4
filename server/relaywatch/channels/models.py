from typing import Literal

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from relaywatch.database import Model
from relaywatch.protocol import CHANNEL_COUNT

ChannelKind = Literal["in", "out"]
CHANNEL_KIND_NAMES: dict[ChannelKind, str] = {"in": "Input", "out": "Output"}


class Channel(Model):
    __tablename__ = "channels"

    device_id: Mapped[str] = mapped_column(ForeignKey("devices.serial"), primary_key=True)
    kind: Mapped[ChannelKind] = mapped_column(primary_key=True)
    index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    label: Mapped[str]
    on_text: Mapped[str] = mapped_column(default="ON")
    off_text: Mapped[str] = mapped_column(default="OFF")
    critical: Mapped[bool] = mapped_column(default=False)
    color: Mapped[str] = mapped_column(default="#0B7285")

    def get_state_text(self, value: bool) -> str:
        return self.on_text if value else self.off_text


def build_default_channels(serial: str) -> list[Channel]:
    return [
        Channel(device_id=serial, kind=kind, index=index, label=f"{kind_name} {index}")
        for kind, kind_name in CHANNEL_KIND_NAMES.items()
        for index in range(1, CHANNEL_COUNT + 1)
    ]
