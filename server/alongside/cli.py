"""The `alongside` command."""

from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from alongside.auth.commands import commands as auth_commands
from alongside.config import DatabaseSettings
from alongside.database import open_command_session
from alongside.errors import ApiError
from alongside.importing.commands import commands as importing_commands
from alongside.migrate import apply_migrations
from alongside.sync.commands import commands as sync_commands
from alongside.team import churches
from alongside.team.schemas import ChurchCreate

app = typer.Typer(
    help="Administer an Alongside server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
app.add_typer(auth_commands)
app.add_typer(importing_commands)
app.add_typer(sync_commands)


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending migrations to the database at DATABASE_URL."""
    apply_migrations(DatabaseSettings().database_url)
    typer.echo("The database is up to date.")


@app.command()
def create_church(
    name: Annotated[str, typer.Option(help="The church's name.")],
    leader_email: Annotated[str, typer.Option(help="The e-mail address of its first leader.")],
) -> None:
    """Create a church, and print its leader's invite code as the last line."""
    request = ChurchCreate(name=name, leader_email=leader_email)
    with open_command_session() as session:
        church, invite_code = churches.create_church(session, request)
    typer.echo(f"Created {church.name} with id {church.id}.")
    typer.echo(f"Invite code for {request.leader_email}:")
    typer.echo(invite_code)


def main() -> None:
    """Run `app`, and report an expected failure as one line on stderr with exit status 1."""
    try:
        app()
    except ValidationError as error:
        problems = (f"{item['loc'][0]}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid option or setting. {'; '.join(problems)}") from None
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {reason}") from None
    except ApiError as error:
        raise SystemExit(f"Error: {error.message}") from None
