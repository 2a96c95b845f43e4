import psycopg
import pytest

from relaywatch.database import db
from relaywatch.realtime.listener import receive_messages
from relaywatch.realtime.publisher import CLIENT_CHANNEL, publish_to_members

SERIAL = "PUMPSTATION1"


@pytest.fixture
def receive_payloads(app):
    conninfo = db.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    with psycopg.connect(conninfo, autocommit=True) as connection:
        connection.execute(f"LISTEN {CLIENT_CHANNEL}")

        def receive(count):
            messages = []
            while len(messages) < count:
                messages += receive_messages(connection)
            return [payload for _, _, payload in messages]

        yield receive


@pytest.mark.parametrize(
    "payloads", [[f'{index} 水\t"\n\\' for index in range(2000)], ["equal"] * 2000], ids=["distinct", "equal"]
)
def test_messages_beyond_one_notification_arrive_complete_and_in_order(receive_payloads, payloads):
    for payload in payloads:
        publish_to_members(SERIAL, "state", payload)
    db.session.commit()

    assert receive_payloads(len(payloads)) == payloads


def test_rollback_discards_messages(now, receive_payloads):
    publish_to_members(SERIAL, "state", "rolled back")
    db.session.rollback()
    publish_to_members(SERIAL, "state", "committed")
    db.session.commit()

    assert receive_payloads(1) == ["committed"]
