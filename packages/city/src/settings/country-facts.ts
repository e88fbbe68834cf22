/** Where 112 is not the number to call from a mobile phone in danger. */
const EMERGENCY_NUMBERS = {
  '911': 'US CA MX AR BO BZ CR DO EC ET HN JO PA PH PR PY SA SV UY VE',
  '999': 'GB AE BD BH BW HK KE MO MY QA SG TT UG ZM ZW',
  '110': 'CN GT IR JP TW',
  '119': 'JM LK MZ',
  '000': 'AU',
  '15': 'PK',
  '100': 'IL NP',
  '105': 'PE',
  '111': 'NZ',
  '113': 'VN',
  '117': 'KH',
  '122': 'EG',
  '123': 'CO',
  '133': 'CL',
  '190': 'BR',
  '191': 'TH',
};

const LEFT_HAND_TRAFFIC =
  'AG AI AU BB BD BM BN BS BT BW CK CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP KE KI KN KY LC LK LS MO ' +
  'MS MT MU MV MW MY MZ NA NP NR NU NZ PG PK SB SC SG SH SR SZ TC TH TL TO TT TV TZ UG VC VG VI WS ZA ZM ZW';

export function emergencyNumberOf(country: string): string {
  return (
    Object.entries(EMERGENCY_NUMBERS).find(([, list]) => list.split(' ').includes(country))?.[0] ?? '112'
  );
}

export function drivesOnLeft(country: string): boolean {
  return LEFT_HAND_TRAFFIC.split(' ').includes(country);
}
