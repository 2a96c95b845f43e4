from relaywatch.devices.schemas import (
    DeviceClaimSchema,
    DeviceListSchema,
    DeviceSchema,
    DeviceStateSchema,
    DeviceUpdateSchema,
)
from relaywatch.routing import NoContent, create_authenticated_blueprint

blueprint = create_authenticated_blueprint("devices")


@blueprint.get("/devices")
@blueprint.output(DeviceListSchema)
def list_devices() -> DeviceListSchema:
    raise NotImplementedError


@blueprint.post("/devices/claim")
@blueprint.input(DeviceClaimSchema)
@blueprint.output(DeviceSchema)
def claim_device(json_data: DeviceClaimSchema) -> DeviceSchema:
    raise NotImplementedError


@blueprint.get("/devices/<serial:serial>")
@blueprint.output(DeviceSchema)
def get_device(serial: str) -> DeviceSchema:
    raise NotImplementedError


@blueprint.patch("/devices/<serial:serial>")
@blueprint.input(DeviceUpdateSchema)
@blueprint.output(DeviceSchema)
def update_device(serial: str, json_data: DeviceUpdateSchema) -> DeviceSchema:
    raise NotImplementedError


@blueprint.delete("/devices/<serial:serial>")
@blueprint.output({}, status_code=204)
def remove_device(serial: str) -> NoContent:
    raise NotImplementedError


@blueprint.get("/devices/<serial:serial>/state")
@blueprint.output(DeviceStateSchema)
def get_device_state(serial: str) -> DeviceStateSchema:
    raise NotImplementedError
