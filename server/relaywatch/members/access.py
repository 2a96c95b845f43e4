"""Role checks. Every read and write of a device goes through one of these."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, any_, bindparam, select
from sqlalchemy.orm import contains_eager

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
    .join(Membership.device)
    .where(Membership.device_id == bindparam("serial"), Membership.user_id == bindparam("user_id"))
    .options(contains_eager(Membership.device))
    .execution_options(populate_existing=True)
)
# The rows are locked in the order of `of`. After a wait, PostgreSQL reads again only the rows that it locks.
LOCK_MEMBERSHIP_WITH_DEVICE = MEMBERSHIP_WITH_DEVICE.with_for_update(of=[Device, Membership], key_share=True)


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
    return fetch_membership(MEMBERSHIP_WITH_DEVICE, user, serial)


def lock_membership(user: User, serial: str) -> Membership:
    """Do the work of `lock_devices` and `require_member` in one round trip."""
    return fetch_membership(LOCK_MEMBERSHIP_WITH_DEVICE, user, serial)


def fetch_membership(statement: Select[Membership], user: User, serial: str) -> Membership:
    membership = db.session.scalar(statement, {"serial": serial, "user_id": user.id})
    if membership is None:
        raise DeviceNotFoundError
    return membership


def require_owner(user: User, serial: str) -> Device:
    return get_owned_device(require_member(user, serial))


def lock_owned_device(user: User, serial: str) -> Device:
    return get_owned_device(lock_membership(user, serial))


def get_owned_device(membership: Membership) -> Device:
    reject_viewer(membership.role)
    if membership.role != "owner":
        raise ForbiddenError("ownerOnly", "Only an owner can do this")
    return membership.device


def reject_viewer(role: Role) -> None:
    if role == "viewer":
        raise ForbiddenError("monitoringOnly", "Monitoring only")
