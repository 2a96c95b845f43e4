from relaywatch.devices.models import Device
from relaywatch.realtime.publisher import publish_device_updated, publish_to_gateways


def publish_config_change(device: Device) -> None:
    """Send the device its changed rules or pairing. They count as unconfirmed until its `configAck`."""
    device.config_version += 1
    publish_to_gateways(device.serial, "config")
    publish_device_updated(device.serial)
