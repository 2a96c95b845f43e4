from relaywatch.auth.sessions import get_current_user, get_request_time
from relaywatch.database import db
from relaywatch.members.access import require_owner
from relaywatch.net_config import service
from relaywatch.net_config.schemas import NetConfigRequestSchema, NetConfigSchema
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("net_config")


@blueprint.post("/devices/<serial:serial>/net-config")
@blueprint.input(NetConfigRequestSchema)
@blueprint.output(NetConfigSchema)
def request_net_config(serial: str, json_data: NetConfigRequestSchema) -> NetConfigSchema:
    net_config = service.request_net_config(get_current_user(), serial, json_data, get_request_time())
    db.session.commit()
    return NetConfigSchema.model_validate(net_config)


@blueprint.get("/devices/<serial:serial>/net-config")
@blueprint.output(NetConfigSchema)
def get_net_config(serial: str) -> NetConfigSchema:
    require_owner(get_current_user(), serial)
    return NetConfigSchema.model_validate(service.require_net_config(serial))
