from pydantic import Field, SecretStr

from panelwise.settings import Settings


class DevSettings(Settings):
    """Has a default for every setting, so that development starts with no `.env`."""

    database_url: str = Field(default="postgresql:///panelwise_dev", repr=False)
    rate_limit_secret: SecretStr = SecretStr("development-only-secret")
    openai_api_key: SecretStr | None = None
    dev_api_host: str | None = None

    @property
    def api_host(self) -> str:
        """A phone needs the local network, but anyone on that network could spend a real key."""
        return self.dev_api_host or ("127.0.0.1" if self.openai_api_key else "0.0.0.0")
