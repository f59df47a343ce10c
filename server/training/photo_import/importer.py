"""Decides for each candidate of an archive whether it joins the photo set."""

from dataclasses import dataclass
from enum import StrEnum

from creel.errors import ApiError
from creel.images.decoding import decode_photo
from training.manifest import encode_upload
from training.photo_import.archive import Candidate
from training.photo_import.downloader import (
    PermanentDownloadError,
    PhotoDownloader,
    TemporaryDownloadError,
)
from training.photo_import.licenses import License
from training.photo_import.photo_set import PhotoSet, get_source


class ImportOutcome(StrEnum):
    IMPORTED = "imported"
    ALREADY_PROCESSED = "processed by an earlier run"
    OVER_CAP = "over a cap"
    NO_AUTHOR = "without the author that the license requires"
    DUPLICATE = "duplicates"
    UNUSABLE = "missing or not an image"
    UNREACHABLE = "unreachable; run the command again to retry them"


@dataclass(frozen=True)
class PhotoImporter:
    photo_set: PhotoSet
    downloader: PhotoDownloader
    max_per_species: int
    # For each species.
    max_per_photographer: int

    def is_over_cap(self, candidate: Candidate) -> bool:
        name, source = candidate.scientific_name, get_source(candidate)
        return (
            self.photo_set.counts_by_species[name] >= self.max_per_species
            or self.photo_set.counts_by_species_and_source[name, source]
            >= self.max_per_photographer
        )

    def import_photo(self, candidate: Candidate) -> ImportOutcome:
        if candidate.url in self.photo_set.processed_urls:
            return ImportOutcome.ALREADY_PROCESSED
        if not candidate.author and candidate.license != License.CC0:
            return ImportOutcome.NO_AUTHOR
        if self.is_over_cap(candidate):
            return ImportOutcome.OVER_CAP
        try:
            # Encoding it again drops the metadata, so copies that differ only in that are equal.
            jpeg = encode_upload(decode_photo(self.downloader.download_photo(candidate.url)))
        except TemporaryDownloadError:
            return ImportOutcome.UNREACHABLE
        except (PermanentDownloadError, ApiError) as error:
            self.photo_set.reject_url(candidate.url, str(error))
            return ImportOutcome.UNUSABLE
        if self.photo_set.has_photo(jpeg):
            self.photo_set.reject_url(candidate.url, "duplicate")
            return ImportOutcome.DUPLICATE
        self.photo_set.add_photo(candidate, jpeg)
        return ImportOutcome.IMPORTED
