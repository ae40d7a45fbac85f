"""The API's errors. A message is logged and sent to the client, so it never quotes the request."""

from enum import StrEnum
from http import HTTPStatus
from typing import ClassVar


class ErrorCode(StrEnum):
    SAFETY = "safety"
    LEARNER_AT_RISK = "learner_at_risk"
    EMPTY_SOURCE = "empty_source"
    PASSWORD_PROTECTED = "password_protected"
    TOO_MANY_PAGES = "too_many_pages"
    UNREADABLE_FILE = "unreadable_file"
    LEGACY_FORMAT = "legacy_format"
    INVALID_REQUEST = "invalid_request"
    SOURCE_TOO_LARGE = "source_too_large"
    RATE_LIMITED = "rate_limited"
    DAILY_LIMIT_EXCEEDED = "daily_limit_exceeded"
    BAD_OUTPUT = "bad_output"
    PROVIDER_ERROR = "provider_error"
    UNAVAILABLE = "unavailable"
    TIMEOUT = "timeout"


class PanelwiseError(Exception):
    code: ClassVar[ErrorCode]
    status_code: ClassVar[HTTPStatus]

    def __init__(self, message: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.retry_after_seconds = retry_after_seconds


class SafetyError(PanelwiseError):
    code = ErrorCode.SAFETY
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class LearnerAtRiskError(PanelwiseError):
    code = ErrorCode.LEARNER_AT_RISK
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class EmptySourceError(PanelwiseError):
    code = ErrorCode.EMPTY_SOURCE
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class PasswordProtectedError(PanelwiseError):
    code = ErrorCode.PASSWORD_PROTECTED
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class TooManyPagesError(PanelwiseError):
    code = ErrorCode.TOO_MANY_PAGES
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class UnreadableFileError(PanelwiseError):
    code = ErrorCode.UNREADABLE_FILE
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class LegacyFormatError(PanelwiseError):
    code = ErrorCode.LEGACY_FORMAT
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidRequestError(PanelwiseError):
    code = ErrorCode.INVALID_REQUEST
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class SourceTooLargeError(PanelwiseError):
    code = ErrorCode.SOURCE_TOO_LARGE
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RateLimitedError(PanelwiseError):
    code = ErrorCode.RATE_LIMITED
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class DailyLimitExceededError(PanelwiseError):
    code = ErrorCode.DAILY_LIMIT_EXCEEDED
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class BadOutputError(PanelwiseError):
    code = ErrorCode.BAD_OUTPUT
    status_code = HTTPStatus.BAD_GATEWAY


class ProviderError(PanelwiseError):
    """A provider failure that a retry cannot fix."""

    code = ErrorCode.PROVIDER_ERROR
    status_code = HTTPStatus.BAD_GATEWAY


class UnavailableError(PanelwiseError):
    code = ErrorCode.UNAVAILABLE
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class DeadlineExceededError(PanelwiseError):
    code = ErrorCode.TIMEOUT
    status_code = HTTPStatus.GATEWAY_TIMEOUT
