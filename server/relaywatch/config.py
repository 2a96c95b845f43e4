"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_DISTINCT_KEY_CHARACTERS = 8

Port = Annotated[int, Field(ge=0, le=65535)]
BaseUrl = Annotated[str, Field(pattern=r"^https?://[^/\s]+\S*$"), AfterValidator(lambda url: url.rstrip("/"))]
LogLevel = Annotated[Literal["DEBUG", "INFO", "WARNING", "ERROR"], BeforeValidator(str.upper)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    log_level: LogLevel = "INFO"

    host: str = "127.0.0.1"
    port: Port = 8000
    public_url: BaseUrl | None = None
    # The number of reverse proxies that append to X-Forwarded-For. With 0 the header is ignored.
    trusted_proxy_count: int = Field(0, ge=0)

    gateway_host: str = "127.0.0.1"
    gateway_port: Port = 7016
    gateway_tls_cert: Path | None = None
    gateway_tls_key: Path | None = None

    mail_server: str = "127.0.0.1"
    mail_port: Port = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(None, repr=False)
    mail_default_sender: str = "Relaywatch <relaywatch@localhost>"

    push_server_url: BaseUrl | None = Field(None, repr=False)
    push_ios_bundle_id: str = "com.relaywatch.app"
    # None selects the database.
    celery_broker_url: str | None = Field(None, repr=False)

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except ArgumentError:
            # The original message quotes a part of the URL, which can be the password.
            raise ValueError("expected postgresql://user:password@host:port/database") from None
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)

    @field_validator("secret_key")
    @classmethod
    def reject_weak_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_KEY_CHARACTERS:
            raise ValueError("expected a random value, such as the output of `openssl rand -hex 32`")
        return secret_key


def load_settings() -> Settings:
    """Read the settings, or exit with the name of each invalid variable and never its value."""
    try:
        return Settings()
    except ValidationError as error:
        messages = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(messages)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
