"""The built-in timetable reader: OpenCV finds the structure and Tesseract reads the text."""
