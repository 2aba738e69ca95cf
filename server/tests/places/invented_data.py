"""Invented streets and venues in real municipalities."""

from functools import partial

from tests.places.support import Address

in_tampere = partial(Address, municipality_code="837", postal_code="33100", lat=61.49, lng=23.75)
in_vihti = partial(Address, municipality_code="927", postal_code="03100", lat=60.33, lng=24.32)
on_aland = partial(Address, municipality_code="478", postal_code="22100", lat=60.1, lng=19.94)
on_pilvenhattarantie = partial(Address, "Pilvenhattarantie", street_sv="Molntappsvägen")

ADDRESSES = [
    on_pilvenhattarantie(1, lat=60.18),
    on_pilvenhattarantie(7, "a", lat=60.181),
    on_pilvenhattarantie(7, "b", lat=60.182),
    on_pilvenhattarantie(20, lat=60.183),
    in_tampere("Pilvenhattarantie", 1),
    in_tampere("Sähköjäniksenkatu", 1, lat=61.491),
    *(in_tampere("Satukuja", number, lat=61.492) for number in range(1, 200)),
    in_vihti("Satukuja", 3),
    Address("Satukuja", 3, lat=60.25, lng=25.0, postal_code="00700"),
    # Postal area 01300 belongs to Vantaa.
    Address("Rajanylityspolku", 2, lat=60.27, lng=25.04, postal_code="01300"),
    Address("Aino Esimerkin katu", 5, lat=60.21),
    Address("Mökinrinne", 2, lat=60.22),
    Address("Mokinrinne", 2, lat=60.221),
    Address("Laituri 4 Kuvitesaari", 6, lat=60.23),
    Address("Numerotonpolku", "", lat=60.24),
    on_aland("", 15, street_sv="Sagotorgsgatan"),
    # In Espoo, 300 m from the centre of a district of Helsinki.
    Address("Kuntarajantie", 1, municipality_code="049", postal_code="02150", lat=60.19, lng=24.84),
    Address("Asemanvierus", 1, municipality_code="837", lat=61.4993, lng=23.774),
]

PLACES = [
    "Hattula-Kuvitelma,Fantasiböle,district,091,60.181,24.932,",
    "Fantasiböle,,locality,257,60.05,24.45,",
    "Rajaseutu,,district,091,60.19,24.845,",
    "Tampere,,railway_station,837,61.4985,23.774,",
    "Lentokenttä,,district,092,60.30,24.96,",
    "Helsinki Vantaa Airport,,airport,092,60.318,24.963,",
    "Ravintola Kuutamokeikka,,restaurant,091,60.1801,24.9301,",
    "Satukuja P,,bus_stop,091,60.169,24.942,",
    "Peikkometsä P,,bus_stop,091,60.2601,24.9,",
    '"Peikkometsä, E",,bus_stop,091,60.2602,24.9,',
    "Kuvitekauppa,,grocery_store,091,60.1802,24.9302,",
    "Kuvitekauppa,,grocery_store,091,60.2102,24.9302,",
    "Kuvitekauppa,,grocery_store,837,61.4911,23.7501,",
    "Satulampi,,district,091,60.215,24.93,",
    "Kuvitelman sairaala I,,bus_stop,091,60.2,24.9,",
]
