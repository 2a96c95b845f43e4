import pytest
from sqlalchemy import select

from relaywatch.bulk_writes import BulkWrite, queue_write
from relaywatch.database import db
from relaywatch.devices.models import Device

APPEND_TO_NAME = BulkWrite(
    "devices", "UPDATE devices SET name = name || suffix FROM json_to_recordset(:devices) AS new (suffix text)"
)


@pytest.fixture(autouse=True)
def _name_device(device):
    device.name = "Well"
    db.session.commit()


def get_stored_name():
    return db.session.scalar(select(Device.name))


def test_commit_stores_a_queued_write():
    queue_write(APPEND_TO_NAME, [{"suffix": " 1"}])

    db.session.commit()

    with db.engine.connect() as connection:
        assert connection.scalar(select(Device.name)) == "Well 1"


def test_query_sees_a_queued_write():
    queue_write(APPEND_TO_NAME, [{"suffix": " 1"}])

    assert get_stored_name() == "Well 1"


@pytest.mark.parametrize("method_name", ["rollback", "close"])
def test_transaction_that_ends_without_a_commit_discards_its_writes(method_name):
    queue_write(APPEND_TO_NAME, [{"suffix": " 1"}])

    getattr(db.session, method_name)()

    assert get_stored_name() == "Well"


def test_two_writes_to_a_row_apply_in_order():
    queue_write(APPEND_TO_NAME, [{"suffix": " 1"}])
    queue_write(APPEND_TO_NAME, [{"suffix": " 2"}])

    assert get_stored_name() == "Well 1 2"


def test_write_applies_after_an_earlier_orm_change(device):
    device.name = "Tank"
    queue_write(APPEND_TO_NAME, [{"suffix": " 1"}])

    assert get_stored_name() == "Tank 1"


def test_write_applies_before_a_later_orm_change(device):
    queue_write(APPEND_TO_NAME, [{"suffix": " 1"}])
    device.name = "Tank"

    db.session.flush()

    assert get_stored_name() == "Tank"
