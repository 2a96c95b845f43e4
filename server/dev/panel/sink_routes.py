from typing import Any

from apiflask import APIBlueprint
from flask import current_app

from dev.local_stack import LocalStack
from dev.panel.schemas import MailQuerySchema, PushGatewaySchema, PushQuerySchema
from dev.push_sink import Push

MAIL_PAGE_SIZE = 30

blueprint = APIBlueprint("sinks", __name__)


def get_stack() -> LocalStack:
    stack: LocalStack = current_app.config["STACK"]
    return stack


@blueprint.get("/mail")
@blueprint.input(MailQuerySchema, location="query")
def list_mail(query_data: MailQuerySchema) -> list[dict[str, Any]]:
    """List the latest messages, newest first."""
    sink = get_stack().mail_sink
    messages = sink.get_messages(query_data.recipient) if query_data.recipient else sink.messages
    return [
        {
            "recipient": message.recipient,
            "subject": message.subject,
            "body": message.body,
            "signInCode": message.sign_in_code,
            "receivedAt": message.received_at.isoformat(),
        }
        for message in reversed(messages[-MAIL_PAGE_SIZE:])
    ]


@blueprint.get("/pushes")
@blueprint.input(PushQuerySchema, location="query")
def list_pushes(query_data: PushQuerySchema) -> dict[str, Any]:
    """List the pushes that followed an earlier response, whose `nextIndex` is passed as `after`."""
    pushes = list(get_stack().push_sink.pushes)
    start_index = len(pushes) if query_data.after is None else query_data.after
    return {
        "pushes": [
            serialize_push(index, push)
            for index, push in enumerate(pushes[start_index:], start_index)
            if query_data.token in (None, push.token)
        ],
        "nextIndex": len(pushes),
    }


def serialize_push(index: int, push: Push) -> dict[str, Any]:
    return {
        "index": index,
        "title": push.title,
        "message": push.message,
        "body": push.body,
        "notification": push.notification,
        "receivedAt": push.received_at.isoformat(),
    }


@blueprint.get("/push-gateway")
def get_push_gateway() -> dict[str, str]:
    return {"mode": current_app.config["PUSH_GATEWAY_MODE"]}


@blueprint.put("/push-gateway")
@blueprint.input(PushGatewaySchema)
def update_push_gateway(json_data: PushGatewaySchema) -> dict[str, str]:
    current_app.config["PUSH_GATEWAY_MODE"] = json_data.mode
    return get_push_gateway()
