from flask import current_app
from sqlalchemy import func, select, update

from relaywatch.database import db
from relaywatch.notifications.dispatcher import DISPATCHERS, wait_for_attempts
from relaywatch.notifications.models import Delivery


def send_due_deliveries():
    """Send the due pushes, then the due emails, including those that a failed push has just added."""
    db.session.commit()
    with current_app.app_context():
        for dispatcher in DISPATCHERS:
            dispatcher.start_due_attempts()
            wait_for_attempts()
    db.session.expire_all()


def expire_delays():
    """End each backoff and lease."""
    db.session.execute(update(Delivery).where(Delivery.state == "pending").values(due_at=func.now()))
    db.session.commit()


def run_attempts(attempt_count):
    for _ in range(attempt_count):
        expire_delays()
        send_due_deliveries()


def list_deliveries(**columns):
    statement = select(Delivery).filter_by(**columns).order_by(Delivery.id)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()
