from decimal import Decimal

from babel.numbers import format_currency

LOCALES = {"fi": "fi_FI", "sv": "sv_FI", "en": "en_GB"}


def format_money(cents: int, language: str) -> str:
    return format_currency(Decimal(cents) / 100, "EUR", locale=LOCALES[language])
