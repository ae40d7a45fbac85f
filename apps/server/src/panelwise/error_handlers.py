"""Turns every failure into an `ErrorResponse`. FastAPI's default handlers echo the request."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response, WebSocket, status
from fastapi.exceptions import RequestValidationError, WebSocketRequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from panelwise.error_responses import ErrorResponse, describe_validation_errors
from panelwise.errors import ErrorCode, InvalidRequestError, PanelwiseError, SourceTooLargeError
from panelwise.request_log import add_request_log_fields

# nginx's status for a request that its client abandoned. It is only ever logged.
CLIENT_CLOSED_REQUEST_STATUS = 499
SOURCE_TEXT_LOCATION = ("body", "source", "text", "text")


def create_error_response(status_code: int, code: ErrorCode, message: str) -> Response:
    add_request_log_fields(code=code, message=message)
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code)


def convert_error(error: PanelwiseError) -> Response:
    response = create_error_response(error.status_code, error.code, error.message)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def is_oversized_source(validation_error: Mapping[str, Any]) -> bool:
    location = validation_error["loc"]
    is_source_content = location == SOURCE_TEXT_LOCATION or location[-1] == "dataBase64"
    return bool(is_source_content and validation_error["type"] == "string_too_long")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(PanelwiseError)
    async def handle_panelwise_error(_request: Request, error: PanelwiseError) -> Response:
        return convert_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_request: Request, error: RequestValidationError) -> Response:
        is_too_large = any(map(is_oversized_source, error.errors()))
        error_type = SourceTooLargeError if is_too_large else InvalidRequestError
        return convert_error(error_type(describe_validation_errors(error.errors())))

    @app.exception_handler(WebSocketRequestValidationError)
    async def handle_invalid_socket_request(websocket: WebSocket, _error: Exception) -> None:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        # FastAPI raises a 400 for a body that does not parse.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return convert_error(InvalidRequestError("body: json_invalid"))
        response = create_error_response(error.status_code, ErrorCode.INVALID_REQUEST, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: Exception) -> Response:
        add_request_log_fields(code="client_disconnected")
        return Response(status_code=CLIENT_CLOSED_REQUEST_STATUS)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, error: Exception) -> Response:
        return create_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR,
            ErrorCode.UNAVAILABLE,
            f"unexpected {type(error).__name__}",
        )
