from kyytitori.models.users import Language

# The texts of each key are in the order of LANGUAGE_ORDER.
LANGUAGE_ORDER = (Language.FI, Language.SV, Language.EN)
TRANSLATIONS = {
    "title": ("Välitysmaksulasku", "Faktura för förmedlingsavgifter", "Brokerage fee statement"),
    "issuer": ("Laskuttaja", "Fakturerare", "From"),
    "customer": ("Asiakas", "Kund", "To"),
    "business_id": ("Y-tunnus", "FO-nummer", "Business ID"),
    "vat_number": ("ALV-tunniste", "Momsnummer", "VAT number"),
    "number": ("Laskun numero", "Fakturanummer", "Statement number"),
    "issue_date": ("Laskun päivä", "Fakturadatum", "Date of issue"),
    "period": ("Laskutuskausi", "Period", "Period"),
    "due_date": ("Eräpäivä", "Förfallodag", "Due date"),
    "trip_count": ("Ajetut kyydit", "Körda resor", "Completed trips"),
    "fare_total": ("Kyytien hinnat yhteensä", "Resornas pris totalt", "Fares in total"),
    "net": ("Välitysmaksut ilman ALV:tä", "Förmedlingsavgifter utan moms", "Fees without VAT"),
    "vat": ("ALV", "Moms", "VAT"),
    "total": ("Maksettava yhteensä", "Att betala", "Total to pay"),
    "payment": ("Maksutiedot", "Betalningsuppgifter", "Payment details"),
    "payee": ("Saaja", "Mottagare", "Payee"),
    "reference": ("Viitenumero", "Referensnummer", "Reference number"),
    "rf_reference": ("RF-viite", "RF-referens", "RF reference"),
    "virtual_barcode": ("Virtuaaliviivakoodi", "Virtuell streckkod", "Virtual barcode"),
    "no_payment": (
        "Maksutiedot toimitetaan erikseen.",
        "Betalningsuppgifterna skickas separat.",
        "Payment details will be sent separately.",
    ),
    "trips": ("Erittely ajoneuvoittain", "Specifikation per fordon", "Trips by vehicle"),
    "completed_at": ("Päättyi", "Avslutad", "Completed"),
    "trip_id": ("Kyydin tunnus", "Resans ID", "Trip ID"),
    "plate": ("Rekisteritunnus", "Registernummer", "Plate"),
    "driver": ("Kuljettaja", "Förare", "Driver"),
    "fare": ("Hinta sis. ALV", "Pris inkl. moms", "Fare incl. VAT"),
    "fee": ("Maksu ilman ALV:tä", "Avgift utan moms", "Fee excl. VAT"),
    "subtotal": ("Yhteensä", "Totalt", "Subtotal"),
    "page": ("Sivu", "Sida", "Page"),
}


def get_labels(language: Language) -> dict[str, str]:
    index = LANGUAGE_ORDER.index(language)
    return {key: texts[index] for key, texts in TRANSLATIONS.items()}
