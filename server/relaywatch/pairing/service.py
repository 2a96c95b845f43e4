"""Operating modes and pairs. The two devices of a pair always change in one transaction."""

from datetime import datetime

from sqlalchemy import select

from relaywatch.auth.models import User
from relaywatch.database import db
from relaywatch.devices.config_version import publish_config_change
from relaywatch.devices.models import Device, create_empty_cross_map
from relaywatch.errors import ConflictError, InvalidInputError
from relaywatch.events.service import log_config_event
from relaywatch.members.access import lock_devices, require_owner
from relaywatch.pairing.description import describe_pairing_change
from relaywatch.pairing.schemas import PairingSchema, PairingUpdateSchema
from relaywatch.protocol import DeviceMode
from relaywatch.realtime.publisher import publish_to_gateways

PAIR_MODES = ("wiredPair", "netPair")


def lock_devices_with_partners(*serials: str) -> None:
    statement = select(Device.serial).where(Device.partner_serial.in_(serials))
    locked_serials = {*serials, *db.session.scalars(statement)}
    lock_devices(*locked_serials)
    if not locked_serials.issuperset(db.session.scalars(statement).all()):
        # Locking the new partner now would break the lock order.
        raise ConflictError("pairingChanged", "The pairing has just changed. Try again.")


def update_pairing(user: User, serial: str, request: PairingUpdateSchema, now: datetime) -> Device:
    lock_devices_with_partners(serial, request.partner_serial or serial)
    device = require_owner(user, serial)
    if request.mode in PAIR_MODES:
        pair_device(device, user, request, now)
    else:
        unpair_device(device, user, now, request.mode)
    return device


def pair_device(device: Device, user: User, request: PairingUpdateSchema, now: datetime) -> None:
    partner = require_available_partner(device, user, request)
    if device.partner_serial != partner.serial:
        release_partner(device, user, now)
    cross_map = request.cross_map or create_empty_cross_map()
    partner_cross_map = request.partner_cross_map or create_empty_cross_map()
    for side, other_side, outgoing_map, incoming_map in [
        (device, partner, cross_map, partner_cross_map),
        (partner, device, partner_cross_map, cross_map),
    ]:
        pairing = PairingSchema(
            mode=request.mode,
            partner_serial=other_side.serial,
            cross_map=outgoing_map,
            partner_cross_map=incoming_map,
            link_loss_state=request.link_loss_state,
        )
        apply_pairing(side, pairing, user, now)
    if request.mode == "netPair":
        # These follow both `config` frames, so that the outputs take the partner's inputs without waiting for a change.
        publish_to_gateways(device.serial, "reportRequest")
        publish_to_gateways(partner.serial, "reportRequest")


def unpair_device(device: Device, user: User, now: datetime, mode: DeviceMode = "multi") -> None:
    """Put the device in `mode`, and its partner in multi-user mode. The caller holds the locks of both."""
    release_partner(device, user, now)
    apply_pairing(device, build_single_pairing(mode), user, now)


def require_available_partner(device: Device, user: User, request: PairingUpdateSchema) -> Device:
    if request.partner_serial is None:
        message = "Choose a partner device"
        raise InvalidInputError("invalidInput", message, {"partnerSerial": message})
    if request.partner_serial == device.serial:
        raise InvalidInputError("selfPairing", "A device cannot be paired with itself")
    partner = require_owner(user, request.partner_serial)
    if partner.partner_serial not in (None, device.serial):
        raise ConflictError("partnerTaken", f"{partner.name} already has a partner")
    for side in (device, partner):
        if request.mode == "wiredPair" and not side.supports_wired_pair:
            raise ConflictError("notSupported", f"{side.name} does not support wired pairing")
    return partner


def release_partner(device: Device, user: User, now: datetime) -> None:
    if device.partner_serial is None:
        return
    partner = db.session.get_one(Device, device.partner_serial, populate_existing=True)
    apply_pairing(partner, build_single_pairing("multi"), user, now)
    # `partner_serial` is unique, so this row must release the serial before another row takes it.
    db.session.flush()


def build_single_pairing(mode: DeviceMode) -> PairingSchema:
    return PairingSchema(
        mode=mode,
        partner_serial=None,
        cross_map=create_empty_cross_map(),
        partner_cross_map=create_empty_cross_map(),
        link_loss_state="off",
    )


def apply_pairing(device: Device, pairing: PairingSchema, user: User, now: datetime) -> None:
    previous_pairing = PairingSchema.model_validate(device)
    if pairing == previous_pairing:
        return
    device.mode = pairing.mode
    device.partner_serial = pairing.partner_serial
    device.cross_map = pairing.cross_map
    device.partner_cross_map = pairing.partner_cross_map
    device.link_loss_state = pairing.link_loss_state
    log_config_event(device.serial, user, describe_pairing_change(previous_pairing, pairing), now)
    publish_config_change(device)
