from typing import Any

from apiflask import APIBlueprint

from relaywatch.database import get_database_time
from relaywatch.health import service
from relaywatch.health.schemas import HealthSchema

blueprint = APIBlueprint("health", __name__)

ERROR_RESPONSES: dict[int | str, Any] = {
    503: {
        "description": "A background loop has stopped",
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/HealthSchema"}}},
    }
}


@blueprint.get("/health")
@blueprint.output(HealthSchema)
@blueprint.doc(responses=ERROR_RESPONSES)
def get_health() -> tuple[HealthSchema, int]:
    now = get_database_time()
    stalled_loops = service.list_stalled_loops(now)
    return HealthSchema(server_time=now, stalled=stalled_loops), 503 if stalled_loops else 200
