import pytest

from tests.web_fixtures import build_channel_update, list_config_events


@pytest.fixture
def put_channels(owner_client, device):
    return lambda *updates: owner_client.put(f"/devices/{device.serial}/channels", json=updates)


@pytest.fixture
def get_channels(owner_client, device):
    return lambda: owner_client.get(f"/devices/{device.serial}/channels").json


def test_update_changes_only_the_listed_channel(device, put_channels, get_channels):
    expected_channels = get_channels()
    expected_channels[2] = build_channel_update(deviceId=device.serial)

    assert put_channels(build_channel_update()).json == expected_channels
    assert get_channels() == expected_channels


def test_update_logs_old_and_new_values(device, put_channels):
    put_channels(build_channel_update(kind="out", label="Pump", onText="ON", offText="Idle", critical=True))

    [logged] = list_config_events(device)
    assert logged.text == 'Output 3: label "Output 3" → "Pump", OFF text "OFF" → "Idle", critical no → yes'


def test_unchanged_channel_logs_nothing(device, put_channels, get_channels):
    assert put_channels(*get_channels()).status_code == 200

    assert list_config_events(device) == []


def test_label_is_trimmed(put_channels):
    assert put_channels(build_channel_update(label="  Door ")).json[2]["label"] == "Door"


@pytest.mark.parametrize("label", ["\u200b", "\u3164", "\ufeff \u2060"])
def test_invisible_label_is_refused(put_channels, label):
    assert put_channels(build_channel_update(label=label)).status_code == 422


@pytest.mark.parametrize("character", ["a", "水", "🚰", "e\u0301"])
def test_label_limit_counts_characters_in_any_script(put_channels, character):
    assert put_channels(build_channel_update(label=character * 24)).status_code == 200
    assert put_channels(build_channel_update(label=character * 25)).status_code == 422


@pytest.mark.parametrize(
    "fields",
    [{"label": "  "}, {"label": "a\nb"}, {"onText": "x" * 21}, {"color": "red"}, {"index": 17}, {"critical": True}],
)
def test_one_invalid_channel_saves_none(put_channels, get_channels, fields):
    expected_channels = get_channels()

    assert put_channels(build_channel_update(index=1), build_channel_update(**fields)).status_code == 422

    assert get_channels() == expected_channels
