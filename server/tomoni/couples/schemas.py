from typing import Literal

from tomoni.invites.schemas import Invite
from tomoni.schemas import Instant, ResponseSchema

Origin = Literal["sign_up", "unlink"]


class Member(ResponseSchema):
    id: str
    display_name: str | None


class Couple(ResponseSchema):
    id: str
    members: list[Member]
    patient_id: str
    pro_active: bool
    pro_until: Instant | None
    origin: Origin
    invite: Invite | None
