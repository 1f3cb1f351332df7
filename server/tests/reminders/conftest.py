from datetime import timedelta

import pytest

from tests.support.pushes import build_plan, build_schedule, register_push_token, set_pro_until
from tests.support.records import build_upsert
from tomoni.reminders.deliveries import process_deliveries


@pytest.fixture
def push_sender(services):
    return services.push_sender


@pytest.fixture
def due_dose(services, clock, patient, partner):
    """A paid couple, each with a push token, and a dose of the patient that is due now."""
    set_pro_until(services, patient, clock.now + timedelta(days=30))
    register_push_token(patient, "patient-installation")
    register_push_token(partner, "partner-installation")
    patient.save(build_upsert("cycle"), build_plan(), build_schedule())


@pytest.fixture
def run_pass(services, clock):
    """Return a function that advances the clock by a duration, then makes one pass."""

    def run_pass_after(**duration):
        clock.advance(**duration)
        process_deliveries(services)

    return run_pass_after
