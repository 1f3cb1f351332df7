import subprocess
import sys

import pytest
from pydantic import ValidationError
from sqlalchemy import text

from dev.production import build_environment
from dev.settings import SERVER_DIRECTORY
from tests.support.records import build_fields
from tomoni.config import ProductionConfig


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("DATABASE_URL", ""),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "x" * 31),
        ("SMTP_URL", ""),
        ("SMTP_URL", "https://mail.example.com"),
        ("MAIL_FROM", ""),
        ("PUBLIC_URL", ""),
        ("PUBLIC_URL", "http://tomoni.example.com"),
    ],
)
def test_missing_or_weak_setting_is_invalid(config, monkeypatch, variable_name, value):
    for name, setting in {**build_environment(config), variable_name: value}.items():
        monkeypatch.setenv(name, setting)

    with pytest.raises(ValidationError, match=variable_name.lower()):
        ProductionConfig()


def test_gunicorn_refuses_to_start_with_a_short_secret(config):
    result = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--bind=127.0.0.1:0"],
        cwd=SERVER_DIRECTORY,
        env={**build_environment(config), "SECRET_KEY": "hunter2"},
        capture_output=True,
        text=True,
        timeout=30,
        check=False,
    )

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr
    assert "hunter2" not in result.stderr


@pytest.mark.parametrize(
    "path", ["/sync", "/join/ABCDEFGH", "/socket.io/?EIO=4&transport=websocket"]
)
def test_plain_http_is_refused(server, path):
    response = server.request("GET", path, is_https=False)

    assert (response.status_code, response.json()["code"]) == (403, "https_required")


def test_health_answers_plain_http(server):
    assert server.request("GET", "/health", is_https=False).status_code == 200


def test_https_response_has_hsts(server):
    response = server.request("GET", "/sync")

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains"


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/dev/sessions"), ("GET", "/dev/sign-in-codes")]
)
def test_dev_route_does_not_exist(server, method, path):
    assert server.request(method, path).status_code == 404


def test_sign_in_reports_an_unreachable_mail_server(server):
    body = {"email": "aoi@example.com", "language": "en"}

    response = server.request("POST", "/auth/request", json=body)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.fixture
def failing_cycle_table(services):
    """Make PostgreSQL refuse every cycle, with an error that quotes the row."""
    with services.engine.begin() as connection:
        connection.execute(text("ALTER TABLE cycles ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    with services.engine.begin() as connection:
        connection.execute(text("ALTER TABLE cycles DROP CONSTRAINT always_fails"))


def test_logs_hold_no_email_code_token_or_record_data(server, patient, failing_cycle_table):
    code = patient.create_invite()
    record_path = f"/records/cycle/private-id?coupleId={patient.couple_id}"

    responses = [
        server.request(
            "POST", "/auth/request", json={"email": "aoi@example.com", "language": "en"}
        ),
        server.request(
            "POST", "/auth/verify", json={"email": "aoi@example.com", "code": "private"}
        ),
        server.request("GET", f"/join/{code}"),
        server.request("GET", f"/invites/{code}", token=patient.token),
        server.request(
            "PUT", record_path, token=patient.token, json=build_fields("cycle", label="private")
        ),
    ]
    server.send_raw_request(f"GET /join/{code} malformed\r\n\r\n".encode())
    server.send_raw_request(f"GET /join/{code}\r\n\r\n".encode())

    log = server.log_path.read_text()
    assert [response.status_code for response in responses] == [503, 422, 200, 409, 500]
    assert "CheckViolation" in log
    assert [secret for secret in ("aoi@", code, patient.token, "private") if secret in log] == []
