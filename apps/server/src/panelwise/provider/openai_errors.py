"""Maps OpenAI's failures to ours. Its messages can quote the prompt, so only codes are kept."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from json import JSONDecodeError

import openai

from panelwise.errors import (
    DeadlineExceededError,
    PanelwiseError,
    ProviderError,
    RateLimitedError,
    SafetyError,
    SourceTooLargeError,
    UnavailableError,
    UnreadableFileError,
)
from panelwise.request_log import add_request_log_fields

DEFAULT_RETRY_AFTER_SECONDS = 20

SAFETY_CODES = (
    "bio_policy",
    "content_filter",
    "cyber_policy",
    "image_content_policy_violation",
    "invalid_prompt",
    "misalignment_policy_violation",
    "moderation_blocked",
)
# Most of these come with a 429, but waiting does not help.
BILLING_CODES = (
    "api_key_spend_limit_exceeded",
    "billing_not_active",
    "credit_balance_exhausted",
    "insufficient_quota",
    "organization_spend_limit_exceeded",
    "organization_usage_limit_exceeded",
    "project_spend_limit_exceeded",
)
ERROR_TYPES_BY_CODE: dict[str, type[PanelwiseError]] = {
    **dict.fromkeys(SAFETY_CODES, SafetyError),
    **dict.fromkeys(BILLING_CODES, ProviderError),
    "rate_limit_exceeded": RateLimitedError,
    "slow_down": RateLimitedError,
    "context_length_exceeded": SourceTooLargeError,
    "invalid_file": UnreadableFileError,
    "unsupported_file": UnreadableFileError,
}


def get_error_type_of_status(status_code: int) -> type[PanelwiseError]:
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return RateLimitedError
    if status_code in {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.CONFLICT}:
        return UnavailableError
    return ProviderError if status_code < HTTPStatus.INTERNAL_SERVER_ERROR else UnavailableError


def convert_error_code(
    code: str, default_type: type[PanelwiseError] = UnavailableError, retry_after: str = ""
) -> PanelwiseError:
    add_request_log_fields(provider_error_code=code)
    error_type = ERROR_TYPES_BY_CODE.get(code, default_type)
    default_seconds = DEFAULT_RETRY_AFTER_SECONDS if error_type is RateLimitedError else None
    return error_type(
        "the provider refused or failed the request; the server's log has the cause",
        retry_after_seconds=int(retry_after) if retry_after.isdecimal() else default_seconds,
    )


def convert_api_error(error: openai.APIError) -> PanelwiseError:
    add_request_log_fields(
        provider_error_type=error.type or type(error).__name__, provider_error_param=error.param
    )
    # An account without credit is identified by its error's type as well as by its code.
    named_type = ERROR_TYPES_BY_CODE.get(str(error.type))
    if not isinstance(error, openai.APIStatusError):
        return convert_error_code(error.code or "", named_type or UnavailableError)
    add_request_log_fields(provider_status=error.status_code, provider_request_id=error.request_id)
    return convert_error_code(
        error.code or "",
        named_type or get_error_type_of_status(error.status_code),
        error.response.headers.get("retry-after", ""),
    )


@contextmanager
def translate_openai_errors() -> Iterator[None]:
    try:
        yield
    except (JSONDecodeError, UnicodeDecodeError) as error:
        raise UnavailableError("the provider's reply is not JSON") from error
    except openai.APITimeoutError as error:
        raise DeadlineExceededError("the connection to the provider timed out") from error
    except openai.APIError as error:
        raise convert_api_error(error) from error
