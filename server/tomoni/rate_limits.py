"""Fixed-window counters in PostgreSQL, shared by every server process."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Connection, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from tomoni.auth.tokens import compute_digest
from tomoni.config import Config
from tomoni.database import Model
from tomoni.errors import ApiError, ErrorCode
from tomoni.services import Services


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"

    subject_digest: Mapped[str] = mapped_column(primary_key=True)
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def enforce(self, services: Services, subject: str | None) -> None:
        """Count a request by `subject` (an email, user id or IP address), or raise `rate_limited`.

        The count has a transaction of its own, so that a failing request cannot roll it back.
        """
        now = services.clock()
        new_window = insert(RateLimitCounter).values(
            subject_digest=compute_digest(services.config, "rate-limit", subject or ""),
            limit_name=self.name,
            request_count=1,
            expires_at=now + self.window,
        )
        is_expired = RateLimitCounter.expires_at <= now
        statement = new_window.on_conflict_do_update(
            index_elements=[RateLimitCounter.subject_digest, RateLimitCounter.limit_name],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (is_expired, new_window.excluded.expires_at), else_=RateLimitCounter.expires_at
                ),
            },
        ).returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
        with services.engine.begin() as connection:
            request_count, expires_at = connection.execute(statement).one()

        if request_count > self.max_requests:
            retry_seconds = math.ceil((expires_at - now).total_seconds())
            raise ApiError(ErrorCode.RATE_LIMITED, headers={"Retry-After": str(retry_seconds)})


def delete_counters(connection: Connection, config: Config, subjects: list[str]) -> None:
    digests = [compute_digest(config, "rate-limit", subject) for subject in subjects]
    connection.execute(delete(RateLimitCounter).where(RateLimitCounter.subject_digest.in_(digests)))
