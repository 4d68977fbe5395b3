"""Steps from text lines and separators to the weekday and time of each cell."""
