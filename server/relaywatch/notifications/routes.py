from uuid import UUID

from relaywatch.notifications.schemas import DeliverySchema, PushStatusSchema, PushTokenSchema
from relaywatch.routing import NoContent, create_authenticated_blueprint

blueprint = create_authenticated_blueprint("notifications")


@blueprint.get("/me/push-status")
@blueprint.output(PushStatusSchema)
def get_push_status() -> PushStatusSchema:
    raise NotImplementedError


@blueprint.put("/me/push-token")
@blueprint.input(PushTokenSchema)
@blueprint.output(PushStatusSchema)
def register_push_token(json_data: PushTokenSchema) -> PushStatusSchema:
    raise NotImplementedError


@blueprint.delete("/me/push-token")
@blueprint.output({}, status_code=204)
def unregister_push_token() -> NoContent:
    raise NotImplementedError


@blueprint.post("/me/test-alarms")
@blueprint.output(DeliverySchema)
def send_test_alarm() -> DeliverySchema:
    raise NotImplementedError


@blueprint.get("/me/test-alarms/<uuid:delivery_id>")
@blueprint.output(DeliverySchema)
def get_test_alarm(delivery_id: UUID) -> DeliverySchema:
    raise NotImplementedError
