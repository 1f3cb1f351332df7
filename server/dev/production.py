"""Runs the production entry point on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import psutil
import requests

from dev.settings import SERVER_DIRECTORY, DevSettings
from tomoni.config import Config

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
UNUSED_SMTP_PORT = DevSettings().test_port_base + 4
READY_MESSAGE = "Worker is ready"


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_environment(config: Config) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": config.database_url,
        "SECRET_KEY": config.secret_key.get_secret_value(),
        "PUBLIC_URL": "https://tomoni.example.com",
        "SMTP_URL": f"smtp://127.0.0.1:{UNUSED_SMTP_PORT}",
        "MAIL_FROM": "no-reply@example.com",
    }


@contextmanager
def run_process(
    arguments: Sequence[str | Path], log_path: Path, environment: Mapping[str, str] | None = None
) -> Iterator[psutil.Process]:
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(  # noqa: S603
            arguments, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            yield psutil.Process(process.pid)
        finally:
            process.terminate()


@dataclass(frozen=True)
class ProductionServer:
    port: int
    log_path: Path
    arbiter: psutil.Process

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def get_workers(self) -> list[psutil.Process]:
        return self.arbiter.children()

    def request(
        self,
        method: str,
        path: str,
        *,
        token: str | None = None,
        is_https: bool = True,
        **options: Any,  # noqa: ANN401
    ) -> requests.Response:
        headers = dict(PROXY_HEADERS) if is_https else {}
        if token:
            headers["Authorization"] = f"Bearer {token}"
        return requests.request(
            method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )

    def send_raw_request(self, data: bytes) -> bytes:
        """Return the start of the response."""
        with socket.create_connection(("127.0.0.1", self.port), TIMEOUT_SECONDS) as connection:
            connection.sendall(data)
            return connection.recv(1024)


@contextmanager
def run_production_server(
    config: Config, port: int, log_path: Path, worker_count: int = 1
) -> Iterator[ProductionServer]:
    options = [f"--bind=127.0.0.1:{port}", f"--workers={worker_count}", "--graceful-timeout=0"]
    arguments = [sys.executable, "-m", "gunicorn", *options]
    with run_process(arguments, log_path, build_environment(config)) as arbiter:
        wait_until(lambda: log_path.read_text().count(READY_MESSAGE) >= worker_count)
        yield ProductionServer(port, log_path, arbiter)
