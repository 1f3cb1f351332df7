from typing import Annotated

from pydantic import Field
from sqlalchemy.orm import Mapped

from tomoni.database import check_range
from tomoni.records.base import (
    MAX_MEASUREMENT,
    Measurement,
    RecordId,
    RecordModel,
    RecordWrite,
    parent_column,
)

MAX_CONCENTRATION = 10_000


class SemenAnalysisWrite(RecordWrite):
    visit_id: RecordId
    volume_ml: Measurement | None
    concentration_m_per_ml: Annotated[float, Field(ge=0, le=MAX_CONCENTRATION)] | None
    motility_pct: Measurement | None
    morphology_pct: Measurement | None


class SemenAnalysis(RecordModel):
    __tablename__ = "semen_analyses"
    __table_args__ = (
        check_range("volume_ml", 0, MAX_MEASUREMENT),
        check_range("concentration_m_per_ml", 0, MAX_CONCENTRATION),
        check_range("motility_pct", 0, MAX_MEASUREMENT),
        check_range("morphology_pct", 0, MAX_MEASUREMENT),
    )

    visit_id: Mapped[str] = parent_column("visits")
    volume_ml: Mapped[float | None]
    concentration_m_per_ml: Mapped[float | None]
    motility_pct: Mapped[float | None]
    morphology_pct: Mapped[float | None]
