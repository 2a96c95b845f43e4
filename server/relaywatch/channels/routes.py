from relaywatch.auth.sessions import get_current_user, get_request_time
from relaywatch.channels import service
from relaywatch.channels.schemas import ChannelListSchema, ChannelUpdateListSchema
from relaywatch.database import db
from relaywatch.members.access import require_member
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("channels")


@blueprint.get("/devices/<serial:serial>/channels")
@blueprint.output(ChannelListSchema)
def list_channels(serial: str) -> ChannelListSchema:
    require_member(get_current_user(), serial)
    return ChannelListSchema.model_validate(service.list_channels(serial))


@blueprint.put("/devices/<serial:serial>/channels")
@blueprint.input(ChannelUpdateListSchema)
@blueprint.output(ChannelListSchema)
def update_channels(serial: str, json_data: ChannelUpdateListSchema) -> ChannelListSchema:
    channels = service.update_channels(get_current_user(), serial, json_data.root, get_request_time())
    db.session.commit()
    return ChannelListSchema.model_validate(channels)
