import pytest
from sqlalchemy import select

from creel.account.jobs import purge_deleted_accounts
from creel.tables import metadata
from dev.records import (
    build_catch,
    build_change,
    build_snapshot,
    build_tombstone,
    build_waypoint,
    create_photo_key,
)
from tests.api_calls import (
    build_bearer_headers,
    get_error,
    get_used_count,
    list_files,
    post_identify,
    post_sync,
    sign_in_by_email,
    submit_receipt,
    upload_photo,
)

EMAIL = "angler@example.com"


def fill_account(client, clock):
    catch = build_catch(photoKey=upload_photo(client))
    post_sync(
        client,
        catches=[catch],
        snapshots=[build_snapshot(catch)],
        waypoints=[build_waypoint()],
        tombstones=[build_tombstone(build_catch())],
    )
    # A photo that loses a conflict, and a change whose time lies in the future.
    post_sync(client, catches=[build_change(catch, "09:00", photoKey=create_photo_key())])
    post_sync(client, catches=[build_change(catch, "23:00", bait="worm")])
    submit_receipt(client, clock.now())
    post_identify(client)


def find_tables_containing(session_factory, *values):
    with session_factory.begin() as session:
        return {
            table.name
            for table in metadata.sorted_tables
            for row in session.execute(select(table))
            if any(value in str(row) for value in values)
        }


def test_units_are_unset_for_a_new_account(authenticated_client):
    assert authenticated_client.get("/account").json()["units"] is None


def test_chosen_units_are_stored(authenticated_client):
    authenticated_client.patch("/account", json={"units": "imperial"})

    assert authenticated_client.get("/account").json()["units"] == "imperial"


@pytest.fixture
def second_client(authenticated_client, clock, create_auth_headers):
    """Signed in to a new account, after another account was filled."""
    fill_account(authenticated_client, clock)
    authenticated_client.headers.update(create_auth_headers())
    return authenticated_client


def test_second_account_has_no_plan_of_the_first(second_client):
    assert second_client.get("/account").json()["entitlement"]["status"] == "free"


def test_second_account_has_no_used_count_of_the_first(second_client):
    assert get_used_count(second_client) == 0


def test_second_account_has_no_catch_of_the_first(second_client):
    assert post_sync(second_client)["catches"] == []


def test_deletion_revokes_every_session_at_once(client, smtp_sink):
    first, second = (sign_in_by_email(client, smtp_sink, EMAIL) for _ in range(2))

    client.delete("/account", headers=build_bearer_headers(first["token"]))

    response = client.post(
        "/sync", json={"cursor": 0}, headers=build_bearer_headers(second["token"])
    )
    assert get_error(response) == (401, "unauthorized")


def test_deletion_can_be_repeated(authenticated_client):
    authenticated_client.delete("/account")

    assert authenticated_client.delete("/account").status_code == 204


def test_deletion_can_be_repeated_after_the_purge(authenticated_client, services):
    authenticated_client.delete("/account")
    purge_deleted_accounts(services)

    assert authenticated_client.delete("/account").status_code == 204


def test_revoked_session_cannot_delete_the_account(authenticated_client):
    authenticated_client.post("/auth/sign-out")

    assert get_error(authenticated_client.delete("/account")) == (401, "unauthorized")


def test_address_of_a_deleted_account_starts_a_new_one(client, smtp_sink):
    client.delete(
        "/account",
        headers=build_bearer_headers(sign_in_by_email(client, smtp_sink, EMAIL)["token"]),
    )

    assert sign_in_by_email(client, smtp_sink, EMAIL)["isNewAccount"]


@pytest.fixture
def filled_user_id(client, smtp_sink, clock):
    """Signs `client` in to an account that has a row in every table with a `user_id`."""

    def sign_in():
        reply = sign_in_by_email(client, smtp_sink, EMAIL)
        client.headers.update(build_bearer_headers(reply["token"]))
        return reply["userId"]

    # The second account inherits this one's used count.
    sign_in()
    post_identify(client)
    client.delete("/account")
    user_id = sign_in()
    fill_account(client, clock)
    return user_id


def test_fill_account_covers_every_table_with_a_user_id(filled_user_id, session_factory):
    user_tables = {table.name for table in metadata.sorted_tables if "user_id" in table.columns}

    assert find_tables_containing(session_factory, filled_user_id) >= user_tables


def test_purge_leaves_no_row_of_the_account_in_any_table(client, filled_user_id, services):
    client.delete("/account")

    purge_deleted_accounts(services)

    assert find_tables_containing(services.session_factory, filled_user_id, EMAIL) == set()


def test_purge_leaves_no_file_of_the_account(client, filled_user_id, services, settings):
    client.delete("/account")

    purge_deleted_accounts(services)

    assert list_files(settings.media_directory) == []


def test_account_whose_files_cannot_be_erased_blocks_no_other(
    client, create_auth_headers, services, settings
):
    client.headers.update(create_auth_headers())
    # A file in place of the account's directory makes the erasure fail.
    blocking_path = settings.media_directory / client.get("/account").json()["id"]
    blocking_path.parent.mkdir()
    blocking_path.touch()
    client.delete("/account")
    client.headers.update(create_auth_headers())
    upload_photo(client)
    client.delete("/account")

    purge_deleted_accounts(services)

    assert list_files(settings.media_directory) == [blocking_path]


def test_purge_keeps_other_accounts(authenticated_client, create_auth_headers, services):
    key = upload_photo(authenticated_client)

    authenticated_client.delete("/account", headers=create_auth_headers())
    purge_deleted_accounts(services)

    assert authenticated_client.get(f"/media/{key}").status_code == 200
