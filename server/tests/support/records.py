"""Valid records of every type, from the vectors that the app's tests also use."""

import json

from dev.settings import SERVER_DIRECTORY
from tests.support.fakes import START_TIME
from tomoni.clock import format_instant

VECTORS = json.loads(
    (SERVER_DIRECTORY.parent / "test/vectors/recordValidation.json").read_text(encoding="utf-8")
)
VALID_RECORDS = VECTORS["validRecords"]
"""Fields by record type, parents first. References use the ids of `get_default_id`."""

EARLIER = "2025-03-15T11:00:00.000Z"
NOW = format_instant(START_TIME)
LATER = "2025-03-15T12:00:30.000Z"


def get_default_id(record_type):
    if record_type == "doseLog":
        return "medicationPlan-1:2025-03-03:evening"
    return f"{record_type}-1"


def build_fields(record_type, **overrides):
    return {**VALID_RECORDS[record_type], "updatedAt": NOW, **overrides}


def build_upsert(record_type, record_id=None, **overrides):
    return {
        "operation": "upsert",
        "recordType": record_type,
        "id": record_id or get_default_id(record_type),
        "record": build_fields(record_type, **overrides),
    }


def build_deletion(record_type, record_id=None, updated_at=NOW):
    return {
        "operation": "delete",
        "recordType": record_type,
        "id": record_id or get_default_id(record_type),
        "updatedAt": updated_at,
    }
