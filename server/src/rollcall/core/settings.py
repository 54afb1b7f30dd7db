"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import cast

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)

    oidc_issuer: str = Field(pattern=r"^https?://")
    oidc_client_id: str
    oidc_client_secret: SecretStr | None = None

    # `file:///absolute/directory` or `s3://bucket/prefix`.
    storage_url: str = Field(default_factory=lambda: Path("storage").absolute().as_uri())
    mbtiles_file: Path | None = None

    smtp_host: str = "localhost"
    smtp_port: int = 25
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Rollcall <rollcall@localhost>"

    # Number of reverse proxies whose X-Forwarded-For entries are trusted.
    proxy_count: int = Field(default=0, ge=0)
    rate_limits_enabled: bool = True
    log_level: str = "INFO"


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
