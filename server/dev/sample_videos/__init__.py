"""Six animated clips for the dev feed, and the code that draws them."""
