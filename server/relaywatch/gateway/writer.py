"""The one greenlet that stores reports: each batch is whatever arrived while the previous one was being stored."""

import logging
from datetime import datetime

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

MAX_QUEUED_REPORTS = 5000
DATABASE_RETRY_DELAY_SEC = 0.5
LOCK_RETRY_DELAY_SEC = 0.005

Batch = list[tuple[Connection, Upload]]


class Writer:
    def __init__(self, app: Flask, clock: DatabaseClock) -> None:
        self._app = app
        self._clock = clock
        self._queue: dict[Connection, Upload] = {}
        self._report_count = 0
        self._has_uploads = Event()
        self._has_capacity = Event()
        self._is_draining = False

    def add_report(self, connection: Connection, frame: ReportFrame, read_at: datetime) -> None:
        """Wait while the queue is full, so that overload slows devices down and memory does not grow."""
        while self._report_count >= MAX_QUEUED_REPORTS or self._is_draining:
            self._has_capacity.clear()
            self._has_capacity.wait()
        self._get_upload(connection).reports.append((frame, read_at))
        self._report_count += 1

    def add_config_ack(self, connection: Connection, frame: ConfigAckFrame) -> None:
        self._get_upload(connection).config_version = frame.config_version

    def _get_upload(self, connection: Connection) -> Upload:
        if connection not in self._queue:
            self._queue[connection] = Upload(connection.serial, connection.id, connection.boot_id)
            self._has_uploads.set()
        return self._queue[connection]

    def start_draining(self) -> None:
        """Accept no further report, and make `run` return when the queued ones are stored and acknowledged."""
        self._is_draining = True
        self._has_uploads.set()

    def run(self) -> None:
        while self._queue or not self._is_draining:
            # Uploads that are queued while the event is clear are waiting for a locked row.
            self._has_uploads.wait(LOCK_RETRY_DELAY_SEC if self._queue else None)
            if batch := self._take_batch():
                self._write_batch(batch)

    def _take_batch(self) -> Batch:
        batch = [(connection, upload) for connection, upload in self._queue.items() if not connection.has_lost_reports]
        for connection, upload in batch:
            upload.net_config_id = connection.net_config_id
        self._queue = {}
        self._report_count = 0
        self._has_uploads.clear()
        self._has_capacity.set()
        return batch

    def _write_batch(self, batch: Batch) -> None:
        """Halve a batch that fails, until the one upload that causes the failure is alone."""
        try:
            results = self._commit_uploads([upload for _, upload in batch])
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
            for (connection, upload), result in zip(batch, results, strict=True):
                self._handle_result(connection, upload, result)

    def _commit_uploads(self, uploads: list[Upload]) -> list[UploadResult]:
        """Retry until PostgreSQL answers. If a commit succeeded unnoticed, the retry skips its reports by `seq`."""
        while True:
            try:
                with open_transaction(self._app):
                    return ingest_uploads(uploads, self._clock.get_time())
            except OperationalError as error:
                logger.warning("Storing the reports of %d devices failed; retrying: %s", len(uploads), error.orig)
                gevent.sleep(DATABASE_RETRY_DELAY_SEC)

    def _handle_result(self, connection: Connection, upload: Upload, result: UploadResult) -> None:
        if result == "replaced":
            connection.abort(REPLACED)
        elif result == "locked":
            self._requeue_upload(connection, upload)
        elif upload.reports:
            connection.net_config_id = None
            connection.socket.send_frame(ReportAckFrame(seq=upload.reports[-1][0].seq))

    def _requeue_upload(self, connection: Connection, upload: Upload) -> None:
        self._report_count += len(upload.reports)
        if newer_upload := self._queue.get(connection):
            upload.reports += newer_upload.reports
            upload.config_version = newer_upload.config_version or upload.config_version
        self._queue[connection] = upload
