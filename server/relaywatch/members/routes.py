from uuid import UUID

from relaywatch.auth.sessions import get_current_user, get_request_time
from relaywatch.database import db
from relaywatch.members import invitations, service
from relaywatch.members.access import require_owner
from relaywatch.members.schemas import InvitationSchema, MemberListSchema, MemberSchema, MemberUpdateSchema
from relaywatch.routing import NoContent, create_authenticated_blueprint

blueprint = create_authenticated_blueprint("members")


@blueprint.get("/devices/<serial:serial>/members")
@blueprint.output(MemberListSchema)
def list_members(serial: str) -> MemberListSchema:
    memberships = service.list_memberships(require_owner(get_current_user(), serial))
    return MemberListSchema([MemberSchema.from_membership(membership) for membership in memberships])


@blueprint.post("/devices/<serial:serial>/members")
@blueprint.input(InvitationSchema)
@blueprint.output(MemberSchema)
def invite_member(serial: str, json_data: InvitationSchema) -> MemberSchema:
    membership = invitations.invite_member(get_current_user(), serial, json_data, get_request_time())
    db.session.commit()
    return MemberSchema.from_membership(membership)


@blueprint.patch("/devices/<serial:serial>/members/<uuid:user_id>")
@blueprint.input(MemberUpdateSchema)
@blueprint.output(MemberSchema)
def update_member(serial: str, user_id: UUID, json_data: MemberUpdateSchema) -> MemberSchema:
    membership = service.change_role(get_current_user(), serial, user_id, json_data.role, get_request_time())
    db.session.commit()
    return MemberSchema.from_membership(membership)


@blueprint.delete("/devices/<serial:serial>/members/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def remove_member(serial: str, user_id: UUID) -> NoContent:
    service.remove_member(get_current_user(), serial, user_id, get_request_time())
    db.session.commit()
    return {}
