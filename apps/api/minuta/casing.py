"""Field names are snake_case in Python and SQL, and camelCase in JSON."""


def convert_to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
