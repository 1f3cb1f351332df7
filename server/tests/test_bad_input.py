import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.phone import get_error, get_invalid_fields
from tests.support.records import VALID_RECORDS, build_fields, build_upsert

TEXT = st.text(st.characters(exclude_categories=()), max_size=12)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXT,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(TEXT, children, max_size=3),
    max_leaves=5,
)
RECORD_FIELDS = [(name, field) for name in VALID_RECORDS for field in build_fields(name)]
property_test = settings(
    derandomize=True,
    max_examples=200,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.mark.parametrize(
    ("record_type", "field_name", "value"),
    [
        ("cost", "payee", "a\0b"),
        ("cost", "payee", "\ud83d"),
        ("cost", "category", "\ud83d"),
        ("cost", "date", "\ud83d"),
        ("cost", "date", 20250310),
        ("cost", "amountYen", True),
        ("cost", "amountYen", 10**400),
        ("follicle", "sizeMm", float("nan")),
        ("follicle", "sizeMm", float("inf")),
        ("follicle", "sizeMm", 10**400),
        ("medicationPlan", "timeZone", "../../etc/passwd"),
    ],
    ids=ascii,
)
def test_bad_value_names_its_field(patient, record_type, field_name, value):
    response = patient.put_record(record_type, **{field_name: value})

    assert get_invalid_fields(response) == [field_name]


def test_invalid_write_changes_nothing(patient):
    patient.save_one_of_each_type()
    page_before = patient.sync()

    patient.put_record("cost", amountYen=-1)

    assert patient.sync() == page_before


def test_nested_field_is_named_by_its_path(patient):
    response = patient.put_record("medicationSchedule", times=[{"id": "a", "time": "25:00"}])

    assert get_invalid_fields(response) == ["times.0.time"]


def test_missing_couple_id_is_named(patient):
    response = patient.request("PUT", "/records/cycle/cycle-1", json=build_fields("cycle"))

    assert get_invalid_fields(response) == ["coupleId"]


@pytest.mark.parametrize("record_id", ["a%00b", "a%0A", "%E3%81%82", "a" * 101])
def test_malformed_record_id_is_named(patient, record_id):
    assert get_invalid_fields(patient.put_record("cycle", record_id)) == ["id"]


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"<html>", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "HTML", "binary", "deeply nested", "huge integer"],
)
def test_unparseable_body_is_malformed(patient, body):
    response = patient.request("POST", "/records/batch", data=body)

    assert get_error(response) == (400, "malformed_request")


def test_body_that_is_not_an_object_is_invalid(patient):
    assert get_invalid_fields(patient.request("POST", "/records/batch", json=[1])) == ["body"]


def test_body_over_one_megabyte_is_refused(patient):
    response = patient.put_record("cycle", label="a" * 1024 * 1024)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "path", ["/", "/records/baby/1", "/invites//join", "/openapi.json", "/static/a"]
)
def test_unknown_route_has_the_error_shape(client, path):
    assert client.get(path).json == {
        "code": "not_found",
        "message": "No route matches the URL.",
        "details": {},
    }


def test_unsupported_method_lists_the_supported_ones(client):
    response = client.post("/sync")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.allow


def test_no_value_of_a_record_field_fails_a_batch(patient):
    patient.save_one_of_each_type()

    @property_test
    @given(st.sampled_from(RECORD_FIELDS), JSON_VALUES)
    def send_value(record_field, value):
        record_type, field_name = record_field
        assert (
            patient.send_batch(build_upsert(record_type, **{field_name: value})).status_code == 200
        )

    send_value()


@property_test
@given(
    st.sampled_from(
        ["/auth/request", "/auth/verify", "/invites", "/invites/A/join", "/records/batch"]
    ),
    st.dictionaries(
        st.sampled_from(
            ["email", "language", "code", "inviterRole", "soloData", "coupleId", "mutations"]
        )
        | TEXT,
        JSON_VALUES,
    ),
)
def test_no_body_causes_a_server_error(patient, path, body):
    assert patient.request("POST", path, data=json.dumps(body)).status_code < 500
