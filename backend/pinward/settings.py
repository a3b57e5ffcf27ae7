"""Settings, read from environment variables and from `.env` in the working directory."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import (
    AnyHttpUrl,
    DirectoryPath,
    EmailStr,
    Field,
    FilePath,
    MySQLDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

# Longer than clients and proxies keep an idle connection, so that none reuses a closing one.
KEEP_ALIVE_SECONDS = 75

SHA256_FINGERPRINT = r"[0-9A-F]{2}(:[0-9A-F]{2}){31}"


class StorageSettings(BaseSettings):
    """What the commands that only read and write stored data need."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: MySQLDsn
    media_directory: Path = Path("media")


class Settings(StorageSettings):
    public_url: AnyHttpUrl
    session_secret: SecretStr = Field(min_length=32)
    font_directory: DirectoryPath

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str

    kakao_client_id: str | None = None
    kakao_client_secret: SecretStr = SecretStr("")
    kakao_admin_key: SecretStr = SecretStr("")
    kakao_issuer: AnyHttpUrl = AnyHttpUrl("https://kauth.kakao.com")
    kakao_api_url: AnyHttpUrl = AnyHttpUrl("https://kapi.kakao.com")

    support_email: EmailStr | None = None
    support_phone: str | None = Field(default=None, pattern=r"^\+?[0-9][0-9 -]+$")

    weather_feed_url: AnyHttpUrl | None = None

    store_application_id: str = "com.pinward.app"
    app_store_app_id: int | None = None
    apple_team_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}$")
    android_certificate_fingerprints: str | None = Field(
        default=None, pattern=rf"^{SHA256_FINGERPRINT}(,{SHA256_FINGERPRINT})*$"
    )

    sign_in_codes_per_address_per_hour: int = Field(default=6, ge=1)
    sign_in_codes_per_client_per_hour: int = Field(default=60, ge=1)

    @field_validator("kakao_admin_key")
    @classmethod
    def check_kakao_admin_key(cls, key: SecretStr, info: ValidationInfo) -> SecretStr:
        if info.data.get("kakao_client_id") and not key:
            raise ValueError("required with KAKAO_CLIENT_ID, to unlink deleted accounts")
        return key

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class ProductionSettings(Settings):
    redis_url: RedisDsn

    app_store_root_certificate: FilePath | None = None
    google_play_service_account_file: FilePath | None = None
    accept_test_purchases: bool = False


SettingsT = TypeVar("SettingsT", bound=StorageSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line for each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Missing or invalid settings:", *lines])) from None
