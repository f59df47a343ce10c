from sqlalchemy import text

from creel.database import create_session_factory, parse_database_url
from dev.database import connect_to_cluster, create_temporary_database


def test_session_uses_utc_whatever_the_database_default_is():
    with create_temporary_database(is_migrated=False) as database_url:
        url = parse_database_url(database_url)
        with connect_to_cluster(url) as connection:
            connection.execute(text(f"ALTER DATABASE {url.database} SET timezone = 'Asia/Tokyo'"))

        with create_session_factory(database_url).begin() as session:
            assert session.scalar(text("SHOW timezone")) == "UTC"


def test_connection_sends_no_startup_options_which_pgbouncer_refuses(session_factory):
    with session_factory.begin() as session:
        assert session.connection().connection.driver_connection.info.options == ""
