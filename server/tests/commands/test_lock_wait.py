"""A command that waits for the device's row lock is judged by what the lock's holder commits."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, update

from relaywatch.commands.schemas import CommandRequestSchema
from relaywatch.commands.service import create_command
from relaywatch.database import db
from relaywatch.devices.models import Device
from relaywatch.members.access import lock_devices
from relaywatch.members.models import Membership
from tests.commands.command_requests import build_command_body
from tests.locks import wait_for_blocked_backend


@pytest.mark.parametrize(
    ("statement", "expected_code"),
    [
        pytest.param(update(Membership).values(role="viewer"), "monitoringOnly", id="demotion"),
        pytest.param(delete(Membership), "deviceNotFound", id="removal"),
        pytest.param(update(Device).values(mode="expansion"), "outputLocked", id="mode change"),
    ],
)
def test_change_during_the_wait_refuses_the_command(app, owner, device, now, statement, expected_code):
    def send_command():
        with app.app_context():
            create_command(owner, device.serial, CommandRequestSchema.model_validate(build_command_body()), now)

    lock_devices(device.serial)
    with ThreadPoolExecutor() as executor:
        result = executor.submit(send_command)
        wait_for_blocked_backend()
        db.session.execute(statement)
        db.session.commit()

    assert result.exception().code == expected_code
