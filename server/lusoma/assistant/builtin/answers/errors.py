class UnanswerableError(Exception):
    """The snapshot cannot answer the query. `reply` says what to add or asks a question back."""

    def __init__(self, reply: str) -> None:
        super().__init__()
        self.reply = reply
