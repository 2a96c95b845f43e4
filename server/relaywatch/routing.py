"""Building blocks for route modules."""

from apiflask import APIBlueprint
from werkzeug.routing import BaseConverter

from relaywatch.auth.sessions import require_session

# The body of a 204 response.
NoContent = dict[str, str]


class SerialConverter(BaseConverter):
    regex = "[A-Za-z0-9]{12}"

    def to_python(self, value: str) -> str:
        return value.upper()


def create_authenticated_blueprint(name: str) -> APIBlueprint:
    """Return a blueprint whose routes all answer 401 without a session, before any input is read."""
    blueprint = APIBlueprint(name, __name__)
    blueprint.before_request(require_session)
    return blueprint
