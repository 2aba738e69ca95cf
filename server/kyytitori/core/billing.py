"""Validated types of the BILLING_* settings."""

from typing import Annotated

from pydantic import AfterValidator
from stdnum import bic, iban
from stdnum.fi import ytunnus

Iban = Annotated[str, AfterValidator(lambda value: iban.format(iban.validate(value)))]
Bic = Annotated[str, AfterValidator(lambda value: bic.validate(value))]
YTunnus = Annotated[str, AfterValidator(lambda value: ytunnus.format(ytunnus.validate(value)))]
