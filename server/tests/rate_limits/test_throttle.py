import time
from dataclasses import replace

import pytest

from relaywatch.app import create_app
from relaywatch.auth import sign_in
from relaywatch.config import get_settings
from relaywatch.database import db
from relaywatch.rate_limits import throttle
from tests import factories
from tests.web_fixtures import get_error


@pytest.fixture
def exhausted_client(monkeypatch, owner_client):
    monkeypatch.setattr(throttle, "MAX_REQUESTS_PER_WINDOW", 1)
    monkeypatch.setattr(throttle.get_throttle(), "window_end", time.monotonic() + 3600)
    assert owner_client.get("/me").status_code == 200
    return owner_client


def test_session_over_the_limit_is_refused(exhausted_client):
    response = exhausted_client.get("/me")

    assert get_error(response) == (429, "tooManyRequests")
    assert int(response.headers["Retry-After"]) > 0


@pytest.mark.usefixtures("exhausted_client")
def test_other_sessions_are_unaffected(owner):
    assert factories.create_client(owner).get("/me").status_code == 200


@pytest.mark.usefixtures("exhausted_client")
def test_token_that_equals_an_address_does_not_count_for_that_network(app):
    app.test_client().get("/me", headers={"Authorization": "Bearer 192.0.2.7"})

    assert app.test_client().get("/me", environ_base={"REMOTE_ADDR": "192.0.2.7"}).status_code == 401


def test_limit_ends_with_the_window(exhausted_client):
    throttle.get_throttle().window_end = 0

    assert exhausted_client.get("/me").status_code == 200


def test_concurrent_requests_of_a_session_are_limited(app, monkeypatch, owner_client):
    monkeypatch.setattr(throttle, "MAX_CONCURRENT_REQUESTS", 1)
    monkeypatch.setattr(throttle, "QUEUE_TIMEOUT_SEC", 0)

    with app.test_request_context("/health", environ_base=owner_client.environ_base):
        app.preprocess_request()
        assert owner_client.get("/me").status_code == 429

    assert owner_client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("trusted_proxy_count", "forwarded_headers", "expected_statuses"),
    [
        pytest.param(0, ["192.0.2.1", "192.0.2.2"], [204, 429], id="header is ignored without a proxy"),
        pytest.param(1, ["192.0.2.1", "192.0.2.2"], [204, 204], id="clients of one proxy are distinct"),
        pytest.param(1, ["192.0.2.1", "192.0.2.2, 192.0.2.1"], [204, 429], id="forged entry is ignored"),
        pytest.param(1, ["2001:db8::1", "2001:db8::2"], [204, 429], id="IPv6 counts by prefix"),
        pytest.param(1, ["::ffff:192.0.2.1", "::ffff:192.0.2.2"], [204, 204], id="mapped IPv4 counts by address"),
    ],
)
def test_code_requests_are_limited_per_network(
    monkeypatch, mail_sink, trusted_proxy_count, forwarded_headers, expected_statuses
):
    monkeypatch.setattr(sign_in, "REQUESTS_PER_NETWORK", replace(sign_in.REQUESTS_PER_NETWORK, max_attempts=1))
    overrides = {"trusted_proxy_count": trusted_proxy_count, "mail_port": mail_sink.port}
    proxied_app = create_app(get_settings().model_copy(update=overrides))

    responses = [
        proxied_app.test_client().post(
            "/auth/request-code", json={"email": "ada@example.com"}, headers={"X-Forwarded-For": header}
        )
        for header in forwarded_headers
    ]
    with proxied_app.app_context():
        db.engine.dispose()

    assert [response.status_code for response in responses] == expected_statuses
