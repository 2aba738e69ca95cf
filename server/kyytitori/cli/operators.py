import typer

from kyytitori.cli.common import exit_with_error, run_with_database
from kyytitori.services.operators import add_operator

app = typer.Typer(help="Manage platform operators.", no_args_is_help=True)


@app.command("add")
def create_operator(email: str) -> None:
    """Let EMAIL sign in to the back office."""
    try:
        is_new = run_with_database(lambda database: add_operator(database, email))
    except ValueError:
        exit_with_error(f"{email!r} is not a valid email address")
    typer.echo("Added the operator." if is_new else "The operator already exists.")
