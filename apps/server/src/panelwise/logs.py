"""JSON logs that hold no material and no client address."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def redact_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Keeps an exception's type and stack. Its message can quote the request."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exception_type"] = type(error).__name__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def is_anonymous_record(record: logging.LogRecord) -> bool:
    """Rejects uvicorn's access, WebSocket and debug records, which hold client addresses."""
    return (
        record.name != "uvicorn.access"
        and record.levelno >= logging.INFO
        and '"WebSocket ' not in str(record.msg)
    )


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        redact_exception,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )

    handler = logging.StreamHandler(sys.stderr)
    # With OPENAI_LOG=debug, the SDK emits request bodies at the DEBUG level.
    handler.setLevel(logging.INFO)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("panelwise").setLevel(logging.INFO)

    for logger_name in ("uvicorn", "uvicorn.access", "uvicorn.asgi", "uvicorn.error"):
        uvicorn_logger = logging.getLogger(logger_name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.addFilter(is_anonymous_record)
