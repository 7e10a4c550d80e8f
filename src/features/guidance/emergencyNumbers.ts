/** The number that reaches an ambulance, with the ISO 3166 regions that use it. */
const REGIONS_BY_NUMBER = {
  '000': 'AU',
  '101': 'IL',
  '111': 'NZ',
  '112':
    'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IN IS IT LT LU LV MT NL PL PT RO SE SI SK TR',
  '113': 'NO',
  '119': 'JP KR TW',
  '120': 'CN',
  '144': 'CH',
  '192': 'BR',
  '911': 'CA MX PH PR US',
  '995': 'SG',
  '999': 'GB HK MY',
};

/** `null` for a region that is not in the table. */
export function findEmergencyNumber(region: string): string | null {
  const entry = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) =>
    regions.split(' ').includes(region),
  );
  return entry?.[0] ?? null;
}
