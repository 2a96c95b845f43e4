from flask import Response, jsonify

from relaywatch.auth.sessions import get_current_user, get_request_time
from relaywatch.database import db
from relaywatch.devices import queries, removal, service
from relaywatch.devices.schemas import (
    DeviceClaimSchema,
    DeviceListSchema,
    DeviceSchema,
    DeviceStateSchema,
    DeviceUpdateSchema,
)
from relaywatch.members.access import require_member
from relaywatch.routing import NoContent, create_authenticated_blueprint

blueprint = create_authenticated_blueprint("devices")


@blueprint.get("/devices")
@blueprint.output(DeviceListSchema)
def list_devices() -> Response:
    # APIFlask would first convert each device to a dictionary, which takes a sixth of the request's time.
    return jsonify(DeviceListSchema(queries.list_devices(get_current_user(), get_request_time())))


@blueprint.post("/devices/claim")
@blueprint.input(DeviceClaimSchema)
@blueprint.output(DeviceSchema)
def claim_device(json_data: DeviceClaimSchema) -> DeviceSchema:
    user, now = get_current_user(), get_request_time()
    service.claim_device(user, json_data, now)
    return queries.get_device(user, json_data.serial, now)


@blueprint.get("/devices/<serial:serial>")
@blueprint.output(DeviceSchema)
def get_device(serial: str) -> DeviceSchema:
    return queries.get_device(get_current_user(), serial, get_request_time())


@blueprint.patch("/devices/<serial:serial>")
@blueprint.input(DeviceUpdateSchema)
@blueprint.output(DeviceSchema)
def update_device(serial: str, json_data: DeviceUpdateSchema) -> DeviceSchema:
    user, now = get_current_user(), get_request_time()
    service.rename_device(user, serial, json_data.name, now)
    db.session.commit()
    return queries.get_device(user, serial, now)


@blueprint.delete("/devices/<serial:serial>")
@blueprint.output({}, status_code=204)
def remove_device(serial: str) -> NoContent:
    removal.remove_device(get_current_user(), serial, get_request_time())
    db.session.commit()
    return {}


@blueprint.get("/devices/<serial:serial>/state")
@blueprint.output(DeviceStateSchema)
def get_device_state(serial: str) -> DeviceStateSchema:
    return queries.build_device_state(require_member(get_current_user(), serial).device, get_request_time())
