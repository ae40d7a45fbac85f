"""The body of `PUT /dev/faults`: the fake provider's delays and forced failures."""

from typing import Literal, Self

from pydantic import Field, NonNegativeFloat, NonNegativeInt, model_validator

from panelwise.errors import (
    BadOutputError,
    DailyLimitExceededError,
    RateLimitedError,
    SafetyError,
    UnavailableError,
)
from panelwise.schemas import ApiModel

Route = Literal["lesson", "image", "flashcards"]
FaultKind = Literal[
    "rate_limited", "daily_limit_exceeded", "safety", "unavailable", "invalid_output", "slow_reply"
]


class Fault(ApiModel, extra="forbid"):
    route: Route
    kind: FaultKind
    request_count: NonNegativeInt = Field(default=1, description="Requests left to affect.")
    panel_index: NonNegativeInt | None = None
    min_panel_index: NonNegativeInt = 0
    delay_seconds: NonNegativeFloat = Field(default=120, description="Duration of `slow_reply`.")
    retry_after_seconds: NonNegativeInt = Field(default=1, description="Sent with a 429.")

    @model_validator(mode="after")
    def validate_panel_filter(self) -> Self:
        if self.route != "image" and (self.panel_index is not None or self.min_panel_index > 0):
            raise ValueError(f"panelIndex and minPanelIndex do not apply to route={self.route}")
        return self

    def matches_request(self, route: Route, panel_index: int) -> bool:
        return (
            self.request_count > 0
            and self.route == route
            and self.panel_index in {None, panel_index}
            and self.min_panel_index <= panel_index
        )

    def apply_to_request(self) -> float:
        """Raises the fault's error, or returns the duration of a slow reply."""
        self.request_count -= 1
        message = f"forced by a fault with kind={self.kind}"
        match self.kind:
            case "rate_limited":
                raise RateLimitedError(message, retry_after_seconds=self.retry_after_seconds)
            case "daily_limit_exceeded":
                raise DailyLimitExceededError(message, retry_after_seconds=self.retry_after_seconds)
            case "safety":
                raise SafetyError(message)
            case "unavailable":
                raise UnavailableError(message)
            case "invalid_output":
                raise BadOutputError(message)
            case "slow_reply":
                return self.delay_seconds


class FaultConfiguration(ApiModel, extra="forbid"):
    """A delay is the provider's total time for one request, its own work included."""

    text_delay_seconds: NonNegativeFloat = 2
    image_delay_seconds: NonNegativeFloat = 1
    faults: list[Fault] = Field(default_factory=list)

    def apply_to_request(self, route: Route, panel_index: int = 0) -> float:
        """Returns the request's delay in seconds, unless the first matching fault raises."""
        for fault in self.faults:
            if fault.matches_request(route, panel_index):
                return fault.apply_to_request()
        return self.image_delay_seconds if route == "image" else self.text_delay_seconds
