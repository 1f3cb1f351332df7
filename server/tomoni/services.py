from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from flask import current_app
from sqlalchemy import Connection, Engine

from tomoni.clock import Clock
from tomoni.config import Config
from tomoni.mail import MailSender
from tomoni.push import PushSender


@dataclass(frozen=True)
class Services:
    """The application's dependencies, as handed to `create_app`."""

    config: Config
    engine: Engine
    mail_sender: MailSender
    push_sender: PushSender
    clock: Clock

    @contextmanager
    def begin_snapshot(self) -> Iterator[Connection]:
        """Begin a transaction in which every query sees the same state."""
        with self.engine.connect() as connection:
            yield connection.execution_options(isolation_level="REPEATABLE READ")


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
