"""Runs the server's processes, the simulated modules and the panel until a signal or a crash ends them."""

import logging
import os
import shlex
import signal
import time
from collections.abc import Callable
from contextlib import ExitStack, nullcontext, suppress
from dataclasses import dataclass
from typing import Any

import click
import psycopg
from flask import Flask
from sqlalchemy.exc import ArgumentError

from dev.demo.loader import has_demo_data, load_demo_data
from dev.http_server import BackgroundHttpServer
from dev.local_stack import LocalStack
from dev.module_registry import ModuleRegistry
from dev.panel.app import create_panel_app
from dev.ports import LOOPBACK_HOST
from dev.scratch_database import create_scratch_database, ensure_development_database
from dev.simulator import SimulatorRunner
from relaywatch.app import create_app
from relaywatch.config import Settings

PROCESS_NAMES = ("web", "gateway", "worker", "beat")
# Constant, so that what one run encrypts the next can decrypt.
SECRET_KEY = "public-key-for-development-only-0123456789"
LOG_POLL_INTERVAL_SEC = 0.2


@dataclass(frozen=True)
class Options:
    web_port: int
    gateway_port: int
    panel_port: int
    app_port: int
    lan_address: str | None
    scratch: bool

    @property
    def listen_host(self) -> str:
        return "0.0.0.0" if self.lan_address else LOOPBACK_HOST

    @property
    def host_names(self) -> list[str]:
        return ["localhost", LOOPBACK_HOST, *([self.lan_address] if self.lan_address else [])]

    def get_origins(self, port: int) -> list[str]:
        return [f"http://{host_name}:{port}" for host_name in self.host_names]


@click.command(help=__doc__)
@click.option("--web-port", type=int, required=True)
@click.option("--gateway-port", type=int, required=True)
@click.option("--panel-port", type=int, required=True)
@click.option("--app-port", type=int, required=True, help="Port of the browser preview, whose origin is allowed.")
@click.option("--lan-address", help="This computer's LAN address. Opens the web process and the panel to the LAN.")
@click.option("--scratch", is_flag=True, help="Use a temporary database without demo data.")
def main(**arguments: Any) -> None:
    options = Options(**arguments)
    set_stop_handler(interrupt_once)
    # The simulators would warn about each fault that the panel injects.
    logging.basicConfig(level=logging.ERROR)
    try:
        database = create_scratch_database() if options.scratch else nullcontext(ensure_development_database())
        with suppress(KeyboardInterrupt), database as database_url:
            run_stack(database_url, options)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege, ArgumentError) as error:
        reason = str(error).splitlines()[0].rpartition(":")[2].strip()
        raise SystemExit(
            f"Cannot use PostgreSQL ({reason}). Start it, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST/relaywatch_dev with a user that may create databases."
        ) from None


def set_stop_handler(handler: Callable[..., None]) -> None:
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, handler)


def interrupt_once(*_: object) -> None:
    """Ignore further signals: Ctrl-C arrives from the terminal and again from npm, which would abort the cleanup."""
    set_stop_handler(lambda *_: None)
    raise KeyboardInterrupt


def run_stack(database_url: str, options: Options) -> None:
    with create_stack(database_url, options) as stack, SimulatorRunner() as runner:
        stack.migrate()
        app = create_app(Settings(database_url=database_url, secret_key=SECRET_KEY))
        if not options.scratch:
            load_demo_data_once(app)
        stack.start(*PROCESS_NAMES)
        modules = ModuleRegistry(app, runner, stack.get_gateway_address())
        try:
            modules.start_new_simulators()
        except TimeoutError:
            raise SystemExit(f"The gateway stored no report. Its log:\n{stack.read_log('gateway')}") from None
        panel = create_panel_app(stack, modules, options.host_names, options.get_origins(options.app_port))
        with BackgroundHttpServer(options.listen_host, options.panel_port, panel):
            follow_logs(stack)


def create_stack(database_url: str, options: Options) -> LocalStack:
    environment = {
        "SECRET_KEY": SECRET_KEY,
        "HOST": options.listen_host,
        "PUBLIC_URL": f"http://{options.lan_address or LOOPBACK_HOST}:{options.web_port}",
    }
    ports = {"web": options.web_port, "gateway": options.gateway_port}
    stack = LocalStack(database_url, environment=environment, ports=ports)
    stack.commands["web"] += " " + shlex.quote(f"dev.web:create_dev_app({options.get_origins(options.app_port)!r})")
    return stack


def load_demo_data_once(app: Flask) -> None:
    with app.app_context():
        if not has_demo_data():
            load_demo_data()


def follow_logs(stack: LocalStack) -> None:
    """Print what the processes log from now on, and exit when one of them has ended."""
    with ExitStack() as resources:
        log_files = {name: resources.enter_context(stack.get_log_path(name).open()) for name in PROCESS_NAMES}
        for log_file in log_files.values():
            log_file.seek(0, os.SEEK_END)
        while True:
            ended_names = [name for name in PROCESS_NAMES if not stack.is_running(name)]
            for name, log_file in log_files.items():
                for line in log_file.readlines():
                    click.echo(f"[{name}] {line.rstrip()}")
            if ended_names:
                raise SystemExit(f"The {ended_names[0]} process has exited.")
            time.sleep(LOG_POLL_INTERVAL_SEC)
