"""Maps OpenAI's failures to ours. Its messages can quote the prompt, so only codes are kept."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from json import JSONDecodeError

import openai

from panelwise.errors import (
    DeadlineExceededError,
    PanelwiseError,
    RateLimitedError,
    SafetyError,
    SourceTooLargeError,
    UnavailableError,
    UnreadableFileError,
)
from panelwise.request_log import add_request_log_fields

DEFAULT_RETRY_AFTER_SECONDS = 20
QUOTA_ERROR_NAME = "insufficient_quota"
RATE_LIMIT_CODES = {"rate_limit_exceeded", "slow_down"}
REJECTION_TYPES_BY_CODE: dict[str | None, type[PanelwiseError]] = {
    "invalid_prompt": SafetyError,
    "bio_policy": SafetyError,
    "image_content_policy_violation": SafetyError,
    "misalignment_policy_violation": SafetyError,
    "moderation_blocked": SafetyError,
    "context_length_exceeded": SourceTooLargeError,
    "invalid_file": UnreadableFileError,
    "unsupported_file": UnreadableFileError,
}


def create_rate_limit_error(retry_after: str = "") -> RateLimitedError:
    seconds = int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
    return RateLimitedError("the provider's rate limit is reached", retry_after_seconds=seconds)


def convert_error_code(code: str | None) -> PanelwiseError:
    add_request_log_fields(provider_error_code=code)
    if code in REJECTION_TYPES_BY_CODE:
        return REJECTION_TYPES_BY_CODE[code](f"the provider rejected the request with code={code}")
    if code in RATE_LIMIT_CODES:
        return create_rate_limit_error()
    return UnavailableError("the provider failed; the server's log has the cause")


def convert_status_error(error: openai.APIStatusError) -> PanelwiseError:
    add_request_log_fields(
        provider_status=error.status_code,
        provider_error_code=error.code,
        provider_request_id=error.request_id,
    )
    # An account without credit also gets a 429, but waiting does not help it.
    is_out_of_credit = QUOTA_ERROR_NAME in {error.type, error.code}
    if error.status_code == HTTPStatus.TOO_MANY_REQUESTS and not is_out_of_credit:
        return create_rate_limit_error(error.response.headers.get("retry-after", ""))
    return convert_error_code(error.code)


@contextmanager
def translate_openai_errors() -> Iterator[None]:
    try:
        yield
    except JSONDecodeError as error:
        raise UnavailableError("the provider's reply is not JSON") from error
    except openai.APITimeoutError as error:
        raise DeadlineExceededError("the connection to the provider timed out") from error
    except openai.APIError as error:
        add_request_log_fields(provider_error_type=error.type or type(error).__name__)
        if isinstance(error, openai.APIStatusError):
            raise convert_status_error(error) from error
        raise convert_error_code(error.code) from error
