from typing import NamedTuple

from tests.support.records import build_upsert
from tomoni.couples.membership import update_couple

PLAN_ID = "medicationPlan-1"
DOSE_ID = f"{PLAN_ID}:2025-03-15:evening"
"""Scheduled at 21:00 in Tokyo, which is the fake clock's start time."""


class SentPush(NamedTuple):
    token: str
    title: str
    body: str
    dose_id: str


class FakePushSender:
    def __init__(self):
        self.reset()

    def reset(self):
        self.pushes = []
        self.attempt_count = 0
        self.error = None
        self.before_send = lambda: None

    def send(self, token, title, body, *, dose_id):
        self.attempt_count += 1
        self.before_send()
        if self.error:
            raise self.error
        self.pushes.append(SentPush(token, title, body, dose_id))

    def get_titles(self):
        return [push.title for push in self.pushes]


def build_plan(plan_id=PLAN_ID, **overrides):
    fields = {"name": "Gonal-f", "reminder": True, "ownerRole": "patient", "timeZone": "Asia/Tokyo"}
    return build_upsert("medicationPlan", plan_id, **fields | overrides)


def build_schedule(schedule_id="schedule-1", time="21:00", **overrides):
    fields = {
        "planId": PLAN_ID,
        "effectiveAt": "2025-03-02T15:00:00.000Z",
        "dose": "150 IU",
        "times": [{"id": "evening", "time": time}],
        "startDate": "2025-03-03",
        "endDate": None,
        "intervalDays": 1,
    }
    return build_upsert("medicationSchedule", schedule_id, **fields | overrides)


def build_log(state):
    return build_upsert("doseLog", DOSE_ID, state=state)


def register_push_token(phone, token):
    assert phone.request("PUT", f"/push-tokens/{token}").status_code == 204


def set_pro_until(services, phone, pro_until):
    with services.engine.begin() as connection:
        update_couple(connection, phone.couple_id, pro_until=pro_until)
