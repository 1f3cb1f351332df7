"""Joining a couple while holding records of one's own."""

from datetime import timedelta

import pytest

from tests.support.concurrency import run_queued_on_lock
from tests.support.fakes import START_TIME
from tests.support.phone import get_error
from tests.support.records import EARLIER
from tomoni.couples.membership import update_couple


@pytest.fixture
def inviter(sign_in):
    return sign_in("Ren")


@pytest.fixture
def invitee(patient):
    patient.save_one_of_each_type(updatedAt=EARLIER)
    return patient


def strip_revisions(records):
    return {record_id: {**record, "revision": 0} for record_id, record in records.items()}


def test_join_with_records_needs_a_choice(inviter, invitee):
    assert get_error(invitee.join(inviter.create_invite())) == (409, "solo_data_choice_required")


def test_join_after_deleting_every_record_needs_no_choice(inviter, invitee):
    invitee.delete_record("cycle")
    invitee.delete_record("claim")

    assert invitee.join(inviter.create_invite()).status_code == 200


def test_join_that_brings_no_records_succeeds(inviter, outsider):
    assert outsider.join(inviter.create_invite(), "bring").status_code == 200


def test_discarded_records_are_gone(inviter, invitee):
    invitee.join(inviter.create_invite(), "discard")

    assert invitee.get_records() == {}


def test_brought_records_keep_every_field_and_link(inviter, invitee):
    records_before = invitee.get_records()

    invitee.join(inviter.create_invite(), "bring")

    assert strip_revisions(invitee.get_records()) == strip_revisions(records_before)


def test_brought_records_follow_the_inviters_cursor(inviter, invitee):
    inviter.save_events(20)
    cursor = inviter.sync()["cursor"]

    invitee.join(inviter.create_invite(), "bring")

    assert len(inviter.sync(cursor)["records"]) == 14


def test_inviters_cycle_stays_the_only_active_one(inviter, invitee):
    inviter.put_record("cycle", "inviters-cycle")

    invitee.join(inviter.create_invite(), "bring")

    records = inviter.get_records()
    assert records["inviters-cycle"]["status"] == "active"
    assert (records["cycle-1"]["status"], records["cycle-1"]["outcome"]) == ("closed", "unknown")


def test_colliding_ids_overwrite_nothing(inviter, invitee):
    inviter.save_one_of_each_type()
    inviter_records = inviter.get_records()

    invitee.join(inviter.create_invite(), "bring")

    records = inviter.get_records()
    assert len(records) == 28
    assert {record_id: records[record_id] for record_id in inviter_records} == inviter_records


def test_records_renamed_around_a_tombstone_keep_their_links(inviter, invitee):
    inviter.delete_record("doseLog")

    invitee.join(inviter.create_invite(), "bring")

    records = {record["recordType"]: record for record in inviter.sync()["records"]}
    assert records["claim"]["costIds"] == [records["cost"]["id"]]
    assert records["cost"]["visitId"] == records["visit"]["id"]


def test_renamed_dose_log_starts_with_its_plans_new_id(inviter, invitee):
    inviter.delete_record("doseLog")

    invitee.join(inviter.create_invite(), "bring")

    records = {record["recordType"]: record for record in inviter.sync()["records"]}
    assert records["doseLog"]["id"] == f"{records['medicationPlan']['id']}:2025-03-03:evening"
    assert records["doseLog"]["id"] != inviter.sync()["tombstones"][0]["id"]


def test_join_over_the_record_limit_changes_nothing(inviter, invitee, services):
    with services.engine.begin() as connection:
        update_couple(connection, inviter.couple_id, record_count=199_990)
    page_before = invitee.sync()

    response = invitee.join(inviter.create_invite(), "bring")

    assert get_error(response) == (409, "record_limit_reached")
    assert invitee.sync() == page_before


@pytest.mark.parametrize(("inviter_days", "invitee_days"), [(1, 5), (5, 1), (None, 5), (5, None)])
def test_later_paid_tier_survives(inviter, invitee, services, inviter_days, invitee_days):
    with services.engine.begin() as connection:
        for phone, days in [(inviter, inviter_days), (invitee, invitee_days)]:
            pro_until = days and START_TIME + timedelta(days=days)
            update_couple(connection, phone.couple_id, pro_until=pro_until)

    invitee.join(inviter.create_invite(), "discard")

    assert inviter.get_couple()["proUntil"] == "2025-03-20T12:00:00.000Z"


def test_write_just_before_the_join_is_brought(inviter, invitee, sign_in, services):
    code, other_phone = inviter.create_invite(), sign_in("Aoi")

    run_queued_on_lock(
        services.engine,
        invitee.couple_id,
        lambda: other_phone.put_record("cost", "last-cost"),
        lambda: invitee.join(code, "bring"),
    )

    assert "last-cost" in inviter.get_records()


def test_write_just_after_the_join_is_refused(inviter, invitee, sign_in, services):
    code, other_phone = inviter.create_invite(), sign_in("Aoi")

    _, response = run_queued_on_lock(
        services.engine,
        invitee.couple_id,
        lambda: invitee.join(code, "bring"),
        lambda: other_phone.put_record("cost", "last-cost"),
    )

    assert get_error(response) == (409, "couple_changed")
