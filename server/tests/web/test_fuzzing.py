"""Generated input for every route and socket payload. FUZZ_EXAMPLES sets the number of examples for each."""

import os
from collections import Counter
from functools import partial

import pytest
import schemathesis
from flask import session
from hypothesis import example, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance
from sqlalchemy import delete
from werkzeug.security import generate_password_hash

from dev.write_openapi import OPENAPI_PATH
from relaywatch import hashing
from relaywatch.auth.sessions import InvalidSessionError, find_session
from relaywatch.commands.models import Command
from relaywatch.commands.schemas import CommandSchema
from relaywatch.database import db, get_database_time
from relaywatch.health.service import record_heartbeat
from relaywatch.members.access import list_member_serials
from relaywatch.rate_limits.models import Attempt
from relaywatch.realtime.handlers import authenticate_token, handle_command, parse_token
from tests import factories

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "25"))
OPERATIONS = [result.ok() for result in schemathesis.openapi.from_path(OPENAPI_PATH).get_all_operations()]
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

# Unlike the default alphabet, this one includes unpaired surrogates, which a JSON escape can carry.
ANY_TEXT = st.text(st.characters())
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT | st.binary(),
    lambda values: st.lists(values) | st.dictionaries(ANY_TEXT, values),
    max_leaves=5,
)
TIMESTAMPS = st.builds(
    lambda time, offset: time.isoformat() + offset, st.datetimes(), st.sampled_from(["Z", "+23:59", "-23:59", ""])
)
COMMAND_FIELD_NAMES = st.sampled_from(["serial", "cmdId", "outputIndex", "value", "expiresAt"])
COMMAND_FIELDS = st.fixed_dictionaries(
    {"cmdId": st.uuids().map(str), "outputIndex": st.integers(0, 17), "value": st.booleans()},
    optional={"expiresAt": TIMESTAMPS},
)


class Account:
    """A signed-in owner and rows for each path parameter, so that generated requests get past the access checks."""

    def __init__(self):
        self.create_rows()

    def create_rows(self):
        owner = factories.create_user()
        self.owner_id = owner.id
        self.token = factories.create_token(owner)
        self.device = factories.create_device(owner)
        self.path_parameters = {
            "serial": self.device.serial,
            "user_id": str(factories.create_member(self.device, "viewer").id),
            "event_id": str(factories.create_event(self.device, type="alarm", severity="alarm").id),
        }

    def restore(self):
        """Undo what earlier requests, or the time that they took, have done to stop the next one early."""
        if not (find_session(self.token) and list_member_serials(self.owner_id)):
            self.create_rows()
        now = self.device.last_seen_at = get_database_time()
        record_heartbeat("deadlineLoop", now)
        record_heartbeat("outbox", now)
        db.session.execute(delete(Attempt))
        db.session.execute(delete(Command))
        db.session.commit()


@pytest.fixture
def account(app, monkeypatch):
    monkeypatch.setattr(hashing, "generate_password_hash", partial(generate_password_hash, method="pbkdf2:sha256:1"))
    return Account()


@pytest.fixture
def outcomes():
    """Counts of the answers, which `pytest -rP` shows."""
    counts = Counter()
    yield counts
    print("outcomes:", dict(counts))


def build_case_strategy(operation):
    cases = operation.as_strategy(GenerationMode.POSITIVE)
    return cases | operation.as_strategy(GenerationMode.NEGATIVE) if operation.body or operation.query else cases


@pytest.mark.usefixtures("mail_sink")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_route_answers_as_documented(app, account, outcomes, operation):
    @settings(max_examples=EXAMPLE_COUNT if operation.body or operation.query else EXAMPLE_COUNT // 5)
    @given(build_case_strategy(operation), st.sampled_from([True, True, True, False]))
    def check_response(case, uses_existing_rows):
        account.restore()
        if uses_existing_rows:
            case.path_parameters = {
                name: account.path_parameters.get(name, value) for name, value in case.path_parameters.items()
            }
        with app.app_context():
            response = case.call(app=app, headers={"Authorization": f"Bearer {account.token}"})
        outcomes[response.status_code] += 1
        case.validate_response(response, checks=CHECKS)

    check_response()

    assert outcomes.total() > 0


def test_socket_command_gets_a_command_or_a_client_error(app, account, outcomes):
    commands = st.builds(
        lambda fields, replaced_fields: {"serial": account.path_parameters["serial"]} | fields | replaced_fields,
        COMMAND_FIELDS,
        st.dictionaries(COMMAND_FIELD_NAMES | ANY_TEXT, JSON_VALUES, max_size=1),
    )

    @settings(max_examples=10 * EXAMPLE_COUNT)
    @given(st.tuples(commands) | st.lists(JSON_VALUES, max_size=3))
    def check_result(arguments):
        account.restore()
        with app.app_context(), app.test_request_context():
            session["token"] = account.token
            result = handle_command(*arguments)
        outcome = result.get("code") or CommandSchema.model_validate(result).state
        outcomes[outcome] += 1
        assert outcome in {"pending", "timeout", "invalidInput", "deviceNotFound"}

    check_result()


def test_handshake_with_any_other_auth_is_unauthorized(app, outcomes):
    @settings(max_examples=10 * EXAMPLE_COUNT)
    @given(JSON_VALUES | st.fixed_dictionaries({"token": JSON_VALUES}))
    @example({"token": ""})
    def check_refusal(auth):
        with app.test_request_context(), pytest.raises(InvalidSessionError):
            authenticate_token(parse_token(auth))
        outcomes["unauthorized"] += 1

    check_refusal()
