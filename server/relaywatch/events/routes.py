from uuid import UUID

from relaywatch.events.schemas import (
    EventPageSchema,
    EventQuerySchema,
    EventSchema,
    TimelineQuerySchema,
    TimelineSchema,
)
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("events")


@blueprint.get("/devices/<serial:serial>/events")
@blueprint.input(EventQuerySchema, location="query")
@blueprint.output(EventPageSchema)
def list_events(serial: str, query_data: EventQuerySchema) -> EventPageSchema:
    raise NotImplementedError


@blueprint.get("/events/<uuid:event_id>")
@blueprint.output(EventSchema)
def get_event(event_id: UUID) -> EventSchema:
    raise NotImplementedError


@blueprint.get("/devices/<serial:serial>/timeline")
@blueprint.input(TimelineQuerySchema, location="query")
@blueprint.output(TimelineSchema)
def get_timeline(serial: str, query_data: TimelineQuerySchema) -> TimelineSchema:
    raise NotImplementedError
