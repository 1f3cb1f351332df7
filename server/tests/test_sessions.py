import jwt
import pytest

from tests.support.phone import get_error

UNAUTHORIZED = (401, "unauthorized")


def test_signed_out_token_is_refused(patient):
    patient.request("POST", "/auth/sign-out")

    assert get_error(patient.request("GET", "/sync")) == UNAUTHORIZED


def test_sign_out_keeps_the_other_phones(patient, sign_in):
    other_phone = sign_in("Aoi")

    patient.request("POST", "/auth/sign-out")

    assert other_phone.request("GET", "/sync").status_code == 200


def test_sign_out_others_revokes_only_the_users_other_phones(patient, partner, sign_in):
    phones = [patient, sign_in("Aoi"), partner]

    patient.request("POST", "/auth/sign-out-others")

    assert [phone.request("GET", "/sync").status_code for phone in phones] == [200, 401, 200]


def test_session_expires_after_180_idle_days(patient, clock):
    clock.advance(days=180)

    assert get_error(patient.request("GET", "/sync")) == UNAUTHORIZED


def test_sync_postpones_the_expiry(patient, clock):
    clock.advance(days=179)
    patient.sync()
    clock.advance(days=179)

    assert patient.request("GET", "/sync").status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_refused(patient, key, algorithm):
    claims = jwt.decode(patient.token, options={"verify_signature": False})
    patient.token = jwt.encode(claims, key, algorithm)

    assert get_error(patient.request("GET", "/sync")) == UNAUTHORIZED


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Bearer a=b", "Basic YTpi"]
)
def test_malformed_authorization_header_is_refused(client, header):
    assert get_error(client.get("/sync", headers={"Authorization": header})) == UNAUTHORIZED
