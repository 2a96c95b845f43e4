"""The base class and the field types shared by all API schemas."""

import re
import unicodedata
from typing import Annotated

import email_validator
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from relaywatch.protocol import CHANNEL_COUNT

# A plant's own mail server may serve a domain such as .local, which the library refuses by default.
email_validator.SPECIAL_USE_DOMAIN_NAMES.clear()


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class ErrorSchema(ApiSchema):
    code: str
    message: str
    fields: dict[str, str] | None = None


def normalize_text(value: object) -> object:
    """Compose and trim, so that a length limit counts the same code points however the text was typed."""
    if not isinstance(value, str):
        return value
    text = unicodedata.normalize("NFC", value).strip()
    if any(unicodedata.category(character) in {"Cc", "Cs", "Zl", "Zp"} for character in text):
        raise PydanticCustomError("control_character", "Text cannot contain line breaks or control characters")
    return text


def normalize_code(value: object) -> object:
    """Accept a serial or a code in lower case, in full-width characters, or with spaces or dashes."""
    if not isinstance(value, str):
        return value
    return re.sub(r"[\s\-\u2010-\u2015]", "", unicodedata.normalize("NFKC", value)).upper()


def normalize_email(value: str) -> str:
    try:
        # Flask-Mail can send to an internationalised domain, but not to a non-ASCII local part.
        address = email_validator.validate_email(
            value, check_deliverability=False, allow_smtputf8=False, allow_display_name=True
        )
    except email_validator.EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{reason}", {"reason": str(error)}) from None
    return address.normalized.lower()


Name = Annotated[str, StringConstraints(min_length=1, max_length=32), BeforeValidator(normalize_text)]
Serial = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{12}$"), BeforeValidator(normalize_code)]
SixDigitCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]
EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    BeforeValidator(normalize_text),
    AfterValidator(normalize_email),
]
ChannelIndex = Annotated[int, Field(ge=1, le=CHANNEL_COUNT, strict=True)]
