"""Cursors that were issued after the backup from which the database is restored."""

import pytest
from sqlalchemy import select

from creel.tables import metadata
from dev.records import build_catch, create_photo_key
from tests.api_calls import PHOTO, get_error, post_sync


def dump_tables(session_factory):
    with session_factory.begin() as session:
        return {
            table: session.execute(select(table)).mappings().all()
            for table in metadata.sorted_tables
        }


def restore_tables(session_factory, rows_by_table):
    with session_factory.begin() as session:
        for table in reversed(rows_by_table):
            session.execute(table.delete())
        for table, rows in rows_by_table.items():
            for row in rows:
                session.execute(table.insert().values(row))


@pytest.fixture
def cursors(authenticated_client, session_factory, clock):
    """Restores a backup, and returns a cursor from before it and one from after it."""
    retained_cursor = post_sync(authenticated_client, catches=[build_catch()])["cursor"]
    backup = dump_tables(session_factory)
    clock.advance(minutes=1)
    lost_cursor = post_sync(authenticated_client, catches=[build_catch()])["cursor"]
    clock.advance(minutes=1)
    restore_tables(session_factory, backup)
    return {"retained": retained_cursor, "lost": lost_cursor}


def test_lost_cursor_is_refused(authenticated_client, cursors):
    response = authenticated_client.post("/sync", json={"cursor": cursors["lost"]})

    assert get_error(response) == (409, "cursor_unknown")


def test_lost_cursor_is_refused_after_another_phone_has_pushed(authenticated_client, cursors):
    post_sync(authenticated_client, catches=[build_catch()])

    response = authenticated_client.post("/sync", json={"cursor": cursors["lost"]})

    assert get_error(response) == (409, "cursor_unknown")


def test_retained_cursor_pulls_what_was_pushed_after_the_restore(authenticated_client, cursors):
    catch = build_catch()
    post_sync(authenticated_client, catches=[catch])

    assert post_sync(authenticated_client, cursors["retained"])["catches"] == [catch]


def test_photo_uploaded_after_the_backup_is_requested_again(authenticated_client, session_factory):
    key = create_photo_key()
    cursor = post_sync(authenticated_client, catches=[build_catch(photoKey=key)])["cursor"]
    backup = dump_tables(session_factory)
    authenticated_client.put(f"/media/{key}", content=PHOTO)

    restore_tables(session_factory, backup)

    assert post_sync(authenticated_client, cursor)["missingPhotoKeys"] == [key]
