"""A child process that cannot outlive its parent."""

import os
import signal
import subprocess
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path

import psutil

from dev.waiting import wait_until

# The subshell blocks on a pipe from the parent. The pipe closes when the parent exits, even by SIGKILL,
# and the subshell then kills the process group.
WATCHDOG_SCRIPT = "exec 3<&0; (read _ <&3; kill -KILL 0) & exec </dev/null 3<&-"
EXIT_TIMEOUT_SEC = 60


class ChildProcess:
    """Runs `command` in its own process group, and appends its output to `log_path`."""

    def __init__(
        self, command: str, environment: Mapping[str, str], log_path: Path, working_directory: Path | None = None
    ) -> None:
        self._log_path = log_path
        with log_path.open("ab") as log_file:
            self._log_offset = log_file.tell()
            self._process = subprocess.Popen(
                ["sh", "-c", f"{WATCHDOG_SCRIPT}; exec {command}"],
                cwd=working_directory or log_path.parent,
                env=environment,
                stdin=subprocess.PIPE,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        self.pid = self._process.pid

    @property
    def is_running(self) -> bool:
        return self._process.poll() is None

    def read_log(self) -> str:
        """Return what this process has written, without the output of earlier ones."""
        return self._log_path.read_bytes()[self._log_offset :].decode(errors="replace")

    def is_listening(self, port: int) -> bool:
        with suppress(psutil.Error):
            connections = psutil.Process(self.pid).net_connections("tcp")
            return any(item.status == psutil.CONN_LISTEN and item.laddr[1:] == (port,) for item in connections)
        return False

    def terminate(self) -> int:
        """Send SIGTERM to the main process and return its exit code."""
        self._process.terminate()
        try:
            return self._process.wait(EXIT_TIMEOUT_SEC)
        finally:
            self.kill()

    def kill(self) -> None:
        """Send SIGKILL to the process group and wait until its ports are released."""
        descendants = psutil.Process(self.pid).children(recursive=True) if self.is_running else []
        # Leaving the Popen context closes the pipe and reaps the process.
        with self._process, suppress(ProcessLookupError):
            os.killpg(self.pid, signal.SIGKILL)
        wait_until(lambda: all(has_exited(process) for process in descendants))


def has_exited(process: psutil.Process) -> bool:
    with suppress(psutil.NoSuchProcess):
        return process.status() == psutil.STATUS_ZOMBIE
    return True
