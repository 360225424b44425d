"""Creates, migrates and seeds the development database, and prints the test logins."""

import psycopg
from sqlalchemy.orm import Session

from alongside.database import create_database_engine
from alongside.migrate import apply_migrations
from dev.databases import create_database_if_missing, get_database_url
from dev.logins import TEST_PASSWORD
from dev.seed import seed_database
from dev.seed_data import LOGINS


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Start PostgreSQL, or set DATABASE_URL in .env to a user who can create databases "
            f"({reason})."
        ) from None
    apply_migrations(database_url)
    with Session(create_database_engine(database_url)) as session, session.begin():
        seed_database(session)


if __name__ == "__main__":
    prepare_database(get_database_url())
    print(f"Test logins, all with the password {TEST_PASSWORD}")
    for login in LOGINS:
        print(f"  {login.email:<28} {login.role:<10} {login.church_name}")
