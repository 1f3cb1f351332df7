from typing import Annotated

from pydantic import AnyUrl, Field, HttpUrl, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict


class Config(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl


class ProductionConfig(Config):
    public_url: Annotated[HttpUrl, UrlConstraints(allowed_schemes=["https"])]
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ] = Field(repr=False)
    mail_from: str = Field(pattern=r"^[^\r\n]+@[^\r\n]+$")
    trusted_proxy_count: int = Field(default=1, ge=1)
