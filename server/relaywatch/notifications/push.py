"""Hands push notifications to the deployer's push server."""

import time
from typing import Any, Protocol

import requests
from requests.adapters import HTTPAdapter

from relaywatch.notifications.models import Delivery, PushToken

REQUEST_TIMEOUT_SEC = 10
MAX_CONCURRENT_PUSHES = 250
# How long the phone system keeps a push for a phone that is offline.
TIME_TO_LIVE_SEC = 24 * 60 * 60

# The app bundles this sound and creates these Android channels.
SOUND_FILE_NAME = "alarm.wav"
ALARM_CHANNEL_ID = "alarm_v1"
SILENT_ALARM_CHANNEL_ID = "alarm_silent_v1"
INFO_CHANNEL_ID = "info_v1"

# BadDeviceToken is not listed: APNs also gives it for every valid token when gorush uses the wrong environment.
DEAD_TOKEN_ERRORS = ("Unregistered", "NotRegistered", "Requested entity was not found")


class PushError(Exception):
    """The push was not accepted. The message contains neither the token nor the push server's URL."""


class DeadTokenError(PushError):
    """The phone system no longer knows the token."""


class PushSender(Protocol):
    def send_push(self, delivery: Delivery, token: PushToken) -> None:
        """Return once the phone system has accepted the push. Raises PushError."""


class GorushSender(PushSender):
    def __init__(self, base_url: str, ios_bundle_id: str) -> None:
        self.url = f"{base_url}/api/push"
        self.ios_bundle_id = ios_bundle_id
        self.session = requests.Session()
        self.session.mount(base_url, HTTPAdapter(pool_maxsize=MAX_CONCURRENT_PUSHES))

    def send_push(self, delivery: Delivery, token: PushToken) -> None:
        # gorush answers when the slowest item of a request is done, so each push has its own request.
        body = {"notifications": [self.build_item(delivery, token)]}
        try:
            response = self.session.post(self.url, json=body, timeout=REQUEST_TIMEOUT_SEC)
            if response.status_code != requests.codes.ok:
                raise PushError(f"push server answered HTTP {response.status_code}")
            check_result(response.json(), token)
        except requests.RequestException as error:
            # The original message contains the URL, which can contain a password.
            raise PushError(f"push server request failed with {type(error).__name__}") from None

    def build_item(self, delivery: Delivery, token: PushToken) -> dict[str, Any]:
        has_sound = delivery.sound and token.sound_on
        item = {
            "tokens": [token.token],
            "title": delivery.title,
            "message": delivery.message,
            "priority": "high",
            "notif_id": str(delivery.id),
            # expo-notifications on iOS reads custom data from `body` only.
            "data": {"body": build_app_payload(delivery, has_sound)},
        }
        if token.platform == "ios":
            return item | build_ios_fields(delivery, has_sound, self.ios_bundle_id)
        return item | build_android_fields(delivery, has_sound)


def build_app_payload(delivery: Delivery, has_sound: bool) -> dict[str, Any]:
    return {
        "notificationId": str(delivery.notification_id),
        "kind": delivery.kind,
        "eventId": str(delivery.event_id) if delivery.event_id else None,
        "serial": delivery.device_id,
        "severity": delivery.severity,
        "sound": has_sound,
    }


def build_ios_fields(delivery: Delivery, has_sound: bool, bundle_id: str) -> dict[str, Any]:
    fields = {
        "platform": 1,
        "topic": bundle_id,
        "push_type": "alert",
        "interruption_level": "time-sensitive" if delivery.severity == "alarm" else "active",
        "collapse_id": get_collapse_id(delivery),
        "expiration": int(time.time()) + TIME_TO_LIVE_SEC,
    }
    return fields | {"sound": SOUND_FILE_NAME} if has_sound else fields


def build_android_fields(delivery: Delivery, has_sound: bool) -> dict[str, Any]:
    # There is no `topic` here: for Android, gorush would broadcast to it.
    notification = {"channel_id": get_channel_id(delivery, has_sound), "tag": get_collapse_id(delivery)}
    return {
        "platform": 2,
        "android": {"priority": "high", "ttl": f"{TIME_TO_LIVE_SEC}s", "notification": notification},
    }


def get_channel_id(delivery: Delivery, has_sound: bool) -> str:
    if has_sound:
        return ALARM_CHANNEL_ID
    return SILENT_ALARM_CHANNEL_ID if delivery.severity == "alarm" else INFO_CHANNEL_ID


def get_collapse_id(delivery: Delivery) -> str:
    """A reminder or a repeated attempt replaces the alarm's earlier notification on the phone."""
    return str(delivery.event_id or delivery.notification_id)


def check_result(result: dict[str, Any], token: PushToken) -> None:
    """gorush answers 200 even when the push failed."""
    for entry in result.get("logs") or []:
        if entry.get("type") == "failed-push":
            reason = str(entry.get("error")).replace(token.token, "<token>")
            is_dead = any(dead_reason in reason for dead_reason in DEAD_TOKEN_ERRORS)
            raise DeadTokenError(reason) if is_dead else PushError(reason)
    if not result.get("counts"):
        raise PushError(f"platform {token.platform} is disabled on the push server")
