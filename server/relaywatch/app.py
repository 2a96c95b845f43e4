"""The application factory, used by the web process, the gateway, Celery and the `flask` command."""

from pathlib import Path

from apiflask import APIFlask
from flask import Response
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from relaywatch.alarms.routes import blueprint as alarms_blueprint
from relaywatch.auth.routes import account_blueprint, sign_in_blueprint
from relaywatch.auth.sessions import login_manager
from relaywatch.channels.routes import blueprint as channels_blueprint
from relaywatch.cli import provision_device
from relaywatch.commands.routes import blueprint as commands_blueprint
from relaywatch.config import Settings, load_settings
from relaywatch.database import db
from relaywatch.database_app import configure_database_app
from relaywatch.devices.routes import blueprint as devices_blueprint
from relaywatch.error_handlers import register_error_handlers
from relaywatch.events.routes import blueprint as events_blueprint
from relaywatch.health.routes import blueprint as health_blueprint
from relaywatch.json_body import configure_json
from relaywatch.logs import register_request_logging
from relaywatch.mail import configure_mail
from relaywatch.members.routes import blueprint as members_blueprint
from relaywatch.net_config.routes import blueprint as net_config_blueprint
from relaywatch.notifications.routes import blueprint as notifications_blueprint
from relaywatch.openapi import process_spec
from relaywatch.pairing.routes import blueprint as pairing_blueprint
from relaywatch.rate_limits.throttle import register_throttle
from relaywatch.routing import SerialConverter

BLUEPRINTS = [
    health_blueprint,
    sign_in_blueprint,
    account_blueprint,
    notifications_blueprint,
    devices_blueprint,
    channels_blueprint,
    commands_blueprint,
    alarms_blueprint,
    events_blueprint,
    members_blueprint,
    pairing_blueprint,
    net_config_blueprint,
]


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    # docs_path=None: the documentation page would load scripts from a CDN.
    app = APIFlask(__name__, title="Relaywatch", version="1", docs_path=None)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    configure_database_app(app, settings)
    Migrate(app, db, directory=str(Path(__file__).parent / "migrations"))
    login_manager.init_app(app)
    configure_mail(app, settings)
    configure_json(app)
    register_request_logging(app)
    register_throttle(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    app.cli.add_command(provision_device)
    app.spec_processor(process_spec)
    app.url_map.converters["serial"] = SerialConverter
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    proxy_fix = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)
    app.wsgi_app = proxy_fix  # type: ignore[method-assign]  # Flask's way to add middleware.
    return app


def add_security_headers(response: Response) -> Response:
    """Keep responses out of the phone's HTTP cache, which outlives a sign-out and could serve stale state."""
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
