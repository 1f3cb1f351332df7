from contextlib import contextmanager

from sqlalchemy import func, make_url, select, text

from dev.databases import connect_to_cluster
from tomoni.database import Model


def count_rows(engine):
    """Return the row count of each table that has rows."""
    with engine.connect() as connection:
        row_counts = {
            name: connection.scalar(select(func.count()).select_from(table))
            for name, table in Model.metadata.tables.items()
        }
    return {name: row_count for name, row_count in row_counts.items() if row_count}


@contextmanager
def simulate_outage(database_url, *, spared_pid=0):
    """Close the connections to one database, and refuse new ones until the block ends."""
    name = make_url(database_url).database
    with connect_to_cluster(database_url) as connection:
        connection.execute(text(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS false'))
        try:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                    "WHERE datname = :name AND pid <> :spared_pid "
                    "AND backend_type = 'client backend'"
                ),
                {"name": name, "spared_pid": spared_pid},
            )
            yield
        finally:
            connection.execute(text(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS true'))
