from email.utils import parseaddr
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from kyytitori.core.billing import Bic, Iban, YTunnus

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1", "[::1]"})


def validate_networks(value: str) -> str:
    """uvicorn ignores an entry that it cannot parse, and every client would share one address."""
    try:
        for entry in value.split(","):
            ip_network(entry.strip())
    except ValueError:
        raise ValueError("expected IP addresses or CIDR networks, separated by commas") from None
    return value


def validate_sender(value: str) -> str:
    _, address = parseaddr(value)
    if "@" not in address:
        raise ValueError("expected an email address, optionally as `Name <address>`")
    return value


class DatabaseSettings(BaseSettings):
    """The settings of commands that use only the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    public_url: HttpUrl
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)]
    smtp_tls: Literal["starttls", "tls", "none"]
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: Annotated[str, AfterValidator(validate_sender)]
    support_email: EmailStr | None = None
    storage_directory: Path
    redis_url: RedisDsn | None = None
    trusted_proxies: Annotated[str, AfterValidator(validate_networks)] = "127.0.0.1"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    metrics_token: Annotated[SecretStr, Field(min_length=32)] | None = None
    relay_phone_number: Annotated[str, Field(pattern=r"^\+[0-9]{6,15}$")] | None = None
    relay_api_key: Annotated[SecretStr, Field(min_length=32)] | None = None
    billing_name: str | None = None
    billing_address: str | None = None
    billing_business_id: YTunnus | None = None
    billing_iban: Iban | None = None
    billing_bic: Bic | None = None

    @model_validator(mode="after")
    def require_tls_outside_loopback(self) -> Self:
        if self.public_url.scheme != "https" and self.public_url.host not in LOOPBACK_HOSTS:
            raise ValueError("PUBLIC_URL must use https unless its host is a loopback address")
        if self.smtp_tls == "none" and self.smtp_host not in LOOPBACK_HOSTS:
            raise ValueError("SMTP_TLS=none is accepted only when SMTP_HOST is a loopback address")
        return self

    @model_validator(mode="after")
    def require_complete_relay(self) -> Self:
        if (self.relay_phone_number is None) != (self.relay_api_key is None):
            raise ValueError("RELAY_PHONE_NUMBER and RELAY_API_KEY must be set together")
        return self


def describe_settings_error(error: ValidationError) -> str:
    """Return one line that names each invalid environment variable, but not its value."""
    return "; ".join(
        f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
        for item in error.errors()
    ).replace("Value error, ", "")
