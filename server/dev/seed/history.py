"""The demo couple's records, dated relative to today."""

from datetime import datetime, timedelta

from tomoni.records.mutations import Upsert
from tomoni.records.registry import RECORD_TYPES_BY_NAME, RecordKey


def build_upsert(type_name: str, record_id: str, updated_at: datetime, **fields: object) -> Upsert:
    """Validate `fields`, which have snake_case names, as a client's write would be."""
    record_type = RECORD_TYPES_BY_NAME[type_name]
    validated_fields = record_type.write_schema.model_validate(
        {**fields, "updated_at": updated_at}, by_name=True
    )
    return Upsert(RecordKey(record_type, record_id), validated_fields)


def build_history(now: datetime) -> list[Upsert]:
    """Return the records with each parent before its children."""
    today = now.astimezone().date()
    return [
        build_upsert(
            "cycle",
            "demo-cycle",
            now,
            step="ivf",
            start_date=today - timedelta(days=8),
            label=None,
            status="active",
            outcome=None,
            expected_ovulation=None,
            expected_period=None,
        )
    ]
