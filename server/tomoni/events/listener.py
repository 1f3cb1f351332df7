import logging
import selectors
import threading
from collections.abc import Callable
from contextlib import closing
from typing import cast

import psycopg2.extensions
from sqlalchemy import Engine

RECONNECT_DELAY_SECONDS = 1
STOP_CHECK_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


class NotificationListener:
    """The process's one `LISTEN` connection, which reconnects until it is stopped.

    `on_listening` runs after each connection is made, since notifications sent before it are lost.
    A handler that raises causes a reconnection, for the same reason.
    """

    def __init__(self, engine: Engine, on_listening: Callable[[], None]) -> None:
        self._engine = engine
        self._on_listening = on_listening
        self._handlers_by_channel: dict[str, Callable[[str], None]] = {}
        self._start_lock = threading.Lock()
        self._is_started = False
        self._stop_requested = threading.Event()

    def subscribe(self, channel: str, handle_payload: Callable[[str], None]) -> None:
        """Register the handler of `channel`. Call this before `start`."""
        self._handlers_by_channel[channel] = handle_payload

    def start(self) -> None:
        """Start listening in the background, unless already started."""
        with self._start_lock:
            if not self._is_started:
                self._is_started = True
                threading.Thread(target=self._run, name="listener", daemon=True).start()

    def stop(self) -> None:
        self._stop_requested.set()

    def _run(self) -> None:
        while not self._stop_requested.is_set():
            try:
                with closing(self._connect()) as connection:
                    self._listen(connection)
            except Exception:
                logger.exception("The listener failed; reconnecting")
                self._stop_requested.wait(RECONNECT_DELAY_SECONDS)

    def _connect(self) -> psycopg2.extensions.connection:
        pooled_connection = self._engine.raw_connection()
        connection = cast("psycopg2.extensions.connection", pooled_connection.driver_connection)
        pooled_connection.detach()
        connection.autocommit = True
        return connection

    def _listen(self, connection: psycopg2.extensions.connection) -> None:
        with connection.cursor() as cursor:
            for channel in self._handlers_by_channel:
                cursor.execute(f"LISTEN {channel}")
        self._on_listening()

        with selectors.DefaultSelector() as selector:
            selector.register(connection, selectors.EVENT_READ)
            while not self._stop_requested.is_set():
                connection.poll()
                while connection.notifies:
                    notification = connection.notifies.pop(0)
                    self._handlers_by_channel[notification.channel](notification.payload)
                selector.select(STOP_CHECK_INTERVAL_SECONDS)
