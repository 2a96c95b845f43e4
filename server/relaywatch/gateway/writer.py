"""A greenlet that stores reports: each batch is whatever arrived while the previous one was being stored."""

import logging
from collections import deque
from collections.abc import Callable

import gevent
from flask import Flask
from gevent.event import Event
from sqlalchemy.exc import OperationalError

from relaywatch.gateway.clocks import DatabaseClock
from relaywatch.gateway.connections import REPLACED, UNAVAILABLE, Connection
from relaywatch.gateway.ingestion import ingest_uploads
from relaywatch.gateway.transactions import open_transaction
from relaywatch.gateway.uploads import Upload, UploadResult
from relaywatch.protocol import ConfigAckFrame, ReportAckFrame, ReportFrame

logger = logging.getLogger(__name__)

MAX_QUEUED_REPORTS = 2500
DATABASE_RETRY_DELAY_SEC = 0.5
LOCK_RETRY_DELAY_SEC = 0.005

Batch = list[tuple[Connection, list[ReportFrame]]]


class Writer:
    def __init__(self, app: Flask, clock: DatabaseClock) -> None:
        self._app = app
        self._clock = clock
        self._queue: dict[Connection, list[ReportFrame]] = {}
        self._report_count = 0
        self._has_new_frames = Event()
        self._capacity_callbacks: deque[Callable[[], None]] = deque()
        self._is_draining = False

    def has_capacity(self) -> bool:
        """Readers pause while this is false, so that overload slows devices down and memory does not grow."""
        return self._report_count < MAX_QUEUED_REPORTS and not self._is_draining

    def add_capacity_callback(self, callback: Callable[[], None]) -> None:
        """Call `callback` once when there is capacity. The oldest goes first, so overload starves no device."""
        self._capacity_callbacks.append(callback)

    def add_report(self, connection: Connection, frame: ReportFrame) -> None:
        self._queue.setdefault(connection, []).append(frame)
        self._report_count += 1
        self._has_new_frames.set()

    def add_config_ack(self, connection: Connection, frame: ConfigAckFrame) -> None:
        connection.acknowledged_config_version = frame.config_version
        self._queue.setdefault(connection, [])
        self._has_new_frames.set()

    def start_draining(self) -> None:
        """Accept no further report, and make `run` return when the queued ones are stored and acknowledged."""
        self._is_draining = True
        self._has_new_frames.set()

    def run(self) -> None:
        while self._queue or not self._is_draining:
            # Reports that are queued while the event is clear are waiting for a locked row.
            self._has_new_frames.wait(LOCK_RETRY_DELAY_SEC if self._queue else None)
            if batch := self._take_batch():
                self._write_batch(batch)

    def _take_batch(self) -> Batch:
        batch = [
            (connection, reports) for connection, reports in self._queue.items() if not connection.has_lost_reports
        ]
        self._queue = {}
        self._report_count = 0
        self._has_new_frames.clear()
        while self._capacity_callbacks and self.has_capacity():
            self._capacity_callbacks.popleft()()
        return batch

    def _write_batch(self, batch: Batch) -> None:
        """Halve a batch that fails, until the one upload that causes the failure is alone."""
        try:
            results = self._commit_uploads([self._build_upload(connection, reports) for connection, reports in batch])
        except Exception:
            if len(batch) == 1:
                connection = batch[0][0]
                logger.exception("serial=%s reports could not be stored", connection.serial)
                connection.has_lost_reports = True
                connection.abort(UNAVAILABLE)
            else:
                self._write_batch(batch[: len(batch) // 2])
                self._write_batch(batch[len(batch) // 2 :])
        else:
            for (connection, reports), result in zip(batch, results, strict=True):
                self._handle_result(connection, reports, result)

    def _commit_uploads(self, uploads: list[Upload]) -> list[UploadResult]:
        """Retry until PostgreSQL answers. If a commit succeeded unnoticed, the retry skips its reports by `seq`."""
        while True:
            try:
                with open_transaction(self._app):
                    return ingest_uploads(uploads, self._clock.get_time())
            except OperationalError as error:
                logger.warning("Storing the reports of %d devices failed; retrying: %s", len(uploads), error.orig)
                gevent.sleep(DATABASE_RETRY_DELAY_SEC)

    def _build_upload(self, connection: Connection, reports: list[ReportFrame]) -> Upload:
        """Reports are dated only now, so that the fresh one after a delayed `hello` corrects the buffered ones too."""
        return Upload(
            serial=connection.serial,
            connection_id=connection.id,
            boot_id=connection.boot_id,
            booted_at=self._clock.to_datetime(connection.clock.boot_time),
            reports=reports,
            config_version=connection.acknowledged_config_version,
            net_config_id=connection.net_config_id,
        )

    def _handle_result(self, connection: Connection, reports: list[ReportFrame], result: UploadResult) -> None:
        if result == "replaced":
            connection.abort(REPLACED)
        elif result == "locked":
            self._queue[connection] = reports + self._queue.get(connection, [])
            self._report_count += len(reports)
        elif reports:
            connection.net_config_id = None
            connection.socket.send_frame(ReportAckFrame(seq=reports[-1].seq))
