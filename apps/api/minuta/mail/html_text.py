"""Converts an HTML message to plain text."""

import re
from dataclasses import dataclass, field

from selectolax.lexbor import LexborHTMLParser, LexborNode

INVISIBLE_TAGS = {"head", "title", "script", "style", "template", "svg", "iframe", "object"}
PARAGRAPH_TAGS = {"p", "h1", "h2", "h3", "h4", "h5", "h6", "blockquote", "hr"}
LINE_TAGS = {"div", "li", "tr", "table", "ul", "ol", "dt", "dd", "pre", "section", "footer"}
CELL_TAGS = {"td", "th"}
HIDDEN_STYLE = re.compile(r"display\s*:\s*none", re.IGNORECASE)


@dataclass
class _TextWriter:
    lines: list[str] = field(default_factory=list)
    fragments: list[str] = field(default_factory=list)
    quote_depth: int = 0
    preformatted_depth: int = 0

    def write_text(self, text: str) -> None:
        first_line, *other_lines = text.split("\n") if self.preformatted_depth else [text]
        self.fragments.append(first_line)
        for line in other_lines:
            self.end_line(keep_blank=True)
            self.fragments.append(line)

    def end_line(self, keep_blank: bool = False) -> None:
        line = " ".join("".join(self.fragments).split())
        if line or keep_blank:
            self.lines.append(f"> {line}" if self.quote_depth else line)
        self.fragments = []

    def open_element(self, node: LexborNode) -> None:
        if node.tag == "br":
            self.end_line(keep_blank=True)
        elif node.tag in LINE_TAGS or node.tag in PARAGRAPH_TAGS:
            self.end_line()
        self.quote_depth += node.tag == "blockquote"
        self.preformatted_depth += node.tag == "pre"

    def close_element(self, node: LexborNode) -> None:
        if node.tag == "a":
            self._write_link_target(node.attributes.get("href") or "")
        elif node.tag in CELL_TAGS:
            self.write_text(" ")
        elif node.tag in LINE_TAGS or node.tag in PARAGRAPH_TAGS:
            self.end_line()
        self.quote_depth -= node.tag == "blockquote"
        self.preformatted_depth -= node.tag == "pre"
        if node.tag in PARAGRAPH_TAGS:
            self.end_line(keep_blank=True)

    def _write_link_target(self, url: str) -> None:
        is_written = bool(self.fragments) and self.fragments[-1].strip() == url
        if url.startswith(("https://", "http://")) and not is_written:
            self.write_text(f" <{url}>")


def convert_html_to_text(html: str) -> str:
    """Return the visible text of html, with "> " before quoted lines and links as "text <url>"."""
    writer = _TextWriter()
    root = LexborHTMLParser(html).root
    # An explicit stack, because a sender can nest elements deeper than the recursion limit.
    stack = [(root, False)] if root else []
    while stack:
        node, is_closing = stack.pop()
        if is_closing:
            writer.close_element(node)
        elif node.is_text_node:
            writer.write_text(node.text_content or "")
        elif node.is_element_node and _is_visible(node):
            writer.open_element(node)
            stack.append((node, True))
            stack += [(child, False) for child in reversed(list(node.iter(include_text=True)))]
    writer.end_line()
    return "\n".join(writer.lines)


def _is_visible(node: LexborNode) -> bool:
    style = node.attributes.get("style") or ""
    return node.tag not in INVISIBLE_TAGS and not HIDDEN_STYLE.search(style)
