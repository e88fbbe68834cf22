import type { pickup as english } from '../en/pickup';

export const pickup: typeof english = {
  colour: {
    label: 'Farbe',
    choose: 'Wähle die ähnlichste Farbe.',
    add: 'Farbe deines Fahrzeugs angeben',
    why: 'So finden dich Fahrgäste schneller. Eine neue Freigabe ist nicht nötig.',
    names: {
      white: 'Weiß',
      silver: 'Silber',
      grey: 'Grau',
      black: 'Schwarz',
      blue: 'Blau',
      green: 'Grün',
      yellow: 'Gelb',
      orange: 'Orange',
      red: 'Rot',
      brown: 'Braun',
    },
  },
  trips: { one: '1 Fahrt', other: '%{count} Fahrten' },
  helmet: 'Trag einen Helm und schließ ihn vor der Abfahrt.',
  unserved: {
    nearest:
      'In der letzten Stunde fanden %{count} Fahrgäste etwa %{distance} %{direction} von dir keinen Fahrer.',
    here: 'In der letzten Stunde fanden hier in der Gegend %{count} Fahrgäste keinen Fahrer.',
    directions: {
      n: 'nördlich',
      ne: 'nordöstlich',
      e: 'östlich',
      se: 'südöstlich',
      s: 'südlich',
      sw: 'südwestlich',
      w: 'westlich',
      nw: 'nordwestlich',
    },
  },
};
