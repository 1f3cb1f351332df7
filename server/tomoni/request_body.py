"""Limits on the body of a request."""

from typing import Any

from flask import Flask
from flask.json.provider import DefaultJSONProvider
from werkzeug.exceptions import RequestEntityTooLarge

MAX_BODY_BYTES = 1024 * 1024


class LimitedJsonProvider(DefaultJSONProvider):
    """Refuses JSON that is too long, and treats excessive nesting as any other parse failure."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:  # noqa: ANN401
        if len(s) > MAX_BODY_BYTES:
            raise RequestEntityTooLarge
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested too deeply") from error


def limit_request_bodies(app: Flask) -> None:
    # Werkzeug truncates a chunked body at this length, so the extra byte reveals an oversized one.
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1
    app.json = LimitedJsonProvider(app)
