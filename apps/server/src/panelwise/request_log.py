"""Logs one record for each HTTP request."""

import logging
import time
from contextvars import ContextVar
from http import HTTPStatus

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from panelwise.errors import ErrorCode

# The level follows the code, because a stream that fails has status 200.
SERVER_ERROR_CODES = {
    ErrorCode.BAD_OUTPUT,
    ErrorCode.PROVIDER_ERROR,
    ErrorCode.TIMEOUT,
    ErrorCode.UNAVAILABLE,
    "internal_error",
}

logger = structlog.get_logger(__name__)

# The value is mutated in place, so that child tasks add to their request's record.
request_log_fields: ContextVar[dict[str, object]] = ContextVar("request_log_fields")


def add_request_log_fields(**fields: object) -> None:
    request_log_fields.get({}).update(fields)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        fields: dict[str, object] = {"code": "ok"}
        token = request_log_fields.set(fields)
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        except Exception:
            fields["code"] = "internal_error"
            raise
        finally:
            request_log_fields.reset(token)
            logger.log(
                logging.ERROR if fields["code"] in SERVER_ERROR_CODES else logging.INFO,
                "request",
                # The template, not the requested path, which the client controls.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                **fields,
            )
