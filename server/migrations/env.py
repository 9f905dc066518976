from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from halka.models import TableModel
from halka.settings import DatabaseSettings

for package in ("users", "groups", "rounds", "plans", "reading_progress", "live_sessions"):
    import_module(f"halka.{package}.models")

engine = create_engine(DatabaseSettings().sync_database_url, poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=TableModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
