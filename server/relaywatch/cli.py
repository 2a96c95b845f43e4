"""Commands of `flask --app relaywatch.app`."""

import click
from flask.cli import with_appcontext

from relaywatch.database import db
from relaywatch.devices.service import provision_devices


@click.command("provision-device")
@click.option("--count", type=click.IntRange(1, 10_000), default=1, help="The number of devices.")
@with_appcontext
def provision_device(count: int) -> None:
    """Create unclaimed devices and print one JSON line for each. The credentials cannot be shown again."""
    all_credentials = provision_devices(count)
    db.session.commit()
    for credentials in all_credentials:
        click.echo(credentials.model_dump_json())
