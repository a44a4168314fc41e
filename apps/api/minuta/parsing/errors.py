class ParseError(ValueError):
    """A value that cannot be read. code is the field error that clients translate."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
