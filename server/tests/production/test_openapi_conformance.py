"""Schemathesis generates valid and invalid requests for each operation of openapi.json."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy import delete

from dev.production import PROXY_HEADERS
from dev.settings import SERVER_DIRECTORY
from tests.support.records import NOW, VALID_RECORDS
from tomoni.rate_limits import RateLimitCounter

IS_LONG_RUN = bool(os.environ.get("SCHEMATHESIS_LONG_RUN"))
EXAMPLE_COUNT = 200 if IS_LONG_RUN else 5
CHECKS = [
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXISTING_TARGET_IDS = {
    name: value
    for fields in VALID_RECORDS.values()
    for name, value in fields.items()
    if name.endswith("Id") and value
}

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json",
    config=schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": IS_LONG_RUN}}}),
)


@pytest.fixture
def existing_records(patient, partner):
    patient.save_one_of_each_type()


def address_existing_couple(case, couple_id):
    """Replace the values that would stop nearly every valid request before its write."""
    replacements = {**EXISTING_TARGET_IDS, "coupleId": couple_id, "updatedAt": NOW}
    for container in (case.query, case.body):
        if isinstance(container, dict):
            container.update({name: replacements[name] for name in container.keys() & replacements})


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_matches_the_document(case, server, services, sign_in, existing_records):
    # An earlier case may have signed out, deleted the account or reached a rate limit.
    phone = sign_in("Aoi")
    with services.engine.begin() as connection:
        connection.execute(delete(RateLimitCounter))
    if case.meta.generation.mode.is_positive:
        address_existing_couple(case, phone.couple_id)

    response = case.call(
        base_url=server.url, headers={**PROXY_HEADERS, "Authorization": f"Bearer {phone.token}"}
    )

    case.validate_response(response, checks=CHECKS)
    # The server under test has no mail server.
    assert response.status_code < 500 or response.json()["code"] == "mail_unavailable"
