"""Passes reports to ingestion in the test's own process."""

from datetime import timedelta
from uuid import uuid4

from flask import current_app

from relaywatch.database import db
from relaywatch.gateway.ingestion import ingest_uploads
from relaywatch.gateway.transactions import open_transaction
from relaywatch.gateway.uploads import Upload
from relaywatch.protocol import ReportFrame


def commit_uploads(uploads, now):
    db.session.commit()
    with open_transaction(current_app):
        results = ingest_uploads(uploads, now)
    db.session.expire_all()
    return results


class ReportSource:
    """An authenticated connection of `device`. Readings are taken and stored at `now` unless a test gives a time."""

    def __init__(self, device, now):
        self.device = device
        self.now = now
        self.booted_at = now - timedelta(days=1)
        self.seq = 0
        self.boot_id = device.boot_id = "boot-1"
        self.connection_id = device.connection_id = uuid4()
        db.session.commit()

    def build_report(self, at=None, **fields):
        self.seq += 1
        uptime_ms = ((at or self.now) - self.booted_at) // timedelta(milliseconds=1)
        defaults = {"seq": self.seq, "uptime_ms": uptime_ms, "inputs": 0, "outputs": 0}
        return ReportFrame(**defaults | fields)

    def build_upload(self, *reports, **fields):
        return Upload(self.device.serial, self.connection_id, self.boot_id, self.booted_at, list(reports), **fields)

    def store_upload(self, *reports, **fields):
        return commit_uploads([self.build_upload(*reports, **fields)], self.now)[0]

    def store_report(self, at=None, **fields):
        return self.store_upload(self.build_report(at, **fields))
