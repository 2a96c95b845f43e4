"""The base class and the field types shared by all API schemas."""

import re
import unicodedata
from typing import Annotated, LiteralString

import email_validator
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from relaywatch.protocol import CHANNEL_COUNT, SERIAL_PATTERN

# A plant's own mail server may serve a domain such as .local, which the library refuses by default.
email_validator.SPECIAL_USE_DOMAIN_NAMES.clear()

CODE_PATTERN = r"^[0-9]{6}$"
# Letters by their category, but without a glyph.
HANGUL_FILLERS = "\u115f\u1160\u3164\uffa0"
# The last two are the minus sign and what the dash key gives on a Japanese keyboard.
DASHES = re.compile(r"[\-\u2010-\u2015\u2212\u30fc]")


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


def is_visible(character: str) -> bool:
    return not (character.isspace() or character in HANGUL_FILLERS or unicodedata.category(character) == "Cf")


def normalize_text(value: object) -> object:
    """Compose and trim, so that a length limit counts the same code points however the text was typed."""
    if not isinstance(value, str):
        return value
    text = unicodedata.normalize("NFC", value).strip()
    if any(unicodedata.category(character) in {"Cc", "Cs", "Zl", "Zp"} for character in text):
        raise PydanticCustomError("control_character", "Text cannot contain line breaks or control characters")
    return text if any(map(is_visible, text)) else ""


def create_code_validator(pattern: str, error_message: LiteralString) -> BeforeValidator:
    """Accept a serial or a code in lower case, in full-width characters, or with spaces or dashes."""

    def normalize_code(value: object) -> object:
        if not isinstance(value, str):
            return value
        code = DASHES.sub("", "".join(filter(is_visible, unicodedata.normalize("NFKC", value)))).upper()
        if not re.fullmatch(pattern, code):
            raise PydanticCustomError("code_format", error_message)
        return code

    return BeforeValidator(normalize_code)


def normalize_email(value: str) -> str:
    try:
        # Flask-Mail can send to an internationalised domain, but not to a non-ASCII local part.
        address = email_validator.validate_email(
            value, check_deliverability=False, allow_smtputf8=False, allow_display_name=True
        )
    except email_validator.EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{reason}", {"reason": str(error)}) from None
    # A mail server may decode this as an RFC 2047 word, and deliver to another mailbox.
    if "=?" in address.local_part:
        raise PydanticCustomError("invalid_email", 'An email address cannot contain "=?"')
    return address.normalized.lower()


def encode_email(email: str) -> str:
    """Return the ASCII form of a valid address. Flask-Mail would use IDNA 2003, which turns faß.de into fass.de."""
    address = email_validator.validate_email(email, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}"


Name = Annotated[str, StringConstraints(min_length=1, max_length=32), BeforeValidator(normalize_text)]
Serial = Annotated[
    str,
    StringConstraints(pattern=SERIAL_PATTERN),
    create_code_validator(SERIAL_PATTERN, "A serial number has 12 letters and digits"),
]
SixDigitCode = Annotated[
    str, StringConstraints(pattern=CODE_PATTERN), create_code_validator(CODE_PATTERN, "The code has 6 digits")
]
EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    BeforeValidator(normalize_text),
    AfterValidator(normalize_email),
]
ChannelIndex = Annotated[int, Field(ge=1, le=CHANNEL_COUNT, strict=True)]
