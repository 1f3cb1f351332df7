import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import NamedTuple

import pytest

from dev.production import wait_until

WRITER_COUNT = 4
WRITES_BETWEEN_FAULTS = 10
FAULT_COUNT = 2


class Outcome(NamedTuple):
    acknowledged_ids: set[str]
    stored_ids: set[str]
    ids_pulled_on_events: set[str]
    retry_count: int


def kill_workers(server, cluster):
    for worker in server.get_workers():
        worker.kill()


def restart_database(server, cluster):
    cluster.stop("fast")
    cluster.start()


def crash_database(server, cluster):
    cluster.stop("immediate")
    cluster.start()


def wait_for_more_writes(writers):
    counts = {writer: len(writer.acknowledged_ids) + WRITES_BETWEEN_FAULTS for writer in writers}
    wait_until(lambda: all(len(writer.acknowledged_ids) >= counts[writer] for writer in writers))


@pytest.fixture(scope="module", params=[kill_workers, restart_database, crash_database])
def outcome(request, server, cluster, create_phone):
    """Inject one kind of fault while some phones of an account write and another listens."""
    inject_fault = request.param
    email = f"{inject_fault.__name__}@example.com"
    listener, *writers = (create_phone(email) for _ in range(1 + WRITER_COUNT))
    stop_writing, stop_listening = threading.Event(), threading.Event()
    threading.Thread(target=listener.listen_until, args=[stop_listening], daemon=True).start()

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(writer.write_until, stop_writing) for writer in writers]
        try:
            for _ in range(FAULT_COUNT):
                wait_for_more_writes(writers)
                inject_fault(server, cluster)
            wait_for_more_writes(writers)
        finally:
            stop_writing.set()
            for future in futures:
                future.result()

    acknowledged_ids = set().union(*(writer.acknowledged_ids for writer in writers))
    with suppress(TimeoutError):  # A test reports the difference.
        wait_until(lambda: listener.pulled_ids == acknowledged_ids)
    stop_listening.set()
    new_phone = create_phone(email)
    new_phone.pull_changes()
    retry_count = sum(writer.retry_count for writer in writers)
    return Outcome(acknowledged_ids, new_phone.pulled_ids, listener.pulled_ids, retry_count)


def test_fault_interrupts_the_writes(outcome):
    assert outcome.retry_count > 0


def test_server_holds_exactly_the_acknowledged_writes(outcome):
    assert outcome.stored_ids == outcome.acknowledged_ids


def test_change_events_resume(outcome):
    assert outcome.ids_pulled_on_events == outcome.acknowledged_ids
