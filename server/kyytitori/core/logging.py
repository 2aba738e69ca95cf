"""One JSON object per line on standard output."""

import logging
import sys
from pathlib import PurePath
from traceback import walk_tb

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from kyytitori.core.database import get_sqlstate

# At INFO these log client addresses, query strings or every job run.
VERBOSE_LOGGER_NAMES = ("uvicorn", "apscheduler", "alembic")
MAX_EXCEPTION_CHAIN_LENGTH = 5


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message: those of PostgreSQL, Pydantic and SMTP quote the offending values."""
    return {
        "type": type(error).__name__,
        "sqlstate": get_sqlstate(error),
        "frames": [
            f"{'/'.join(PurePath(frame.f_code.co_filename).parts[-3:])}:{line_number}"
            for frame, line_number in walk_tb(error.__traceback__)
        ],
    }


def redact_exception(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    _, error, _ = event.pop("exc_info", None) or (None, None, None)
    if error is None:
        return event
    # asyncio appends the exception's message to its own, after the first line.
    event["event"] = event["event"].partition("\n")[0]
    event["exceptions"] = []
    while error is not None and len(event["exceptions"]) < MAX_EXCEPTION_CHAIN_LENGTH:
        event["exceptions"].append(describe_exception(error))
        error = error.__cause__ or error.__context__
    return event


SHARED_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
]


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[*SHARED_PROCESSORS, structlog.stdlib.add_logger_name, redact_exception],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
    # The access log skips the standard library, whose records cost several times as much.
    structlog.configure(
        processors=[*SHARED_PROCESSORS, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
