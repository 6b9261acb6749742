/** An exact decimal number in plain notation, such as `'7200.50'`. */
export type Decimal = string;
/** A business date in the company's time zone, as `YYYY-MM-DD`. */
export type IsoDate = string;
/** A calendar month, as `YYYY-MM`. */
export type IsoMonth = string;
/** Milliseconds since the Unix epoch. Stored as a Firestore timestamp: see `documentCodec.ts`. */
export type Instant = number;
/** An ISO 4217 code. */
export type CurrencyCode = string;
/** An ISO 3166-1 alpha-2 code. */
export type CountryCode = string;
