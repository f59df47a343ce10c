from sqlalchemy import select

from creel.account.jobs import purge_deleted_accounts
from creel.tables import metadata
from dev.records import build_catch, build_snapshot, build_tombstone, build_waypoint
from tests.api_calls import (
    build_bearer_headers,
    get_error,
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


def test_units_are_unset_at_first(authenticated_client):
    assert authenticated_client.get("/account").json()["units"] is None


def test_chosen_units_are_stored(authenticated_client):
    authenticated_client.patch("/account", json={"units": "imperial"})

    assert authenticated_client.get("/account").json()["units"] == "imperial"


def test_second_account_has_nothing_of_the_first(authenticated_client, clock, create_auth_headers):
    fill_account(authenticated_client, clock)
    authenticated_client.headers.update(create_auth_headers())

    account = authenticated_client.get("/account").json()

    assert (account["entitlement"]["status"], account["quota"]["used"]) == ("free", 0)
    assert post_sync(authenticated_client)["catches"] == []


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


def test_purge_leaves_no_row_of_the_account_in_any_table(client, smtp_sink, services, clock):
    sign_in = sign_in_by_email(client, smtp_sink, EMAIL)
    client.headers.update(build_bearer_headers(sign_in["token"]))
    fill_account(client, clock)
    traces = (services.session_factory, sign_in["userId"], EMAIL)
    # Fails for a new table with a user_id until fill_account writes to it.
    user_tables = {table.name for table in metadata.sorted_tables if "user_id" in table.columns}
    assert find_tables_containing(*traces) >= user_tables

    client.delete("/account")
    purge_deleted_accounts(services)

    assert find_tables_containing(*traces) == set()


def test_purge_leaves_no_file_of_the_account(authenticated_client, services, settings, clock):
    fill_account(authenticated_client, clock)
    assert len(list_files(settings.media_directory)) == 2

    authenticated_client.delete("/account")
    purge_deleted_accounts(services)

    assert list_files(settings.media_directory) == []


def test_purge_keeps_other_accounts(authenticated_client, create_auth_headers, services):
    key = upload_photo(authenticated_client)

    authenticated_client.delete("/account", headers=create_auth_headers())
    purge_deleted_accounts(services)

    assert authenticated_client.get(f"/media/{key}").status_code == 200
