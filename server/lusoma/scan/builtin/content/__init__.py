"""Steps from the text of a cell to a course."""
