"""Three phones that follow docs/sync.md, with clock errors, edits of fields and lost replies."""

from datetime import datetime, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from creel.logbook.records import CATCH_FIELDS, format_timestamp
from dev.records import build_catch
from tests.api_calls import post_sync

TEXT_FIELDS = ["bait", "notes"]
CLOCK_ERRORS_MINUTES = st.lists(st.integers(-90, 90), min_size=3, max_size=3)
SYNC_ACTIONS = ["sync", "lose_reply"]
HYPOTHESIS_SETTINGS = settings(
    max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


def create_step_lists(actions):
    steps = st.tuples(st.integers(0, 2), st.sampled_from(actions))
    return st.lists(steps, min_size=8, max_size=20)


class Phone:
    """Holds one catch. `edits` maps a field, or "deletion", to its value and the phone's time."""

    def __init__(self, client, clock, clock_error_minutes):
        self.client = client
        self.clock = clock
        self.clock_error = timedelta(minutes=clock_error_minutes)
        self.cursor = 0
        self.catch = None
        self.edits = {}
        self.sync_records()

    def get_time(self):
        return self.clock.now() + self.clock_error

    def edit_catch(self, field, value):
        """Returns False if this phone has no catch to edit."""
        if self.catch is None or "deletion" in self.edits:
            return False
        self.edits[field] = (value, self.get_time())
        return True

    def build_batches(self, *, is_whole):
        server_time = datetime.fromisoformat(post_sync(self.client, self.cursor)["serverTime"])
        times = {
            field: format_timestamp(edited_at + (server_time - self.get_time()))
            for field, (_, edited_at) in self.edits.items()
        }
        if not times:
            return {}
        change = {"id": self.catch["id"], "updatedAt": max(times.values())}
        if "deletion" in times:
            return {"tombstones": [{**change, "kind": "catch"}]}
        if is_whole:
            stored_times = dict.fromkeys(CATCH_FIELDS, self.catch["updatedAt"])
            times = stored_times | self.catch["fieldUpdatedAt"] | times
            change = self.catch | change
        values = {field: value for field, (value, _) in self.edits.items()}
        return {"catches": [{**change, **values, "fieldUpdatedAt": times}]}

    def send_edits(self):
        page = post_sync(self.client, self.cursor, **self.build_batches(is_whole=False))
        if page["rejections"]:
            page = post_sync(self.client, self.cursor, **self.build_batches(is_whole=True))
        return page

    def sync_records(self):
        page = self.send_edits()
        self.edits.clear()
        self.cursor = page["cursor"]
        if page["catches"] or page["tombstones"]:
            self.catch = next(iter(page["catches"]), None)


def run_scenario(client, clock, clock_errors, steps):
    """Returns the phones after a final sync, and the edits that were made, in their true order."""
    post_sync(client, catches=[build_catch()])
    phones = [Phone(client, clock, error) for error in clock_errors]
    edits = []
    for step_index, (phone_index, action) in enumerate(steps):
        phone, text = phones[phone_index], f"step {step_index}"
        clock.advance(seconds=10)
        if action == "sync":
            phone.sync_records()
        elif action == "lose_reply":
            phone.send_edits()
        elif phone.edit_catch(action, text):
            edits.append((action, text))
    for phone in phones * 2:
        phone.sync_records()
    return phones, edits


@HYPOTHESIS_SETTINGS
@given(clock_errors=CLOCK_ERRORS_MINUTES, steps=create_step_lists(TEXT_FIELDS + SYNC_ACTIONS))
def test_every_phone_has_the_last_edit_of_each_field(
    client, create_auth_headers, clock, clock_errors, steps
):
    client.headers.update(create_auth_headers())

    phones, edits = run_scenario(client, clock, clock_errors, steps)

    for phone in phones:
        assert phone.catch.items() >= dict(edits).items()


@HYPOTHESIS_SETTINGS
@given(
    clock_errors=CLOCK_ERRORS_MINUTES,
    steps=create_step_lists([*TEXT_FIELDS, "deletion", *SYNC_ACTIONS]),
)
def test_catch_is_deleted_only_if_the_last_edit_was_a_deletion(
    client, create_auth_headers, clock, clock_errors, steps
):
    client.headers.update(create_auth_headers())

    phones, edits = run_scenario(client, clock, clock_errors, steps)

    is_deleted = bool(edits) and edits[-1][0] == "deletion"
    assert [phone.catch is None for phone in phones] == [is_deleted] * 3
