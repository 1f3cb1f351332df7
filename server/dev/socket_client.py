import json

import websocket

from dev.production import PROXY_HEADERS, TIMEOUT_SECONDS


class SocketClient:
    """Speaks the Socket.IO wire protocol, so that its user sees each packet in order."""

    PING = "2"
    PONG = "3"
    CONNECTED = "40"
    DISCONNECTED = "41"
    CHANGED = '42["changed"]'
    UNAUTHORIZED = '44{"message":"unauthorized"}'

    def __init__(self, port: int, auth: object) -> None:
        self._websocket = websocket.create_connection(
            f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket",
            header=PROXY_HEADERS,
            timeout=TIMEOUT_SECONDS,
        )
        self.receive()  # The Engine.IO handshake.
        self.send(f"{self.CONNECTED}{json.dumps(auth)}")
        self.handshake_packet = self.receive()

    def send(self, packet: str) -> None:
        self._websocket.send(packet)

    def receive(self) -> str:
        """Return the next packet that is not a ping, or an empty string after a close frame."""
        while (packet := str(self._websocket.recv())) == self.PING:
            self.send(self.PONG)
        return packet

    def close(self) -> None:
        self._websocket.close()
