PHOTO_KEY_PATTERN = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$"
VIDEO_NAME_PATTERN = r"^[A-Za-z0-9_-]{1,128}\.(mp4|jpg)$"
