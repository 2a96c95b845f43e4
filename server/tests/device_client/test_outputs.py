import asyncio

from tests.device_client.scripted_gateway import (
    build_command,
    build_config,
    build_partner_state,
    run_in_background,
    wait_until,
)


async def test_command_is_acknowledged_by_the_report_of_its_change(connection):
    report = await connection.run_command(9, True)

    assert (report.seq, report.outputs, report.error_code) == (3, 0x0100, None)


async def test_expired_command_does_not_switch(simulator, connection):
    report = await connection.run_command(1, True, deadline_uptime_ms=connection.hello.uptime_ms)

    assert report.error_code == "expired"
    assert simulator.transitions == []


async def test_command_resent_after_a_reconnect_runs_once(gateway, simulator, connection):
    command = build_command(1, True)
    connection.send_frame(command)
    await connection.receive_report(cmd_id=command.cmd_id)
    simulator.set_output(1, False)

    connection.writer.close()
    new_connection = await gateway.accept_device()
    new_connection.send_frame(command)

    assert (await new_connection.flush_frames()).outputs == 0


async def test_partner_inputs_drive_only_mapped_outputs(connection):
    connection.send_frame(build_config({1: 16, 2: 3}))
    connection.send_frame(build_partner_state(0b101))

    assert (await connection.flush_frames()).outputs == 0x8000


async def test_partner_pulse_reaches_the_output(simulator, connection):
    connection.send_frame(build_config({1: 2}))
    connection.send_frame(build_partner_state(1))
    connection.send_frame(build_partner_state(0))
    await connection.flush_frames()

    assert [(edge.value, edge.cause) for edge in simulator.transitions] == [(True, "partner"), (False, "partner")]


async def test_partner_state_switches_outputs_off_before_on(simulator, connection):
    connection.send_frame(build_config({1: 1, 2: 2}))
    connection.send_frame(build_partner_state(0b10))
    connection.send_frame(build_partner_state(0b01))
    await connection.flush_frames()

    assert [(edge.index, edge.value) for edge in simulator.transitions] == [(2, True), (2, False), (1, True)]


async def test_expired_partner_state_drives_nothing(connection):
    connection.send_frame(build_config({1: 1}))
    connection.send_frame(build_partner_state(1, deadline_uptime_ms=0))

    assert (await connection.flush_frames()).outputs == 0


async def test_partner_state_drives_nothing_outside_a_pair_mode(connection):
    connection.send_frame(build_config({1: 1}, mode="multi"))
    connection.send_frame(build_partner_state(1))

    assert (await connection.flush_frames()).outputs == 0


async def test_link_loss_switches_only_driven_outputs_off(gateway, start_simulator):
    simulator = await start_simulator(outputs=0b11, partner_timeout_sec=0.2)
    (await gateway.accept_device()).send_frame(build_config({5: 1}))
    await wait_until(lambda: simulator.config)

    simulator.set_link_state("down")
    await wait_until(lambda: simulator.transitions)

    assert (simulator.outputs, simulator.transitions[0].cause) == (0b10, "linkLoss")


async def test_link_loss_state_hold_keeps_driven_outputs(gateway, start_simulator):
    await start_simulator(outputs=1, partner_timeout_sec=0)
    connection = await gateway.accept_device()

    connection.send_frame(build_config({1: 1}, link_loss_state="hold"))

    assert (await connection.flush_frames()).outputs == 1


async def test_partner_state_restarts_the_link_loss_timeout(gateway, start_simulator):
    await start_simulator(partner_timeout_sec=0.4)
    connection = await gateway.accept_device()
    connection.send_frame(build_config({1: 1}))
    await asyncio.sleep(0.2)
    earlier_report = await connection.flush_frames()

    connection.send_frame(build_partner_state(1))
    await connection.receive_report(outputs=1)
    link_loss_report = await connection.receive_report(outputs=0)

    assert link_loss_report.uptime_ms - earlier_report.uptime_ms >= 400


async def test_repeated_config_does_not_postpone_link_loss(gateway, start_simulator):
    simulator = await start_simulator(outputs=1, partner_timeout_sec=0.3)
    connection = await gateway.accept_device()

    async def repeat_config():
        while True:
            connection.send_frame(build_config({1: 1}))
            await asyncio.sleep(0.02)

    async with run_in_background(repeat_config()):
        await wait_until(lambda: simulator.transitions)

    assert simulator.outputs == 0
