import asyncio

import pytest

from dev.simulator import DeviceSimulator, SimulatorRunner, WiredBus
from relaywatch.device_client import GatewayAddress
from tests.device_client.scripted_gateway import (
    PARTNER_SERIAL,
    SECRET,
    SERIAL,
    build_command,
    build_config,
    wait_until,
)


async def assert_open_and_silent(connection):
    with pytest.raises(TimeoutError):
        await asyncio.wait_for(connection.reader.read(1), timeout=0.1)


async def test_ignored_command_is_neither_executed_nor_answered(simulator, connection):
    simulator.set_command_behavior("ignore")

    connection.send_frame(build_command(1, True))

    await assert_open_and_silent(connection)
    assert simulator.outputs == 0


async def test_held_acknowledgement_is_sent_on_release(simulator, connection):
    simulator.set_command_behavior("holdAck")
    command = build_command(1, True)
    connection.send_frame(command)
    await wait_until(lambda: simulator.outputs == 1)
    await assert_open_and_silent(connection)

    simulator.set_command_behavior("execute")

    assert (await connection.receive_report()).cmd_id == command.cmd_id


async def test_failed_command_reports_an_error_code(simulator, connection):
    simulator.set_command_behavior("fail")

    report = await connection.run_command(1, True)

    assert (report.outputs, report.error_code) == (0, "writeRejected")


async def test_command_held_on_a_silent_link_expires(simulator, connection):
    uptime_ms = (await connection.flush_frames()).uptime_ms
    simulator.set_link_state("silent")
    connection.send_frame(build_command(1, True, deadline_uptime_ms=uptime_ms + 50))
    await assert_open_and_silent(connection)

    simulator.set_link_state("up")

    assert (await connection.receive_report()).error_code == "expired"


async def test_silent_link_hides_changes_and_disconnection(simulator, connection):
    simulator.set_link_state("silent")

    simulator.set_input(1, True)
    simulator.reboot()

    await assert_open_and_silent(connection)


async def test_reboot_restarts_the_sequence_with_outputs_off(gateway, simulator, connection):
    simulator.set_input(2, True)
    simulator.set_output(1, True)

    simulator.reboot()
    new_connection = await gateway.accept_device()
    report = await new_connection.receive_report()

    assert new_connection.hello.boot_id != connection.hello.boot_id
    assert (report.seq, report.inputs, report.outputs) == (1, 0b10, 0)


async def test_transition_identifies_its_command_and_report(simulator, connection):
    report = await connection.run_command(4, True)

    [edge] = simulator.transitions

    assert (edge.kind, edge.index, edge.value, edge.cause) == ("out", 4, True, "command")
    assert (edge.cmd_id, edge.boot_id, edge.seq) == (report.cmd_id, connection.hello.boot_id, report.seq)


async def test_wired_pair_works_both_ways_without_the_server(gateway, start_simulator):
    wired_bus = WiredBus()
    pump = await start_simulator(SERIAL, wired_bus=wired_bus)
    (await gateway.accept_device()).send_frame(build_config({1: 2}, mode="wiredPair", partner_serial=PARTNER_SERIAL))
    tank = await start_simulator(PARTNER_SERIAL, wired_bus=wired_bus)
    (await gateway.accept_device()).send_frame(build_config({3: 4}, mode="wiredPair", partner_serial=SERIAL))
    await wait_until(lambda: pump.config and tank.config)
    pump.set_link_state("down")
    tank.set_link_state("down")

    tank.set_input(1, True)
    pump.set_input(3, True)
    await wait_until(lambda: pump.outputs and tank.outputs)

    assert (pump.outputs, tank.outputs) == (0b0010, 0b1000)


async def test_runner_drives_a_simulator_from_another_thread(gateway):
    simulator = DeviceSimulator(SERIAL, SECRET, GatewayAddress("127.0.0.1", gateway.port))
    with SimulatorRunner() as runner:
        runner.start_simulator(simulator)
        connection = await gateway.accept_device()
        await connection.receive_report(seq=2)

        runner.call(simulator.set_input, 3, True)
        await connection.receive_report(inputs=0b100)
        runner.wait_until_synced(simulator)

    assert simulator.is_acknowledged(simulator.transitions[0])
    assert not simulator.is_connected
