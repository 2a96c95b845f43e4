"""The Procfile's processes on loopback, with mail and pushes going to local sinks."""

import json
import os
import secrets
import subprocess
import sys
import tempfile
from collections import defaultdict
from collections.abc import Mapping
from contextlib import ExitStack, suppress
from pathlib import Path
from typing import Self

import requests

from dev.api_client import ApiClient
from dev.child_process import ChildProcess
from dev.mail_sink import MailSink
from dev.ports import LOOPBACK_HOST, find_free_port
from dev.push_sink import PushSink
from dev.waiting import wait_until
from relaywatch.device_client import GatewayAddress

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SEC = 120
READY_LOG_TEXTS = {"worker": " ready.", "beat": "beat: Starting"}


def read_procfile() -> dict[str, str]:
    lines = (SERVER_DIRECTORY / "Procfile").read_text().splitlines()
    return dict(line.split(": ", 1) for line in lines if line and not line.startswith("#"))


def get_process_type(name: str) -> str:
    return name.partition(".")[0]


class LocalStack:
    """A process is named by its Procfile type, and further ones of a type by a suffix: "gateway", "gateway.2".

    `environment` overrides settings. A name that `ports` omits gets a free port and keeps it across restarts.
    """

    def __init__(
        self,
        database_url: str,
        *,
        environment: Mapping[str, str] = {},
        ports: Mapping[str, int] = {},
        log_directory: Path | None = None,
    ) -> None:
        self.database_url = database_url
        self.commands = read_procfile()
        # Settings for single processes, by name.
        self.process_environments: dict[str, Mapping[str, str]] = {}
        self._ports = defaultdict(find_free_port, ports)
        self._processes: dict[str, ChildProcess] = {}
        self._resources = ExitStack()
        self.mail_sink = self._resources.enter_context(MailSink())
        self.push_sink = self._resources.enter_context(PushSink())
        self.log_directory = log_directory or Path(
            self._resources.enter_context(tempfile.TemporaryDirectory(prefix="relaywatch-"))
        )
        self.environment = {
            **os.environ,
            "PATH": os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]]),
            "PYTHONPATH": str(SERVER_DIRECTORY),
            "PYTHONUNBUFFERED": "1",
            # READY_LOG_TEXTS are logged at INFO.
            "LOG_LEVEL": "INFO",
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(32),
            "HOST": LOOPBACK_HOST,
            "GATEWAY_HOST": LOOPBACK_HOST,
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(self.mail_sink.port),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "relaywatch@example.com",
            "PUSH_SERVER_URL": self.push_sink.url,
            **environment,
        }

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        with self._resources:
            self.stop()

    def get_port(self, name: str) -> int:
        return self._ports[name]

    def get_url(self, name: str = "web") -> str:
        return f"http://{LOOPBACK_HOST}:{self.get_port(name)}"

    def get_gateway_address(self, name: str = "gateway") -> GatewayAddress:
        return GatewayAddress(LOOPBACK_HOST, self.get_port(name))

    def get_pid(self, name: str) -> int:
        return self._processes[name].pid

    def is_running(self, name: str) -> bool:
        return name in self._processes and self._processes[name].is_running

    def get_log_path(self, name: str) -> Path:
        return self.log_directory / f"{name}.log"

    def read_log(self, name: str) -> str:
        return self.get_log_path(name).read_text(errors="replace")

    def migrate(self) -> None:
        self._run_flask_command("db", "upgrade")

    def provision_devices(self, count: int) -> list[dict[str, str]]:
        output = self._run_flask_command("provision-device", "--count", str(count))
        return [json.loads(line) for line in output.splitlines()]

    def start(self, *names: str) -> None:
        """Start those of `names` that are not running, and wait until they serve."""
        stopped_names = [name for name in names if not self.is_running(name)]
        self.kill(*stopped_names)
        for name in stopped_names:
            self._processes[name] = self._spawn_process(name)
        for name in stopped_names:
            self._wait_until_ready(name)

    def kill(self, *names: str) -> None:
        for name in names:
            if process := self._processes.pop(name, None):
                process.kill()

    def terminate(self, name: str) -> int:
        return self._processes.pop(name).terminate()

    def restart(self, *names: str) -> None:
        self.kill(*names)
        self.start(*names)

    def stop(self) -> None:
        self.kill(*self._processes)

    def sign_in(self, email: str, display_name: str | None = None) -> ApiClient:
        """Sign in with the code that reaches the mail sink."""
        client = ApiClient(self.get_url())
        code_count = len(self._get_sign_in_codes(email))
        client.post("/auth/request-code", {"email": email})
        code = wait_until(lambda: self._get_sign_in_codes(email)[code_count:])[-1]
        client.token = client.post("/auth/verify-code", {"email": email, "code": code})["token"]
        if display_name:
            client.patch("/me", {"displayName": display_name})
        return client

    def _get_sign_in_codes(self, email: str) -> list[str]:
        return [message.sign_in_code for message in self.mail_sink.get_messages(email) if message.sign_in_code]

    def _run_flask_command(self, *arguments: str) -> str:
        command = [sys.executable, "-m", "flask", "--app", "relaywatch.app", *arguments]
        result = subprocess.run(command, env=self.environment, capture_output=True, text=True)
        if result.returncode:
            raise RuntimeError(f"flask {' '.join(arguments)} exited with {result.returncode}:\n{result.stderr}")
        return result.stdout

    def _spawn_process(self, name: str) -> ChildProcess:
        process_type = get_process_type(name)
        port_settings = {
            "PORT": str(self.get_port(name if process_type == "web" else "web")),
            "GATEWAY_PORT": str(self.get_port(name if process_type == "gateway" else "gateway")),
        }
        environment = {**self.environment, **port_settings, **self.process_environments.get(name, {})}
        # Poetry can install scripts whose interpreter path is relative to SERVER_DIRECTORY.
        return ChildProcess(self.commands[process_type], environment, self.get_log_path(name), SERVER_DIRECTORY)

    def _wait_until_ready(self, name: str) -> None:
        process = self._processes[name]
        with suppress(TimeoutError):
            wait_until(lambda: not process.is_running or self._is_ready(name), START_TIMEOUT_SEC)
            if process.is_running:
                return
        raise RuntimeError(f"{name} did not start. Its log:\n{process.read_log()}")

    def _is_ready(self, name: str) -> bool:
        match get_process_type(name):
            case "web":
                return is_serving_http(self.get_url(name))
            case "gateway":
                # Gateways can share a port, so an accepted connection would not prove that this one listens.
                return self._processes[name].is_listening(self.get_port(name))
            case process_type:
                return READY_LOG_TEXTS[process_type] in self._processes[name].read_log()


def is_serving_http(base_url: str) -> bool:
    with ApiClient(base_url) as client, suppress(requests.RequestException):
        client.request("GET", "/health")
        return True
    return False
