"""The worker process: `flask --app tomoni.wsgi reminders run`."""

import logging
import signal
import threading

from flask import Blueprint

from tomoni.reminders.deliveries import process_deliveries
from tomoni.services import Services, get_services

PASS_INTERVAL_SECONDS = 10

logger = logging.getLogger(__name__)

blueprint = Blueprint("reminders", __name__)
blueprint.cli.help = "Partner pushes."


@blueprint.cli.command("run")
def run_worker_command() -> None:
    """Send partner pushes until SIGINT or SIGTERM."""
    run_worker(get_services())


def run_worker(services: Services) -> None:
    # A signal lets the pass finish: a push that is sent but not recorded would be sent again.
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    while not stop_requested.is_set():
        try:
            process_deliveries(services)
        except Exception:
            logger.exception("A pass failed; retrying in %d s", PASS_INTERVAL_SECONDS)
        stop_requested.wait(PASS_INTERVAL_SECONDS)
