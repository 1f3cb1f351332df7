import pytest
from sqlalchemy import event

from tests.support.phone import get_error
from tests.support.records import EARLIER, LATER, build_deletion, build_upsert


def test_results_are_in_the_order_of_the_mutations(patient):
    response = patient.send_batch(
        build_upsert("cycle"), build_upsert("visit"), build_upsert("cycle", "cycle-2")
    )

    record_ids = [result["record"]["id"] for result in response.json["results"]]
    assert record_ids == ["cycle-1", "visit-1", "cycle-2"]


@pytest.mark.parametrize(
    ("mutation", "field_name"),
    [
        (build_upsert("cost", amountYen=-1), "amountYen"),
        (build_upsert("cost", payee="\ud83d"), "payee"),
        (build_upsert("cost", "has space"), "id"),
        ({**build_upsert("cost"), "recordType": "baby"}, "recordType"),
        ({**build_upsert("cost"), "operation": "merge"}, "operation"),
        ({**build_upsert("cost"), "record": []}, "record"),
        (build_deletion("cost", updated_at="yesterday"), "updatedAt"),
        (None, "body"),
    ],
)
def test_invalid_mutation_fails_alone(patient, mutation, field_name):
    response = patient.send_batch(build_upsert("cycle"), mutation, build_upsert("visit"))

    assert list(response.json["results"][1]["error"]["details"]["fields"]) == [field_name]
    assert patient.get_records().keys() == {"cycle-1", "visit-1"}


def test_each_write_of_one_record_returns_its_own_state(patient):
    response = patient.send_batch(
        build_upsert("cycle", label="First"), build_upsert("cycle", label="Second", updatedAt=LATER)
    )

    assert [result["record"]["label"] for result in response.json["results"]] == ["First", "Second"]


def test_stale_mutation_sees_an_earlier_one_of_its_batch(patient):
    response = patient.send_batch(
        build_upsert("cycle", label="First"), build_upsert("cycle", updatedAt=EARLIER)
    )

    assert response.json["results"][1]["error"]["details"]["currentRecord"]["label"] == "First"


def test_deletion_cascades_to_a_record_created_in_its_batch(patient):
    patient.save(build_upsert("cycle"), build_upsert("visit"), build_deletion("cycle"))

    assert patient.get_records() == {}


def test_write_under_a_parent_deleted_in_its_batch_is_refused(patient):
    response = patient.send_batch(
        build_upsert("cycle"), build_deletion("cycle"), build_upsert("visit")
    )

    assert response.json["results"][2]["error"]["code"] == "record_deleted"


def test_closing_one_cycle_and_starting_another_keeps_the_chosen_outcome(patient):
    patient.put_record("cycle")

    patient.save(
        build_upsert("cycle", status="closed", outcome="freeze_all"),
        build_upsert("cycle", "cycle-2"),
    )

    assert patient.get_records()["cycle-1"]["outcome"] == "freeze_all"


def test_empty_batch_succeeds(patient):
    assert patient.send_batch().json == {"results": []}


def test_batch_of_501_is_refused(patient):
    response = patient.send_batch(*[build_upsert("cycle")] * 501)

    assert get_error(response) == (413, "payload_too_large")


def test_batch_of_one_type_costs_four_statements(patient, services):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        if not statement.startswith("PREPARE"):  # Once for each connection.
            statements.append(statement)

    event.listen(services.engine, "before_cursor_execute", record_statement)
    patient.save_events(500)
    event.remove(services.engine, "before_cursor_execute", record_statement)

    assert len(statements) == 4
