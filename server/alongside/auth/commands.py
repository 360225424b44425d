from typing import Annotated

import typer

from alongside.auth.password_resets import create_reset_code
from alongside.auth.schemas import ResetCodeRequest
from alongside.database import open_command_session
from alongside.errors import NotFoundError

commands = typer.Typer()


@commands.command()
def reset_password(
    email: Annotated[str, typer.Option(help="The account's e-mail address.")],
) -> None:
    """Print a password reset code as the last line, without sending an e-mail."""
    request = ResetCodeRequest(email=email)
    with open_command_session() as session:
        reset_code = create_reset_code(session, request.email)
    if reset_code is None:
        raise NotFoundError(f"no account has the e-mail address {request.email}")
    typer.echo(f"Password reset code for {request.email}:")
    typer.echo(reset_code)
