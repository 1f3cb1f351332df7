"""Delivers a push over the phone's socket, which any web process may hold.

The worker publishes the push. The process that holds the socket emits it, and publishes the
phone's acknowledgement, for which the worker waits.
"""

import json
import math
import threading
import time
from uuid import uuid4

from sqlalchemy import Engine, delete, select
from sqlalchemy.dialects.postgresql import insert

from tomoni.database import SessionId
from tomoni.events.listener import NotificationListener
from tomoni.events.publishing import publish
from tomoni.events.sockets import SocketHub
from tomoni.push import PushError
from tomoni.reminders.models import PushToken, SessionSocket

PUSH_EVENT = "push"
PUSH_CHANNEL = "tomoni_push"
ACKNOWLEDGEMENT_CHANNEL = "tomoni_push_acknowledgement"
ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 5
SOCKET_CACHE_SECONDS = 1


class SocketPushSender:
    """The worker's side. It connects to the database on its first push."""

    def __init__(
        self, engine: Engine, timeout_seconds: float = ACKNOWLEDGEMENT_TIMEOUT_SECONDS
    ) -> None:
        self._engine = engine
        self._timeout_seconds = timeout_seconds
        self._acknowledgements_by_relay_id: dict[str, threading.Event] = {}
        self._socket_ids_by_token: dict[str, str] = {}
        self._socket_cache_expires_at = -math.inf
        self._socket_cache_lock = threading.Lock()
        self._is_listening = threading.Event()
        self.listener = NotificationListener(engine, self._is_listening.set)
        self.listener.subscribe(ACKNOWLEDGEMENT_CHANNEL, self._record_acknowledgement)

    def send(self, token: str, title: str, body: str, *, dose_id: str) -> None:
        socket_id = self._find_socket_id(token)
        if socket_id is None:
            raise PushError("The installation has no connected socket.")
        self.listener.start()
        if not self._is_listening.wait(self._timeout_seconds):
            raise PushError(f"LISTEN did not start within {self._timeout_seconds} s.")
        self._relay_push(socket_id, {"title": title, "body": body, "doseId": dose_id})

    def _find_socket_id(self, token: str) -> str | None:
        """Most recipients have the app closed, so one query serves all the pushes of a second."""
        with self._socket_cache_lock:
            if time.monotonic() >= self._socket_cache_expires_at:
                query = select(PushToken.token, SessionSocket.socket_id).join(
                    SessionSocket, SessionSocket.session_id == PushToken.session_id
                )
                with self._engine.connect() as connection:
                    self._socket_ids_by_token = {
                        row.token: row.socket_id for row in connection.execute(query)
                    }
                self._socket_cache_expires_at = time.monotonic() + SOCKET_CACHE_SECONDS
            return self._socket_ids_by_token.get(token)

    def _relay_push(self, socket_id: str, push: dict[str, str]) -> None:
        relay_id = str(uuid4())
        acknowledgement = self._acknowledgements_by_relay_id[relay_id] = threading.Event()
        payload = json.dumps({"relayId": relay_id, "socketId": socket_id, "push": push})
        try:
            with self._engine.begin() as connection:
                publish(connection, PUSH_CHANNEL, payload)
            if not acknowledgement.wait(self._timeout_seconds):
                raise PushError(f"No acknowledgement arrived within {self._timeout_seconds} s.")
        finally:
            del self._acknowledgements_by_relay_id[relay_id]

    def _record_acknowledgement(self, relay_id: str) -> None:
        if acknowledgement := self._acknowledgements_by_relay_id.get(relay_id):
            acknowledgement.set()


class PushRelay:
    """A web process's side. It records its sockets, so a push to a closed app fails at once."""

    def __init__(self, hub: SocketHub, engine: Engine) -> None:
        self._hub = hub
        self._engine = engine
        hub.connect_handlers.append(self._insert_socket)
        hub.disconnect_handlers.append(self._delete_socket)
        hub.listener.subscribe(PUSH_CHANNEL, self._emit_push)

    def _insert_socket(self, socket_id: str, session_id: SessionId) -> None:
        with self._engine.begin() as connection:
            connection.execute(
                insert(SessionSocket)
                .values(session_id=session_id, socket_id=socket_id)
                .on_conflict_do_update(index_elements=["session_id"], set_={"socket_id": socket_id})
            )

    def _delete_socket(self, socket_id: str) -> None:
        with self._engine.begin() as connection:
            connection.execute(delete(SessionSocket).where(SessionSocket.socket_id == socket_id))

    def _emit_push(self, payload: str) -> None:
        """Emit to the socket. This does nothing in a process that does not hold it."""
        relay = json.loads(payload)
        self._hub.socketio.server.emit(
            PUSH_EVENT,
            relay["push"],
            to=relay["socketId"],
            callback=lambda *_: self._publish_acknowledgement(relay["relayId"]),
        )

    def _publish_acknowledgement(self, relay_id: str) -> None:
        with self._engine.begin() as connection:
            publish(connection, ACKNOWLEDGEMENT_CHANNEL, relay_id)
