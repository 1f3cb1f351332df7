"""Limits on the body of a request."""

from typing import Any

from flask import Flask
from flask.json.provider import DefaultJSONProvider

MAX_BODY_BYTES = 1024 * 1024


class DepthLimitedJsonProvider(DefaultJSONProvider):
    """Reports JSON that is nested too deeply as malformed, like any other parse failure."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:  # noqa: ANN401
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested too deeply") from error


def limit_request_bodies(app: Flask) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.json = DepthLimitedJsonProvider(app)
