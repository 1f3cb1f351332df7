from tests.support.records import LATER, build_deletion, build_upsert


def get_error_codes(response):
    return [result["error"] and result["error"]["code"] for result in response.json["results"]]


def test_write_based_on_the_current_revision_succeeds(patient):
    revision = patient.put_record("cycle").json["revision"]

    response = patient.send_batch({**build_upsert("cycle"), "baseRevision": revision})

    assert get_error_codes(response) == [None]


def test_write_based_on_an_overwritten_revision_is_stale_despite_a_later_time(patient, partner):
    revision = patient.put_record("cycle").json["revision"]
    partner.put_record("cycle", label="Partner's", updatedAt="2025-03-15T12:00:01.000Z")

    response = patient.send_batch(
        {**build_upsert("cycle", updatedAt=LATER), "baseRevision": revision}
    )

    assert response.json["results"][0]["error"]["details"]["currentRecord"]["label"] == "Partner's"


def test_base_revision_zero_only_creates(patient):
    creation = {**build_upsert("cycle"), "baseRevision": 0}

    assert get_error_codes(patient.send_batch(creation, creation)) == [None, "stale_write"]


def test_base_revision_of_a_missing_record_is_stale(patient):
    response = patient.send_batch({**build_upsert("cycle"), "baseRevision": 7})

    assert get_error_codes(response) == ["stale_write"]


def test_base_revision_notices_a_cycle_closed_earlier_in_the_batch(patient):
    revision = patient.put_record("cycle").json["revision"]

    response = patient.send_batch(
        build_upsert("cycle", "cycle-2"), {**build_upsert("cycle"), "baseRevision": revision}
    )

    assert get_error_codes(response) == [None, "stale_write"]


def test_base_revision_notices_a_link_cleared_earlier_in_the_batch(patient):
    patient.save_one_of_each_type()
    revision = patient.get_records()["cost-1"]["revision"]

    response = patient.send_batch(
        build_deletion("visit"), {**build_upsert("cost"), "baseRevision": revision}
    )

    assert get_error_codes(response) == [None, "stale_write"]


def test_repeated_mutation_id_succeeds_and_changes_nothing(patient):
    patient.save({**build_upsert("cycle", label="First"), "mutationId": "m1"})

    response = patient.send_batch(
        {**build_upsert("cycle", label="Replay", updatedAt=LATER), "mutationId": "m1"}
    )

    assert response.json["results"] == [{"record": None, "error": None}]
    assert patient.get_records()["cycle-1"]["label"] == "First"


def test_mutation_id_repeated_within_a_batch_applies_once(patient):
    patient.save(
        {**build_upsert("cycle"), "mutationId": "m1"},
        {**build_deletion("cycle"), "mutationId": "m1"},
    )

    assert list(patient.get_records()) == ["cycle-1"]


def test_refused_mutation_can_be_sent_again_under_its_id(patient):
    visit = {**build_upsert("visit"), "mutationId": "m1"}
    patient.send_batch(visit)

    patient.save(build_upsert("cycle"), visit)

    assert "visit-1" in patient.get_records()


def test_mutation_ids_of_two_couples_are_independent(patient, outsider):
    creation = {**build_upsert("cycle"), "mutationId": "m1"}
    patient.save(creation)

    outsider.save(creation)

    assert list(outsider.get_records()) == ["cycle-1"]
