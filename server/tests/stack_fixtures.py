"""Fixtures for tests against real server processes, which share the database of `app` and `tests.factories`."""

from contextlib import ExitStack

import pytest

from dev.api_client import ApiClient
from dev.local_stack import LocalStack
from dev.ports import LOOPBACK_HOST
from dev.simulator import DeviceSimulator, SimulatorRunner
from dev.tcp_proxy import TcpProxy
from relaywatch.database import db
from relaywatch.device_client import GatewayAddress
from tests import factories

MODULE_STACK_KEY = pytest.StashKey[LocalStack]()


def refresh_session():
    """End the test's transaction, so that loaded rows show what the processes have written."""
    db.session.rollback()
    db.session.expire_all()


@pytest.fixture(scope="module")
def module_stack(request, migrated_app):
    settings = migrated_app.config["SETTINGS"]
    with LocalStack(settings.database_url, environment={"SECRET_KEY": migrated_app.secret_key}) as local_stack:
        request.config.stash[MODULE_STACK_KEY] = local_stack
        yield local_stack
        del request.config.stash[MODULE_STACK_KEY]


@pytest.fixture(autouse=True)
def _stop_unused_stack(request):
    """A running gateway or worker would act on the rows of an in-process test."""
    if "stack" not in request.fixturenames and MODULE_STACK_KEY in request.config.stash:
        request.config.stash[MODULE_STACK_KEY].stop()


@pytest.fixture
def stack(module_stack, app):
    """Processes that a test starts keep running for the other tests of its file."""
    module_stack.mail_sink.reset()
    module_stack.push_sink.reset()
    log_sizes = {path: path.stat().st_size for path in module_stack.log_directory.glob("*.log")}
    yield module_stack
    # pytest shows captured output only for a failed test.
    for path in sorted(module_stack.log_directory.glob("*.log")):
        print(f"--- {path.name} ---", path.read_bytes()[log_sizes.get(path, 0) :].decode(errors="replace"), sep="\n")


@pytest.fixture
def simulator_runner(stack):
    with SimulatorRunner() as runner:
        yield runner


@pytest.fixture
def start_simulator(stack, simulator_runner):
    def start(device, port=None, **options):
        address = GatewayAddress(LOOPBACK_HOST, port or stack.get_port("gateway"))
        simulator = DeviceSimulator(device.serial, factories.DEVICE_SECRET, address, **options)
        simulator_runner.start_simulator(simulator)
        simulator_runner.wait_until_synced(simulator)
        return simulator

    return start


@pytest.fixture
def connect_client(stack):
    with ExitStack() as clients:

        def connect(user, base_url=None):
            client = clients.enter_context(ApiClient(base_url or stack.get_url(), factories.create_token(user)))
            client.connect_socket()
            return client

        yield connect


@pytest.fixture
def create_proxy():
    with ExitStack() as proxies:
        yield lambda target_port: proxies.enter_context(TcpProxy(target_port))
