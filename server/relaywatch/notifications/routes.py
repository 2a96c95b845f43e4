from uuid import UUID

from relaywatch.auth.sessions import get_current_session, get_current_user, get_request_time
from relaywatch.database import db
from relaywatch.notifications import service, tokens
from relaywatch.notifications.models import Delivery
from relaywatch.notifications.schemas import DeliverySchema, PushStatusSchema, PushTokenSchema
from relaywatch.routing import NoContent, create_authenticated_blueprint

blueprint = create_authenticated_blueprint("notifications")


@blueprint.get("/me/push-status")
@blueprint.output(PushStatusSchema)
def get_push_status() -> PushStatusSchema:
    return tokens.get_push_status(get_current_session().id)


@blueprint.put("/me/push-token")
@blueprint.input(PushTokenSchema)
@blueprint.output(PushStatusSchema)
def register_push_token(json_data: PushTokenSchema) -> PushStatusSchema:
    tokens.register_push_token(get_current_session().id, json_data)
    db.session.commit()
    return tokens.get_push_status(get_current_session().id)


@blueprint.delete("/me/push-token")
@blueprint.output({}, status_code=204)
def unregister_push_token() -> NoContent:
    tokens.unregister_push_token(get_current_session().id)
    db.session.commit()
    return {}


@blueprint.post("/me/test-alarms")
@blueprint.output(DeliverySchema)
def send_test_alarm() -> DeliverySchema:
    delivery = service.create_test_alarm(get_current_session(), get_request_time())
    db.session.commit()
    return build_delivery_schema(delivery)


@blueprint.get("/me/test-alarms/<uuid:delivery_id>")
@blueprint.output(DeliverySchema)
def get_test_alarm(delivery_id: UUID) -> DeliverySchema:
    return build_delivery_schema(service.require_test_alarm(get_current_user(), delivery_id))


def build_delivery_schema(delivery: Delivery) -> DeliverySchema:
    return DeliverySchema(delivery_id=delivery.id, transport=delivery.transport, state=delivery.state)
