from threading import Event

from creel.classifier.interface import Classification, Match
from creel.images.decoding import decode_photo

PIKE = Classification([Match("esox-lucius", 0.82), Match("esox-masquinongy", 0.11)])
NO_FISH = Classification([], "no_fish")


class StubClassifier:
    """Returns `result`. While `may_finish` is cleared, every call blocks."""

    is_sample = False

    def __init__(self):
        self.result = PIKE
        self.positions = []
        self.may_finish = Event()
        self.may_finish.set()

    @property
    def call_count(self):
        return len(self.positions)

    def classify(self, photo, position):
        decode_photo(photo)
        self.positions.append(position)
        assert self.may_finish.wait(timeout=60)
        return self.result
