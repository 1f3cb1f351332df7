import subprocess

import pytest
from alembic import command
from sqlalchemy import inspect

from dev.databases import (
    build_alembic_config,
    create_database,
)
from dev.seed import seed_demo_accounts
from tests.support.database import count_rows, simulate_outage
from tests.support.phone import get_error
from tests.support.records import build_upsert


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=arguments)


@pytest.fixture
def back_up(config, services, tmp_path):
    """Return a function that dumps the database and returns a function that restores the dump."""
    dump_path = tmp_path / "tomoni.dump"

    def restore():
        create_database(config.database_url, drop_existing=True)
        subprocess.run(
            [
                "pg_restore",
                "--no-owner",
                "--single-transaction",
                "--dbname",
                config.database_url,
                dump_path,
            ],
            check=True,
        )

    def dump():
        subprocess.run(
            ["pg_dump", "--format=custom", "--file", dump_path, config.database_url], check=True
        )
        return restore

    return dump


def test_restored_dump_serves_the_same_records(app, patient, back_up):
    patient.save_one_of_each_type()
    records_before = patient.get_records()
    restore = back_up()
    patient.delete_record("cycle")

    restore()
    run_command(app, "finish-restore")

    assert patient.get_records() == records_before


def test_phone_that_synced_after_the_dump_converges(app, patient, partner, back_up):
    patient.put_record("cycle")
    restore = back_up()
    patient.put_record("visit", "lost-visit")
    cursor = partner.sync()["cursor"]
    restore()
    run_command(app, "finish-restore")
    # This write reuses the revision that the partner's cursor has already passed.
    patient.put_record("visit", "new-visit")

    page = partner.sync(cursor)

    assert page["isCursorReset"] is True
    assert {record["id"] for record in page["records"]} == {"cycle-1", "new-visit"}


def test_account_that_a_restore_removed_is_not_reported_as_deleted(sign_in, back_up):
    restore = back_up()
    phone = sign_in("Aoi")

    restore()

    assert get_error(phone.request("GET", "/sync")) == (401, "unauthorized")


def test_restore_cancels_open_invites(app, patient):
    patient.create_invite()

    run_command(app, "finish-restore")

    assert patient.get_couple()["invite"] is None


@pytest.fixture
def expiring_rows(client, patient, partner, outsider):
    outsider.request("DELETE", "/account")
    patient.save({**build_upsert("cycle"), "mutationId": "m1"})
    client.post("/auth/request", json={"email": "aoi@example.com", "language": "en"})


def test_clean_up_deletes_expired_rows(app, services, clock, expiring_rows):
    clock.advance(days=180)

    run_command(app, "clean-up")

    assert count_rows(services.engine) == {"users": 2, "couples": 1, "cycles": 1}


def test_clean_up_keeps_current_rows(app, services, expiring_rows):
    row_counts_before = count_rows(services.engine)

    result = run_command(app, "clean-up")

    assert (result.exit_code, count_rows(services.engine)) == (0, row_counts_before)


def test_granted_paid_tier_covers_both_members(app, partner):
    run_command(app, "grant-paid-tier", "Aoi@example.com", "--days", "30")

    couple = partner.get_couple()
    assert (couple["proActive"], couple["proUntil"]) == (True, "2025-04-14T12:00:00.000Z")


def test_paid_tier_ends_at_pro_until(app, patient, clock):
    run_command(app, "grant-paid-tier", "aoi@example.com", "--days", "30")

    clock.advance(days=30)

    assert patient.get_couple()["proActive"] is False


def test_grant_to_an_unknown_address_fails(app, services):
    result = run_command(app, "grant-paid-tier", "nobody@example.com", "--days", "30")

    assert (result.exit_code, result.output) == (1, "Error: No account has this email address.\n")


def test_health_is_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_database_outage_gives_503(client, patient, config):
    with simulate_outage(config.database_url):
        responses = [
            client.get("/health"),
            patient.put_record("cycle"),
            patient.request("GET", "/sync"),
        ]

    assert {get_error(response) for response in responses} == {(503, "database_unavailable")}


def test_first_request_after_an_outage_succeeds(patient, config):
    with simulate_outage(config.database_url):
        pass

    assert patient.put_record("cycle").status_code == 200


def test_migrations_can_be_reverted_and_reapplied(config, services):
    alembic_config = build_alembic_config(config.database_url)

    command.downgrade(alembic_config, "base")
    table_names = inspect(services.engine).get_table_names()
    command.upgrade(alembic_config, "head")

    assert table_names == ["alembic_version"]


def test_demo_seed_links_the_couple_once(services, clock, sign_in):
    for _ in range(2):
        with services.engine.begin() as connection:
            seed_demo_accounts(connection, clock())

    assert [member["displayName"] for member in sign_in("Ren").get_couple()["members"]] == [
        "Aoi",
        "Ren",
    ]
