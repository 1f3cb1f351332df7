"""Clients that follow the sync protocol, and are never told about a fault."""

import threading
from contextlib import suppress
from uuid import uuid4

from requests import RequestException
from websocket import WebSocketException

from dev.production import wait_until
from dev.socket_client import SocketClient
from tests.support.records import build_upsert


class RetryingPhone:
    def __init__(self, server, token, couple_id):
        self._server = server
        self._token = token
        self._couple_id = couple_id
        self._cursor = ""
        self.acknowledged_ids = set()
        self.pulled_ids = set()
        self.retry_count = 0

    def write_event(self):
        """With `baseRevision` 0, a retry that the server applied twice would be refused."""
        record_id = uuid4().hex
        upsert = build_upsert("calendarEvent", record_id, cycleId=None)
        mutation = {**upsert, "mutationId": record_id, "baseRevision": 0}
        body = {"coupleId": self._couple_id, "mutations": [mutation]}
        [result] = self._request("POST", "/records/batch", json=body)["results"]
        assert result["error"] is None
        self.acknowledged_ids.add(record_id)

    def write_until(self, stop_requested: threading.Event):
        while not stop_requested.is_set():
            self.write_event()

    def pull_changes(self):
        has_more = True
        while has_more:
            page = self._request("GET", "/sync", params={"since": self._cursor})
            self.pulled_ids |= {record["id"] for record in page["records"]}
            self._cursor, has_more = page["cursor"], page["hasMore"]

    def listen_until(self, stop_requested: threading.Event):
        """Pull on connecting and on each event, and never poll."""
        while not stop_requested.wait(0.05):
            with suppress(OSError, WebSocketException):
                socket_client = SocketClient(self._server.port, {"token": self._token})
                is_connected = socket_client.handshake_packet.startswith(SocketClient.CONNECTED)
                while is_connected and not stop_requested.is_set():
                    self.pull_changes()
                    is_connected = socket_client.receive() == SocketClient.CHANGED
                socket_client.close()

    def _request(self, method, path, **options):
        """Retry after a network error or a 503. Any other failure fails the test."""
        responses = []

        def attempt_request():
            with suppress(RequestException):
                response = self._server.request(method, path, token=self._token, **options)
                if response.status_code != 503:
                    responses.append(response)
            self.retry_count += not responses
            return responses

        wait_until(attempt_request)
        assert responses[0].status_code == 200
        return responses[0].json()
