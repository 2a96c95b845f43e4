from uuid import UUID

from relaywatch.commands.schemas import CommandRequestSchema, CommandSchema
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("commands")


@blueprint.post("/devices/<serial:serial>/commands")
@blueprint.input(CommandRequestSchema)
@blueprint.output(CommandSchema)
def create_command(serial: str, json_data: CommandRequestSchema) -> CommandSchema:
    raise NotImplementedError


@blueprint.get("/devices/<serial:serial>/commands/<uuid:cmd_id>")
@blueprint.output(CommandSchema)
def get_command(serial: str, cmd_id: UUID) -> CommandSchema:
    raise NotImplementedError
