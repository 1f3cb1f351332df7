import re

import pytest

from tests.support.concurrency import run_concurrently, run_queued_on_lock
from tests.support.phone import get_error
from tomoni.invites.codes import normalize_invite_code

NOT_FOUND = (404, "invite_not_found")


def test_invite_link_ends_with_its_code(patient):
    invite = patient.request("POST", "/invites", json={"inviterRole": "patient"}).json

    assert invite["url"] == f"https://tomoni.example.com/join/{invite['code']}"


def test_invite_code_is_eight_letters_or_digits(patient):
    assert re.fullmatch("[A-Z2-9]{8}", patient.create_invite())


def test_invite_lasts_72_hours(patient):
    invite = patient.request("POST", "/invites", json={"inviterRole": "patient"}).json

    assert invite["expiresAt"] == "2025-03-18T12:00:00.000Z"


def test_couple_shows_its_open_invite(patient):
    code = patient.create_invite()

    assert patient.get_couple()["invite"]["code"] == code


def test_couple_hides_an_expired_invite(patient, clock):
    patient.create_invite()
    clock.advance(hours=72)

    assert patient.get_couple()["invite"] is None


def test_linked_user_cannot_invite(partner):
    response = partner.request("POST", "/invites", json={"inviterRole": "patient"})

    assert get_error(response) == (409, "already_linked")


def test_preview_names_the_inviter_and_the_invitees_role(patient, outsider):
    preview = outsider.request("GET", f"/invites/{patient.create_invite('partner')}").json

    assert preview == {
        "inviterName": "Aoi",
        "inviteeRole": "patient",
        "expiresAt": "2025-03-18T12:00:00.000Z",
    }


def test_invitee_sees_the_inviters_records(patient, outsider):
    patient.put_record("cycle")

    outsider.join(patient.create_invite())

    assert list(outsider.get_records()) == ["cycle-1"]


@pytest.mark.parametrize(
    ("inviter_role", "is_inviter_patient"), [("patient", True), ("partner", False)]
)
def test_invite_decides_who_is_the_patient(patient, outsider, inviter_role, is_inviter_patient):
    outsider.join(patient.create_invite(inviter_role))

    assert (patient.get_couple()["patientId"] == patient.user_id) is is_inviter_patient


@pytest.mark.parametrize("text", ["ABCDOI23", " abcd-0123 ", "ＡＢＣＤー０１２３", "ab cd　oi−23"])
def test_code_ignores_width_case_separators_and_lookalikes(text):
    assert normalize_invite_code(text) == "ABCDOI23"


def test_join_accepts_a_code_as_typed(patient, outsider):
    code = patient.create_invite().lower()

    assert outsider.join(f"{code[:4]}-{code[4:]}").status_code == 200


@pytest.mark.parametrize("code", ["ABCDEFGH", "A", "%00"])
def test_unknown_code_is_not_found(outsider, code):
    assert get_error(outsider.join(code)) == NOT_FOUND


def test_new_invite_cancels_the_previous_one(patient, outsider):
    previous_code = patient.create_invite()
    patient.create_invite()

    assert get_error(outsider.join(previous_code)) == NOT_FOUND


def test_cancelled_invite_is_not_found(patient, outsider):
    code = patient.create_invite()

    patient.request("DELETE", "/invites")

    assert get_error(outsider.join(code)) == NOT_FOUND


def test_own_invite_is_reported_before_already_linked(patient, outsider):
    code = patient.create_invite()
    outsider.join(code)

    assert get_error(patient.join(code)) == (409, "own_invite")


def test_already_linked_is_reported_before_couple_full(patient, outsider):
    code = patient.create_invite()
    outsider.join(code)

    assert get_error(outsider.join(code)) == (409, "already_linked")


def test_third_user_is_told_that_the_pair_is_complete(patient, outsider, sign_in):
    code = patient.create_invite()
    sign_in("Ren").join(code)

    response = outsider.join(code)

    assert get_error(response) == (409, "couple_full")
    assert response.json["message"] == "This pair is already complete"


def test_used_is_reported_before_expired(patient, outsider, clock):
    code = patient.create_invite()
    outsider.join(code)
    patient.request("POST", "/couple/unlink")
    clock.advance(hours=72)

    assert get_error(outsider.join(code)) == (409, "invite_used")


def test_invite_expires_after_72_hours(patient, outsider, clock):
    code = patient.create_invite()
    clock.advance(hours=72)

    assert get_error(outsider.join(code)) == (409, "invite_expired")


def test_failed_look_ups_exhaust_the_limit_of_joins(patient, outsider):
    for _ in range(20):
        outsider.request("GET", "/invites/ABCDEFGH")

    assert get_error(outsider.join(patient.create_invite())) == (429, "rate_limited")


def test_two_users_racing_for_one_invite_give_one_join(patient, outsider, sign_in, services):
    code, rival = patient.create_invite(), sign_in("Ren")

    first, second = run_queued_on_lock(
        services.engine, patient.couple_id, lambda: outsider.join(code), lambda: rival.join(code)
    )

    assert (first.status_code, get_error(second)) == (200, (409, "couple_full"))


def test_two_users_joining_each_other_give_one_couple(patient, outsider):
    patient_code, outsider_code = patient.create_invite(), outsider.create_invite()

    responses = run_concurrently(
        lambda: patient.join(outsider_code), lambda: outsider.join(patient_code)
    )

    assert sorted(response.status_code for response in responses) == [200, 404]
    assert patient.get_couple() == outsider.get_couple()


def test_joining_cancels_the_invitees_own_invite(patient, outsider, sign_in):
    abandoned_code = outsider.create_invite()

    outsider.join(patient.create_invite())

    assert get_error(sign_in("Ren").join(abandoned_code)) == NOT_FOUND
