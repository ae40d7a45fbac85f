"""Settings, from the environment or from the nearest `.env` at or above the working directory."""

from typing import Literal

from dotenv import find_dotenv
from pydantic import Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 16


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=find_dotenv(usecwd=True),
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    """All that the worker and the migrations need."""

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            backend_name = make_url(database_url).get_backend_name()
        except ArgumentError as error:
            raise ValueError("DATABASE_URL is not a URL; expected postgresql://...") from error
        if backend_name not in {"postgresql", "postgres"}:
            raise ValueError(f"DATABASE_URL has scheme={backend_name}; expected postgresql")
        return database_url

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    rate_limit_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)

    # A client is an address, so these fit a class of 30 who each make two lessons of 16 panels,
    # with flashcards, questions and a few redraws, and who all start in the same minute.
    client_text_requests_per_minute: PositiveInt = 150
    client_text_requests_per_day: PositiveInt = 600
    global_text_requests_per_day: PositiveInt = 3_000
    client_image_requests_per_minute: PositiveInt = 720
    client_image_requests_per_day: PositiveInt = 1_200
    global_image_requests_per_day: PositiveInt = 6_000


class OpenAISettings(EnvironmentSettings):
    openai_api_key: SecretStr
    openai_base_url: str = "https://api.openai.com/v1"
    text_model: str = "gpt-6.1-terra"
    image_model: str = "gpt-image-2.6-flare"
    image_quality: Literal["low", "medium", "high"] = "medium"
