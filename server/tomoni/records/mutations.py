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
    mutation_id: str | None = None
    base_revision: int | None = None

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
    mutation_id: str | None = None


Mutation = Upsert | Deletion


def parse_mutation(data: object) -> Mutation | ApiError:
    """Validate one entry of a batch. The error is returned, since it is that entry's result."""
    try:
        if isinstance(data, dict) and data.get("operation") == "delete":
            deletion = DeleteMutation.model_validate(data)
            record_type = RECORD_TYPES_BY_NAME[deletion.record_type]
            key = RecordKey(record_type, deletion.id)
            return Deletion(key, deletion.updated_at, deletion.mutation_id)
        upsert = UpsertMutation.model_validate(data)
        record_type = RECORD_TYPES_BY_NAME[upsert.record_type]
        fields = record_type.write_schema.model_validate(upsert.record)
        key = RecordKey(record_type, upsert.id)
        return Upsert(key, fields, upsert.mutation_id, upsert.base_revision)
    except ValidationError as error:
        return ApiError.from_validation_error(error)
