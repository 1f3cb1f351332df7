import pytest
from pydantic import ValidationError

from tests.support.records import VALID_RECORDS, VECTORS, build_fields
from tomoni.errors import ApiError
from tomoni.records.registry import RECORD_TYPES_BY_NAME


def find_invalid_fields(record_type, fields):
    try:
        RECORD_TYPES_BY_NAME[record_type].write_schema.model_validate(fields)
    except ValidationError as error:
        paths = ApiError.from_validation_error(error).details["fields"]
        return [path.split(".")[0] for path in paths]
    return []


@pytest.mark.parametrize(
    "case", VECTORS["cases"], ids=lambda case: f"{case['recordType']} {case['name']}"
)
def test_shared_validation_vector(case):
    fields = build_fields(case["recordType"], **case["overrides"])

    invalid_fields = find_invalid_fields(case["recordType"], fields)

    assert invalid_fields == ([case["invalidField"]] if case["invalidField"] else [])


def test_vectors_hold_a_valid_record_of_every_type():
    assert VALID_RECORDS.keys() == RECORD_TYPES_BY_NAME.keys()


def test_database_accepts_every_valid_vector(patient):
    patient.save_one_of_each_type()
    valid_cases = [
        case
        for case in VECTORS["cases"]
        if case["invalidField"] is None and not case["overrides"].get("cycleId")
    ]

    statuses = {
        patient.put_record(case["recordType"], **case["overrides"]).status_code
        for case in valid_cases
    }

    assert statuses == {200}
