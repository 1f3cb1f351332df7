from typing import Literal

from tomoni.schemas import Instant, RequestSchema, ResponseSchema, Role

SoloDataChoice = Literal["bring", "discard"]


class InviteRequest(RequestSchema):
    inviter_role: Role


class JoinRequest(RequestSchema):
    solo_data: SoloDataChoice | None


class Invite(ResponseSchema):
    code: str
    url: str
    expires_at: Instant
    inviter_role: Role


class InvitePreview(ResponseSchema):
    inviter_name: str | None
    invitee_role: Role
    expires_at: Instant
