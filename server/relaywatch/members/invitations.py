"""Inviting a member by email."""

from datetime import datetime, timedelta

from sqlalchemy import select

from relaywatch.auth.models import User
from relaywatch.auth.users import get_or_create_user
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.errors import ConflictError
from relaywatch.events.service import log_config_event
from relaywatch.mail import send_requested_mail
from relaywatch.members.access import lock_owned_device, require_owner
from relaywatch.members.models import Membership
from relaywatch.members.schemas import InvitationSchema
from relaywatch.members.service import add_membership
from relaywatch.rate_limits.service import RateLimit

MAX_MEMBERS_PER_DEVICE = 1000
INVITATIONS_PER_USER = RateLimit(
    "invitationsPerUser", 1000, timedelta(days=1), "tooManyRequests", "Too many invitations."
)

ROLE_DESCRIPTIONS = {
    "operator": "As an operator you can watch it, switch its outputs and acknowledge its alarms.",
    "viewer": "As a viewer you can watch it and receive its alarms.",
}
MAIL_BODY = """\
{inviter.name} ({inviter.email}) has invited you to the device "{device.name}" in Relaywatch.
{role_description}

Open the Relaywatch app and sign in with {email} to see it.

If you were not expecting this, you can ignore this message or leave the device in the app.
"""


def invite_member(user: User, serial: str, invitation: InvitationSchema, now: datetime) -> Membership:
    """Mail the invitation, then add the member, so that a mail failure changes nothing and can be retried."""
    device = require_owner(user, serial)
    validate_new_member(device, invitation.email)
    INVITATIONS_PER_USER.consume_attempt(user.email, now)
    # No lock or database connection is held while the mail server answers.
    db.session.commit()
    send_invitation(user, device, invitation)

    device = lock_owned_device(user, serial)
    validate_new_member(device, invitation.email)
    member = get_or_create_user(invitation.email)
    log_config_event(serial, user, f"Member invited as {invitation.role}", now, member=member)
    return add_membership(device, member, invitation.role)


def validate_new_member(device: Device, email: str) -> None:
    statement = select(User.email).join(Membership).where(Membership.device_id == device.serial)
    member_emails = db.session.scalars(statement).all()
    if email in member_emails:
        raise ConflictError("alreadyMember", "This person is already a member")
    if len(member_emails) >= MAX_MEMBERS_PER_DEVICE:
        raise ConflictError("tooManyMembers", f"A device can have at most {MAX_MEMBERS_PER_DEVICE:,} members")


def send_invitation(inviter: User, device: Device, invitation: InvitationSchema) -> None:
    body = MAIL_BODY.format(
        inviter=inviter, device=device, role_description=ROLE_DESCRIPTIONS[invitation.role], email=invitation.email
    )
    send_requested_mail(invitation.email, f"{inviter.name} invited you to {device.name} in Relaywatch", body)
