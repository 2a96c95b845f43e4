from relaywatch.net_config.schemas import NetConfigRequestSchema, NetConfigSchema
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("net_config")


@blueprint.post("/devices/<serial:serial>/net-config")
@blueprint.input(NetConfigRequestSchema)
@blueprint.output(NetConfigSchema)
def request_net_config(serial: str, json_data: NetConfigRequestSchema) -> NetConfigSchema:
    raise NotImplementedError


@blueprint.get("/devices/<serial:serial>/net-config")
@blueprint.output(NetConfigSchema)
def get_net_config(serial: str) -> NetConfigSchema:
    raise NotImplementedError
