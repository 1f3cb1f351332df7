from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.middleware.proxy_fix import ProxyFix

from tomoni.error_handlers import build_error_response
from tomoni.errors import ApiError, ErrorCode

HSTS_HEADER = ("Strict-Transport-Security", "max-age=31536000; includeSubDomains")
# A load balancer probes this path directly, without TLS.
HEALTH_PATH = "/health"


def require_https(application: WSGIApplication, trusted_proxy_count: int) -> WSGIApplication:
    """Refuse every request, sockets included, that did not reach the proxy over TLS."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["wsgi.url_scheme"] == "https":
            return application(
                environ,
                lambda status, headers, exc_info=None: start_response(
                    status, [*headers, HSTS_HEADER], exc_info
                ),
            )
        if environ["PATH_INFO"] == HEALTH_PATH:
            return application(environ, start_response)
        return build_error_response(ApiError(ErrorCode.HTTPS_REQUIRED))(environ, start_response)

    return ProxyFix(handle_request, x_for=trusted_proxy_count, x_proto=1)
