from contextlib import ExitStack, closing

import pytest

from dev.production import run_production_server
from dev.settings import DevSettings
from dev.socket_client import SocketClient
from tomoni.clock import get_system_time


@pytest.fixture(scope="package")
def server(config, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("server") / "server.log"
    with run_production_server(config, DevSettings().test_port_base + 3, log_path) as server:
        yield server


@pytest.fixture(autouse=True)
def align_clock(clock):
    """A test's sessions must be current for the server, which has the system's clock."""
    clock.now = get_system_time()


@pytest.fixture
def open_socket(server, sign_in):
    with ExitStack() as stack:

        def open_with_auth(auth):
            return stack.enter_context(closing(SocketClient(server.port, auth)))

        # An event proves that the listener is up, so its first broadcast cannot reach a test.
        probe = sign_in("Probe")
        probe_socket = open_with_auth({"token": probe.token})
        probe.create_invite()
        assert probe_socket.receive() == SocketClient.CHANGED
        yield open_with_auth


@pytest.fixture
def connect(open_socket):
    def connect_phone(phone):
        socket_client = open_socket({"token": phone.token})
        assert socket_client.handshake_packet.startswith(SocketClient.CONNECTED)
        return socket_client

    return connect_phone
