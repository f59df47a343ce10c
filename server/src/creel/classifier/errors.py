class BackboneSourceError(Exception):
    """BACKBONE_SOURCE lacks a file, cannot be reached, or holds a file with another digest."""
