import secrets
from typing import Any

from apiflask import APIBlueprint, abort
from flask import current_app
from sqlalchemy import select

from dev.demo.loader import DEMO_EMAIL_DOMAIN, load_demo_data
from dev.module_credentials import derive_claim_code, provision_simulated_device
from dev.module_registry import ModuleRegistry
from dev.panel.schemas import ChannelValueSchema, FaultsSchema, InputEventsSchema, PulseSchema
from dev.simulator import DeviceSimulator
from relaywatch.channels.models import Channel
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.events.service import log_channel_event

blueprint = APIBlueprint("modules", __name__)


def get_registry() -> ModuleRegistry:
    registry: ModuleRegistry = current_app.config["MODULES"]
    return registry


def require_simulator(serial: str) -> DeviceSimulator:
    return get_registry().simulators.get(serial) or abort(404, f"no simulated module has serial {serial!r}")


def describe_module(serial: str) -> dict[str, Any]:
    registry, simulator = get_registry(), require_simulator(serial)
    with registry.app.app_context():
        device = db.session.get_one(Device, serial)
        channels = db.session.scalars(select(Channel).where(Channel.device_id == serial)).all()
    return {
        "serial": serial,
        "claimCode": derive_claim_code(serial),
        "name": device.name if device.owner_id else None,
        "channels": [
            {"kind": row.kind, "index": row.index, "label": row.label, "onText": row.on_text, "offText": row.off_text}
            for row in channels
        ],
        "inputs": simulator.inputs,
        "outputs": simulator.outputs,
        "isConnected": simulator.is_connected,
        "isSynced": simulator.is_synced,
        "mode": simulator.config.mode if simulator.config else "multi",
        "partnerSerial": simulator.config.partner_serial if simulator.config else None,
        "netType": simulator.network.net_type,
        "ssid": simulator.network.ssid,
        "commandBehavior": simulator.command_behavior,
        "linkState": simulator.link_state,
        "canJoinNetwork": simulator.can_join_network,
        "isWired": registry.wired_bus.is_wired(serial),
    }


@blueprint.get("/modules")
def list_modules() -> list[dict[str, Any]]:
    modules = [describe_module(serial) for serial in list(get_registry().simulators)]
    return sorted(modules, key=lambda module: (module["name"] is None, module["name"] or ""))


@blueprint.post("/modules")
def create_module() -> dict[str, Any]:
    registry = get_registry()
    with registry.app.app_context():
        device = provision_simulated_device()
        db.session.commit()
    registry.start_new_simulators()
    return describe_module(device.serial)


@blueprint.post("/demo-data")
def create_demo_data() -> dict[str, str]:
    """Load a separate copy of the demo data, and return the address of each role's user."""
    registry = get_registry()
    with registry.app.app_context():
        users = load_demo_data(f"{secrets.token_hex(3)}.{DEMO_EMAIL_DOMAIN}")
    registry.start_new_simulators()
    return {role: user.email for role, user in users.items()}


@blueprint.get("/modules/<serial>")
def get_module(serial: str) -> dict[str, Any]:
    return describe_module(serial)


@blueprint.patch("/modules/<serial>")
@blueprint.input(FaultsSchema)
def update_faults(serial: str, json_data: FaultsSchema) -> dict[str, Any]:
    registry, simulator = get_registry(), require_simulator(serial)
    if json_data.command_behavior is not None:
        registry.runner.call(simulator.set_command_behavior, json_data.command_behavior)
    if json_data.link_state is not None:
        registry.runner.call(simulator.set_link_state, json_data.link_state)
    if json_data.can_join_network is not None:
        registry.runner.call(simulator.set_can_join_network, json_data.can_join_network)
    if json_data.is_wired is not None:
        registry.wired_bus.set_wired(serial, json_data.is_wired)
    return describe_module(serial)


@blueprint.put("/modules/<serial>/channel")
@blueprint.input(ChannelValueSchema)
def set_channel(serial: str, json_data: ChannelValueSchema) -> dict[str, Any]:
    simulator = require_simulator(serial)
    set_value = simulator.set_input if json_data.kind == "in" else simulator.set_output
    get_registry().runner.call(set_value, json_data.index, json_data.value)
    return describe_module(serial)


@blueprint.post("/modules/<serial>/pulse")
@blueprint.input(PulseSchema)
def pulse_input(serial: str, json_data: PulseSchema) -> dict[str, Any]:
    get_registry().runner.call(require_simulator(serial).pulse_input, json_data.index, json_data.duration_sec)
    return describe_module(serial)


@blueprint.post("/modules/<serial>/reboot")
def reboot_module(serial: str) -> dict[str, Any]:
    get_registry().runner.call(require_simulator(serial).reboot)
    return describe_module(serial)


@blueprint.post("/modules/<serial>/input-events")
@blueprint.input(InputEventsSchema)
def create_input_events(serial: str, json_data: InputEventsSchema) -> dict[str, Any]:
    """Add alternating ON and OFF events to History, at times that a running module cannot produce."""
    with get_registry().app.app_context():
        channel = db.get_or_404(Channel, (serial, "in", json_data.index))
        for position, at in enumerate(json_data.times):
            log_channel_event(channel, "input", position % 2 == 0, at)
        db.session.commit()
    return describe_module(serial)
