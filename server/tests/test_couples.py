import pytest

from tests.support.concurrency import run_queued_on_lock
from tests.support.phone import get_error


def unlink(phone):
    return phone.request("POST", "/couple/unlink")


def hand_over(phone):
    return phone.request("POST", "/couple/hand-over")


@pytest.mark.parametrize("caller_name", ["patient", "partner"])
def test_unlink_leaves_the_records_with_the_patient(patient, partner, caller_name):
    partner.save_one_of_each_type()

    unlink({"patient": patient, "partner": partner}[caller_name])

    assert (len(patient.get_records()), len(partner.get_records())) == (14, 0)


@pytest.mark.parametrize("caller_name", ["inviter", "patient"])
def test_patient_who_joined_with_her_records_keeps_everything(patient, sign_in, caller_name):
    inviter = sign_in("Ren")
    patient.save_one_of_each_type()
    patient.join(inviter.create_invite("partner"), "bring")

    unlink({"inviter": inviter, "patient": patient}[caller_name])

    assert (len(patient.get_records()), len(inviter.get_records())) == (14, 0)


def test_departed_member_syncs_an_empty_couple_that_says_why(patient, partner):
    cursor = partner.sync()["cursor"]
    patient.put_record("cycle")

    unlink(patient)

    page = partner.sync(cursor)
    assert (page["records"], page["isCursorReset"], page["couple"]["origin"]) == (
        [],
        True,
        "unlink",
    )
    assert page["couple"]["members"] == [{"id": partner.user_id, "displayName": "Ren"}]


def test_unlink_returns_the_callers_new_couple_id(partner):
    assert unlink(partner).json["coupleId"] == partner.get_couple()["id"] != partner.couple_id


def test_edit_queued_before_an_unlink_lands_in_no_couple(patient, partner):
    unlink(patient)

    response = partner.put_record("cycle")

    assert get_error(response) == (409, "couple_changed")
    assert (patient.get_records(), partner.get_records()) == ({}, {})


def test_write_that_waited_behind_an_unlink_is_refused(patient, partner, services):
    _, response = run_queued_on_lock(
        services.engine,
        patient.couple_id,
        lambda: unlink(patient),
        lambda: partner.put_record("cycle"),
    )

    assert get_error(response) == (409, "couple_changed")


def test_new_link_clears_the_unlink_origin(patient, partner, outsider):
    unlink(patient)

    outsider.join(partner.create_invite())

    assert partner.get_couple()["origin"] == "sign_up"


@pytest.mark.parametrize("send_request", [unlink, hand_over])
def test_solo_user_is_not_linked(patient, send_request):
    assert get_error(send_request(patient)) == (409, "not_linked")


def test_hand_over_makes_the_other_member_the_patient(patient, partner):
    assert hand_over(patient).json["patientId"] == partner.user_id


def test_only_the_patient_hands_over(partner):
    assert get_error(hand_over(partner)) == (403, "not_patient")


def test_records_stay_with_the_new_patient(patient, partner):
    patient.put_record("cycle")
    hand_over(patient)

    unlink(patient)

    assert (len(patient.get_records()), len(partner.get_records())) == (0, 1)
