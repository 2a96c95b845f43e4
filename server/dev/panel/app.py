from typing import Any

from apiflask import APIFlask
from flask import Response
from flask_cors import CORS

from dev.demo.loader import DEMO_EMAIL_DOMAIN, get_demo_email
from dev.demo.sites import DEMO_USER_NAMES
from dev.local_stack import LocalStack
from dev.module_registry import ModuleRegistry
from dev.panel import module_routes, sink_routes


def create_panel_app(
    stack: LocalStack, modules: ModuleRegistry, host_names: list[str], app_origins: list[str]
) -> APIFlask:
    app = APIFlask(__name__, enable_openapi=False)
    # The panel shows sign-in codes. TRUSTED_HOSTS keeps them from a site that points its own name at loopback.
    app.config.update(STACK=stack, MODULES=modules, PUSH_GATEWAY_MODE="normal", TRUSTED_HOSTS=host_names)
    CORS(app, origins=app_origins)
    app.register_blueprint(module_routes.blueprint, url_prefix="/api")
    app.register_blueprint(sink_routes.blueprint, url_prefix="/api")

    @app.get("/")
    def get_page() -> Response:
        return app.send_static_file("index.html")

    @app.get("/api/sign-in")
    def get_sign_in_details() -> dict[str, Any]:
        users = [
            {"role": role, "name": name, "email": get_demo_email(role, DEMO_EMAIL_DOMAIN)}
            for role, name in DEMO_USER_NAMES.items()
        ]
        return {"appUrl": app_origins[0], "users": users}

    return app
