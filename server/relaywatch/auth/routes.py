from apiflask import APIBlueprint

from relaywatch.auth.schemas import (
    CodeRequestSchema,
    CodeVerificationSchema,
    DeletionPreviewSchema,
    SessionSchema,
    UserSchema,
    UserUpdateSchema,
)
from relaywatch.routing import NoContent, create_authenticated_blueprint

sign_in_blueprint = APIBlueprint("auth", __name__)
account_blueprint = create_authenticated_blueprint("account")


@sign_in_blueprint.post("/auth/request-code")
@sign_in_blueprint.input(CodeRequestSchema)
@sign_in_blueprint.output({}, status_code=204)
def request_code(json_data: CodeRequestSchema) -> NoContent:
    raise NotImplementedError


@sign_in_blueprint.post("/auth/verify-code")
@sign_in_blueprint.input(CodeVerificationSchema)
@sign_in_blueprint.output(SessionSchema)
def verify_code(json_data: CodeVerificationSchema) -> SessionSchema:
    raise NotImplementedError


@account_blueprint.post("/auth/signout")
@account_blueprint.output({}, status_code=204)
def sign_out() -> NoContent:
    raise NotImplementedError


@account_blueprint.get("/me")
@account_blueprint.output(UserSchema)
def get_account() -> UserSchema:
    raise NotImplementedError


@account_blueprint.patch("/me")
@account_blueprint.input(UserUpdateSchema)
@account_blueprint.output(UserSchema)
def update_account(json_data: UserUpdateSchema) -> UserSchema:
    raise NotImplementedError


@account_blueprint.get("/me/deletion-preview")
@account_blueprint.output(DeletionPreviewSchema)
def get_deletion_preview() -> DeletionPreviewSchema:
    raise NotImplementedError


@account_blueprint.delete("/me")
@account_blueprint.output({}, status_code=204)
def delete_account() -> NoContent:
    raise NotImplementedError
