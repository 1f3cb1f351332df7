from dataclasses import replace

from tomoni.auth.sessions import renew_session
from tomoni.couples.overview import Overview, load_overview
from tomoni.database import SessionId
from tomoni.services import Services
from tomoni.sync.changes import Changes, load_changes
from tomoni.sync.cursor import Cursor
from tomoni.sync.schemas import SyncMetadata


def render_sync_page(services: Services, session_id: SessionId, cursor: Cursor | None) -> str:
    """Return the JSON of a `SyncPage`, read from one snapshot."""
    # Most syncs find nothing new. One statement shows that, and needs no BEGIN or ROLLBACK.
    with services.engine.connect() as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        overview = load_overview(connection, services, session_id)
    renew_session(services, session_id, overview.session_expires_at)
    if cursor == overview.head_cursor:
        no_changes = Changes([], [], overview.head_cursor.revision)
        return _render_page(services, overview, no_changes, is_cursor_reset=False)

    with services.begin_snapshot() as connection:
        overview = load_overview(connection, services, session_id)
        head = overview.head_cursor
        is_cursor_reset = cursor is not None and not cursor.is_ancestor_of(head)
        since_revision = 0 if cursor is None or is_cursor_reset else cursor.revision
        changes = load_changes(connection, head.couple_id, since_revision, head.revision)
    return _render_page(services, overview, changes, is_cursor_reset=is_cursor_reset)


def _render_page(
    services: Services, overview: Overview, changes: Changes, *, is_cursor_reset: bool
) -> str:
    metadata_json = SyncMetadata(
        cursor=replace(overview.head_cursor, revision=changes.revision).format(),
        has_more=changes.revision < overview.head_cursor.revision,
        is_cursor_reset=is_cursor_reset,
        couple=overview.couple,
        user=overview.user,
        server_time=services.clock(),
    ).model_dump_json()
    return (
        f'{{"records":[{",".join(changes.record_jsons)}],'
        f'"tombstones":[{",".join(changes.tombstone_jsons)}],'
        f"{metadata_json.removeprefix('{')}"
    )
