"""The Jinja environment of mails and web pages. Every context has a `language`."""

from datetime import datetime

from jinja2 import Environment, PackageLoader, StrictUndefined, pass_context, select_autoescape
from jinja2.runtime import Context

from kyytitori.core.clock import HELSINKI
from kyytitori.core.formatting import format_money


@pass_context
def format_context_money(context: Context, cents: int) -> str:
    return format_money(cents, context["language"])


def format_helsinki_date(instant: datetime) -> str:
    local_time = instant.astimezone(HELSINKI)
    return f"{local_time.day}.{local_time.month}.{local_time.year}"


def format_helsinki_time(instant: datetime) -> str:
    return f"{format_helsinki_date(instant)} {instant.astimezone(HELSINKI):%H:%M}"


environment = Environment(
    loader=PackageLoader("kyytitori"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    money=format_context_money,
    helsinki_date=format_helsinki_date,
    helsinki_time=format_helsinki_time,
)


def render_template(name: str, /, *, language: str, **context: object) -> str:
    return environment.get_template(name).render(context, language=language)
