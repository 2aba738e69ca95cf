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
# The first font that has a character draws it. Noto Sans adds Cyrillic and Greek.
FONTS = (REGULAR_FONT, load_font("NotoEmoji-Regular"), load_font("NotoSans-Regular"))

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT.fontName, fontSize=9.5, leading=14, textColor=TEXT
)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT.fontName)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8, textColor=SECONDARY)
CELL = ParagraphStyle("cell", BODY, fontSize=8, leading=10)
HEADING = ParagraphStyle("heading", STRONG, fontSize=12, textColor=PRIMARY, spaceAfter=8)
TITLE = ParagraphStyle("title", HEADING, fontSize=22, leading=28, spaceAfter=22)


def find_font(char: str) -> TTFont | None:
    return next((font for font in FONTS if ord(char) in font.face.charToGlyph), None)


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Show `text` literally, with MISSING_GLYPH for a character that no font has."""
    drawable_chars = (
        char if find_font(char) else MISSING_GLYPH
        for char in text
        if unicodedata.category(char) not in ("Cf", "Cc")
    )
    markup = []
    for font, chars in groupby(drawable_chars, find_font):
        run = escape("".join(chars))
        if font and font is not REGULAR_FONT:
            run = f'<font name="{font.fontName}">{run}</font>'
        markup.append(run)
    return Paragraph("".join(markup), style)
