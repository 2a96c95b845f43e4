from threading import Semaphore

import gevent

from relaywatch import hashing
from tests.web_fixtures import get_error


def test_other_greenlets_run_while_a_code_is_hashed():
    other_greenlet = gevent.spawn(lambda: None)

    hashing.hash_code("123456")

    assert other_greenlet.ready()


def test_sign_in_is_refused_when_the_hashing_queue_times_out(app, monkeypatch, mail_sink):
    monkeypatch.setattr(hashing, "hash_semaphore", Semaphore(0))
    monkeypatch.setattr(hashing, "HASH_QUEUE_TIMEOUT_SEC", 0)

    response = app.test_client().post("/auth/request-code", json={"email": "ada@example.com"})

    assert get_error(response) == (429, "tooManyRequests")
    assert mail_sink.messages == []
