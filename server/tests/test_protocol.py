import json
from contextlib import suppress
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from relaywatch.protocol import (
    MAX_FRAME_BYTES,
    MAX_UPTIME_MS,
    FrameError,
    encode_frame,
    get_channel_value,
    parse_device_frame,
    parse_server_frame,
    set_channel_value,
)

SECRET = "correct-horse-battery"
UUID_TEXT = "0b0e7a52-6c1d-4f0e-9a55-3f2f6f1f8a10"
HELLO = {
    "type": "hello",
    "protocolVersion": 1,
    "serial": "PUMP00000001",
    "secret": SECRET,
    "firmware": "1.4.2",
    "bootId": "b1",
    "uptimeMs": 1200,
    "netType": "wifi",
    "supportsWirelessSetup": True,
    "supportsWiredPair": False,
}
REPORT = {"type": "report", "seq": 1, "uptimeMs": 1250, "inputs": 5, "outputs": 65535}
DEVICE_FRAMES = [
    HELLO,
    REPORT,
    {**REPORT, "cmdId": UUID_TEXT, "errorCode": "expired"},
    {"type": "configAck", "configVersion": 3},
]
SERVER_FRAMES = [
    {"type": "welcome", "reportIntervalSec": 20},
    {"type": "error", "code": "unauthorized", "message": "Unknown serial"},
    {"type": "reportAck", "seq": 9},
    {"type": "reportRequest"},
    {"type": "command", "cmdId": UUID_TEXT, "outputIndex": 16, "value": True, "deadlineUptimeMs": 9000},
    {"type": "partnerState", "inputs": 3, "deadlineUptimeMs": 9000},
    {"type": "netConfig", "netConfigId": UUID_TEXT, "netType": "wifi", "ssid": " Café\n", "password": SECRET},
    {
        "type": "config",
        "configVersion": 3,
        "mode": "multi",
        "partnerSerial": None,
        "crossMap": [None] * 16,
        "partnerCrossMap": [2] + [None] * 15,
        "linkLossState": "off",
        "alarmRules": [{"inputIndex": 1, "trigger": "on", "debounceSec": 5, "severity": "alarm", "sound": True}],
    },
]
EXAMPLES = [
    *((parse_device_frame, fields) for fields in DEVICE_FRAMES),
    *((parse_server_frame, fields) for fields in SERVER_FRAMES),
]
JSON_SCALARS = st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters())
JSON_VALUES = st.recursive(JSON_SCALARS, lambda item: st.lists(item) | st.dictionaries(st.text(), item), max_leaves=4)


def encode_fields(fields):
    return json.dumps(fields).encode()


@pytest.mark.parametrize(("parse_frame", "fields"), EXAMPLES)
def test_frame_round_trips_as_one_line(parse_frame, fields):
    line = encode_frame(parse_frame(encode_fields(fields)))

    assert json.loads(line) == fields
    assert line.index(b"\n") == len(line) - 1


@pytest.mark.parametrize(("parse_frame", "fields"), EXAMPLES)
def test_frame_repr_omits_secrets(parse_frame, fields):
    assert SECRET not in repr(parse_frame(encode_fields(fields)))


def test_unknown_fields_are_ignored():
    assert parse_device_frame(encode_fields({**REPORT, "rssi": -60})) == parse_device_frame(encode_fields(REPORT))


def test_hello_capabilities_default_to_supported():
    fields = {name: value for name, value in HELLO.items() if not name.startswith("supports")}

    hello = parse_device_frame(encode_fields(fields))

    assert (hello.supports_wireless_setup, hello.supports_wired_pair) == (True, True)


@pytest.mark.parametrize(
    ("fields", "name", "value"),
    [
        (HELLO, "protocolVersion", 2),
        (HELLO, "serial", "PUMP00000001\n"),
        (HELLO, "secret", SECRET * 20),
        (HELLO, "firmware", "1.0\x00"),
        (HELLO, "bootId", "b" * 65),
        (HELLO, "type", SECRET),
        (REPORT, "type", "reportAck"),
        (REPORT, "seq", 0),
        (REPORT, "seq", 2**63),
        (REPORT, "uptimeMs", MAX_UPTIME_MS + 1),
        (REPORT, "inputs", 65536),
        (REPORT, "inputs", "5"),
        (REPORT, "outputs", -1),
        (REPORT, "outputs", True),
        (REPORT, "cmdId", "7"),
    ],
)
def test_invalid_field_is_named_without_secrets(fields, name, value):
    with pytest.raises(FrameError, match=name) as error_info:
        parse_device_frame(encode_fields({**fields, name: value}))

    assert SECRET not in str(error_info.value)


@pytest.mark.parametrize(
    "line",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"\xff\xfe", id="not UTF-8"),
        pytest.param(b"[]", id="not an object"),
        pytest.param(b"[" * 8000, id="deep nesting"),
        pytest.param(encode_fields({**HELLO, "firmware": "\ud800"}), id="lone surrogate"),
        pytest.param(encode_fields(REPORT).ljust(MAX_FRAME_BYTES + 1), id="oversized"),
    ],
)
def test_malformed_line_is_rejected(line):
    with pytest.raises(FrameError):
        parse_device_frame(line)


def test_largest_uptime_fits_date_arithmetic():
    report = parse_device_frame(encode_fields({**REPORT, "uptimeMs": MAX_UPTIME_MS}))

    assert (datetime(2030, 1, 1, tzinfo=UTC) - timedelta(milliseconds=report.uptime_ms)).year == 1930


@settings(max_examples=500)
@given(example=st.sampled_from(EXAMPLES), offset=st.integers(0, 200), length=st.integers(0, 8), patch=st.binary())
def test_corrupted_line_is_rejected_or_round_trips(example, offset, length, patch):
    parse_frame, fields = example
    line = encode_fields(fields)

    assert_rejected_or_round_trips(parse_frame, line[:offset] + patch + line[offset + length :])


@settings(max_examples=500)
@given(example=st.sampled_from(EXAMPLES), value=JSON_VALUES, data=st.data())
def test_arbitrary_field_value_is_rejected_or_round_trips(example, value, data):
    parse_frame, fields = example
    name = data.draw(st.sampled_from(list(fields)))

    assert_rejected_or_round_trips(parse_frame, encode_fields({**fields, name: value}))


def assert_rejected_or_round_trips(parse_frame, line):
    frame = None
    with suppress(FrameError):
        frame = parse_frame(line)
    assert frame is None or parse_frame(encode_frame(frame)) == frame


@pytest.mark.parametrize(("index", "mask"), [(1, 0x0001), (8, 0x0080), (9, 0x0100), (16, 0x8000)])
def test_channel_index_maps_to_its_bit(index, mask):
    assert (set_channel_value(0, index, True), set_channel_value(0xFFFF, index, False)) == (mask, 0xFFFF - mask)
    assert [other for other in range(1, 17) if get_channel_value(mask, other)] == [index]
