from pathlib import Path

from alembic import command
from alembic.config import Config

PACKAGE_DIRECTORY = Path(__file__).parent


def build_alembic_config(database_url: str) -> Config:
    # The wheel holds the migrations inside the package; a checkout holds them beside it.
    directory = PACKAGE_DIRECTORY / "migrations"
    if not directory.is_dir():
        directory = PACKAGE_DIRECTORY.parent / "migrations"
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(directory))
    return config


def apply_migrations(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
