"""The device's side of the protocol, independent of the hardware behind it."""

from relaywatch.device_client.channel_io import ChannelIo, ChannelIoError, OutputWrite, Reading, WriteCause
from relaywatch.device_client.client import DeviceClient
from relaywatch.device_client.clock import UptimeClock
from relaywatch.device_client.concurrency import run_until_first_exit
from relaywatch.device_client.link import GatewayAddress, Link, open_gateway_link
from relaywatch.device_client.network import NetworkSettings
from relaywatch.device_client.settings import DeviceIdentity, Timings

__all__ = [
    "ChannelIo",
    "ChannelIoError",
    "DeviceClient",
    "DeviceIdentity",
    "GatewayAddress",
    "Link",
    "NetworkSettings",
    "OutputWrite",
    "Reading",
    "Timings",
    "UptimeClock",
    "WriteCause",
    "open_gateway_link",
    "run_until_first_exit",
]
