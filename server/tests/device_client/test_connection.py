import random
from uuid import uuid4

from relaywatch.protocol import MAX_FRAME_BYTES, ConfigAckFrame, ErrorFrame, NetConfigFrame
from tests.device_client.scripted_gateway import SECRET, SERIAL, build_config

NET_CONFIG = NetConfigFrame(net_config_id=uuid4(), net_type="modem", ssid="internet", password="")


async def test_hello_identifies_the_device(connection):
    hello = connection.hello

    assert (hello.serial, hello.secret, hello.net_type, hello.net_config_id) == (SERIAL, SECRET, "wifi", None)


async def test_missing_report_ack_causes_a_reconnect(gateway, start_simulator):
    await start_simulator(ack_timeout_sec=0.3)
    first_connection = await gateway.accept_device()

    second_connection = await gateway.receive_hello()

    assert second_connection.hello.boot_id == first_connection.hello.boot_id


async def test_missing_welcome_causes_a_reconnect(gateway, start_simulator):
    await start_simulator(ack_timeout_sec=0.1)
    first_connection = await gateway.receive_hello()

    second_connection = await gateway.receive_hello()

    assert second_connection.hello.boot_id == first_connection.hello.boot_id


async def test_backoff_after_refusals_doubles_up_to_the_maximum(gateway, simulator, monkeypatch):
    jitter_ranges = []
    monkeypatch.setattr(random, "uniform", lambda *jitter_range: jitter_ranges.append(jitter_range) or 0)

    for _ in range(5):
        (await gateway.receive_hello()).send_frame(ErrorFrame(code="unauthorized", message="Wrong secret"))

    assert jitter_ranges[:4] == [(0.005, 0.01), (0.01, 0.02), (0.02, 0.04), (0.025, 0.05)]


async def test_refusal_is_logged_without_the_secret(gateway, simulator, caplog):
    (await gateway.receive_hello()).send_frame(ErrorFrame(code="unauthorized", message="Unknown serial"))
    await gateway.receive_hello()

    assert "unauthorized: Unknown serial" in caplog.text
    assert SECRET not in caplog.text


async def test_unknown_frame_type_is_skipped(connection):
    connection.writer.write(b'{"type":"firmwareUpdate"}\n')

    assert (await connection.run_command(1, True)).outputs == 1


async def test_oversized_line_causes_a_reconnect(gateway, connection):
    connection.writer.write(b"x" * (2 * MAX_FRAME_BYTES))

    assert (await gateway.receive_hello()).hello.serial == SERIAL


async def test_config_is_acknowledged(connection):
    config = build_config({})
    connection.send_frame(config)

    assert await connection.receive_frame() == ConfigAckFrame(config_version=config.config_version)


async def test_echoed_net_config_is_kept(gateway, simulator, connection):
    connection.send_frame(NET_CONFIG)

    trial_connection = await gateway.accept_device(net_config_id=NET_CONFIG.net_config_id)
    await trial_connection.receive_report()

    assert trial_connection.hello.net_config_id == NET_CONFIG.net_config_id
    assert (trial_connection.hello.net_type, simulator.network.ssid) == ("modem", "internet")


async def test_kept_net_config_needs_no_second_echo(gateway, simulator, connection):
    connection.send_frame(NET_CONFIG)
    await (await gateway.accept_device(net_config_id=NET_CONFIG.net_config_id)).receive_report()

    simulator.reboot()
    await (await gateway.accept_device()).receive_report()

    assert simulator.network.ssid == "internet"


async def test_net_config_without_echo_is_rolled_back(gateway, connection):
    connection.send_frame(NET_CONFIG)
    await gateway.accept_device()

    hello = (await gateway.receive_hello()).hello

    assert (hello.net_type, hello.net_config_id) == ("wifi", None)


async def test_unreachable_network_is_rolled_back_after_the_timeout(gateway, start_simulator):
    simulator = await start_simulator(net_config_timeout_sec=0.2)
    simulator.set_can_join_network(False)
    (await gateway.accept_device()).send_frame(NET_CONFIG)

    hello = (await gateway.receive_hello()).hello

    assert (hello.net_type, hello.net_config_id) == ("wifi", None)
    assert hello.uptime_ms >= 200


async def test_rolled_back_net_config_is_not_tried_again(gateway, connection):
    connection.send_frame(NET_CONFIG)
    await gateway.accept_device()
    restored_connection = await gateway.accept_device()

    restored_connection.send_frame(NET_CONFIG)

    assert (await restored_connection.run_command(1, True)).outputs == 1
