from apiflask import APIBlueprint

from relaywatch.database import get_database_time
from relaywatch.health.schemas import HealthSchema

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthSchema)
def get_health() -> HealthSchema:
    return HealthSchema(server_time=get_database_time())
