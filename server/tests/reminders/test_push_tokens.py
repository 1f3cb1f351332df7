import pytest
from sqlalchemy import select

from tests.support.phone import get_error, get_invalid_fields
from tests.support.pushes import register_push_token
from tomoni.auth.models import Session
from tomoni.reminders.models import PushToken


def list_tokens(services):
    with services.engine.connect() as connection:
        query = select(Session.user_id, PushToken.token).join_from(PushToken, Session)
        return [tuple(row) for row in connection.execute(query)]


def test_new_token_replaces_that_of_the_session(services, patient):
    register_push_token(patient, "first-installation")

    register_push_token(patient, "second-installation")

    assert list_tokens(services) == [(patient.user_id, "second-installation")]


def test_token_moves_to_the_next_user_of_the_phone(services, patient, outsider):
    register_push_token(patient, "shared-installation")

    register_push_token(outsider, "shared-installation")

    assert list_tokens(services) == [(outsider.user_id, "shared-installation")]


def test_sign_out_removes_the_token(services, patient):
    register_push_token(patient, "patient-installation")

    patient.request("POST", "/auth/sign-out")

    assert list_tokens(services) == []


def test_revoked_session_cannot_register(patient):
    patient.request("POST", "/auth/sign-out")

    response = patient.request("PUT", "/push-tokens/patient-installation")

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("installation_id", ["short", "a" * 101, "patient-installation%00"])
def test_malformed_installation_id_is_refused(patient, installation_id):
    response = patient.request("PUT", f"/push-tokens/{installation_id}")

    assert get_invalid_fields(response) == ["installationId"]
