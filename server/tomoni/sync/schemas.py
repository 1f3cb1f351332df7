from pydantic import Field

from tomoni.accounts.schemas import User
from tomoni.couples.schemas import Couple
from tomoni.records.schemas import AnyRecord, RecordTypeName
from tomoni.schemas import Instant, RequestSchema, ResponseSchema
from tomoni.sync.cursor import CURSOR_PATTERN


class SyncQuery(RequestSchema):
    since: str = Field(
        default="",
        pattern=f"^({CURSOR_PATTERN})?$",
        description="The cursor of the previous page. Absent or empty for a first sync.",
    )


class Tombstone(ResponseSchema):
    record_type: RecordTypeName
    id: str
    revision: int


class SyncMetadata(ResponseSchema):
    cursor: str
    has_more: bool
    is_cursor_reset: bool
    couple: Couple
    user: User
    server_time: Instant


class SyncPage(SyncMetadata):
    records: list[AnyRecord]
    tombstones: list[Tombstone]
