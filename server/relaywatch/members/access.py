"""Role checks. Every read and write of a device goes through one of these."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, select
from sqlalchemy.orm import joinedload

from relaywatch.auth.models import User
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.errors import ForbiddenError, NotFoundError
from relaywatch.members.models import Membership, Role
from relaywatch.protocol import DeviceMode

LOCK_DEVICES = (
    select(Device.serial)
    .where(Device.serial == any_(bindparam("serials", type_=ARRAY(Text))))
    .order_by(Device.serial)
    .with_for_update(key_share=True)
)
MEMBERSHIP_WITH_DEVICE = (
    select(Membership)
    .where(Membership.device_id == bindparam("serial"), Membership.user_id == bindparam("user_id"))
    .options(joinedload(Membership.device, innerjoin=True))
    .execution_options(populate_existing=True)
)


class DeviceNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("deviceNotFound", "Device not found")


def list_member_serials(user_id: UUID) -> Sequence[str]:
    return db.session.scalars(select(Membership.device_id).where(Membership.user_id == user_id)).all()


def get_effective_role(assigned_role: Role, mode: DeviceMode) -> Role:
    return "viewer" if mode == "netPair" else assigned_role


def lock_devices(*serials: str) -> None:
    """Lock device rows until the commit. Call this before the role check of any write.

    The row lock serialises a write with ingestion and with a concurrent role change. Every caller locks in serial
    order, before any other row, so transactions cannot deadlock.
    """
    db.session.execute(LOCK_DEVICES, {"serials": list(serials)})


def require_member(user: User, serial: str) -> Membership:
    """Return the membership with its device. A non-member cannot tell whether the serial exists."""
    membership = db.session.scalar(MEMBERSHIP_WITH_DEVICE, {"serial": serial, "user_id": user.id})
    if membership is None:
        raise DeviceNotFoundError
    return membership


def require_owner(user: User, serial: str) -> Device:
    membership = require_member(user, serial)
    reject_viewer(membership.role)
    if membership.role != "owner":
        raise ForbiddenError("ownerOnly", "Only an owner can do this")
    return membership.device


def lock_owned_device(user: User, serial: str) -> Device:
    lock_devices(serial)
    return require_owner(user, serial)


def reject_viewer(role: Role) -> None:
    if role == "viewer":
        raise ForbiddenError("monitoringOnly", "Monitoring only")
