from uuid import uuid4

from relaywatch.commands.models import Command
from relaywatch.commands.schemas import CommandRequestSchema
from relaywatch.commands.service import create_command
from relaywatch.database import db, get_database_time


def build_command_body(**fields):
    """Return a request to switch output 1 ON."""
    return {"cmdId": str(uuid4()), "outputIndex": 1, "value": True} | fields


def submit_command(user, device, now=None, **fields):
    request = CommandRequestSchema.model_validate(build_command_body()).model_copy(update=fields)
    create_command(user, device.serial, request, now or get_database_time())
    db.session.commit()
    return db.session.get(Command, request.cmd_id)
