"""Tables of the video feed."""
