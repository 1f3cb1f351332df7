import pytest

from dev.databases import prepare_database
from dev.logins import ensure_user
from dev.production import run_production_server
from dev.settings import DevSettings
from tests.faults.cluster import run_cluster
from tests.faults.phones import RetryingPhone
from tomoni.accounts.service import load_user
from tomoni.app import create_app
from tomoni.auth.sessions import create_session
from tomoni.clock import get_system_time


@pytest.fixture(scope="package")
def cluster():
    with run_cluster(DevSettings().test_port_base + 7) as cluster:
        prepare_database(cluster.database_url)
        yield cluster


@pytest.fixture(scope="package")
def cluster_config(cluster):
    return DevSettings(database_url=cluster.database_url).build_config()


@pytest.fixture(scope="package")
def server(cluster_config, tmp_path_factory):
    port = DevSettings().test_port_base + 8
    log_path = tmp_path_factory.mktemp("faults") / "server.log"
    with run_production_server(cluster_config, port, log_path, worker_count=2) as server:
        yield server


@pytest.fixture(scope="package")
def create_phone(cluster_config, server):
    """Return a function that signs `email` in on a new phone."""
    app = create_app(cluster_config, mail_sender=None, push_sender=None, clock=get_system_time)
    services = app.extensions["services"]

    def sign_in_as(email):
        with services.engine.begin() as connection:
            user_id = ensure_user(connection, email, "Aoi", services.clock())
            token = create_session(connection, services, user_id)
            return RetryingPhone(server, token, load_user(connection, user_id).couple_id)

    return sign_in_as
