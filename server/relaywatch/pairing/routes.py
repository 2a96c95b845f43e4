from relaywatch.pairing.schemas import PairingSchema, PairingUpdateSchema
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("pairing")


@blueprint.get("/devices/<serial:serial>/pairing")
@blueprint.output(PairingSchema)
def get_pairing(serial: str) -> PairingSchema:
    raise NotImplementedError


@blueprint.put("/devices/<serial:serial>/pairing")
@blueprint.input(PairingUpdateSchema)
@blueprint.output(PairingSchema)
def update_pairing(serial: str, json_data: PairingUpdateSchema) -> PairingSchema:
    raise NotImplementedError
