from uuid import UUID

from apiflask import FileSchema
from flask import Response, stream_with_context

from relaywatch.auth.sessions import get_current_user, get_request_time
from relaywatch.events import export, queries, timeline
from relaywatch.events.schemas import (
    EventPageSchema,
    EventQuerySchema,
    EventSchema,
    ExportQuerySchema,
    TimelineQuerySchema,
    TimelineSchema,
)
from relaywatch.members.access import require_member
from relaywatch.routing import create_authenticated_blueprint

blueprint = create_authenticated_blueprint("events")


@blueprint.get("/devices/<serial:serial>/events")
@blueprint.input(EventQuerySchema, location="query")
@blueprint.output(EventPageSchema)
def list_events(serial: str, query_data: EventQuerySchema) -> EventPageSchema:
    require_member(get_current_user(), serial)
    return queries.list_device_events(serial, query_data)


@blueprint.get("/devices/<serial:serial>/events/export")
@blueprint.input(ExportQuerySchema, location="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_events(serial: str, query_data: ExportQuerySchema) -> Response:
    require_member(get_current_user(), serial)
    chunks = stream_with_context(export.generate_csv(serial, query_data, query_data.time_zone))
    headers = {"Content-Disposition": f'attachment; filename="{serial}-history.csv"', "X-Accel-Buffering": "no"}
    return Response(chunks, mimetype="text/csv", headers=headers)


@blueprint.get("/events/<uuid:event_id>")
@blueprint.output(EventSchema)
def get_event(event_id: UUID) -> EventSchema:
    return EventSchema.model_validate(queries.require_event(get_current_user(), event_id))


@blueprint.get("/devices/<serial:serial>/timeline")
@blueprint.input(TimelineQuerySchema, location="query")
@blueprint.output(TimelineSchema)
def get_timeline(serial: str, query_data: TimelineQuerySchema) -> TimelineSchema:
    device = require_member(get_current_user(), serial).device
    return timeline.build_timeline(device, query_data, get_request_time())
