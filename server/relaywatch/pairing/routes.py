from relaywatch.auth.sessions import get_current_user, get_request_time
from relaywatch.database import db
from relaywatch.members.access import require_member
from relaywatch.pairing import service
from relaywatch.pairing.schemas import PairingSchema, PairingUpdateSchema
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("pairing")


@blueprint.get("/devices/<serial:serial>/pairing")
@blueprint.output(PairingSchema)
def get_pairing(serial: str) -> PairingSchema:
    return PairingSchema.model_validate(require_member(get_current_user(), serial).device)


@blueprint.put("/devices/<serial:serial>/pairing")
@blueprint.input(PairingUpdateSchema)
@blueprint.output(PairingSchema)
def update_pairing(serial: str, json_data: PairingUpdateSchema) -> PairingSchema:
    device = service.update_pairing(get_current_user(), serial, json_data, get_request_time())
    db.session.commit()
    return PairingSchema.model_validate(device)
