from relaywatch.channels.schemas import ChannelListSchema, ChannelUpdateListSchema
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("channels")


@blueprint.get("/devices/<serial:serial>/channels")
@blueprint.output(ChannelListSchema)
def list_channels(serial: str) -> ChannelListSchema:
    raise NotImplementedError


@blueprint.put("/devices/<serial:serial>/channels")
@blueprint.input(ChannelUpdateListSchema)
@blueprint.output(ChannelListSchema)
def update_channels(serial: str, json_data: ChannelUpdateListSchema) -> ChannelListSchema:
    raise NotImplementedError
