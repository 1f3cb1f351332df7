from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from dev.production import wait_until
from tomoni.couples.membership import lock_couples


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
    return [future.result() for future in futures]


def run_queued_on_lock(engine, couple_id, *functions):
    """Start each function in order, let it block on the couple's lock, then release the lock."""
    with ThreadPoolExecutor(len(functions)) as executor, engine.begin() as connection:
        lock_couples(connection, couple_id)
        futures = []
        for function in functions:
            futures.append(executor.submit(function))
            wait_until(lambda: _count_blocked_queries(engine) == len(futures))
    return [future.result() for future in futures]


def _count_blocked_queries(engine):
    with engine.connect() as connection:
        return connection.scalar(
            text(
                "SELECT count(*) FROM pg_stat_activity "
                "WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )
