import re
from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped

from tomoni.database import check_one_of
from tomoni.errors import ApiError
from tomoni.records.base import RecordId, RecordModel, RecordWrite, ShortText, parent_column
from tomoni.records.types.medication_schedule import TIME_ID_PATTERN
from tomoni.schemas import Instant

State = Literal["pending", "done", "skipped"]

DOSE_ID = re.compile(rf"(?P<plan_id>.+):[0-9]{{4}}-[0-9]{{2}}-[0-9]{{2}}:{TIME_ID_PATTERN}")


class DoseLogWrite(RecordWrite):
    plan_id: RecordId
    scheduled_at: Instant
    dose: ShortText
    state: State
    done_by: RecordId | None
    done_at: Instant | None

    def validate_record_id(self, record_id: str) -> None:
        match = DOSE_ID.fullmatch(record_id)
        if match is None or match["plan_id"] != self.plan_id:
            raise ApiError.from_field("id", "id must be <planId>:<YYYY-MM-DD>:<timeId>")


class DoseLog(RecordModel):
    __tablename__ = "dose_logs"
    __table_args__ = (check_one_of("state", State),)

    has_parent_id_prefix = True

    plan_id: Mapped[str] = parent_column("medication_plans")
    scheduled_at: Mapped[datetime]
    dose: Mapped[str]
    state: Mapped[str]
    done_by: Mapped[str | None]
    done_at: Mapped[datetime | None]
