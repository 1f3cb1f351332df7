"""What every record type has in common: the base of its model and of its schema."""

from datetime import datetime
from typing import Annotated, Any, ClassVar

from pydantic import Field, StringConstraints
from sqlalchemy import (
    ARRAY,
    BigInteger,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Table,
    Text,
)
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from tomoni.database import CoupleId, Model, UserId
from tomoni.schemas import Instant, RequestSchema
from tomoni.schemas import Text as TextField

MAX_YEN = 10_000_000
MAX_COUNT = 200
MAX_MEASUREMENT = 100
MAX_LAB_VALUE = 10_000_000

RecordId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_:-]{1,100}$")]
Yen = Annotated[int, Field(ge=0, le=MAX_YEN)]
Count = Annotated[int, Field(ge=0, le=MAX_COUNT)]
Measurement = Annotated[float, Field(ge=0, le=MAX_MEASUREMENT)]
"""A size in mm, a volume in mL or a percentage."""
LabNumber = Annotated[float, Field(ge=0, le=MAX_LAB_VALUE)]
Name = Annotated[TextField, Field(min_length=1, max_length=100)]
ShortText = Annotated[TextField, Field(max_length=60)]
Note = Annotated[TextField, Field(max_length=2000)]


class RecordWrite(RequestSchema):
    updated_at: Instant

    def validate_record_id(self, record_id: str) -> None:
        """Raise `ApiError` if `record_id` contradicts the fields. Most types accept any id."""


class RecordModel(Model):
    """A table of records. Keys and indexes are derived from the reference columns."""

    __abstract__ = True
    __table__: ClassVar[Table]

    has_parent_id_prefix: ClassVar[bool] = False
    """Whether a record's id starts with its parent's id."""

    couple_id: Mapped[CoupleId] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    # No foreign key: a record outlives its author's account.
    updated_by: Mapped[UserId | None]

    def __init_subclass__(cls) -> None:
        super().__init_subclass__()
        table = cls.__table__
        Index(None, table.c.couple_id, table.c.revision)
        for column in table.columns:
            if "target_table" in column.info and not isinstance(column.type, ARRAY):
                target_table = column.info["target_table"]
                table.append_constraint(
                    ForeignKeyConstraint(
                        [table.c.couple_id, column],
                        [f"{target_table}.couple_id", f"{target_table}.id"],
                        ondelete="CASCADE" if column.info["is_parent"] else None,
                        # A batch may write its tables in any order.
                        deferrable=True,
                        initially="DEFERRED",
                    )
                )
                Index(None, column, table.c.couple_id, postgresql_where=column.is_not(None))


def parent_column(target_table: str) -> MappedColumn[Any]:
    """Declare a reference whose target's deletion deletes this record."""
    return mapped_column(info={"target_table": target_table, "is_parent": True})


def link_column(target_table: str) -> MappedColumn[Any]:
    """Declare a reference that the server clears when its target is deleted."""
    return mapped_column(info={"target_table": target_table, "is_parent": False})


def link_list_column(target_table: str) -> MappedColumn[Any]:
    """Declare a list of references, from which the server removes deleted targets."""
    return mapped_column(ARRAY(Text), info={"target_table": target_table, "is_parent": False})
