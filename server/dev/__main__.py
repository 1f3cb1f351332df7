"""Development commands: `python -m dev --help`."""

import json
import os
import socket
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

import click
from alembic import command
from alembic.util import CommandError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.databases import build_alembic_config, prepare_database
from dev.seed import seed_demo_accounts
from dev.settings import SERVER_DIRECTORY, DevSettings
from tomoni.clock import get_system_time
from tomoni.database import create_database_engine
from tomoni.reminders import worker
from tomoni.reminders.deliveries import process_deliveries

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


@click.group()
def cli() -> None:
    """Development commands of the Tomoni server."""


@cli.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare(reset: bool) -> None:
    """Create the database if it is absent, migrate it and seed the demo accounts."""
    database_url = DevSettings().database_url
    with explain_database_errors("DATABASE_URL", database_url):
        prepare_database(database_url, drop_existing=reset)
    with create_database_engine(database_url).begin() as connection:
        seed_demo_accounts(connection, get_system_time())


@cli.command()
def serve() -> None:
    """Serve the API with stand-ins, on API_HOST and API_PORT."""
    settings = DevSettings()
    with explain_database_errors("DATABASE_URL", settings.database_url):
        create_database_engine(settings.database_url).connect().close()
    address = f"{settings.api_host}:{settings.api_port}"
    try:
        socket.create_server((settings.api_host, settings.api_port)).close()
    except OSError as error:
        raise click.ClickException(
            f"Cannot listen on {address} ({os.strerror(error.errno or 0)}). "
            "Stop the program that uses it, or set API_PORT or API_HOST."
        ) from None

    click.echo(f"The API is starting on http://{address}")
    os.chdir(SERVER_DIRECTORY)
    # One worker, because the sign-in codes are kept in its memory.
    options = [f"--bind={address}", "--workers=1", "--graceful-timeout=1", "--log-level=error"]
    os.execv(  # noqa: S606
        sys.executable, [sys.executable, "-m", "gunicorn", *options, "dev.app:create_dev_app()"]
    )


@cli.command()
def run_worker() -> None:
    """Send partner pushes until interrupted."""
    worker.run_worker(create_dev_app().extensions["services"])


@cli.command()
@click.argument("instant", type=datetime.fromisoformat)
def run_worker_pass(instant: datetime) -> None:
    """Make one pass of the worker with its clock at INSTANT, such as 2027-01-11T21:30+09:00."""
    aware_instant = instant.astimezone()
    process_deliveries(create_dev_app(lambda: aware_instant).extensions["services"])


@cli.command()
def write_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")


@cli.command()
def check_generated() -> None:
    """Fail if openapi.json or the migrations are stale. Recreates the test database."""
    if OPENAPI_PATH.read_text(encoding="utf-8") != render_openapi():
        raise click.ClickException("openapi.json is stale. Run `npm run generate:api`.")

    database_url = DevSettings().test_database_url
    with explain_database_errors("TEST_DATABASE_URL", database_url):
        prepare_database(database_url, drop_existing=True)
    try:
        command.check(build_alembic_config(database_url))
    except CommandError as error:
        raise click.ClickException(
            f"The migrations are stale. Run `alembic revision --autogenerate`. {error}"
        ) from None


def render_openapi() -> str:
    return json.dumps(create_dev_app().spec, indent=2, sort_keys=True) + "\n"


@contextmanager
def explain_database_errors(variable_name: str, database_url: str) -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"Cannot use {make_url(database_url)} ({cause}). Start PostgreSQL, or set "
            f"{variable_name} to a server on which your role may create databases."
        ) from None


cli()
