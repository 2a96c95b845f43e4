from uuid import UUID

from relaywatch.auth.sessions import get_current_user, get_request_time
from relaywatch.commands import service
from relaywatch.commands.schemas import CommandRequestSchema, CommandSchema
from relaywatch.database import db
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("commands")


@blueprint.post("/devices/<serial:serial>/commands")
@blueprint.input(CommandRequestSchema)
@blueprint.output(CommandSchema)
def create_command(serial: str, json_data: CommandRequestSchema) -> CommandSchema:
    command = service.create_command(get_current_user(), serial, json_data, get_request_time())
    db.session.commit()
    return command


@blueprint.get("/devices/<serial:serial>/commands/<uuid:cmd_id>")
@blueprint.output(CommandSchema)
def get_command(serial: str, cmd_id: UUID) -> CommandSchema:
    return CommandSchema.model_validate(service.require_command(get_current_user(), serial, cmd_id))
