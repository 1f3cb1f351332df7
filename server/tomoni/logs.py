"""Logging that holds no email, code, token or record data.

gunicorn imports this module before gevent patches the standard library, so it imports nothing else.
"""

import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack but not its text, which may quote user data.

    PostgreSQL quotes the failing row, pydantic the input, and an SMTP server the recipient.
    """

    def __init__(self) -> None:
        super().__init__("%(asctime)s [%(process)d] %(levelname)s %(name)s: %(message)s")

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        descriptions = []
        error = exception_info[1]
        while error is not None:
            descriptions.append(_describe_exception(error))
            error = error.__cause__
        return "\nCaused by: ".join(descriptions)


def _describe_exception(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    return "".join([name, "\n", *traceback.format_tb(error.__traceback__)]).rstrip()


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("tomoni").setLevel(level)
