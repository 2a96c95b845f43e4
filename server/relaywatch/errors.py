"""Errors that services raise. HTTP and Socket.IO both send them as `{code, message, fields?}`."""


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: str, message: str, retry_after_sec: int) -> None:
        super().__init__(code, message)
        self.retry_after_sec = retry_after_sec


class UnavailableError(ApiError):
    status_code = 503

    def __init__(
        self, code: str = "unavailable", message: str = "The server is unavailable. Try again shortly."
    ) -> None:
        super().__init__(code, message)


class InternalError(ApiError):
    status_code = 500

    def __init__(self) -> None:
        super().__init__("internalError", "Something went wrong on the server. Try again.")
