"""Everything that a run starts: the cluster, the server's processes, the proxies, the devices and the phones."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.local_stack import LocalStack
from dev.ports import LOOPBACK_HOST, find_free_port
from dev.simulator import SimulatorRunner
from dev.tcp_proxy import TcpProxy
from dev.waiting import wait_until
from fault_run.cluster import ScratchCluster, run_scratch_cluster
from fault_run.phone import Phone
from fault_run.provisioning import Operator, provision_database
from fault_run.recorded_device import RecordedDevice
from relaywatch.device_client import GatewayAddress

GATEWAY_NAMES = ("gateway", "gateway.2")
WEB_NAMES = ("web", "web.2")
PROCESS_NAMES = (*GATEWAY_NAMES, *WEB_NAMES, "worker", "beat")
RECOVERY_TIMEOUT_SEC = 120


@dataclass(frozen=True)
class System:
    cluster: ScratchCluster
    stack: LocalStack
    # By the kind of link that they carry.
    proxies: dict[str, list[TcpProxy]]
    runner: SimulatorRunner
    devices: list[RecordedDevice]
    phones: list[Phone]

    def wait_for_recovery(self) -> None:
        """Wait until each device has had all its reports acknowledged once. Fail if a process has exited by itself."""
        waiting_devices = set(self.devices)

        def have_all_synced() -> bool:
            if exited_names := [name for name in PROCESS_NAMES if not self.stack.is_running(name)]:
                raise RuntimeError(f"{exited_names[0]} has exited. Its log:\n{self.stack.read_log(exited_names[0])}")
            waiting_devices.difference_update([device for device in waiting_devices if device.is_synced])
            return not waiting_devices

        try:
            wait_until(have_all_synced, RECOVERY_TIMEOUT_SEC)
        except TimeoutError as error:
            error.add_note(f"{len(waiting_devices)} devices have not synced; --log-directory keeps the server's logs")
            raise


@contextmanager
def start_system(device_count: int, log_directory: Path | None) -> Iterator[System]:
    with ExitStack() as resources:
        cluster = resources.enter_context(run_scratch_cluster())
        operators = [Operator("ios"), Operator("android")]
        fleet = provision_database(cluster.get_url(), device_count, operators)

        database_proxy = resources.enter_context(TcpProxy(cluster.port))
        gateway_ports = dict.fromkeys(GATEWAY_NAMES, find_free_port())
        stack = resources.enter_context(
            LocalStack(cluster.get_url(database_proxy.port), ports=gateway_ports, log_directory=log_directory)
        )
        gateway_database_proxy = resources.enter_context(TcpProxy(cluster.port))
        stack.process_environments["gateway.2"] = {"DATABASE_URL": cluster.get_url(gateway_database_proxy.port)}
        stack.start(*PROCESS_NAMES)

        device_proxy = resources.enter_context(TcpProxy(stack.get_port("gateway")))
        gateway_address = GatewayAddress(LOOPBACK_HOST, device_proxy.port)
        runner = resources.enter_context(SimulatorRunner())
        devices = [RecordedDevice(credentials, address, gateway_address) for address, credentials in fleet.items()]
        for device in devices:
            runner.start_simulator(device)

        phone_proxies = [resources.enter_context(TcpProxy(stack.get_port(name))) for name in WEB_NAMES]
        phones = [
            resources.enter_context(Phone(operator, proxy.url))
            for operator, proxy in zip(operators, phone_proxies, strict=True)
        ]
        proxies = {
            "database": [database_proxy, gateway_database_proxy],
            "gateway.2 database": [gateway_database_proxy],
            "device": [device_proxy],
            "phone": phone_proxies,
        }
        system = System(cluster, stack, proxies, runner, devices, phones)
        system.wait_for_recovery()
        yield system
