"""Three phones that follow docs/sync.md, driven through random edits and lost replies."""

from datetime import datetime, timedelta
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from creel.logbook.records import format_timestamp
from dev.records import build_catch, build_tombstone
from tests.api_calls import post_sync

CATCH_IDS = [str(UUID(int=index)) for index in range(3)]
STEPS = st.tuples(
    st.integers(0, 2),
    st.sampled_from(["edit", "delete", "sync", "lose_reply"]),
    st.sampled_from(CATCH_IDS),
)


class Phone:
    def __init__(self, client, clock, skew_minutes):
        self.client = client
        self.clock = clock
        self.skew = timedelta(minutes=skew_minutes)
        self.records = {}
        self.unsynced_ids = set()
        self.cursor = 0

    def write_record(self, record):
        time = self.clock.now() + self.skew
        if previous := self.records.get(record["id"]):
            previous_time = datetime.fromisoformat(previous["updatedAt"])
            time = max(time, previous_time + timedelta(milliseconds=1))
        self.records[record["id"]] = {**record, "updatedAt": format_timestamp(time)}
        self.unsynced_ids.add(record["id"])

    def send_request(self):
        records = [self.records[record_id] for record_id in self.unsynced_ids]
        return post_sync(
            self.client,
            self.cursor,
            catches=[record for record in records if "kind" not in record],
            tombstones=[record for record in records if "kind" in record],
        )

    def sync_records(self):
        page = self.send_request()
        self.unsynced_ids.clear()
        self.records |= {record["id"]: record for record in page["catches"] + page["tombstones"]}
        self.cursor = page["cursor"]


@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    skews=st.lists(st.integers(-90, 90), min_size=3, max_size=3),
    steps=st.lists(STEPS, min_size=8, max_size=25),
)
def test_phones_converge_and_lose_only_deleted_catches(
    client, create_auth_headers, clock, skews, steps
):
    client.headers.update(create_auth_headers())
    phones = [Phone(client, clock, skew) for skew in skews]

    for step_index, (phone_index, action, catch_id) in enumerate(steps):
        phone = phones[phone_index]
        catch = build_catch(id=catch_id, notes=f"step {step_index}")
        clock.advance(minutes=step_index % 2)
        match action:
            case "edit":
                phone.write_record(catch)
            case "delete":
                phone.write_record(build_tombstone(catch))
            case "sync":
                phone.sync_records()
            case "lose_reply":
                phone.send_request()
    for phone in phones * 2:
        phone.sync_records()

    server_catches = {catch["id"]: catch for catch in post_sync(client)["catches"]}
    edited_ids = {catch_id for _, action, catch_id in steps if action == "edit"}
    deleted_ids = {catch_id for _, action, catch_id in steps if action == "delete"}
    assert phones[0].records == phones[1].records == phones[2].records
    assert server_catches.items() <= phones[0].records.items()
    assert server_catches.keys() >= edited_ids - deleted_ids
