"""What every HTTP response passes through: headers, compression and the access log."""

import logging
import time

from flask import Flask, Response, g, request
from isal import igzip

MIN_COMPRESSED_BYTES = 1024
# ISA-L at this level shrinks a sync page over tenfold, several times faster than zlib.
GZIP_LEVEL = 1

logger = logging.getLogger("tomoni.access")


def build_json_response(body_json: str) -> Response:
    return Response(body_json, content_type="application/json")


def register_response_hooks(app: Flask) -> None:
    app.before_request(_record_start_time)
    # Flask runs these in reverse order.
    app.after_request(_log_access)
    app.after_request(_compress)
    app.after_request(_add_privacy_headers)


def _record_start_time() -> None:
    g.start_time = time.perf_counter()


def _add_privacy_headers(response: Response) -> Response:
    response.headers.add("Cache-Control", "no-store")
    response.headers.add("X-Content-Type-Options", "nosniff")
    return response


def _compress(response: Response) -> Response:
    body = response.get_data()
    if len(body) >= MIN_COMPRESSED_BYTES and request.accept_encodings["gzip"]:
        response.set_data(igzip.compress(body, GZIP_LEVEL))
        response.content_encoding = "gzip"
    return response


def _log_access(response: Response) -> Response:
    """Log the route's template, since the URL itself may hold an invite code or a record id."""
    logger.info(
        "%s %s %d %.0f ms",
        request.method,
        request.url_rule or "(no route)",
        response.status_code,
        (time.perf_counter() - g.start_time) * 1000,
    )
    return response
