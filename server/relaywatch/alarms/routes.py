from uuid import UUID

from relaywatch.alarms.schemas import (
    AlarmAcknowledgementSchema,
    AlarmQuerySchema,
    AlarmRuleListSchema,
    AlarmRuleUpdateListSchema,
)
from relaywatch.events.schemas import EventListSchema, EventPageSchema, EventSchema
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("alarms")


@blueprint.get("/devices/<serial:serial>/alarm-rules")
@blueprint.output(AlarmRuleListSchema)
def list_alarm_rules(serial: str) -> AlarmRuleListSchema:
    raise NotImplementedError


@blueprint.put("/devices/<serial:serial>/alarm-rules")
@blueprint.input(AlarmRuleUpdateListSchema)
@blueprint.output(AlarmRuleListSchema)
def update_alarm_rules(serial: str, json_data: AlarmRuleUpdateListSchema) -> AlarmRuleListSchema:
    raise NotImplementedError


@blueprint.get("/alarms")
@blueprint.input(AlarmQuerySchema, location="query")
@blueprint.output(EventPageSchema)
def list_alarms(query_data: AlarmQuerySchema) -> EventPageSchema:
    raise NotImplementedError


@blueprint.post("/events/<uuid:event_id>/ack")
@blueprint.output(EventSchema)
def acknowledge_alarm(event_id: UUID) -> EventSchema:
    raise NotImplementedError


@blueprint.post("/alarms/ack")
@blueprint.input(AlarmAcknowledgementSchema)
@blueprint.output(EventListSchema)
def acknowledge_alarms(json_data: AlarmAcknowledgementSchema) -> EventListSchema:
    raise NotImplementedError
