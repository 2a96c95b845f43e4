import os
import signal
from uuid import uuid4

from relaywatch.database import db
from relaywatch.members.access import lock_devices
from tests.locks import wait_for_blocked_backend


def suspend_web_with_device_lock(stack, client, serial):
    """The command's backend waits for the lock, and gets it once its process is suspended."""
    lock_devices(serial)
    client.emit("command", {"serial": serial, "cmdId": str(uuid4()), "outputIndex": 1, "value": True})
    wait_for_blocked_backend()
    os.killpg(stack.get_pid("web"), signal.SIGSTOP)
    db.session.commit()


def test_device_connects_although_a_hung_process_locked_its_row(stack, owner, device, connect_client, start_simulator):
    stack.start("web", "gateway")
    suspend_web_with_device_lock(stack, connect_client(owner), device.serial)

    try:
        assert start_simulator(device).is_connected
    finally:
        stack.kill("web")
