from uuid import UUID

from relaywatch.members.schemas import InvitationSchema, MemberListSchema, MemberSchema, MemberUpdateSchema
from relaywatch.routing import NoContent, create_authenticated_blueprint

blueprint = create_authenticated_blueprint("members")


@blueprint.get("/devices/<serial:serial>/members")
@blueprint.output(MemberListSchema)
def list_members(serial: str) -> MemberListSchema:
    raise NotImplementedError


@blueprint.post("/devices/<serial:serial>/members")
@blueprint.input(InvitationSchema)
@blueprint.output(MemberSchema)
def invite_member(serial: str, json_data: InvitationSchema) -> MemberSchema:
    raise NotImplementedError


@blueprint.patch("/devices/<serial:serial>/members/<uuid:user_id>")
@blueprint.input(MemberUpdateSchema)
@blueprint.output(MemberSchema)
def update_member(serial: str, user_id: UUID, json_data: MemberUpdateSchema) -> MemberSchema:
    raise NotImplementedError


@blueprint.delete("/devices/<serial:serial>/members/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def remove_member(serial: str, user_id: UUID) -> NoContent:
    raise NotImplementedError
