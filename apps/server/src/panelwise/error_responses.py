"""How errors appear in responses and in OpenAPI."""

from collections.abc import Iterable, Mapping
from itertools import islice
from typing import Any

from panelwise.errors import (
    BadOutputError,
    DailyLimitExceededError,
    DeadlineExceededError,
    ErrorCode,
    InvalidRequestError,
    PanelwiseError,
    ProviderError,
    RateLimitedError,
    SafetyError,
    SourceTooLargeError,
    UnavailableError,
)
from panelwise.schemas import ApiModel

MAX_REPORTED_VALIDATION_ERRORS = 10


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Lists each Pydantic error's `loc` and `type`; its `msg` and `input` can quote the input."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['type']}"
        for error in islice(errors, MAX_REPORTED_VALIDATION_ERRORS)
    )


def describe_error_responses(*error_types: type[PanelwiseError]) -> dict[int | str, dict[str, Any]]:
    """Builds a route's OpenAPI `responses`, listing the codes of each status."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code.value, []).append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in sorted(codes_by_status.items())
    }


GENERATION_ERROR_TYPES = (
    SafetyError,
    InvalidRequestError,
    SourceTooLargeError,
    RateLimitedError,
    DailyLimitExceededError,
    BadOutputError,
    ProviderError,
    UnavailableError,
    DeadlineExceededError,
)
