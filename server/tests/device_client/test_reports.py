import asyncio

from relaywatch.device_client.report_buffer import MAX_BUFFERED_REPORTS
from relaywatch.protocol import ReportAckFrame, ReportRequestFrame
from tests.device_client.scripted_gateway import wait_until


async def test_input_change_is_reported(simulator, connection):
    simulator.set_input(16, True)

    report = await connection.receive_report()

    assert (report.seq, report.inputs, report.outputs) == (3, 0x8000, 0)


async def test_local_output_change_is_reported_without_cmd_id(simulator, connection):
    simulator.set_output(2, True)

    report = await connection.receive_report()

    assert (report.outputs, report.cmd_id) == (0b10, None)


async def test_pulse_reports_both_edges(simulator, connection):
    simulator.pulse_input(1, 0.001)

    assert [(await connection.receive_report()).inputs for _ in range(2)] == [1, 0]


async def test_report_request_is_answered(connection):
    connection.send_frame(ReportRequestFrame())

    assert (await asyncio.wait_for(connection.receive_report(), timeout=15)).seq == 3


async def test_unchanged_state_is_reported_at_the_interval_of_the_welcome(gateway, simulator):
    connection = await gateway.accept_device(report_interval_sec=1)

    first_report = await connection.receive_report(seq=2)
    second_report = await connection.receive_report(seq=3)

    assert 990 <= second_report.uptime_ms - first_report.uptime_ms < 19_000


async def test_buffered_changes_keep_their_order_and_time(gateway, simulator, connection):
    simulator.set_link_state("down")
    simulator.set_input(1, True)
    simulator.set_input(2, True)
    await asyncio.sleep(0.01)
    simulator.set_link_state("up")

    new_connection = await gateway.accept_device()
    reports = [await new_connection.receive_report() for _ in range(3)]

    assert [(report.seq, report.inputs) for report in reports] == [(3, 0b01), (4, 0b11), (5, 0b11)]
    assert reports[1].uptime_ms < new_connection.hello.uptime_ms <= reports[2].uptime_ms


async def test_only_unacknowledged_reports_are_resent(gateway, simulator, connection):
    for index in (1, 2, 3):
        simulator.set_input(index, True)
    connection.send_frame(ReportAckFrame(seq=4))
    await wait_until(lambda: simulator.is_acknowledged(simulator.transitions[1]))

    connection.writer.close()
    new_connection = await gateway.accept_device()

    assert (await new_connection.receive_report()).seq == 5


async def test_buffer_overflow_drops_the_oldest_reports(gateway, simulator, connection):
    simulator.set_link_state("down")
    for change_count in range(MAX_BUFFERED_REPORTS + 50):
        simulator.set_input(1, change_count % 2 == 0)
    simulator.set_link_state("up")

    new_connection = await gateway.accept_device()
    sequence_numbers = [(await new_connection.receive_frame()).seq for _ in range(MAX_BUFFERED_REPORTS)]

    assert sequence_numbers == list(range(53, 53 + MAX_BUFFERED_REPORTS))
