from collections.abc import Sequence

from tomoni.auth.caller import lock_caller_couple
from tomoni.database import SessionId
from tomoni.errors import ApiError, ErrorCode
from tomoni.records.mutations import Mutation
from tomoni.records.writer import MutationResult, write_mutations
from tomoni.services import Services


def apply_mutations(
    services: Services,
    session_id: SessionId,
    couple_id: str,
    entries: Sequence[Mutation | ApiError],
) -> list[MutationResult]:
    """Return one result for each entry. An entry that failed validation is its own result."""
    now = services.clock()
    mutations = [entry for entry in entries if not isinstance(entry, ApiError)]
    with services.engine.begin() as connection:
        caller = lock_caller_couple(connection, session_id, now)
        if caller.couple.id != couple_id:
            raise ApiError(ErrorCode.COUPLE_CHANGED)
        results = iter(write_mutations(connection, caller, now, mutations))
    return [
        MutationResult(error=entry) if isinstance(entry, ApiError) else next(results)
        for entry in entries
    ]
