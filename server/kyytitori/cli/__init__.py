"""The `kyytitori` console script."""

import typer

from kyytitori.cli import operators, places, server

app = typer.Typer(
    help="The Kyytitori API server. Settings are environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(server.app)
app.add_typer(operators.app, name="operators")
app.add_typer(places.app, name="places")
