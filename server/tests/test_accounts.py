import pytest

from tests.support.database import count_rows
from tests.support.phone import get_error, get_invalid_fields
from tests.support.records import build_upsert


def update_account(phone, **changes):
    return phone.request("PATCH", "/account", json=changes)


def test_new_account_hides_medicine_names(patient):
    assert patient.request("GET", "/account").json == {
        "id": patient.user_id,
        "email": "aoi@example.com",
        "displayName": "Aoi",
        "coupleId": patient.couple_id,
        "language": "en",
        "notifyEnabled": True,
        "showsMedicineNames": False,
    }


def test_update_keeps_the_absent_fields(patient):
    account = update_account(patient, language="ja").json

    assert update_account(patient, showsMedicineNames=True).json == {
        **account,
        "showsMedicineNames": True,
    }


def test_empty_update_succeeds(patient):
    assert update_account(patient).json["displayName"] == "Aoi"


def test_partner_sees_the_new_name_without_surrounding_spaces(patient, partner):
    update_account(patient, displayName="　あおい ")

    assert partner.get_couple()["members"][0]["displayName"] == "あおい"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", " "),
        ("displayName", "a" * 41),
        ("displayName", "a\0"),
        ("language", None),
        ("notifyEnabled", 1),
    ],
)
def test_invalid_update_names_its_field(patient, field_name, value):
    assert get_invalid_fields(update_account(patient, **{field_name: value})) == [field_name]


def test_deleted_accounts_token_is_refused(patient, partner):
    partner.request("DELETE", "/account")

    assert get_error(partner.put_record("cycle")) == (401, "unauthorized")


def test_sync_tells_another_phone_that_the_account_is_deleted(patient, sign_in):
    other_phone = sign_in("Aoi")

    patient.request("DELETE", "/account")

    assert get_error(other_phone.request("GET", "/sync")) == (401, "account_deleted")


def test_sync_does_not_report_a_revoked_session_as_a_deleted_account(patient):
    patient.request("POST", "/auth/sign-out")

    assert get_error(patient.request("GET", "/sync")) == (401, "unauthorized")


@pytest.mark.parametrize("is_patient_leaving", [True, False])
def test_remaining_member_keeps_the_records(patient, partner, is_patient_leaving):
    leaving, remaining = (patient, partner) if is_patient_leaving else (partner, patient)
    leaving.save_one_of_each_type()
    records_before = remaining.get_records()

    leaving.request("DELETE", "/account")

    assert remaining.get_records() == records_before


@pytest.mark.parametrize("is_patient_leaving", [True, False])
def test_remaining_member_is_a_solo_patient(patient, partner, is_patient_leaving):
    leaving, remaining = (patient, partner) if is_patient_leaving else (partner, patient)

    leaving.request("DELETE", "/account")

    couple = remaining.get_couple()
    assert (couple["patientId"], len(couple["members"])) == (remaining.user_id, 1)


def test_deleting_the_last_member_leaves_only_digests(client, patient, partner, services):
    patient.save_one_of_each_type()
    patient.save({**build_upsert("cycle"), "mutationId": "m1"})
    patient.delete_record("cost")
    client.post("/auth/request", json={"email": "aoi@example.com", "language": "en"})
    partner.request("DELETE", "/account")
    patient.create_invite()

    patient.request("DELETE", "/account")

    assert count_rows(services.engine) == {"deleted_accounts": 2, "rate_limit_counters": 2}


def test_new_account_of_a_deleted_address_is_empty(patient, partner, sign_in):
    patient.put_record("cycle")
    partner.request("DELETE", "/account")

    assert sign_in("Ren").get_records() == {}
