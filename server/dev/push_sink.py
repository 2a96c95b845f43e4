"""A stand-in for a gorush server that runs with `core.sync: true`."""

import time
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Self

from flask import Flask, request
from flask.typing import ResponseReturnValue

from dev.http_server import BackgroundHttpServer
from dev.ports import LOOPBACK_HOST

MAX_NOTIFICATION_COUNT = 100
PLATFORM_NAMES = {1: "ios", 2: "android"}


@dataclass(frozen=True)
class Push:
    token: str
    notification: dict[str, Any]
    received_at: datetime

    @property
    def title(self) -> str:
        return str(self.notification.get("title", ""))

    @property
    def message(self) -> str:
        return str(self.notification.get("message", ""))

    @property
    def body(self) -> Any:
        return self.notification.get("data", {}).get("body")


class PushSink:
    def __init__(self) -> None:
        self.reset()
        app = Flask(__name__)
        app.post("/api/push")(self._receive_notifications)
        self._server = BackgroundHttpServer(LOOPBACK_HOST, 0, app)
        self.url = f"http://{LOOPBACK_HOST}:{self._server.port}"

    def __enter__(self) -> Self:
        self._server.__enter__()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._server.__exit__()

    def reset(self) -> None:
        self.pushes: list[Push] = []
        # Failed pushes are in `attempts` only.
        self.attempts: list[Push] = []
        self.token_delays_sec: dict[str, float] = {}
        self.token_errors: dict[str, str] = {}
        self.is_failing = False

    def get_pushes(self, token: str) -> list[Push]:
        return [push for push in self.pushes if push.token == token]

    def _receive_notifications(self) -> ResponseReturnValue:
        received_at = datetime.now(UTC)
        notifications = request.get_json().get("notifications", [])
        if not 1 <= len(notifications) <= MAX_NOTIFICATION_COUNT:
            return {"code": 400, "message": f"expected 1-{MAX_NOTIFICATION_COUNT} notifications"}, 400
        attempts = [Push(token, item, received_at) for item in notifications for token in item["tokens"]]
        self.attempts.extend(attempts)
        if self.is_failing:
            return {"code": 503, "message": "Service Unavailable"}, 503
        token_errors = dict(self.token_errors)
        logs = [build_failure_log(push, token_errors[push.token]) for push in attempts if push.token in token_errors]
        self.pushes.extend([push for push in attempts if push.token not in token_errors])
        time.sleep(max(self.token_delays_sec.get(push.token, 0) for push in attempts))
        return {"success": "ok", "counts": len(attempts), "logs": logs}


def build_failure_log(push: Push, error: str) -> dict[str, Any]:
    return {
        "type": "failed-push",
        "notif_id": push.notification.get("notif_id"),
        "platform": PLATFORM_NAMES[push.notification["platform"]],
        "token": "*" * len(push.token),
        "message": push.message,
        "error": error,
    }
