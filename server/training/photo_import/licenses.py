"""Recognizes the Creative Commons licenses that archives state as a URL or as text."""

import re
from enum import StrEnum
from functools import lru_cache


class License(StrEnum):
    CC0 = "cc0"
    BY = "cc-by"
    BY_SA = "cc-by-sa"
    BY_NC = "cc-by-nc"
    BY_NC_SA = "cc-by-nc-sa"


DEFAULT_LICENSES = (License.CC0, License.BY)
CC0_PATTERN = re.compile(r"creativecommons org publicdomain zero|^cc ?0\b")
ATTRIBUTION_PATTERN = re.compile(r"(?:creativecommons org licenses|^cc) (by(?: (?:nc|sa|nd))*)\b")
LICENSES_BY_TERMS = {
    "by": License.BY,
    "by sa": License.BY_SA,
    "by nc": License.BY_NC,
    "by nc sa": License.BY_NC_SA,
}


@lru_cache
def parse_license(text: str) -> License | None:
    """None for any other license, including those that forbid derivative works."""
    words = " ".join(re.findall("[a-z0-9]+", text.lower()))
    if CC0_PATTERN.search(words):
        return License.CC0
    match = ATTRIBUTION_PATTERN.search(words)
    return LICENSES_BY_TERMS.get(match[1]) if match else None
