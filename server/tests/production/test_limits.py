"""Input past a limit is refused by a worker that cannot allocate enough memory to hold it."""

import json
from contextlib import suppress
from itertools import repeat

import psutil
import pytest
from websocket import WebSocketConnectionClosedException

from tests.support.records import build_upsert

MEBIBYTE = 1024 * 1024
MEMORY_ALLOWANCE_BYTES = 64 * MEBIBYTE
OVERSIZED_MEBIBYTE_COUNT = 128
JSON_WHITESPACE = b" " * MEBIBYTE

pytestmark = pytest.mark.skipif(not psutil.LINUX, reason="Only Linux can limit another process")


@pytest.fixture(autouse=True)
def cap_worker_memory(server):
    [worker] = server.get_workers()
    original_limits = worker.rlimit(psutil.RLIMIT_AS)
    cap_bytes = worker.memory_info().vms + MEMORY_ALLOWANCE_BYTES
    worker.rlimit(psutil.RLIMIT_AS, (cap_bytes, original_limits[1]))
    yield
    worker.rlimit(psutil.RLIMIT_AS, original_limits)
    assert "MemoryError" not in server.log_path.read_text()


@pytest.fixture
def send_batch(server, patient):
    def send_mutations(mutations):
        body = {"coupleId": patient.couple_id, "mutations": mutations}
        data = json.dumps(body, separators=(",", ":"))
        return server.request("POST", "/records/batch", token=patient.token, data=data)

    return send_mutations


def get_json_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    ("length_header", "body_start"),
    [
        ("Content-Length: 1000000000", b""),
        ("Transfer-Encoding: chunked", b"40000000\r\n" + JSON_WHITESPACE + b" " * 16_384),
    ],
    ids=["declared length", "one chunk"],
)
def test_gigabyte_body_is_refused_before_it_has_arrived(server, length_header, body_start):
    head = f"POST /auth/request HTTP/1.1\r\nHost: a\r\nX-Forwarded-Proto: https\r\n{length_header}"

    response = server.send_raw_request(f"{head}\r\n\r\n".encode() + body_start)

    assert response.startswith(b"HTTP/1.1 413")


def test_oversized_chunked_body_is_refused(server):
    chunks = repeat(JSON_WHITESPACE, OVERSIZED_MEBIBYTE_COUNT)

    response = server.request("POST", "/auth/request", data=chunks)

    assert get_json_error(response) == (413, "payload_too_large")


def test_batch_of_300_000_mutations_is_refused(send_batch):
    assert get_json_error(send_batch([{}] * 300_000)) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("record_type", "field_name", "value"),
    [
        ("cost", "note", "a" * 1_000_000),
        ("claim", "costIds", ["a"] * 250_000),
        ("medicationSchedule", "times", [{}] * 300_000),
    ],
    ids=["note", "costIds", "times"],
)
def test_oversized_field_is_named(send_batch, record_type, field_name, value):
    [result] = send_batch([build_upsert(record_type, **{field_name: value})]).json()["results"]

    assert list(result["error"]["details"]["fields"]) == [field_name]


def test_lists_of_invalid_ids_give_one_message_each(send_batch):
    results = send_batch([build_upsert("claim", costIds=[0] * 1000)] * 400).json()["results"]

    assert [len(result["error"]["details"]["fields"]) for result in results] == [1] * 400


def test_oversized_url_is_refused(server):
    assert server.request("GET", "/sync", params={"since": "a" * 10_000}).status_code == 414


def test_oversized_header_is_refused(server):
    assert server.request("GET", "/sync", token="a" * 10_000).status_code == 431


@pytest.mark.parametrize("message_bytes", [4097, OVERSIZED_MEBIBYTE_COUNT * MEBIBYTE])
def test_oversized_socket_message_closes_the_socket(patient, connect, message_bytes):
    socket_client = connect(patient)
    packet = ""

    with suppress(ConnectionError, WebSocketConnectionClosedException):
        socket_client.send("4" * message_bytes)
        packet = socket_client.receive()

    assert packet == ""
