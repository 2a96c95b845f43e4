import ssl

import pytest
import trustme
from click.testing import CliRunner

from dev.simulator.bridge_process import write_bridge_config
from relaywatch.bridge.cli import main
from relaywatch.bridge.config import ConfigError, GatewayConfig, create_gateway_address, load_config
from relaywatch.device_client import open_gateway_link
from relaywatch.protocol import ConfigAckFrame
from tests.device_client.scripted_gateway import SECRET, SERIAL, serve_scripted_gateway, wait_until

MINIMAL_SECTIONS = {
    "gateway": {"host": "127.0.0.1"},
    "device": {"serial": SERIAL, "secret": SECRET},
    "modbus": {"framing": "tcp", "host": "127.0.0.1"},
}


def write_config(directory, section, **settings):
    return write_bridge_config(directory, **{**MINIMAL_SECTIONS, section: MINIMAL_SECTIONS.get(section, {}) | settings})


def test_defaults_are_tls_and_16_channels_polled_every_100_ms(tmp_path):
    config = load_config(write_bridge_config(tmp_path, **MINIMAL_SECTIONS))

    assert (config.gateway.tls, config.gateway.port) == (True, 7016)
    assert (config.modbus.input_count, config.modbus.output_count, config.modbus.poll_interval_ms) == (16, 16, 100)


@pytest.mark.parametrize(
    ("section", "key", "typed_value", "expected_value"),
    [
        ("device", "serial", " pump-0000 0001", SERIAL),
        ("device", "secret", f" {SECRET} ", SECRET),
        ("gateway", "host", " Gateway.Example ", "gateway.example"),
        ("gateway", "host", "::1", "::1"),
        ("modbus", "framing", "RTU over_TCP", "rtu-over-tcp"),
    ],
)
def test_typed_value_is_normalized(tmp_path, section, key, typed_value, expected_value):
    config = load_config(write_config(tmp_path, section, **{key: typed_value}))

    assert config.model_dump()[section][key] == expected_value


@pytest.mark.parametrize(
    ("expected_key", "settings"),
    [
        ("gateway.host", {"host": "gateway.example:7016"}),
        ("gateway.port", {"port": "7016"}),
        ("gateway.tls", {"host": "gateway.example", "tls": False}),
        ("device.serial", {"serial": "SHORT"}),
        ("device.secret", {"secret": SECRET * 30}),
        ("device.secrte", {"secrte": SECRET}),
        ("modbus.framing", {"framing": "ascii"}),
        ("modbus.serial_port", {"framing": "serial-rtu"}),
        ("modbus.host", {"framing": "serial-rtu", "serial_port": "/dev/ttyUSB0"}),
        ("modbus.baud_rate", {"baud_rate": 9600}),
        ("modbus.unit_id", {"framing": "rtu-over-tcp", "unit_id": 0}),
        ("modbus.input_start_address", {"input_start_address": 100001}),
        ("modbus.input_count", {"input_count": 0, "output_count": 0}),
        ("modbus.output_count", {"output_count": 17}),
        ("modbus.inverted_inputs", {"inverted_inputs": [0]}),
        ("modbus.inverted_inputs", {"inverted_inputs": [9], "input_count": 8}),
        ("modbus.poll_interval_ms", {"poll_interval_ms": 0.1}),
        ("module", {}),
    ],
)
def test_mistake_names_its_key_without_the_secret(tmp_path, expected_key, settings):
    section = expected_key.split(".")[0]

    with pytest.raises(ConfigError, match=f"^{expected_key}: ") as error_info:
        load_config(write_config(tmp_path, section, **settings))

    assert SECRET not in str(error_info.value)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("[gateway]\n[device]\n[modbus]", "device.secret: required"),
        (f"[device]\nsecret = {SECRET}", "secret: Invalid value (at line 2"),
        (f"[device]\n{SECRET}", "line 2"),
    ],
)
def test_command_prints_the_mistake_and_exits(tmp_path, content, expected_message):
    config_path = tmp_path / "bridge.toml"
    config_path.write_text(content)

    result = CliRunner().invoke(main, ["run", "--config", str(config_path)])

    assert result.exit_code == 1
    assert expected_message in result.output
    assert SECRET not in result.output


def test_missing_file_is_named(tmp_path):
    with pytest.raises(ConfigError, match=r"cannot read .*absent\.toml"):
        load_config(tmp_path / "absent.toml")


def test_missing_ca_file_names_its_key(tmp_path):
    with pytest.raises(ConfigError, match=r"^gateway\.ca_file: "):
        create_gateway_address(GatewayConfig(host="127.0.0.1", ca_file="absent.pem"), tmp_path)


async def send_frame_over_tls(directory, frame, certificate_name="127.0.0.1", ca_file="ca.pem"):
    """Return `frame` as received by a gateway whose certificate is for `certificate_name` and issued by ca.pem."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(directory / "ca.pem")
    trustme.CA().cert_pem.write_to_path(directory / "other-ca.pem")
    server_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert(certificate_name).configure_cert(server_context)
    async with serve_scripted_gateway(server_context) as gateway:
        config = GatewayConfig(host="127.0.0.1", port=gateway.port, ca_file=ca_file)
        link = await open_gateway_link(create_gateway_address(config, directory))
        await link.send_frame(frame)
        await wait_until(lambda: gateway.connections)
        received_frame = await gateway.connections[0].receive_frame()
        link.close()
        return received_frame


async def test_gateway_certified_by_the_ca_file_is_accepted(tmp_path):
    frame = ConfigAckFrame(config_version=1)

    assert await send_frame_over_tls(tmp_path, frame) == frame


@pytest.mark.parametrize(
    "overrides", [{"certificate_name": "other.example"}, {"ca_file": "other-ca.pem"}, {"ca_file": None}]
)
async def test_unverifiable_gateway_is_refused(tmp_path, overrides):
    with pytest.raises(ssl.SSLCertVerificationError):
        await send_frame_over_tls(tmp_path, ConfigAckFrame(config_version=1), **overrides)
