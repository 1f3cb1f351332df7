"""A user outside a couple can read and write nothing of it."""

import json

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.phone import get_error
from tests.support.records import (
    LATER,
    VALID_RECORDS,
    build_deletion,
    build_fields,
    build_upsert,
    get_default_id,
)

COUPLE_CHANGED = (409, "couple_changed")
PUBLIC_PATHS = {"/auth/request", "/auth/verify", "/health", "/join/{code}"}
OPENAPI_PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
PRIVATE_OPERATIONS = [
    (method.upper(), path)
    for path, operations in OPENAPI_PATHS.items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@pytest.fixture
def couple_page(patient, partner):
    """The linked couple's sync page before the test acts."""
    patient.save_one_of_each_type()
    return patient.sync()


def send_valid_request(phone, method, path, couple_id):
    """Send an operation of the OpenAPI file, aimed at the records of `couple_id`."""
    record_type = path.split("/")[2] if path.endswith("{id}") else "cycle"
    body = {
        **build_fields(record_type, updatedAt=LATER),
        "coupleId": couple_id,
        "mutations": [build_deletion("cycle", updated_at=LATER)],
        "inviterRole": "patient",
        "soloData": "discard",
        "displayName": "Changed",
    }
    return phone.request(
        method,
        path.format(
            id=get_default_id(record_type),
            code="ABCDEFGH",
            installation_id="installation-0123456789",
        ),
        query_string={"coupleId": couple_id, "updatedAt": LATER},
        json=body,
    )


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_needs_a_token(client, method, path):
    response = client.open(path.format(id="a", code="A", installation_id="a"), method=method)

    assert get_error(response) == (401, "unauthorized")


def test_no_operation_accepts_a_revoked_token(patient):
    patient.request("POST", "/auth/sign-out")

    accepted_operations = [
        (method, path)
        for method, path in PRIVATE_OPERATIONS
        if send_valid_request(patient, method, path, patient.couple_id).status_code
        not in (401, 422)
    ]

    assert accepted_operations == []


def test_no_operation_lets_an_outsider_read_or_change_the_couple(patient, sign_in, couple_page):
    for method, path in PRIVATE_OPERATIONS:
        response = send_valid_request(sign_in("Mika"), method, path, patient.couple_id)

        assert patient.user_id not in response.text, (method, path)
        assert patient.sync() == couple_page, (method, path)


@pytest.mark.parametrize("record_type", VALID_RECORDS)
def test_write_that_names_another_couple_is_refused(patient, outsider, record_type):
    outsider.couple_id = patient.couple_id

    assert get_error(outsider.put_record(record_type)) == COUPLE_CHANGED
    assert get_error(outsider.delete_record(record_type)) == COUPLE_CHANGED
    assert get_error(outsider.send_batch(build_upsert(record_type))) == COUPLE_CHANGED


def test_same_ids_in_another_couple_are_other_records(patient, outsider, couple_page):
    outsider.save_one_of_each_type(updatedAt=LATER)
    outsider.delete_record("cycle", updated_at=LATER)

    assert patient.sync() == couple_page


def test_parent_in_another_couple_is_not_found(outsider, couple_page):
    assert get_error(outsider.put_record("visit")) == (409, "parent_not_found")


def test_cursor_of_the_couple_gives_an_outsider_nothing(outsider, couple_page):
    cursor_at_zero = couple_page["cursor"].rpartition(".")[0] + ".0"

    assert outsider.sync(cursor_at_zero)["records"] == []
