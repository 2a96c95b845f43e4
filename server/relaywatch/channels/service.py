"""Labels, state texts and colours of a device's 32 channels."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from relaywatch.auth.models import User
from relaywatch.channels.models import CHANNEL_KIND_NAMES, Channel
from relaywatch.channels.schemas import ChannelSchema, ChannelUpdateSchema
from relaywatch.database import db
from relaywatch.errors import InvalidInputError
from relaywatch.events.service import log_config_event
from relaywatch.members.access import lock_owned_device
from relaywatch.realtime.publisher import publish_to_members

# The editable columns, with their names in History.
FIELD_NAMES = {
    "label": "label",
    "on_text": "ON text",
    "off_text": "OFF text",
    "critical": "critical",
    "color": "colour",
}


def list_channels(serial: str) -> Sequence[Channel]:
    statement = select(Channel).where(Channel.device_id == serial).order_by(Channel.kind, Channel.index)
    return db.session.scalars(statement).all()


def update_channels(user: User, serial: str, updates: list[ChannelUpdateSchema], now: datetime) -> Sequence[Channel]:
    """Apply `updates` and return all channels. The last write to a channel wins."""
    lock_owned_device(user, serial)
    channels = {(channel.kind, channel.index): channel for channel in list_channels(serial)}
    for update in updates:
        update_channel(user, channels[update.kind, update.index], update, now)
    return list(channels.values())


def update_channel(user: User, channel: Channel, update: ChannelUpdateSchema, now: datetime) -> None:
    if update.critical and channel.kind == "in":
        raise InvalidInputError("invalidInput", "Only an output can be marked critical")
    changes = []
    for field, field_name in FIELD_NAMES.items():
        old_value, new_value = getattr(channel, field), getattr(update, field)
        if new_value != old_value:
            setattr(channel, field, new_value)
            changes.append(f"{field_name} {format_value(old_value)} → {format_value(new_value)}")
    if changes:
        text = f"{CHANNEL_KIND_NAMES[channel.kind]} {channel.index}: {', '.join(changes)}"
        log_config_event(channel.device_id, user, text, now, channel=channel)
        publish_to_members(channel.device_id, "channel.updated", ChannelSchema.model_validate(channel))


def format_value(value: str | bool) -> str:
    if isinstance(value, bool):
        return "yes" if value else "no"
    return f'"{value}"'
