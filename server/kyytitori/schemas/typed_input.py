"""Identifiers as people type them, normalized to one stored form."""

import re
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError
from stdnum.exceptions import InvalidChecksum, ValidationError
from stdnum.fi import ytunnus

from kyytitori.schemas.common import SINGLE_LINE


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError("email_invalid", "invalid email address") from error


def normalize_phone(value: str) -> str:
    error = PydanticCustomError("phone_invalid", "invalid phone number")
    try:
        number = phonenumbers.parse(value, "FI")
    except phonenumbers.NumberParseException as cause:
        raise error from cause
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_business_id(value: str) -> str:
    try:
        return ytunnus.format(ytunnus.validate(value))
    except InvalidChecksum as error:
        raise PydanticCustomError("business_id_check_digit", "wrong check digit") from error
    except ValidationError as error:
        raise PydanticCustomError("business_id_invalid", "invalid business ID") from error


def normalize_plate(value: str) -> str:
    match = re.fullmatch(r"([A-ZÅÄÖ]{1,3})[ \-–]*([0-9]{1,5})", value.upper())
    if match is None:
        raise PydanticCustomError("plate_invalid", "expected 1-3 letters followed by digits")
    letters, digits = match.groups()
    separator = " " if letters.startswith("ÅL") else "-"
    return f"{letters}{separator}{digits}"


def normalize_code(value: str) -> str:
    return re.sub(r"[\s-]", "", value).upper()


Email = Annotated[str, Field(max_length=254), SINGLE_LINE, AfterValidator(normalize_email)]
Phone = Annotated[str, Field(max_length=32), SINGLE_LINE, AfterValidator(normalize_phone)]
BusinessId = Annotated[
    str, Field(max_length=20), SINGLE_LINE, AfterValidator(normalize_business_id)
]
Plate = Annotated[str, Field(max_length=12), SINGLE_LINE, AfterValidator(normalize_plate)]
Code = Annotated[str, Field(max_length=20), SINGLE_LINE, AfterValidator(normalize_code)]
