"""The route behind the app's `Billing` fake. The production server does not have it."""

from datetime import timedelta

from apiflask import APIBlueprint

from tomoni.auth.bearer import bearer_auth, get_session_id
from tomoni.auth.caller import lock_caller_couple
from tomoni.couples.service import set_paid_tier
from tomoni.schemas import Instant, RequestSchema, ResponseSchema
from tomoni.services import get_services

SUBSCRIPTION_PERIOD = timedelta(days=30)

blueprint = APIBlueprint("dev_subscription", __name__, url_prefix="/dev", enable_openapi=False)


class SubscriptionChange(RequestSchema):
    pro_active: bool


class SubscriptionStatus(ResponseSchema):
    pro_active: bool
    pro_until: Instant | None


@blueprint.post("/subscription")
@blueprint.auth_required(bearer_auth)
@blueprint.input(SubscriptionChange, arg_name="body")
@blueprint.output(SubscriptionStatus)
def change_subscription(body: SubscriptionChange) -> SubscriptionStatus:
    services = get_services()
    now = services.clock()
    pro_until = now + SUBSCRIPTION_PERIOD if body.pro_active else None
    with services.engine.begin() as connection:
        couple = lock_caller_couple(connection, get_session_id(), now).couple
        set_paid_tier(connection, couple, pro_until)
    return SubscriptionStatus(pro_active=body.pro_active, pro_until=pro_until)
