"""Where development tools find the database, the data set and their files."""

import os
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
DATASET_DIRECTORY = Path(
    os.environ.get("DATASET_DIRECTORY") or SERVER_DIRECTORY.parents[1] / "shared"
)
DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql://postgres@127.0.0.1:5432/creel"
