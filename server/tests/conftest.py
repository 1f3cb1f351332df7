import pytest
from sqlalchemy import text

from dev.databases import prepare_database
from dev.logins import ensure_user
from dev.settings import DevSettings
from tests.support.fakes import FakeClock, FakeMailSender
from tests.support.phone import Phone
from tests.support.pushes import FakePushSender
from tomoni.accounts.service import load_user
from tomoni.app import create_app
from tomoni.auth.sessions import create_session
from tomoni.config import Config
from tomoni.database import Model


@pytest.fixture(scope="session")
def config():
    database_url = DevSettings().test_database_url
    prepare_database(database_url, drop_existing=True)
    return Config(
        database_url=database_url,
        secret_key="test-only-secret-key-0123456789abcdef",
        public_url="https://tomoni.example.com",
    )


@pytest.fixture(scope="session")
def app(config):
    """One app serves every test, since building it and compiling its SQL take a while."""
    return create_app(config, FakeMailSender(), FakePushSender(), FakeClock())


@pytest.fixture
def services(app):
    """The app's services, with an empty database and the fakes in their initial state."""
    services = app.extensions["services"]
    services.clock.reset()
    services.mail_sender.reset()
    services.push_sender.reset()
    with services.engine.begin() as connection:
        connection.execute(text(";".join(f"DELETE FROM {name}" for name in Model.metadata.tables)))
    return services


@pytest.fixture
def clock(services):
    return services.clock


@pytest.fixture
def mail_sender(services):
    return services.mail_sender


@pytest.fixture
def client(app, services):
    return app.test_client()


@pytest.fixture
def sign_in(app, services):
    """Return a function that signs `<name>@example.com` in on a new phone."""

    def sign_in_as(name):
        with services.engine.begin() as connection:
            user_id = ensure_user(connection, f"{name.lower()}@example.com", name, services.clock())
            token = create_session(connection, services, user_id)
            return Phone(app, token, load_user(connection, user_id).model_dump())

    return sign_in_as


@pytest.fixture
def patient(sign_in):
    """Solo, unless the test also uses `partner`."""
    return sign_in("Aoi")


@pytest.fixture
def partner(sign_in, patient):
    """Linked to `patient`."""
    phone = sign_in("Ren")
    assert phone.join(patient.create_invite()).status_code == 200
    return phone


@pytest.fixture
def outsider(sign_in):
    return sign_in("Mika")
