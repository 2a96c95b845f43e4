from apiflask import APIBlueprint

from relaywatch.auth import account, sign_in
from relaywatch.auth.models import UserSession
from relaywatch.auth.schemas import (
    CodeRequestSchema,
    CodeVerificationSchema,
    DeletionPreviewSchema,
    SessionSchema,
    UserSchema,
    UserUpdateSchema,
)
from relaywatch.auth.sessions import get_current_session, get_current_user, get_request_time, revoke_sessions
from relaywatch.database import db, get_database_time
from relaywatch.rate_limits.throttle import get_client_network
from relaywatch.routing import NoContent, create_authenticated_blueprint

sign_in_blueprint = APIBlueprint("auth", __name__)
account_blueprint = create_authenticated_blueprint("account")


@sign_in_blueprint.post("/auth/request-code")
@sign_in_blueprint.input(CodeRequestSchema)
@sign_in_blueprint.output({}, status_code=204)
def request_code(json_data: CodeRequestSchema) -> NoContent:
    sign_in.send_code(json_data.email, get_client_network(), get_database_time())
    return {}


@sign_in_blueprint.post("/auth/verify-code")
@sign_in_blueprint.input(CodeVerificationSchema)
@sign_in_blueprint.output(SessionSchema)
def verify_code(json_data: CodeVerificationSchema) -> SessionSchema:
    return sign_in.verify_code(json_data.email, json_data.code, get_database_time())


@account_blueprint.post("/auth/signout")
@account_blueprint.output({}, status_code=204)
def sign_out() -> NoContent:
    revoke_sessions(UserSession.id == get_current_session().id)
    db.session.commit()
    return {}


@account_blueprint.get("/me")
@account_blueprint.output(UserSchema)
def get_account() -> UserSchema:
    return UserSchema.model_validate(get_current_user())


@account_blueprint.patch("/me")
@account_blueprint.input(UserUpdateSchema)
@account_blueprint.output(UserSchema)
def update_account(json_data: UserUpdateSchema) -> UserSchema:
    user = get_current_user()
    account.rename_user(user, json_data.display_name)
    db.session.commit()
    return UserSchema.model_validate(user)


@account_blueprint.get("/me/deletion-preview")
@account_blueprint.output(DeletionPreviewSchema)
def get_deletion_preview() -> DeletionPreviewSchema:
    devices = account.list_solely_owned_devices(get_current_user())
    return DeletionPreviewSchema.model_validate({"solely_owned_devices": devices})


@account_blueprint.delete("/me")
@account_blueprint.output({}, status_code=204)
def delete_account() -> NoContent:
    account.delete_account(get_current_user(), get_request_time())
    db.session.commit()
    return {}
