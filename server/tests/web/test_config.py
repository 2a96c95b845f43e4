import secrets

import pytest

from relaywatch.config import load_settings


@pytest.fixture(autouse=True)
def _set_valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://relaywatch:p%40ss@db.example.com/relaywatch")
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^{name}: "):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("SECRET_KEY", "hunter2" * 8),
        ("DATABASE_URL", "mysql://relaywatch:hunter2@db/relaywatch"),
        ("DATABASE_URL", "postgresql://relaywatch:hunter2/relaywatch"),
        ("PUBLIC_URL", "hunter2.example.com"),
        ("PORT", "hunter2"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^{name}: ") as raised:
        load_settings()

    assert "hunter2" not in str(raised.value)


def test_database_url_selects_psycopg():
    assert load_settings().database_url == "postgresql+psycopg://relaywatch:p%40ss@db.example.com/relaywatch"
