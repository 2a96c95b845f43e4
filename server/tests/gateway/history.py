from sqlalchemy import select

from relaywatch.database import db
from relaywatch.events.models import Event
from tests.stack_fixtures import refresh_session


def list_events(device, event_type):
    """Return the committed events of one type, oldest first."""
    refresh_session()
    statement = select(Event).filter_by(device_id=device.serial, type=event_type).order_by(Event.at, Event.id)
    return db.session.scalars(statement).all()
