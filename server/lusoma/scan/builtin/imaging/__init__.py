"""Steps from pixels to text lines and separators."""
