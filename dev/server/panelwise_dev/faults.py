"""The body of `PUT /dev/faults`: the fake provider's pace and forced failures."""

from http import HTTPStatus
from typing import Literal, Self

import anyio
from pydantic import Field, NonNegativeFloat, NonNegativeInt, PositiveFloat, model_validator

from panelwise.errors import ErrorCode, PanelwiseError
from panelwise.schemas import ApiModel

ERROR_TYPES_BY_CODE = {
    error_type.code: error_type for error_type in PanelwiseError.__subclasses__()
}

Route = Literal["lesson", "image", "flashcards", "explanation", "corrections"]


class Fault(ApiModel, extra="forbid"):
    route: Route
    kind: ErrorCode | Literal["slow_reply"]
    request_count: NonNegativeInt = Field(default=1, description="Requests left to affect.")
    panel_index: NonNegativeInt | None = None
    min_panel_index: NonNegativeInt = 0
    after_panel_count: NonNegativeInt | None = Field(
        default=None, description="Applies in mid-stream, once the lesson has this many panels."
    )
    delay_seconds: NonNegativeFloat = Field(default=120, description="Duration of `slow_reply`.")
    retry_after_seconds: NonNegativeInt = Field(default=1, description="Sent with a 429.")

    @model_validator(mode="after")
    def validate_route_fields(self) -> Self:
        if self.route != "image" and (self.panel_index is not None or self.min_panel_index > 0):
            raise ValueError(f"panelIndex and minPanelIndex do not apply to route={self.route}")
        if self.route != "lesson" and self.after_panel_count is not None:
            raise ValueError(f"afterPanelCount does not apply to route={self.route}")
        return self

    def matches_request(self, route: Route, panel_index: int) -> bool:
        return (
            self.request_count > 0
            and self.route == route
            and self.panel_index in {None, panel_index}
            and self.min_panel_index <= panel_index
        )

    async def apply_to_reply(self) -> None:
        """Raises the fault's error, or waits for the duration of a slow reply."""
        if self.kind == "slow_reply":
            await anyio.sleep(self.delay_seconds)
            return
        error_type = ERROR_TYPES_BY_CODE[self.kind]
        has_retry_after = error_type.status_code == HTTPStatus.TOO_MANY_REQUESTS
        raise error_type(
            f"forced by a fault with kind={self.kind}",
            retry_after_seconds=self.retry_after_seconds if has_retry_after else None,
        )


class FaultConfiguration(ApiModel, extra="forbid"):
    """A live provider has a text delay of 2 s, 290 characters a second and 10 s an image."""

    text_delay_seconds: NonNegativeFloat = Field(default=1, description="Until the first delta.")
    characters_per_second: PositiveFloat | None = Field(default=8_000, description="Null: at once.")
    image_delay_seconds: NonNegativeFloat = 1
    faults: list[Fault] = Field(default_factory=list)

    def consume_fault(self, route: Route, panel_index: int = 0) -> Fault | None:
        """Returns the first matching fault, and counts the request against it."""
        for fault in self.faults:
            if fault.matches_request(route, panel_index):
                fault.request_count -= 1
                return fault
        return None
