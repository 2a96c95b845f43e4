"""Changing and deleting the signed-in user's account."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import aliased

from relaywatch.auth.models import SignInCode, User, UserSession
from relaywatch.auth.sessions import revoke_sessions
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.devices.removal import delete_channel_history, reset_device
from relaywatch.errors import ConflictError
from relaywatch.events.service import anonymize_user_events
from relaywatch.members.access import list_member_serials, require_member
from relaywatch.members.models import Membership
from relaywatch.members.service import end_membership
from relaywatch.pairing.service import lock_devices_with_partners
from relaywatch.realtime.publisher import publish_device_updated


def rename_user(user: User, display_name: str) -> None:
    if display_name == user.display_name:
        return
    user.display_name = display_name
    for serial in list_member_serials(user.id):
        publish_device_updated(serial)


def list_solely_owned_devices(user: User) -> Sequence[Device]:
    other = aliased(Membership)
    has_other_owner = exists().where(other.device_id == Device.serial, other.role == "owner", other.user_id != user.id)
    return db.session.scalars(
        select(Device)
        .join(Membership)
        .where(Membership.user_id == user.id, Membership.role == "owner", ~has_other_owner)
        .order_by(Device.name, Device.serial)
        .execution_options(populate_existing=True)
    ).all()


def delete_account(user: User, now: datetime) -> None:
    """Remove the devices that only `user` owns, leave the others, and erase the name from all history."""
    devices = list_solely_owned_devices(user)
    delete_channel_history(*(device.serial for device in devices))
    # Deleting the user also updates these rows, through their foreign key.
    operated_serials = db.session.scalars(select(Device.serial).where(Device.last_operator_id == user.id)).all()
    lock_devices_with_partners(*list_member_serials(user.id), *operated_serials)
    if set(list_solely_owned_devices(user)) != set(devices):
        raise ConflictError("ownersChanged", "The owners of a device have just changed. Try again.")
    revoke_sessions(UserSession.user_id == user.id)
    for device in devices:
        reset_device(device, user, now)
    for serial in list_member_serials(user.id):
        end_membership(require_member(user, serial), user, now)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
    anonymize_user_events(user.id)
