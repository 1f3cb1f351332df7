from dataclasses import dataclass
from datetime import datetime

from pydantic import ValidationError

from tomoni.errors import ApiError
from tomoni.records.base import RecordWrite
from tomoni.records.registry import RECORD_TYPES_BY_NAME, RecordKey, Reference
from tomoni.records.schemas import DeleteMutation, UpsertMutation


@dataclass(frozen=True)
class Upsert:
    key: RecordKey
    fields: RecordWrite

    @property
    def updated_at(self) -> datetime:
        return self.fields.updated_at

    def get_target_keys(self, reference: Reference) -> list[RecordKey]:
        """Return the distinct records that this one names in the column of `reference`."""
        value = getattr(self.fields, reference.column.name)
        target_ids = dict.fromkeys(value if reference.is_list else [value])
        return [RecordKey(reference.target, target_id) for target_id in target_ids if target_id]


@dataclass(frozen=True)
class Deletion:
    key: RecordKey
    updated_at: datetime


Mutation = Upsert | Deletion


def parse_mutation(data: object) -> Mutation | ApiError:
    """Validate one entry of a batch. The error is returned, since it is that entry's result."""
    try:
        if isinstance(data, dict) and data.get("operation") == "delete":
            deletion = DeleteMutation.model_validate(data)
            record_type = RECORD_TYPES_BY_NAME[deletion.record_type]
            return Deletion(RecordKey(record_type, deletion.id), deletion.updated_at)
        upsert = UpsertMutation.model_validate(data)
        record_type = RECORD_TYPES_BY_NAME[upsert.record_type]
        fields = record_type.write_schema.model_validate(upsert.record)
        return Upsert(RecordKey(record_type, upsert.id), fields)
    except ValidationError as error:
        return ApiError.from_validation_error(error)
