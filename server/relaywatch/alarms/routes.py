from uuid import UUID

from relaywatch.alarms import rules, service
from relaywatch.alarms.schemas import (
    AlarmAcknowledgementSchema,
    AlarmQuerySchema,
    AlarmRuleListSchema,
    AlarmRuleUpdateListSchema,
)
from relaywatch.auth.sessions import get_current_user, get_request_time
from relaywatch.database import db, get_database_time
from relaywatch.events.schemas import EventListSchema, EventPageSchema, EventSchema
from relaywatch.members.access import lock_owned_device, require_member
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("alarms")


@blueprint.get("/devices/<serial:serial>/alarm-rules")
@blueprint.output(AlarmRuleListSchema)
def list_alarm_rules(serial: str) -> AlarmRuleListSchema:
    require_member(get_current_user(), serial)
    return AlarmRuleListSchema.model_validate(rules.list_rules(serial))


@blueprint.put("/devices/<serial:serial>/alarm-rules")
@blueprint.input(AlarmRuleUpdateListSchema)
@blueprint.output(AlarmRuleListSchema)
def update_alarm_rules(serial: str, json_data: AlarmRuleUpdateListSchema) -> AlarmRuleListSchema:
    device = lock_owned_device(get_current_user(), serial)
    # The clock is read after the lock, so that a wait for it does not shorten the first debounce.
    rules.update_rules(device, get_current_user(), json_data.root, get_database_time())
    db.session.commit()
    return AlarmRuleListSchema.model_validate(rules.list_rules(serial))


@blueprint.get("/alarms")
@blueprint.input(AlarmQuerySchema, location="query")
@blueprint.output(EventPageSchema)
def list_alarms(query_data: AlarmQuerySchema) -> EventPageSchema:
    return service.list_alarms(get_current_user(), query_data)


@blueprint.post("/events/<uuid:event_id>/ack")
@blueprint.output(EventSchema)
def acknowledge_alarm(event_id: UUID) -> EventSchema:
    alarm = service.acknowledge_alarm(get_current_user(), event_id, get_request_time())
    db.session.commit()
    return EventSchema.model_validate(alarm)


@blueprint.post("/alarms/ack")
@blueprint.input(AlarmAcknowledgementSchema)
@blueprint.output(EventListSchema)
def acknowledge_alarms(json_data: AlarmAcknowledgementSchema) -> EventListSchema:
    alarms = service.acknowledge_alarms(get_current_user(), json_data.event_ids, get_request_time())
    db.session.commit()
    return EventListSchema.model_validate(alarms)
