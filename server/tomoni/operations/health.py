from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from tomoni.schemas import ResponseSchema
from tomoni.services import get_services

blueprint = APIBlueprint("health", __name__)


class Health(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Succeed if the database answers."""
    with get_services().engine.connect() as connection:
        connection.execute(select(1))
    return Health(status="ok")
