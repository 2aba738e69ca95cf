"""The fonts, colours and text styles of a PDF."""

import unicodedata
from importlib.resources import files
from itertools import groupby
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

PRIMARY = HexColor("#152D5E")
TEXT = HexColor("#0F172A")
SECONDARY = HexColor("#5B6678")
BORDER = HexColor("#E2E8F0")
INSET = HexColor("#F1F5F9")

MISSING_GLYPH = "\N{WHITE MEDIUM SQUARE}"


def load_font(name: str) -> TTFont:
    font = TTFont(name, str(files("kyytitori") / "fonts" / f"{name}.ttf"))
    registerFont(font)
    return font


REGULAR_FONT = load_font("PlusJakartaSans-Medium")
BOLD_FONT = load_font("PlusJakartaSans-Bold")
EMOJI_FONT = load_font("NotoEmoji-Regular")

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT.fontName, fontSize=9.5, leading=14, textColor=TEXT
)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT.fontName)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8, textColor=SECONDARY)
CELL = ParagraphStyle("cell", BODY, fontSize=8, leading=10)
HEADING = ParagraphStyle("heading", STRONG, fontSize=12, textColor=PRIMARY, spaceAfter=8)
TITLE = ParagraphStyle("title", HEADING, fontSize=22, leading=28, spaceAfter=22)


def has_glyph(font: TTFont, char: str) -> bool:
    return ord(char) in font.face.charToGlyph


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Show `text` literally. The emoji font draws what the text font lacks."""
    visible_chars = (char for char in text if unicodedata.category(char) not in ("Cf", "Cc"))
    markup = []
    for is_text, chars in groupby(visible_chars, lambda char: has_glyph(REGULAR_FONT, char)):
        if is_text:
            markup.append(escape("".join(chars)))
        else:
            run = "".join(char if has_glyph(EMOJI_FONT, char) else MISSING_GLYPH for char in chars)
            markup.append(f'<font name="{EMOJI_FONT.fontName}">{run}</font>')
    return Paragraph("".join(markup), style)
