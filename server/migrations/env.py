"""Alembic's entry point. It migrates the database of `build_alembic_config`, or DATABASE_URL."""

from alembic import context

from alongside.config import DatabaseSettings
from alongside.database import create_database_engine
from alongside.models import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
