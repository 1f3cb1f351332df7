from pathlib import Path

from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from tomoni.config import Config

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevSettings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql:///tomoni_dev"
    test_database_url: str = "postgresql:///tomoni_test"
    test_port_base: int = 5100
    api_host: str = "127.0.0.1"
    api_port: int = 5050

    def build_config(self) -> Config:
        return Config(
            database_url=self.database_url,
            secret_key=SecretStr("development-only-secret-key-0123456789"),
            public_url=HttpUrl(f"http://{self.api_host}:{self.api_port}"),
        )
