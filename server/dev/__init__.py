"""The development entry and its stand-ins. Nothing here is part of the wheel."""
