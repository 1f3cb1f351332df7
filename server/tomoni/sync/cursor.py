from dataclasses import dataclass
from typing import Self

CURSOR_PATTERN = r"[0-9a-f-]{36}\.[0-9a-f-]{36}\.[0-9]{1,18}"


@dataclass(frozen=True)
class Cursor:
    """A position in one couple's history. A restore from backup starts a new epoch."""

    couple_id: str
    epoch: str
    revision: int

    @classmethod
    def parse(cls, text: str) -> Self:
        """Parse `text`, which must match `CURSOR_PATTERN`."""
        couple_id, epoch, revision = text.split(".")
        return cls(couple_id, epoch, int(revision))

    def format(self) -> str:
        return f"{self.couple_id}.{self.epoch}.{self.revision}"

    def is_ancestor_of(self, head: Self) -> bool:
        is_same_history = (self.couple_id, self.epoch) == (head.couple_id, head.epoch)
        return is_same_history and self.revision <= head.revision
