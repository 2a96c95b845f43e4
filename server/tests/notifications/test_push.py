"""Compares the requests that reach the push server with the app's own configuration."""

import json
from pathlib import Path

import pytest

from relaywatch.notifications.models import PushToken
from relaywatch.notifications.push import PushError, check_result
from tests.alarms.helpers import list_events, register_phone
from tests.notifications.helpers import list_deliveries, send_due_deliveries

APP_DIRECTORY = Path(__file__).parents[3]
APP_CONFIG = json.loads((APP_DIRECTORY / "src/constants/notifications.json").read_text())


@pytest.fixture
def receive_push(source, owner, push_sink):
    def receive(platform, sound_on=True, **rule_fields):
        register_phone(owner, platform=platform, soundOn=sound_on)
        source.save_rule(**rule_fields)
        source.report_value(1, True)
        send_due_deliveries()
        [push] = push_sink.pushes
        return push.notification

    return receive


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_push_has_high_priority_and_visible_text(receive_push, platform):
    item = receive_push(platform)

    assert (item["priority"], item["title"], item["message"]) == ("high", "Pump station", "Input 1 – ON")


def test_push_tells_the_app_which_alarm_to_open(receive_push, device):
    assert receive_push("ios")["data"]["body"] == {
        "notificationId": str(list_deliveries()[0].notification_id),
        "kind": "alarm",
        "eventId": str(list_events("alarm")[0].id),
        "serial": device.serial,
        "severity": "alarm",
        "sound": True,
    }


def test_ios_push_names_a_sound_that_the_app_bundles(receive_push):
    item = receive_push("ios")

    assert item["sound"] == APP_CONFIG["soundFileName"]
    assert (APP_DIRECTORY / "assets/sounds" / item["sound"]).is_file()


def test_ios_push_is_a_time_sensitive_alert_for_the_app(receive_push):
    item = receive_push("ios")

    assert (item["platform"], item["push_type"], item["interruption_level"]) == (1, "alert", "time-sensitive")
    assert f"'{item['topic']}'" in (APP_DIRECTORY / "app.config.ts").read_text()


@pytest.mark.parametrize("options", [{"sound": False}, {"sound_on": False}])
def test_ios_push_is_silent_unless_rule_and_phone_both_allow_sound(receive_push, options):
    assert "sound" not in receive_push("ios", **options)


@pytest.mark.parametrize(
    ("options", "expected_channel"),
    [
        ({}, "alarm"),
        ({"sound": False}, "silentAlarm"),
        ({"sound_on": False}, "silentAlarm"),
        ({"severity": "info"}, "alarm"),
        ({"severity": "info", "sound": False}, "info"),
    ],
)
def test_android_push_uses_a_channel_that_the_app_creates(receive_push, options, expected_channel):
    item = receive_push("android", **options)

    assert item["android"]["notification"]["channel_id"] == APP_CONFIG["channelIds"][expected_channel]


def test_android_push_is_not_broadcast_to_a_topic(receive_push):
    assert "topic" not in receive_push("android")


def test_android_push_is_tagged_with_its_event(receive_push):
    assert receive_push("android")["android"]["notification"]["tag"] == str(list_events("alarm")[0].id)


def test_platform_that_the_push_server_skips_is_a_failure():
    with pytest.raises(PushError, match="platform ios is disabled"):
        check_result({"success": "ok", "counts": 0, "logs": []}, PushToken(token="token", platform="ios"))
