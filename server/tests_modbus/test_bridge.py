"""The bridge between libmodbus and a scripted gateway."""

import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest

from dev.simulator.modbus_simulator import READ_COILS, READ_DISCRETE_INPUTS, WRITE_SINGLE_COIL, ModbusSimulator
from relaywatch.bridge.config import BridgeConfig
from relaywatch.bridge.service import run_bridge
from relaywatch.device_client import GatewayAddress, Timings
from relaywatch.protocol import NetConfigFrame, ReportRequestFrame
from tests.device_client.scripted_gateway import (
    SECRET,
    SERIAL,
    build_command,
    build_config,
    build_partner_state,
    run_in_background,
    serve_scripted_gateway,
    wait_until,
)

for_each_framing = pytest.mark.parametrize("module", ["tcp", "rtu-over-tcp", "serial-rtu"], indirect=True)


@asynccontextmanager
async def connect_bridge(module, partner_timeout_sec=60, **modbus_settings):
    """Yield the gateway's end of a new bridge's connection, with no report outstanding."""
    config = BridgeConfig.model_validate(
        {
            "gateway": {"host": "127.0.0.1"},
            "device": {"serial": SERIAL, "secret": SECRET},
            "modbus": {**module.bridge_settings, "poll_interval_ms": 20, **modbus_settings},
        }
    )
    timings = Timings(initial_backoff_sec=0.01, partner_timeout_sec=partner_timeout_sec)
    async with (
        serve_scripted_gateway() as gateway,
        run_in_background(run_bridge(config, GatewayAddress("127.0.0.1", gateway.port), timings)),
    ):
        connection = await gateway.accept_device()
        await connection.flush_frames()
        yield connection


@pytest.fixture
async def connection(module):
    async with connect_bridge(module) as connection:
        yield connection


async def wait_for_complete_poll(module):
    expected_count = module.request_counts[READ_DISCRETE_INPUTS] + 3
    await wait_until(lambda: module.request_counts[READ_DISCRETE_INPUTS] >= expected_count)


async def kill_module(module, caplog):
    module.is_dead = True
    await wait_until(lambda: "reports are suspended" in caplog.text)


async def test_hello_offers_neither_wireless_setup_nor_wired_pairing(connection):
    assert (connection.hello.supports_wireless_setup, connection.hello.supports_wired_pair) == (False, False)


async def test_net_config_is_ignored(connection):
    connection.send_frame(NetConfigFrame(net_config_id=uuid4(), net_type="modem", ssid="internet", password=""))

    assert (await connection.run_command(1, True)).outputs == 1


@for_each_framing
async def test_only_function_codes_1_2_and_5_are_used(module, connection):
    await connection.run_command(1, True)

    assert set(module.request_counts) == {READ_COILS, READ_DISCRETE_INPUTS, WRITE_SINGLE_COIL}


async def test_start_and_restart_move_no_output(module):
    module.coils[0] = True

    for _ in range(2):
        async with connect_bridge(module) as connection:
            connection.send_frame(build_config({1: 1, 2: 2}))
            assert (await connection.flush_frames()).outputs == 1

    assert module.request_counts[WRITE_SINGLE_COIL] == 0


async def test_inverted_inputs_are_reported_inverted(module):
    module.inputs[0] = module.inputs[1] = True

    async with connect_bridge(module, inverted_inputs=[2, 16]) as connection:
        assert (await connection.flush_frames()).inputs == 0x8001


async def test_command_to_an_absent_output_fails():
    with ModbusSimulator("tcp", channel_count=6) as module:
        async with connect_bridge(module) as connection:
            report = await connection.run_command(7, False)

    assert (report.error_code, module.request_counts[WRITE_SINGLE_COIL]) == ("noSuchOutput", 0)


async def test_module_without_inputs_gets_no_input_request(module):
    async with connect_bridge(module, input_count=0) as connection:
        report = await connection.run_command(1, True)

    assert (report.outputs, module.request_counts[READ_DISCRETE_INPUTS]) == (1, 0)


async def test_command_does_not_wait_for_the_next_poll(module):
    async with connect_bridge(module, poll_interval_ms=5000) as connection:
        reports = [await connection.run_command(index, True) for index in range(1, 17)]

    assert reports[-1].outputs == 0xFFFF
    assert reports[-1].uptime_ms < 15 * 5000


@for_each_framing
@pytest.mark.parametrize(
    ("write_behavior", "expected_outputs", "expected_error_code"),
    [
        ("switch", 1, None),
        ("switchSlowly", 1, None),
        ("loseReply", 1, None),
        ("echoOnly", 0, "notSwitched"),
        ("loseRequest", 0, "notSwitched"),
        ("reject", 0, "writeRejected"),
    ],
)
async def test_command_is_written_once_and_answered_from_the_read_back(
    module, connection, write_behavior, expected_outputs, expected_error_code
):
    module.write_behavior = write_behavior

    report = await connection.run_command(1, True)
    await wait_for_complete_poll(module)

    assert (report.outputs, report.error_code) == (expected_outputs, expected_error_code)
    assert module.request_counts[WRITE_SINGLE_COIL] == 1


async def test_poll_never_reports_a_commanded_change_without_its_cmd_id(module, connection):
    module.write_behavior = "switchSlowly"
    command = build_command(1, True)

    connection.send_frame(command)

    assert (await connection.receive_report(outputs=1)).cmd_id == command.cmd_id


async def test_write_does_not_start_if_its_timeout_would_end_after_the_deadline(module):
    async with connect_bridge(module, timeout_ms=3000) as connection:
        uptime_ms = (await connection.flush_frames()).uptime_ms
        report = await connection.run_command(1, True, deadline_uptime_ms=uptime_ms + 2999)

    assert (report.error_code, module.request_counts[WRITE_SINGLE_COIL]) == ("expired", 0)


@for_each_framing
async def test_late_reply_is_not_taken_for_the_next_one(module, connection):
    module.reply_delays_sec[READ_COILS] = 0.7
    await wait_until(lambda: not module.reply_delays_sec)

    module.coils[0] = True

    assert (await connection.receive_report()).outputs == 1


async def test_dead_module_is_not_reported_from_memory(module, connection, caplog):
    await kill_module(module, caplog)
    connection.send_frame(ReportRequestFrame())
    with pytest.raises(TimeoutError):
        await asyncio.wait_for(connection.receive_report(), timeout=1.5)

    module.is_dead = False

    assert (await connection.receive_report()).cmd_id is None


async def test_command_for_a_dead_module_is_not_written_after_recovery(module, connection, caplog):
    await kill_module(module, caplog)
    command = build_command(1, True)
    connection.send_frame(command)
    await wait_until(lambda: "write to output 1 failed" in caplog.text)

    module.is_dead = False
    report = await connection.receive_report(cmd_id=command.cmd_id)

    assert (report.error_code, module.request_counts[WRITE_SINGLE_COIL]) == ("moduleUnreachable", 0)


async def test_changes_are_buffered_through_link_loss(module, connection):
    connection.writer.close()
    for value in (True, False):
        module.inputs[2] = value
        await wait_for_complete_poll(module)

    new_connection = await connection.gateway.accept_device()
    rising_report = await new_connection.receive_report(inputs=0b100)
    falling_report = await new_connection.receive_report()

    assert (falling_report.seq, falling_report.inputs) == (rising_report.seq + 1, 0)


async def test_partner_inputs_drive_coils(module, connection):
    connection.send_frame(build_config({1: 9, 2: 10}))
    connection.send_frame(build_partner_state(0b01))
    await connection.flush_frames()

    assert [offset for offset, value in enumerate(module.coils) if value] == [8]


async def test_link_loss_state_hold_writes_nothing(module):
    module.coils[0] = True

    async with connect_bridge(module, partner_timeout_sec=0) as connection:
        connection.send_frame(build_config({1: 1}, link_loss_state="hold"))
        await connection.flush_frames()

    assert module.request_counts[WRITE_SINGLE_COIL] == 0


async def test_link_loss_state_off_reaches_a_module_that_was_dead_at_the_time(module, caplog):
    module.coils[0] = module.coils[1] = True
    async with connect_bridge(module, partner_timeout_sec=0) as connection:
        await kill_module(module, caplog)
        connection.send_frame(build_config({1: 1}))
        # Frames are handled in order, so the failure of this command follows the first link-loss attempt.
        connection.send_frame(build_command(3, True))
        await wait_until(lambda: "write to output 3 failed" in caplog.text)

        module.is_dead = False
        await connection.receive_report(outputs=0b10)

    assert list(module.coils[:2]) == [False, True]
