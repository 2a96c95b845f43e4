"""The text of the config event for a change of pairing."""

from relaywatch.pairing.schemas import PairingSchema
from relaywatch.protocol import DeviceMode, LinkLossState

MODE_NAMES: dict[DeviceMode, str] = {
    "multi": "Multi-user",
    "wiredPair": "Wired pair",
    "netPair": "Network pair",
    "expansion": "Expansion",
}
LINK_LOSS_NAMES: dict[LinkLossState, str] = {"off": "turn OFF", "hold": "hold"}


def describe_pairing_change(previous_pairing: PairingSchema, pairing: PairingSchema) -> str:
    previous_values = describe_settings(previous_pairing)
    return "; ".join(
        f"{name}: {previous_values[name]} → {value}"
        for name, value in describe_settings(pairing).items()
        if value != previous_values[name]
    )


def describe_settings(pairing: PairingSchema) -> dict[str, str]:
    return {
        "Mode": MODE_NAMES[pairing.mode],
        "Partner": pairing.partner_serial or "none",
        "Inputs to partner outputs": describe_cross_map(pairing.cross_map),
        "Partner inputs to outputs": describe_cross_map(pairing.partner_cross_map),
        "On link loss": LINK_LOSS_NAMES[pairing.link_loss_state],
    }


def describe_cross_map(cross_map: list[int | None]) -> str:
    links = [
        f"{input_index} to {output_index}" for input_index, output_index in enumerate(cross_map, 1) if output_index
    ]
    return ", ".join(links) or "none"
