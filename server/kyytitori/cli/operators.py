from collections.abc import Awaitable, Callable

import typer

from kyytitori.cli.common import exit_with_error, run_with_database
from kyytitori.core.database import Database
from kyytitori.services.operators import add_operator, remove_operator

app = typer.Typer(help="Manage platform operators.", no_args_is_help=True)


def change_operator(change: Callable[[Database, str], Awaitable[bool]], email: str) -> bool:
    try:
        return run_with_database(lambda database: change(database, email))
    except ValueError:
        exit_with_error(f"{email!r} is not a valid email address")


@app.command("add")
def create_operator(email: str) -> None:
    """Let EMAIL sign in to the back office."""
    is_added = change_operator(add_operator, email)
    typer.echo("Added the operator." if is_added else "The operator already exists.")


@app.command("remove")
def revoke_operator(email: str) -> None:
    """End EMAIL's access to the back office at once. The audit log keeps their entries."""
    if not change_operator(remove_operator, email):
        exit_with_error(f"{email!r} is not an operator")
    typer.echo("Removed the operator.")
