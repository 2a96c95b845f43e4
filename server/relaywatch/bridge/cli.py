"""The `relaywatch-bridge` command."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click

from relaywatch.bridge.config import ConfigError, create_gateway_address, load_config
from relaywatch.bridge.service import read_module_once, run_bridge
from relaywatch.device_client import ChannelIoError, Timings
from relaywatch.protocol import get_channel_value

config_option = click.option(
    "--config",
    "config_path",
    type=click.Path(dir_okay=False, path_type=Path),
    default="/etc/relaywatch/bridge.toml",
    show_default=True,
    help="The TOML file with the gateway, device and Modbus settings.",
)


@click.group()
@click.version_option(package_name="relaywatch")
def main() -> None:
    """Connect one Modbus I/O module to a Relaywatch gateway."""


@main.command("run")
@config_option
def start_bridge(config_path: Path) -> None:
    """Poll the module and execute commands until stopped."""
    with _convert_errors():
        config = load_config(config_path)
        gateway_address = create_gateway_address(config.gateway, config_path.parent)
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(message)s")
    # pymodbus logs every failed poll; the device client logs the start and the end of an outage.
    logging.getLogger("pymodbus").setLevel(logging.CRITICAL)
    asyncio.run(run_bridge(config, gateway_address, Timings()))


@main.command("read-channels")
@config_option
def read_channels(config_path: Path) -> None:
    """Print the module's channels once, without writing."""
    logging.basicConfig(format="%(message)s")
    with _convert_errors():
        config = load_config(config_path).modbus
        reading = asyncio.run(read_module_once(config))
    for index in range(1, config.input_count + 1):
        suffix = ", inverted" if index in config.inverted_inputs else ""
        click.echo(f"Input  {_format_channel(reading.inputs, index, config.input_start_address)}{suffix}")
    for index in range(1, config.output_count + 1):
        click.echo(f"Output {_format_channel(reading.outputs, index, config.output_start_address)}")


def _format_channel(mask: int, index: int, start_address: int) -> str:
    state = "ON" if get_channel_value(mask, index) else "OFF"
    return f"{index:2}  {state:3}  address {start_address + index - 1}"


@contextmanager
def _convert_errors() -> Iterator[None]:
    try:
        yield
    except (ConfigError, ChannelIoError) as error:
        raise click.ClickException(str(error)) from error
