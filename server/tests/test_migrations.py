from tests.databases import create_migrated_database, run_alembic


def test_migrations_match_the_models(database_url: str) -> None:
    run_alembic(database_url, "check")


def test_downgrade_allows_a_second_upgrade() -> None:
    with create_migrated_database() as url:
        run_alembic(url, "downgrade", "base")
        run_alembic(url, "upgrade", "head")
