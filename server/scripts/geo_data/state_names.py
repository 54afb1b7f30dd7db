"""Corrections to Natural Earth's state codes and names."""

# Countries whose `name_en` column is more reliable than the mixed-language `name` column.
ENGLISH_NAME_COUNTRIES = {"AT", "BE", "CH", "CZ", "DE", "DK", "GR", "HU", "NL", "RU", "UA"}

# Areas without an ISO code, by the `admin` column. The uninhabited ones are left out.
COUNTRY_BY_TERRITORY = {
    "Akrotiri Sovereign Base Area": "CY",
    "Baykonur Cosmodrome": "KZ",
    "Dhekelia Sovereign Base Area": "CY",
    "Indian Ocean Territories": "AU",
    "Northern Cyprus": "CY",
    "Somaliland": "SO",
    "US Naval Base Guantanamo Bay": "CU",
}

# Dissolved regions, by their name in Natural Earth.
ID_BY_REGION = {
    "England": "GB-ENG",
    "Hong Kong S.A.R.": "HK-HK",
    "Northern Ireland": "GB-NIR",
    "Scotland": "GB-SCT",
    "Wales": "GB-WLS",
    "Ceuta": "ES-CE",
    "Islas Baleares": "ES-IB",
    "Foral de Navarra": "ES-NC",
    "La Rioja": "ES-RI",
    "Melilla": "ES-ML",
    "Murcia": "ES-MC",
    "Singapore": "SG-SG",
}

# Territories with an ISO 3166-1 code of their own, and Moscow's two swapped codes.
ID_BY_CODE = {
    "FR-GUA": "GP-GP",
    "FR-GUF": "GF-GF",
    "FR-LRE": "RE-RE",
    "FR-MAY": "YT-YT",
    "FR-MTQ": "MQ-MQ",
    "NL-BQ1": "BQ-BO",
    "NL-BQ2": "BQ-SA",
    "NL-BQ3": "BQ-SE",
    "NL-SX": "SX-SX",
    "RU-MOS": "RU-MOW",
    "RU-MOW": "RU-MOS",
    "US-PR": "PR-PR",
}

NAME_BY_ID = {
    "AR-C": "Buenos Aires City",
    "CZ-PL": "Plzeň",
    "DE-HB": "Bremen",
    "DK-84": "Capital Region",
    "ES-AN": "Andalusia",
    "ES-AR": "Aragon",
    "ES-CL": "Castile and León",
    "ES-CN": "Canary Islands",
    "ES-CT": "Catalonia",
    "ES-IB": "Balearic Islands",
    "ES-NC": "Navarre",
    "ES-PV": "Basque Country",
    "ES-VC": "Valencian Community",
    "FR-BRE": "Brittany",
    "FR-COR": "Corsica",
    "FR-NOR": "Normandy",
    "GF-GF": "French Guiana",
    "GR-B": "Central Macedonia",
    "GR-E": "Thessaly",
    "HK-HK": "Hong Kong",
    "IE-D": "Dublin",
    "IE-LS": "Laois",
    "IE-TA": "Tipperary",
    "IT-21": "Piedmont",
    "IT-23": "Aosta Valley",
    "IT-25": "Lombardy",
    "IT-52": "Tuscany",
    "IT-88": "Sardinia",
    "MX-DIF": "Mexico City",
    "MX-MEX": "State of Mexico",
    "PH-00": "Metro Manila",
    "PH-13": "Caraga (Region XIII)",
    "RU-ALT": "Altai Krai",
    "RU-MOS": "Moscow Oblast",
    "RU-YEV": "Jewish Autonomous Oblast",
    "SE-T": "Örebro",
    "UA-32": "Kyiv Oblast",
    "UA-43": "Crimea",
    "UZ-TO": "Tashkent Region",
}
