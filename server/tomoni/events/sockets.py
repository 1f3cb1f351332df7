"""Relays PostgreSQL notifications to the Socket.IO clients of this process."""

import logging
from collections.abc import Callable

from flask import Flask
from flask_socketio import SocketIO
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from tomoni.auth.caller import load_caller
from tomoni.auth.models import Session
from tomoni.auth.tokens import decode_token
from tomoni.database import SessionId, UserId, is_any_of
from tomoni.errors import ApiError, ErrorCode
from tomoni.events.listener import NotificationListener
from tomoni.events.publishing import CHANGE_CHANNEL, REVOCATION_CHANNEL, parse_change_payload
from tomoni.services import Services

CHANGED_EVENT = "changed"
# A client sends only its token.
MAX_MESSAGE_BYTES = 4096

logger = logging.getLogger(__name__)


def get_user_room(user_id: UserId) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: SessionId) -> str:
    return f"session:{session_id}"


class SocketHub:
    """Each authenticated socket is in its user's room and in its session's room."""

    def __init__(self, app: Flask, services: Services) -> None:
        self._services = services
        self._session_ids_by_socket_id: dict[str, SessionId] = {}
        # Each gets the socket's id. A database error in a connect handler refuses the socket.
        self.connect_handlers: list[Callable[[str, SessionId], None]] = []
        self.disconnect_handlers: list[Callable[[str], None]] = []

        self.socketio = SocketIO(
            app,
            async_mode="gevent",
            # Long polling would need sticky sessions between processes.
            transports=["websocket"],
            # No cookie authenticates a socket, so its Origin is irrelevant.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self._server = self.socketio.server
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)

        self.listener = NotificationListener(services.engine, self._recover_lost_notifications)
        self.listener.subscribe(CHANGE_CHANNEL, self._emit_change)
        self.listener.subscribe(REVOCATION_CHANNEL, self._disconnect_session)

    def _handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        # Started here and not in `create_app`, so that a Flask command does not listen.
        self.listener.start()
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            self._admit(socket_id, token if isinstance(token, str) else "")
        except ApiError as error:
            self._session_ids_by_socket_id.pop(socket_id, None)
            raise SocketRefusedError(error.code.value) from None

    def _admit(self, socket_id: str, token: str) -> None:
        claims = decode_token(self._services.config, token)
        # Socket.IO cannot disconnect a socket that is still connecting. A revocation that arrives
        # during the query removes this entry instead.
        self._session_ids_by_socket_id[socket_id] = claims.session_id
        try:
            with self._services.engine.connect() as connection:
                load_caller(connection, claims.session_id, self._services.clock())
            for handler in self.connect_handlers:
                handler(socket_id, claims.session_id)
        except SQLAlchemyError:
            logger.exception("A socket's session could not be checked")
            raise ApiError(ErrorCode.DATABASE_UNAVAILABLE) from None
        if socket_id not in self._session_ids_by_socket_id:
            raise ApiError(ErrorCode.UNAUTHORIZED)
        self._server.enter_room(socket_id, get_user_room(claims.user_id))
        self._server.enter_room(socket_id, get_session_room(claims.session_id))

    def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self._session_ids_by_socket_id.pop(socket_id, None)
        try:
            for handler in self.disconnect_handlers:
                handler(socket_id)
        except SQLAlchemyError:
            logger.exception("A socket's disconnection could not be recorded")

    def _emit_change(self, payload: str) -> None:
        for user_id in parse_change_payload(payload):
            self._server.emit(CHANGED_EVENT, to=get_user_room(user_id))

    def _disconnect_session(self, session_id: str) -> None:
        for socket_id, socket_session_id in list(self._session_ids_by_socket_id.items()):
            if socket_session_id == session_id:
                self._session_ids_by_socket_id.pop(socket_id, None)
                self._server.disconnect(socket_id)

    def _recover_lost_notifications(self) -> None:
        """Disconnect the sessions revoked while nothing listened, and tell the rest to sync."""
        connected_ids = set(self._session_ids_by_socket_id.values())
        with self._services.engine.connect() as connection:
            valid_ids = set(
                connection.scalars(select(Session.id).where(is_any_of(Session.id, connected_ids)))
            )
        for session_id in connected_ids - valid_ids:
            self._disconnect_session(session_id)
        self._server.emit(CHANGED_EVENT)
