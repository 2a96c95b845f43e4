"""Memberships of a device. A claimed device always has an owner, and `Device.owner_id` names one of them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from relaywatch.auth.models import User
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.errors import ConflictError, NotFoundError
from relaywatch.events.service import log_config_event
from relaywatch.members.access import lock_devices, lock_owned_device, require_member, require_owner
from relaywatch.members.models import Membership, Role
from relaywatch.realtime.publisher import publish_device_updated, publish_membership_change


def list_memberships(device: Device) -> Sequence[Membership]:
    return db.session.scalars(
        select(Membership)
        .where(Membership.device_id == device.serial)
        .options(joinedload(Membership.user))
        .order_by(Membership.added_at, Membership.user_id)
    ).all()


def add_membership(device: Device, member: User, role: Role) -> Membership:
    membership = Membership(device=device, user=member, role=role)
    db.session.add(membership)
    publish_membership_change(device.serial, "member.added", member.id)
    publish_device_updated(device.serial)
    return membership


def change_role(user: User, serial: str, member_id: UUID, role: Role, now: datetime) -> Membership:
    membership = get_membership(lock_owned_device(user, serial), member_id)
    # Otherwise a mistyped address could end up as the only owner.
    if role == "owner" and membership.user.is_pending:
        raise ConflictError("memberPending", "This person has to sign in before they can become an owner.")
    if role != membership.role:
        release_ownership(membership)
        log_config_event(serial, user, f"Role: {membership.role} → {role}", now, member=membership.user)
        membership.role = role
        publish_device_updated(serial)
    return membership


def remove_member(user: User, serial: str, member_id: UUID, now: datetime) -> None:
    """An owner can remove any member, and any member can leave."""
    lock_devices(serial)
    device = require_member(user, serial).device if member_id == user.id else require_owner(user, serial)
    end_membership(get_membership(device, member_id), user, now)


def end_membership(membership: Membership, user: User, now: datetime) -> None:
    """The caller holds the device's row lock."""
    release_ownership(membership)
    action = "left" if membership.user_id == user.id else "removed"
    text = f"Member {action} (was {membership.role})"
    log_config_event(membership.device_id, user, text, now, member=membership.user)
    db.session.delete(membership)
    publish_membership_change(membership.device_id, "member.removed", membership.user_id)
    publish_device_updated(membership.device_id)


def get_membership(device: Device, member_id: UUID) -> Membership:
    membership = db.session.get(Membership, (device.serial, member_id))
    if membership is None:
        raise NotFoundError("memberNotFound", "Member not found")
    return membership


def release_ownership(membership: Membership) -> None:
    """If `membership` is an owner's, make sure that another owner remains and that `owner_id` names one."""
    if membership.role != "owner":
        return
    other_owner_id = db.session.scalar(
        select(Membership.user_id)
        .where(Membership.device_id == membership.device_id, Membership.role == "owner")
        .where(Membership.user_id != membership.user_id)
        .order_by(Membership.added_at)
        .limit(1)
    )
    if other_owner_id is None:
        raise ConflictError("lastOwner", "A device needs an owner. Make another member an owner first.")
    if membership.device.owner_id == membership.user_id:
        membership.device.owner_id = other_owner_id
