import gzip
import json
import threading

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.phone import get_invalid_fields
from tests.support.records import NOW, build_deletion, build_upsert


def apply_page(records, page):
    records.update({record["id"]: record for record in page["records"]})
    for tombstone in page["tombstones"]:
        records.pop(tombstone["id"], None)


def test_first_sync_of_a_new_user_is_empty(patient):
    page = patient.sync()

    assert (page["records"], page["tombstones"]) == ([], [])
    assert (page["hasMore"], page["isCursorReset"], page["serverTime"]) == (False, False, NOW)


def test_sync_lists_the_members_with_the_patient_first(patient, partner):
    assert partner.sync()["couple"]["members"] == [
        {"id": patient.user_id, "displayName": "Aoi"},
        {"id": partner.user_id, "displayName": "Ren"},
    ]


def test_sync_returns_only_changes_after_the_cursor(patient, partner):
    patient.put_record("cycle")
    cursor = partner.sync()["cursor"]

    visit = patient.put_record("visit").json

    assert partner.sync(cursor)["records"] == [visit]


def test_sync_without_changes_keeps_the_cursor(patient):
    patient.put_record("cycle")
    cursor = patient.sync()["cursor"]

    page = patient.sync(cursor)

    assert (page["records"], page["cursor"]) == ([], cursor)


def test_page_holds_1000_changes(patient):
    patient.save_events(1001)

    first = patient.sync()
    second = patient.sync(first["cursor"])

    assert (len(first["records"]), first["hasMore"]) == (1000, True)
    assert (len(second["records"]), second["hasMore"]) == (1, False)


def test_overwritten_revisions_cost_no_extra_page(patient):
    for _ in range(6):
        patient.save_events(400)

    page = patient.sync()

    assert (len(page["records"]), page["hasMore"]) == (400, False)


def test_changes_between_pages_arrive_on_a_later_page(patient):
    patient.save_events(1001)
    first = patient.sync()
    patient.save(
        build_upsert("calendarEvent", "event-0", cycleId=None, title="Edited"),
        build_deletion("calendarEvent", "event-1"),
    )

    second = patient.sync(first["cursor"])

    assert {record["id"] for record in second["records"]} == {"event-0", "event-1000"}
    assert [tombstone["id"] for tombstone in second["tombstones"]] == ["event-1"]


def test_cursor_of_another_couple_starts_from_zero(patient, outsider):
    patient.put_record("cycle")
    outsider.save_events(3)

    page = patient.sync(outsider.sync()["cursor"])

    assert (page["isCursorReset"], len(page["records"])) == (True, 1)


def test_cursor_ahead_of_the_server_starts_from_zero(patient):
    patient.put_record("cycle")

    page = patient.sync(patient.sync()["cursor"] + "0")

    assert (page["isCursorReset"], len(page["records"])) == (True, 1)


@pytest.mark.parametrize("cursor", ["0", "a.b.c", "\0", f"{'0' * 36}.{'0' * 36}.{'9' * 30}"])
def test_malformed_cursor_is_refused(patient, cursor):
    response = patient.request("GET", "/sync", query_string={"since": cursor})

    assert get_invalid_fields(response) == ["since"]


def test_page_is_gzipped_on_request(patient):
    patient.save_events(20)

    response = patient.request("GET", "/sync", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data)) == patient.sync()


def test_polling_reader_skips_nothing_beside_concurrent_writers(
    patient, partner, sign_in, monkeypatch
):
    monkeypatch.setattr("tomoni.sync.changes.PAGE_SIZE", 6)
    writers = [patient, partner, sign_in("Aoi"), sign_in("Ren")]
    is_writing_done = threading.Event()

    def write_events(writer_index):
        for index in range(30):
            writers[writer_index].put_record(
                "calendarEvent", f"{writer_index}-{index}", cycleId=None
            )
            if index % 3 == 2:
                writers[writer_index].delete_record("calendarEvent", f"{writer_index}-{index - 2}")

    def write_all():
        try:
            run_concurrently(*(lambda index=index: write_events(index) for index in range(4)))
        finally:
            is_writing_done.set()

    def poll():
        records, cursor = {}, ""
        while True:
            is_last_pass = is_writing_done.is_set()
            page = partner.sync(cursor)
            apply_page(records, page)
            cursor = page["cursor"]
            if is_last_pass and not page["hasMore"]:
                return records

    _, records = run_concurrently(write_all, poll)

    assert records.keys() == {
        f"{writer_index}-{index}" for writer_index in range(4) for index in range(30) if index % 3
    }
