from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from relaywatch.auth.models import SignInCode, UserSession
from relaywatch.auth.sign_in import FAILURES_PER_ADDRESS
from relaywatch.database import db
from tests import factories
from tests.web_fixtures import get_error, run_concurrently

EMAIL = "ada@example.com"


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def request_code(client, mail_sink):
    def request(email=EMAIL):
        assert client.post("/auth/request-code", json={"email": email}).status_code == 204
        return mail_sink.messages[-1].sign_in_code

    return request


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post("/auth/verify-code", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def record_failures(email, count, now):
    for _ in range(count):
        FAILURES_PER_ADDRESS.record_attempt(email, now)


def test_mailed_code_starts_a_session(client, request_code, verify_code):
    session = verify_code(request_code()).json

    account = client.get("/me", headers={"Authorization": f"Bearer {session['token']}"}).json

    assert account == session["user"]
    assert (account["email"], account["displayName"]) == (EMAIL, None)


def test_address_ignores_letter_case_and_spaces(owner, request_code, verify_code):
    code = request_code(f"  {owner.email.upper()} ")

    assert verify_code(code, owner.email.title()).json["user"]["id"] == str(owner.id)


def test_code_may_contain_separators(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]} - {code[3:]}").status_code == 200


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("ops@plant.local", "ops@plant.local"),
        ("ops@müller.de", "ops@xn--mller-kva.de"),
        ("ops@faß.example", "ops@xn--fa-hia.example"),
        ("ops@\u05d0\u05d11.example", "ops@xn--1-zhcd.example"),
    ],
)
def test_code_reaches_internal_and_international_domains(request_code, mail_sink, email, expected_recipient):
    request_code(email)

    assert mail_sink.messages[0].recipient == expected_recipient


@pytest.mark.parametrize(
    "email",
    [
        "ada",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com, b@example.com",
        "ü@a.de",
        "=?utf-8?q?b?=@example.com",
    ],
)
def test_invalid_address_is_refused(client, mail_sink, email):
    response = client.post("/auth/request-code", json={"email": email})

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])
    assert mail_sink.messages == []


def test_code_works_once_under_concurrent_requests(request_code, verify_code):
    code = request_code()

    responses = run_concurrently([lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_code_expires_after_ten_minutes(request_code, verify_code):
    code = request_code()
    db.session.execute(update(SignInCode).values(expires_at=SignInCode.expires_at - timedelta(minutes=10)))

    assert get_error(verify_code(code)) == (401, "invalidCode")


def test_code_is_bound_to_its_address(request_code, verify_code):
    assert get_error(verify_code(request_code(), "other@example.com")) == (401, "invalidCode")


def test_concurrent_guesses_get_exactly_five_tries(request_code, verify_code):
    code = request_code()

    responses = run_concurrently([lambda: verify_code(get_wrong_code(code))] * 12)

    assert Counter(map(get_error, responses)) == {(401, "invalidCode"): 5, (429, "tooManyAttempts"): 7}
    assert get_error(verify_code(code)) == (429, "tooManyAttempts")


def test_new_code_has_new_tries(request_code, verify_code):
    request_code()
    db.session.execute(update(SignInCode).values(failure_count=5))

    assert verify_code(request_code()).status_code == 200


def test_twentieth_failure_locks_the_address_for_a_day(now, request_code, verify_code):
    record_failures(EMAIL, 19, now)
    assert verify_code(get_wrong_code(request_code())).status_code == 401

    response = verify_code(request_code())

    assert response.json == {"code": "tooManyAttempts", "message": "Too many wrong codes. Try again in 24 hours."}
    assert 86_000 < int(response.headers["Retry-After"]) <= 86_400


def test_lockout_ends_no_session(now, owner, owner_client, request_code, verify_code):
    record_failures(owner.email, 20, now)
    assert verify_code(request_code(owner.email), owner.email).status_code == 429

    assert owner_client.get("/me").status_code == 200


def test_concurrent_requests_send_at_most_ten_codes(client, mail_sink):
    responses = run_concurrently([lambda: client.post("/auth/request-code", json={"email": EMAIL})] * 13)

    assert Counter(response.status_code for response in responses) == {204: 10, 429: 3}
    assert len(mail_sink.messages) == 10


def test_mail_failure_is_reported(client, mail_sink):
    mail_sink.is_failing = True

    assert get_error(client.post("/auth/request-code", json={"email": EMAIL})) == (503, "mailUnavailable")


def test_code_is_stored_as_a_slow_hash(request_code):
    request_code()

    assert db.session.scalar(select(SignInCode.code_hash)).startswith("scrypt:")


def test_token_is_not_stored(request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    assert db.session.scalars(select(UserSession.token_hash)).one() != token


def test_sign_out_ends_only_that_session(owner, owner_client):
    other_client = factories.create_client(owner)

    assert owner_client.post("/auth/signout").status_code == 204

    assert get_error(owner_client.get("/me")) == (401, "unauthorized")
    assert other_client.get("/me").status_code == 200
