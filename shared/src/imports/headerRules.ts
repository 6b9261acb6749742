import { CURRENCY_NAMES } from '../reference/currencies';
import { METALS, type Metal } from '../reference/metals';
import { buildLabelKey, type HeaderRules } from './table';

/** Matches a key that contains one of `alternatives` as whole words. */
function buildWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`(^| )(${alternatives.join('|')})( |$)`);
}

/** Matches a key that is exactly one of `alternatives`. */
function buildExactPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(${alternatives.join('|')})( required| optional)?$`);
}

/** The words that contact exports put around a field: "Business Phone 2", "E-mail 1 - Value". */
const QUALIFIER =
  '((lead|person|contact|company|organi[sz]ation|business|work|home|office|primary|secondary|other|main|direct|mailing|billing|address( \\d)?) )*';
const SUFFIX = '( (\\d|address|number|no|id|value|work|home|other))*';

export const LEAD_HEADER_RULES: HeaderRules = {
  patterns: [
    [
      'company',
      buildExactPattern(
        '((lead|person|associated) )?(company|organi[sz]ation( 1)?|org|account|business|firm)( ?name)?',
        'company account|name of (the )?(company|firm)',
        'firma( adi)?|firmenname|unternehmen|sirket|societe|entreprise|empresa|azienda|bedrijf',
        '(اسم )?الشركة|公司(名称)?',
      ),
    ],
    ['company', buildExactPattern('(buyer|customer|client|party|importer|consignee)( ?name)?')],
    [
      'contactName',
      buildExactPattern(
        '(primary |main )?(contact|person|contact ?person)( ?name)?|(full|display) ?name',
        'ansprechpartner|kontakt|yetkili|contacto|联系人',
      ),
    ],
    ['contactName', buildExactPattern('(lead )?name|nom|nombre|الاسم|姓名')],
    ['company', buildExactPattern('(lead )?name|lead')],
    ['firstName', buildExactPattern(`${QUALIFIER}(first|given|fore)( ?name)?|vorname|prenom|ad`)],
    [
      'lastName',
      buildExactPattern(`${QUALIFIER}(last|family|sur)( ?name)?|nachname|apellidos?|soyad`),
    ],
    ['email', buildExactPattern(`${QUALIFIER}(e ?)?mails?${SUFFIX}|e posta|correo|courriel|邮箱`)],
    [
      'mobile',
      buildExactPattern(
        `${QUALIFIER}(phone )?(mobile?|mob|cell|whats ?app|gsm|handy)( ?phone| whats ?app)?${SUFFIX}`,
      ),
    ],
    [
      'phone',
      buildExactPattern(
        `${QUALIFIER}((tele)?phone(number)?|tel|telefono?)${SUFFIX}|contact (number|no)|الهاتف|电话`,
      ),
    ],
    [
      'country',
      buildExactPattern(
        `${QUALIFIER}country( (region|code|name|iso))*|land|ulke|pays|pais|paese|الدولة|国家`,
      ),
    ],
    [
      'grades',
      buildExactPattern(
        '(scrap )?(grades?|materials?|products?|commodity)( of interest)?|interests?',
      ),
    ],
    ['status', buildExactPattern('(lead )?(status|stage)')],
    ['lostReason', buildExactPattern('(lost|loss) reason')],
    ['notes', buildExactPattern('notes?|comments?|remarks?|description|notizen|notlar')],
  ],
};

const DATE_PATTERNS = [
  ['date', buildExactPattern('((trade|trading|price|rate|effective) )?date')],
  ['date', buildWordPattern('date|datum|tarih|fecha|data|التاريخ|日期')],
  ['date', buildExactPattern('day|time|timestamp|as of|(valid|effective) from')],
] as const;

const METAL_PATTERNS: Record<Metal, RegExp> = {
  copper: buildWordPattern('copper|cu|kupfer|cuivre|cobre|bakir'),
  aluminium: buildWordPattern('alumini?um|al|alu|aluminio|aluminyum'),
  nickel: buildWordPattern('nickel|ni|niquel|nikel'),
  zinc: buildWordPattern('zinc|zn|zink|cinko'),
  lead: buildWordPattern('lead|pb|blei|plomb|plomo|kursun'),
  tin: buildWordPattern('tin|sn|zinn|etain|estano|kalay'),
};
const STOCK_PATTERN = /stock|stok|inventor|warehouse|warrant|bestand|bestande|existencias|tonnage/;
const CASH_PATTERN = buildWordPattern('cash|settlement|spot|kasse');
/** Other contracts, statistics, currencies and units than the cash price in USD per tonne. */
const OTHER_FIGURE_PATTERN = buildWordPattern(
  '(3|15|three) ?(m|mo|mths?|months?|monate?)|m ?3|dec|forward|futures?|alloy|premium|scrap',
  'change|chg|percent|high|low|open|bid|buyer|prev|previous|volume|vol|lots',
  'eur|euro|gbp|inr|cny|rmb|jpy|aed|try|cents?|usc',
);

export const PRICE_HEADER_RULES: HeaderRules = {
  patterns: [
    ...DATE_PATTERNS,
    ...METALS.flatMap((metal) => {
      const pattern = METAL_PATTERNS[metal];
      const cashPattern = new RegExp(`^(?=.*${CASH_PATTERN.source}).*${pattern.source}`);
      return [[metal, cashPattern] as const, [metal, pattern] as const];
    }),
    ['metal', buildExactPattern('(metall?|commodity|material|product|symbol)( name)?|name')],
    ['priceType', buildExactPattern('(price )?type|contract|prompt|tenor|series')],
    ['currency', buildExactPattern('currency|ccy')],
    [
      'price',
      /^(lme |official )*(cash|settlement|spot)( (settlement|seller|price|us|usd|per|m?t|tonne))*$/,
    ],
    [
      'price',
      /^(lme |official )*(price|close|closing|last|value|usd|preis|fiyat|prix|precio)( (price|in|us|usd|per|m?t|tonne|ton|lb))*$/,
    ],
  ],
  ignoredPattern: OTHER_FIGURE_PATTERN,
  lockedPattern: STOCK_PATTERN,
};

export function findMetal(label: string): Metal | undefined {
  const key = buildLabelKey(label);
  return METALS.find((metal) => METAL_PATTERNS[metal].test(key));
}

/** True if `label` names stocks, or any other figure than the cash price in USD. */
export function isOtherFigure(label: string): boolean {
  const key = buildLabelKey(label);
  return STOCK_PATTERN.test(key) || OTHER_FIGURE_PATTERN.test(key);
}

const CURRENCY_CODE = `(${Object.keys(CURRENCY_NAMES).join('|').toLowerCase()})`;
const PAIR_PATTERN = new RegExp(
  `\\b${CURRENCY_CODE}( to | in | per (?:1 )?| ?)${CURRENCY_CODE}\\b`,
);

export const RATE_HEADER_RULES: HeaderRules = {
  patterns: [
    ...DATE_PATTERNS,
    [
      'fromCurrency',
      buildExactPattern('(currency )?(from|base|source|von)( ?(currency|ccy))?( code)?'),
    ],
    [
      'toCurrency',
      buildExactPattern('(currency )?(to|quote|target|counter|nach)( ?(currency|ccy))?( code)?'),
    ],
    ['fromCurrency', buildExactPattern('currency( code)?|ccy|wahrung')],
    ['toCurrency', buildExactPattern('currency( code)?|ccy|wahrung')],
    ['pair', buildExactPattern('(currency |ccy )?pair|symbol')],
    ['units', buildExactPattern('units?|nominal|per')],
    [
      'rate',
      buildExactPattern('((exchange|fx|conversion|mid|spot) ?)?rate|mid|close|price|value|kurs?'),
    ],
    ['rate', PAIR_PATTERN],
  ],
};

/** `USD/AED`, `USDAED` and `AED per USD` all give `['USD', 'AED']`. */
export function findCurrencyPair(label: string): string[] {
  const [, first, separator, second] = PAIR_PATTERN.exec(buildLabelKey(label)) ?? [];
  if (!first || !second) return [];
  const codes = separator?.includes('per') ? [second, first] : [first, second];
  return codes.map((code) => code.toUpperCase());
}
