"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the worker count."""

import logging
import signal

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

from tomoni.logs import RedactingFormatter

wsgi_app = "tomoni.wsgi:application"
worker_class = "gevent"
# Each open app holds one WebSocket.
worker_connections = 10_000
# Longer than a proxy's idle timeout, so that the proxy is the side that closes a connection.
keepalive = 75
# WebSockets never finish, so a shutdown always lasts this long.
graceful_timeout = 10
control_socket_disable = True
# The application writes the access log, without URLs.
accesslog = None


def _is_free_of_request_text(record: logging.LogRecord) -> bool:
    """gunicorn's reports of a malformed or failed request quote its URL or headers."""
    return "request" not in str(record.msg).lower()


def on_starting(arbiter: Arbiter) -> None:
    arbiter.log.error_log.addFilter(_is_free_of_request_text)
    for handler in arbiter.log.error_log.handlers:
        handler.setFormatter(RedactingFormatter())


def post_worker_init(worker: Worker) -> None:
    # Imported here, after the worker has applied gevent's patches.
    from psycogreen.gevent import patch_psycopg  # noqa: PLC0415

    patch_psycopg()
    # Ctrl-C reaches the whole process group. The arbiter then stops its workers itself, and a
    # second signal would interrupt their exit.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    worker.log.info("Worker is ready")
