import typer

from alongside.database import open_command_session
from alongside.sync import reset

commands = typer.Typer()


@commands.command()
def reset_sync() -> None:
    """Make every device sign in again and pull from the beginning. Run it after a restore."""
    with open_command_session() as session:
        church_count = reset.reset_sync(session)
    typer.echo(f"Ended every session. Churches reset: {church_count}.")
