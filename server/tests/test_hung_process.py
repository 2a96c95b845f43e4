import os
import signal
from uuid import uuid4

from sqlalchemy import text

from dev.waiting import wait_until
from relaywatch.database import db
from relaywatch.members.access import lock_devices

IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def suspend_web_with_device_lock(stack, client, serial):
    """The command's backend waits for the lock, and gets it once its process is suspended."""
    lock_devices(serial)
    client.emit("command", {"serial": serial, "cmdId": str(uuid4()), "outputIndex": 1, "value": True})
    wait_until(lambda: db.session.scalar(IS_BLOCKING))
    os.killpg(stack.get_pid("web"), signal.SIGSTOP)
    db.session.commit()


def test_device_connects_although_a_hung_process_locked_its_row(stack, owner, device, connect_client, start_simulator):
    stack.start("web", "gateway")
    suspend_web_with_device_lock(stack, connect_client(owner), device.serial)

    try:
        assert start_simulator(device).is_connected
    finally:
        stack.kill("web")
