import pytest

from tests.support.phone import get_error
from tests.support.records import EARLIER, LATER, NOW, VALID_RECORDS

RECORD_DELETED = (409, "record_deleted")


@pytest.fixture(autouse=True)
def records(patient):
    patient.save_one_of_each_type(updatedAt=EARLIER)


def test_deleting_a_cycle_leaves_only_its_claim(patient):
    patient.delete_record("cycle")

    assert list(patient.get_records()) == ["claim-1"]


def test_every_descendant_leaves_a_tombstone(patient):
    patient.delete_record("cycle")

    deleted_types = {tombstone["recordType"] for tombstone in patient.sync()["tombstones"]}
    assert deleted_types == VALID_RECORDS.keys() - {"claim"}


def test_deleting_a_visit_keeps_its_cost_and_syncs_the_cleared_link(patient):
    cursor = patient.sync()["cursor"]

    patient.delete_record("visit")

    [cost] = patient.sync(cursor)["records"]
    assert (cost["id"], cost["visitId"], cost["updatedAt"]) == ("cost-1", None, EARLIER)


def test_deleting_a_cycle_clears_it_and_its_costs_from_a_claim(patient):
    patient.put_record("cost", "storage-fee", cycleId=None)
    patient.put_record("claim", costIds=["cost-1", "storage-fee"])

    patient.delete_record("cycle")

    claim = patient.get_records()["claim-1"]
    assert (claim["cycleId"], claim["costIds"]) == (None, ["storage-fee"])


def test_deleting_the_transfer_cycle_keeps_the_embryo(patient):
    patient.put_record("cycle", "cycle-2")
    patient.put_record(
        "embryo", status="transferred", transferDate="2025-03-15", transferCycleId="cycle-2"
    )

    patient.delete_record("cycle", "cycle-2")

    embryo = patient.get_records()["embryo-1"]
    assert (embryo["status"], embryo["transferCycleId"]) == ("transferred", None)


def test_later_write_of_a_deleted_link_is_cleared(patient):
    patient.delete_record("visit")

    assert patient.put_record("cost").json["visitId"] is None


def test_deletion_older_than_the_record_is_stale(patient, partner):
    partner.put_record("cost", updatedAt=LATER)

    assert get_error(patient.delete_record("cost", updated_at=NOW)) == (409, "stale_write")


def test_deletion_older_than_a_descendant_deletes_nothing(patient, partner):
    partner.put_record("doseLog", updatedAt=LATER)

    response = patient.delete_record("cycle", updated_at=NOW)

    assert response.json["details"]["currentRecord"]["id"] == "cycle-1"
    assert len(patient.get_records()) == 14


def test_deleted_record_cannot_be_written_again(patient):
    patient.delete_record("cost")

    assert get_error(patient.put_record("cost", updatedAt=LATER)) == RECORD_DELETED


def test_new_record_under_a_deleted_parent_is_refused(patient):
    patient.delete_record("cycle")

    assert get_error(patient.put_record("follicle", "follicle-2")) == RECORD_DELETED


def test_deleting_again_succeeds_and_changes_nothing(patient):
    patient.delete_record("cost")
    cursor = patient.sync()["cursor"]

    response = patient.delete_record("cost")

    assert (response.status_code, patient.sync()["cursor"]) == (204, cursor)


def test_deletion_that_overtakes_the_creation_is_final(patient):
    patient.delete_record("cost", "cost-2")

    assert get_error(patient.put_record("cost", "cost-2")) == RECORD_DELETED


def test_tombstone_does_not_affect_another_type_with_its_id(patient):
    patient.delete_record("cost")

    assert patient.put_record("visit", "cost-1").status_code == 200
