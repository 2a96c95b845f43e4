import codecs
import csv
import io
from datetime import datetime

import pytest

from relaywatch.database import db
from relaywatch.events.export import BATCH_SIZE
from relaywatch.events.models import Event
from tests import factories


def request_export(client, device, **query):
    return client.get(f"/devices/{device.serial}/events/export", query_string=query)


def read_column(client, device, column, **query):
    text = request_export(client, device, **query).data.decode("utf-8-sig")
    return [row[column] for row in csv.DictReader(io.StringIO(text))]


def test_export_starts_with_a_byte_order_mark(owner_client, device):
    assert request_export(owner_client, device).data.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize("label", ["배수 펌프", "Température", 'Tank "A", north', "24 V supply"])
def test_export_keeps_label(owner_client, device, label):
    factories.create_event(device, label=label)

    assert read_column(owner_client, device, "Label") == [label]


@pytest.mark.parametrize("text", ["=1+1", "+24V", "-5", "@SUM(A1)", "1-2", "007"])
@pytest.mark.parametrize(
    ("attribute", "column"),
    [("label", "Label"), ("state_text", "State"), ("text", "Description"), ("user_name", "User")],
)
def test_export_marks_formulas_and_numbers_as_text(owner_client, device, attribute, column, text):
    factories.create_event(device, **{attribute: text})

    assert read_column(owner_client, device, column) == [f"'{text}"]


def test_export_marks_a_formula_after_a_semicolon_as_text(owner_client, device):
    factories.create_event(device, label="Pump;=1+1; east")

    assert read_column(owner_client, device, "Label") == ["Pump;'=1+1; east"]


def test_exported_times_carry_their_offset(owner_client, device):
    times = ["2027-10-31T02:30:00.000+01:00", "2027-10-31T02:30:00.000+02:00"]
    for time in times:
        factories.create_event(device, at=datetime.fromisoformat(time))

    assert read_column(owner_client, device, "Time", timeZone="Europe/Berlin") == times


def test_export_applies_the_filter(owner_client, device):
    factories.create_event(device, type="config")
    factories.create_event(device, type="command", command_result="late", channel_kind="out", channel_index=1)

    assert read_column(owner_client, device, "Result", type="command") == ["Confirmed late"]


def test_export_continues_across_batches(owner_client, device, now):
    texts = [f"Event {number}" for number in range(2 * BATCH_SIZE + 1)]
    db.session.add_all(Event(device_id=device.serial, type="config", text=text, at=now) for text in texts)

    assert read_column(owner_client, device, "Description") == texts[::-1]


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", "../etc"])
def test_export_rejects_unknown_time_zone(owner_client, device, time_zone):
    response = request_export(owner_client, device, timeZone=time_zone)

    assert (response.status_code, list(response.json["fields"])) == (422, ["timeZone"])
