"""The text of a push. It names the medicine only if the recipient has asked for that."""

from typing import NamedTuple
from zoneinfo import ZoneInfo

from tomoni.reminders.due_pushes import DuePush
from tomoni.reminders.models import DeliveryKind
from tomoni.schemas import Language


class Message(NamedTuple):
    title: str
    body: str


TEMPLATES: dict[Language, dict[DeliveryKind, Message]] = {
    "en": {
        "due": Message("Time for {owner}’s {time} medicine", "Open Tomoni to see the dose."),
        "follow_up": Message(
            "{owner}’s {time} medicine isn’t checked off",
            "It may have been taken already. Please check together.",
        ),
    },
    "ja": {
        "due": Message("{owner}さんの{time}のお薬の時間です", "Tomoniで内容を確認できます。"),
        "follow_up": Message(
            "{owner}さんの{time}のお薬が未記録です",
            "すでに済んでいるかもしれません。ふたりで確認してください。",
        ),
    },
}
UNNAMED_OWNER: dict[Language, str] = {"en": "Your partner", "ja": "パートナー"}


def build_message(push: DuePush) -> Message:
    plan, dose, kind = push
    template = TEMPLATES[plan.language][kind]
    local_time = dose.scheduled_at.astimezone(ZoneInfo(plan.time_zone))
    title = template.title.format(
        owner=plan.owner_name or UNNAMED_OWNER[plan.language],
        time=f"{local_time.hour}:{local_time.minute:02}",
    )
    if not plan.shows_medicine_names:
        return Message(title, template.body)
    medicine = f"{plan.medicine_name} {dose.dose}".strip()
    return Message(title, f"{medicine}\n{template.body}")
