"""Settings, read from environment variables of the same name in upper case."""

from flask import current_app
from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)

    host: str = "127.0.0.1"
    port: int = 8000
    public_url: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        return make_url(database_url).set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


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
