"""Configuration from environment variables. docs/deployment.md describes each one."""

from functools import cache
from typing import Literal

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations need, so that they run without JWT_SECRET."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)

    @property
    def sync_database_url(self) -> str:
        """DATABASE_URL for SQLAlchemy's synchronous psycopg driver."""
        return "postgresql+psycopg://" + self.database_url.partition("://")[2]


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    token_lifetime_seconds: int = Field(default=7 * 24 * 3600, ge=1)
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://")
    redis_url: str | None = None
    redis_prefix: str = "halka"
    cors_origins: str = ""
    max_groups_per_user: int = Field(default=200, ge=1)
    max_members_per_group: int = Field(default=2000, ge=1)
    host_grace_seconds: int = Field(default=60, ge=1)
    registration_rate_limit: str = "2000/10 minutes"
    address_guess_rate_limit: str = "300/10 minutes"
    user_guess_rate_limit: str = "20/10 minutes"
    user_report_rate_limit: str = "5/hour"
    address_report_rate_limit: str = "30/hour"
    export_rate_limit: str = "10/hour"

    operator_name: str | None = None
    operator_email: EmailStr | None = None
    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    application_id: str = "org.halka.app"
    apple_team_id: str | None = None
    android_certificate_fingerprints: str | None = None
    app_store_url: str | None = Field(default=None, pattern=r"^https://")
    play_store_url: str | None = Field(default=None, pattern=r"^https://")

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


@cache
def get_settings() -> Settings:
    return Settings()
