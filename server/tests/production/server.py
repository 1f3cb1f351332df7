import json
import os
import socket
import subprocess
import sys

import requests
import websocket

from dev.settings import SERVER_DIRECTORY, DevSettings
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until

PORT = DevSettings().test_port_base + 3
UNUSED_SMTP_PORT = DevSettings().test_port_base + 4
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def build_environment(config):
    return {
        **os.environ,
        "DATABASE_URL": config.database_url,
        "SECRET_KEY": config.secret_key.get_secret_value(),
        "PUBLIC_URL": str(config.public_url),
        "SMTP_URL": f"smtp://127.0.0.1:{UNUSED_SMTP_PORT}",
        "MAIL_FROM": "no-reply@example.com",
    }


class ProductionServer:
    def __init__(self, config, log_path):
        self.log_path = log_path
        with log_path.open("w") as log_file:
            self._process = subprocess.Popen(
                [
                    sys.executable,
                    "-m",
                    "gunicorn",
                    f"--bind=127.0.0.1:{PORT}",
                    "--workers=1",
                    "--graceful-timeout=0",
                ],
                cwd=SERVER_DIRECTORY,
                env=build_environment(config),
                stdout=log_file,
                stderr=log_file,
            )

    def wait_until_ready(self):
        wait_until(lambda: "Booting worker" in self.log_path.read_text())
        assert self.request("GET", "/health").status_code == 200

    def stop(self):
        self._process.terminate()
        self._process.wait(TIMEOUT_SECONDS)

    def request(self, method, path, *, is_https=True, headers=None, **options):
        return requests.request(
            method,
            f"http://127.0.0.1:{PORT}{path}",
            headers={**(PROXY_HEADERS if is_https else {}), **(headers or {})},
            timeout=TIMEOUT_SECONDS,
            **options,
        )

    def send_raw_request(self, data):
        with socket.create_connection(("127.0.0.1", PORT), TIMEOUT_SECONDS) as connection:
            connection.sendall(data)
            return connection.recv(1024)


class SocketClient:
    """Speaks the Socket.IO wire protocol, so that tests see each packet in order."""

    CONNECTED = "40"
    DISCONNECTED = "41"
    CHANGED = '42["changed"]'
    UNAUTHORIZED = '44{"message":"unauthorized"}'

    def __init__(self, auth):
        self._websocket = websocket.create_connection(
            f"ws://127.0.0.1:{PORT}/socket.io/?EIO=4&transport=websocket",
            header=PROXY_HEADERS,
            timeout=TIMEOUT_SECONDS,
        )
        self._websocket.recv()  # The Engine.IO handshake.
        self._websocket.send(f"{self.CONNECTED}{json.dumps(auth)}")
        self.handshake_packet = self.receive()

    def send(self, packet):
        self._websocket.send(packet)

    def receive(self):
        return self._websocket.recv()

    def close(self):
        self._websocket.close()
