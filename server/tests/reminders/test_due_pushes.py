"""Which pushes the worker sends, and their text."""

import pytest

from tests.support.pushes import (
    DOSE_ID,
    SentPush,
    build_log,
    build_plan,
    build_schedule,
    set_pro_until,
)
from tests.support.records import NOW, build_deletion
from tomoni.push import PushError

pytestmark = pytest.mark.usefixtures("due_dose")

DUE_TITLE = "Time for Aoi’s 21:00 medicine"
FOLLOW_UP_TITLE = "Aoi’s 21:00 medicine isn’t checked off"


def test_partner_gets_a_push_without_the_medicine_name(run_pass, push_sender):
    run_pass()

    assert push_sender.pushes == [
        SentPush("partner-installation", DUE_TITLE, "Open Tomoni to see the dose.", DOSE_ID)
    ]


def test_no_push_precedes_the_dose(run_pass, push_sender):
    run_pass(seconds=-1)

    assert push_sender.pushes == []


def test_restarted_plan_outlasts_a_schedule_that_the_stop_cancelled(patient, run_pass, push_sender):
    def build_change(schedule_id, saved_on, effective_on, **overrides):
        return build_schedule(
            schedule_id,
            updatedAt=f"{saved_on}T00:00:00.000Z",
            effectiveAt=f"{effective_on}T00:00:00.000Z",
            **overrides,
        )

    patient.save(
        build_deletion("medicationSchedule", "schedule-1"),
        build_change("cancelled", "2025-03-04", "2025-03-09", endDate="2025-03-10"),
        build_change("stop", "2025-03-05", "2025-03-05", times=[]),
        build_change("restart", "2025-03-06", "2025-03-06"),
    )

    run_pass()

    assert push_sender.get_titles() == [DUE_TITLE]


def test_no_follow_up_precedes_30_minutes(run_pass, push_sender):
    run_pass()
    run_pass(minutes=29, seconds=59)

    assert push_sender.get_titles() == [DUE_TITLE]


def test_pending_dose_gets_one_follow_up(run_pass, push_sender):
    run_pass()
    run_pass(minutes=30)
    run_pass(minutes=30)

    assert push_sender.get_titles() == [DUE_TITLE, FOLLOW_UP_TITLE]


def test_follow_up_supersedes_an_undelivered_first_push(run_pass, push_sender):
    push_sender.error = PushError()
    run_pass()
    push_sender.error = None

    run_pass(minutes=30)

    assert push_sender.get_titles() == [FOLLOW_UP_TITLE]


def test_undone_dose_gets_its_follow_up(patient, run_pass, push_sender):
    patient.save(build_log("done"))
    run_pass()
    patient.save(build_log("pending"))

    run_pass(minutes=30)

    assert push_sender.get_titles() == [FOLLOW_UP_TITLE]


def test_dose_corrected_to_a_later_time_gets_a_new_push(patient, run_pass, push_sender):
    run_pass()
    patient.save(build_schedule(time="22:00"))

    run_pass(hours=1)

    assert push_sender.get_titles() == [DUE_TITLE, "Time for Aoi’s 22:00 medicine"]


def test_follow_up_crosses_midnight(patient, run_pass, push_sender):
    patient.save(build_schedule(time="23:45"))

    run_pass(hours=3, minutes=15)

    assert push_sender.get_titles() == ["Aoi’s 23:45 medicine isn’t checked off"]


def test_plan_with_an_old_dose_change_still_gets_pushes(patient, run_pass, push_sender):
    patient.save(build_schedule("change", "20:50", effectiveAt="2025-03-05T00:00:00.000Z"))

    run_pass()

    assert push_sender.get_titles() == ["Time for Aoi’s 20:50 medicine"]


def test_plan_of_the_partner_is_pushed_to_the_patient(patient, run_pass, push_sender):
    patient.save(build_plan(ownerRole="partner"))

    run_pass()

    assert [push[:2] for push in push_sender.pushes] == [
        ("patient-installation", "Time for Ren’s 21:00 medicine")
    ]


def test_push_uses_the_language_of_the_recipient(partner, run_pass, push_sender):
    partner.request("PATCH", "/account", json={"language": "ja"})

    run_pass()

    assert push_sender.get_titles() == ["Aoiさんの21:00のお薬の時間です"]


def test_push_names_the_medicine_if_the_recipient_asks(partner, run_pass, push_sender):
    partner.request("PATCH", "/account", json={"showsMedicineNames": True})

    run_pass()

    assert push_sender.pushes[0].body == "Gonal-f 150 IU\nOpen Tomoni to see the dose."


EVENT_NAMES = [
    "dose done",
    "dose skipped",
    "reminder off",
    "plan stopped",
    "plan deleted",
    "unlink",
    "tier removed",
    "tier expired",
    "notifications off",
    "sign-out",
    "account deleted",
]


@pytest.fixture(params=EVENT_NAMES)
def cause_event(request, services, clock, patient, partner):
    """Return a function that causes one of the events after which no push may be sent."""
    return {
        "dose done": lambda: patient.save(build_log("done")),
        "dose skipped": lambda: patient.save(build_log("skipped")),
        "reminder off": lambda: patient.save(build_plan(reminder=False)),
        "plan stopped": lambda: patient.save(build_schedule("stop", effectiveAt=NOW, times=[])),
        "plan deleted": lambda: patient.save(build_deletion("medicationPlan")),
        "unlink": lambda: patient.request("POST", "/couple/unlink"),
        "tier removed": lambda: set_pro_until(services, patient, None),
        "tier expired": lambda: set_pro_until(services, patient, clock.now),
        "notifications off": lambda: partner.request(
            "PATCH", "/account", json={"notifyEnabled": False}
        ),
        "sign-out": lambda: partner.request("POST", "/auth/sign-out"),
        "account deleted": lambda: partner.request("DELETE", "/account"),
    }[request.param]


def test_no_push_follows_the_event(cause_event, run_pass, push_sender):
    cause_event()

    run_pass()
    run_pass(minutes=30)

    assert push_sender.attempt_count == 0


def test_queued_push_is_dropped_after_the_event(cause_event, run_pass, push_sender):
    push_sender.error = PushError()
    run_pass()
    cause_event()

    run_pass(minutes=5)

    assert push_sender.attempt_count == 1
