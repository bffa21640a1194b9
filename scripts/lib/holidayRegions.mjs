// What the holiday source does not say about regions.

/**
 * Countries whose holidays differ so much from part to part that only the parts are offered.
 * The most populous comes first, and is the default. Further names are for the search.
 */
export const PARTS = {
  AU: {
    NSW: ["New South Wales"],
    ACT: ["Australian Capital Territory"],
    NT: ["Northern Territory"],
    QLD: ["Queensland"],
    SA: ["South Australia"],
    TAS: ["Tasmania"],
    VIC: ["Victoria"],
    WA: ["Western Australia"],
  },
  CA: {
    ON: ["Ontario"],
    AB: ["Alberta"],
    BC: ["British Columbia"],
    MB: ["Manitoba"],
    NB: ["New Brunswick"],
    NL: ["Newfoundland and Labrador"],
    NS: ["Nova Scotia"],
    NT: ["Northwest Territories"],
    NU: ["Nunavut"],
    PE: ["Prince Edward Island"],
    QC: ["Quebec"],
    SK: ["Saskatchewan"],
    YT: ["Yukon"],
  },
  DE: {
    NW: ["North Rhine-Westphalia", "Nordrhein-Westfalen", "NRW"],
    BB: ["Brandenburg"],
    BE: ["Berlin"],
    BW: ["Baden-Württemberg"],
    BY: ["Bavaria", "Bayern"],
    HB: ["Bremen"],
    HE: ["Hesse", "Hessen"],
    HH: ["Hamburg"],
    MV: ["Mecklenburg-Vorpommern"],
    NI: ["Lower Saxony", "Niedersachsen"],
    RP: ["Rhineland-Palatinate", "Rheinland-Pfalz"],
    SH: ["Schleswig-Holstein"],
    SL: ["Saarland"],
    SN: ["Saxony", "Sachsen"],
    ST: ["Saxony-Anhalt", "Sachsen-Anhalt"],
    TH: ["Thuringia", "Thüringen"],
  },
  ES: {
    AN: ["Andalusia", "Andalucía"],
    AR: ["Aragon"],
    AS: ["Asturias"],
    CB: ["Cantabria"],
    CE: ["Ceuta"],
    CL: ["Castile and León", "Castilla y León"],
    CM: ["Castilla-La Mancha"],
    CN: ["Canary Islands", "Canarias"],
    CT: ["Catalonia", "Cataluña", "Catalunya"],
    EX: ["Extremadura"],
    GA: ["Galicia"],
    IB: ["Balearic Islands", "Islas Baleares", "Illes Balears"],
    MC: ["Murcia"],
    MD: ["Madrid"],
    ML: ["Melilla"],
    NC: ["Navarre", "Navarra"],
    PV: ["Basque Country", "País Vasco", "Euskadi"],
    RI: ["La Rioja"],
    VC: ["Valencia"],
  },
  GB: {
    ENG: ["England"],
    NIR: ["Northern Ireland"],
    SCT: ["Scotland"],
    WLS: ["Wales"],
  },
};

/** Parts that a phone can report as a region of their own. */
export const PARTS_WITH_OWN_CODE = { EA: "ES-CE", IC: "ES-CN" };

/** What else people call a country, for the search. */
export const OTHER_NAMES = {
  AE: ["UAE"],
  CI: ["Ivory Coast"],
  CZ: ["Czech Republic"],
  DE: ["Deutschland"],
  ES: ["España"],
  GB: ["UK", "Great Britain"],
  NL: ["Holland"],
  TR: ["Turkey"],
  US: ["USA", "US", "United States of America"],
};

/** No family lives there. */
export const UNINHABITED = ["AQ", "BV", "GS", "HM", "TF", "UM"];

/**
 * Holidays that version 0.101 of the source lacks. A date that the source has is not added again.
 * Korea's: https://github.com/vacanza/holidays/pull/3728
 */
export const ADDED_HOLIDAYS = {
  KR: {
    "Labor Day": "2027-05-01 2028-05-01 2029-05-01 2030-05-01 2031-05-01 2032-05-01",
    "Alternative holiday for Labor Day": "2027-05-03 2032-05-03",
    "Alternative holiday for Constitution Day": "2027-07-19 2032-07-19",
  },
};
