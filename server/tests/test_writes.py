import pytest
from sqlalchemy import update

from tests.support.phone import get_error, get_invalid_fields
from tests.support.records import (
    EARLIER,
    LATER,
    VALID_RECORDS,
    build_deletion,
    build_fields,
    build_upsert,
    get_default_id,
)
from tomoni.couples.models import Couple
from tomoni.records.registry import RECORD_TYPES_BY_NAME
from tomoni.records.schemas import READ_SCHEMAS

STALE_WRITE = (409, "stale_write")


@pytest.mark.parametrize("record_type", VALID_RECORDS)
def test_put_returns_the_record_with_the_servers_fields(patient, record_type):
    patient.save_one_of_each_type()

    response = patient.put_record(record_type)

    assert response.json == {
        **build_fields(record_type),
        "recordType": record_type,
        "id": get_default_id(record_type),
        "updatedBy": patient.user_id,
        "revision": 15,
    }


def test_synced_records_have_exactly_their_documented_fields(patient):
    patient.save_one_of_each_type()

    for record in patient.sync()["records"]:
        schema = READ_SCHEMAS[RECORD_TYPES_BY_NAME[record["recordType"]]]
        assert schema.model_validate(record).model_dump(mode="json", by_alias=True) == record


def test_text_is_stored_verbatim(patient):
    label = '\'); --%s "\\u0000" <b>\n𠮷'

    assert patient.put_record("cycle", label=label).json["label"] == label


def test_server_fields_in_the_body_are_ignored(patient):
    record = patient.put_record("cycle", id="x", recordType="cost", updatedBy="x", revision=9).json

    assert (record["id"], record["updatedBy"], record["revision"]) == (
        "cycle-1",
        patient.user_id,
        1,
    )


def test_later_write_wins(patient, partner):
    patient.put_record("cycle", label="Earlier")

    partner.put_record("cycle", label="Later", updatedAt=LATER)

    assert patient.get_records()["cycle-1"]["label"] == "Later"


def test_earlier_write_is_stale_and_returns_the_current_record(patient, partner):
    current_record = patient.put_record("cycle").json

    response = partner.put_record("cycle", label="Earlier", updatedAt=EARLIER)

    assert get_error(response) == STALE_WRITE
    assert response.json["details"] == {"currentRecord": current_record}


def test_tie_from_the_same_user_succeeds(patient):
    patient.put_record("cycle")

    assert patient.put_record("cycle").status_code == 200


def test_tie_from_the_other_member_is_stale(patient, partner):
    patient.put_record("cycle")

    assert get_error(partner.put_record("cycle")) == STALE_WRITE


def test_updated_at_may_be_60_seconds_ahead(patient):
    assert patient.put_record("cycle", updatedAt="2025-03-15T12:01:00.000Z").status_code == 200


def test_updated_at_further_ahead_is_invalid(patient):
    response = patient.put_record("cycle", updatedAt="2025-03-15T12:01:00.001Z")

    assert get_invalid_fields(response) == ["updatedAt"]


def test_unknown_parent_is_refused_by_field_name(patient):
    response = patient.put_record("visit")

    assert get_error(response) == (409, "parent_not_found")
    assert list(response.json["details"]["fields"]) == ["cycleId"]


def test_unknown_link_is_cleared(patient):
    assert patient.put_record("cost", cycleId=None).json["visitId"] is None


def test_repeated_cost_ids_count_once(patient):
    patient.save_one_of_each_type()

    assert patient.put_record("claim", costIds=["cost-1", "cost-1"]).json["costIds"] == ["cost-1"]


@pytest.mark.parametrize("record_id", ["dose-1", "otherPlan:2025-03-03:evening"])
def test_dose_log_id_must_name_its_plan_date_and_time(patient, record_id):
    patient.save_one_of_each_type()

    assert get_invalid_fields(patient.put_record("doseLog", record_id)) == ["id"]


def test_activating_a_cycle_closes_the_other_and_keeps_its_updated_at(patient):
    patient.put_record("cycle", updatedAt=EARLIER)
    cursor = patient.sync()["cursor"]

    patient.put_record("cycle", "cycle-2")

    [closed] = [record for record in patient.sync(cursor)["records"] if record["id"] == "cycle-1"]
    assert (closed["status"], closed["outcome"], closed["updatedAt"]) == (
        "closed",
        "unknown",
        EARLIER,
    )


def test_stale_activation_closes_nothing(patient):
    patient.save(build_upsert("cycle"), build_upsert("cycle", "cycle-2"))

    patient.put_record("cycle", updatedAt=EARLIER)

    assert patient.get_records()["cycle-2"]["status"] == "active"


@pytest.fixture
def full_couple(patient, services):
    patient.put_record("cycle")
    with services.engine.begin() as connection:
        connection.execute(update(Couple).values(record_count=200_000))


def test_full_couple_refuses_a_new_record(patient, full_couple):
    assert get_error(patient.put_record("visit")) == (409, "record_limit_reached")


def test_full_couple_accepts_an_edit(patient, full_couple):
    assert patient.put_record("cycle", label="Edited").status_code == 200


def test_deletion_frees_capacity(patient, full_couple):
    patient.save(build_deletion("cycle"))

    assert patient.put_record("cycle", "cycle-2").status_code == 200
