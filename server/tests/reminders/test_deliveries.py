"""Retries, concurrent workers and clean-up."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from tests.support.pushes import build_plan, build_schedule, register_push_token
from tests.support.records import build_deletion
from tomoni.push import PushError
from tomoni.reminders import deliveries
from tomoni.reminders.models import PushDelivery

pytestmark = pytest.mark.usefixtures("due_dose")

TIMEOUT_SECONDS = 10


def count_deliveries(services):
    with services.engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(PushDelivery))


def test_two_workers_send_each_push_once(services, patient, push_sender, monkeypatch):
    patient.save(build_plan("second"), build_schedule("second", planId="second"))
    monkeypatch.setattr(deliveries, "BATCH_SIZE", 1)
    # Neither send returns until both workers hold a claim.
    push_sender.before_send = threading.Barrier(2, timeout=TIMEOUT_SECONDS).wait

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(deliveries.process_deliveries, [services, services]))

    assert sorted(push.dose_id for push in push_sender.pushes) == [
        "medicationPlan-1:2025-03-15:evening",
        "second:2025-03-15:evening",
    ]


@pytest.mark.parametrize("error", [PushError(), RuntimeError()], ids=repr)
def test_failed_push_is_retried(error, run_pass, push_sender):
    push_sender.error = error
    run_pass()
    push_sender.error = None

    run_pass(seconds=15)

    assert len(push_sender.pushes) == 1


def test_retry_delay_doubles_up_to_two_minutes(run_pass, push_sender):
    push_sender.error = PushError()
    run_pass()
    attempt_times_seconds = []

    for elapsed_seconds in range(15, 361, 15):
        previous_count = push_sender.attempt_count
        run_pass(seconds=15)
        if push_sender.attempt_count > previous_count:
            attempt_times_seconds.append(elapsed_seconds)

    assert attempt_times_seconds == [15, 45, 105, 225, 345]


def test_push_over_two_hours_late_is_dropped(run_pass, push_sender):
    push_sender.error = PushError()
    run_pass(minutes=30)
    push_sender.error = None

    run_pass(hours=2, seconds=1)

    assert push_sender.pushes == []


def test_save_completes_while_the_sender_is_blocked(patient, run_pass, push_sender):
    is_sending, is_released = threading.Event(), threading.Event()

    def block_sender():
        is_sending.set()
        is_released.wait(TIMEOUT_SECONDS)

    push_sender.before_send = block_sender
    with ThreadPoolExecutor(1) as executor:
        worker_pass = executor.submit(run_pass)
        assert is_sending.wait(TIMEOUT_SECONDS)

        patient.save(build_deletion("medicationPlan"))

        assert not worker_pass.done()
        is_released.set()


def test_push_reaches_each_phone_of_the_recipient(sign_in, run_pass, push_sender):
    register_push_token(sign_in("Ren"), "second-installation")

    run_pass()

    assert sorted(push.token for push in push_sender.pushes) == [
        "partner-installation",
        "second-installation",
    ]


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_clean_up_deletes_a_delivery_after_a_day(
    age_hours, expected_count, app, services, clock, run_pass
):
    run_pass()
    clock.advance(hours=age_hours)

    app.test_cli_runner().invoke(args=["clean-up"], catch_exceptions=False)

    assert count_deliveries(services) == expected_count
