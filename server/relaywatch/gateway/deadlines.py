"""Acts on the deadlines that are stored in rows. Every gateway runs this loop, and each row is claimed by one."""

import itertools
import logging
from datetime import datetime, timedelta

import gevent
from flask import Flask

from relaywatch.alarms.evaluation import request_debounce_reports
from relaywatch.alarms.offline import mark_offline_devices
from relaywatch.commands.results import expire_pending_commands
from relaywatch.database import db
from relaywatch.devices.models import OFFLINE_TIMEOUT
from relaywatch.gateway.clocks import DatabaseClock
from relaywatch.gateway.connections import ConnectionsBySerial
from relaywatch.health.service import record_heartbeat
from relaywatch.net_config.service import expire_net_configs

logger = logging.getLogger(__name__)

TICKS_PER_SEC = 5
# A shorter pause cannot silence a device for 60 s: it reports every 20 s, and keeps its connection for 15 s more.
OUTAGE_THRESHOLD = timedelta(seconds=10)
# This growth of the connection count between two checks means that more devices may be waiting for their handshake.
MASS_RECONNECT_GROWTH = 50
# A device whose attempt timed out after 10 s tries again within 15 s, so at least 30 s of the timeout must remain.
MAX_SILENCE_DURING_MASS_RECONNECT = OFFLINE_TIMEOUT - timedelta(seconds=30)


class HealthyPeriod:
    """Since when this gateway has been running and writing to PostgreSQL without an outage."""

    def __init__(self, now: datetime) -> None:
        self._started_at = self._last_success_at = now
        self._peak_connection_count = 0

    def get_start(self, now: datetime) -> datetime:
        return self._started_at if now - self._last_success_at < OUTAGE_THRESHOLD else now

    def record_success(self, now: datetime) -> None:
        self._started_at, self._last_success_at = self.get_start(now), now

    def record_connection_count(self, connection_count: int, now: datetime) -> None:
        """Move the start while the devices return from an outage. Only new peaks count, so the delay is bounded."""
        start = self.get_start(now)
        if start == now:
            self._peak_connection_count = 0
        if connection_count >= self._peak_connection_count + MASS_RECONNECT_GROWTH and now - start < OFFLINE_TIMEOUT:
            self._started_at = max(start, now - MAX_SILENCE_DURING_MASS_RECONNECT)
        self._peak_connection_count = max(self._peak_connection_count, connection_count)


def run_deadline_loop(app: Flask, clock: DatabaseClock, connections: ConnectionsBySerial) -> None:
    healthy_period = HealthyPeriod(clock.get_time())
    for tick_index in itertools.cycle(range(TICKS_PER_SEC)):
        try:
            with app.app_context():
                now = clock.synchronize()
                check_short_deadlines(now)
                if tick_index == 0:
                    healthy_period.record_connection_count(len(connections), now)
                    check_long_deadlines(now, healthy_period)
        except Exception:
            logger.exception("Checking deadlines failed; retrying")
            gevent.sleep(1)
        gevent.sleep(1 / TICKS_PER_SEC)


def check_short_deadlines(now: datetime) -> None:
    request_debounce_reports(now)
    db.session.commit()
    expire_pending_commands(now)
    db.session.commit()


def check_long_deadlines(now: datetime, healthy_period: HealthyPeriod) -> None:
    mark_offline_devices(now, healthy_period.get_start(now))
    db.session.commit()
    expire_net_configs(now)
    record_heartbeat("deadlineLoop", now)
    db.session.commit()
    healthy_period.record_success(now)
