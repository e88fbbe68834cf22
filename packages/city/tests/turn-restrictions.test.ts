import { expect, test } from 'vitest';
import { streetPlan, type Plan } from './support/street-plan';

// Coming from s, the left turn at x is the short way to w. The loop to the north is the long way.
const crossing = (...restrictions: NonNullable<Plan['restrictions']>) =>
  streetPlan({
    drawing: 'p n\nw x     e\n  s',
    ways: { sx: {}, xw: {}, xe: {}, xn: {}, npw: {} },
    restrictions,
  });
const left = (tags: Record<string, string>) => crossing({ from: 'sx', via: 'x', to: 'xw', tags });
const [TURNS, LOOPS] = ['sxw', 'sxnpw'];

test.each([
  [{ restriction: 'no_left_turn' }, LOOPS, LOOPS],
  [{ restriction: 'no_left_turn', except: 'bicycle; motorcycle' }, LOOPS, TURNS],
  [{ restriction: 'no_left_turn', except: 'psv' }, LOOPS, LOOPS],
  [{ 'restriction:motorcar': 'no_left_turn' }, LOOPS, TURNS],
  [{ type: 'restriction:motorcycle', restriction: 'no_left_turn' }, TURNS, LOOPS],
  [{ 'restriction:hgv': 'no_left_turn' }, TURNS, TURNS],
  [{ restriction: 'no_left_turn_on_red' }, TURNS, TURNS],
  [{ restriction: 'give_way' }, TURNS, TURNS],
])('%j sends a car by %s and a bike by %s', (tags, car, bike) => {
  const { passes } = left(tags);
  expect([passes('sw', 'car'), passes('sw', 'bike')]).toEqual([car, bike]);
});

test('a restriction binds only its own approach and exit', () => {
  const { passes } = left({ restriction: 'no_left_turn' });
  expect([passes('ew'), passes('ws'), passes('se')]).toEqual(['exw', 'wxs', 'sxe']);
});

test('an "only" restriction forbids every other exit', () => {
  const { passes } = crossing({ from: 'sx', via: 'x', to: 'xn', tags: { restriction: 'only_straight_on' } });
  expect([passes('sn'), passes('sw'), passes('se')]).toEqual(['sxn', LOOPS, 'sxnpwxe']);
});

test('a restriction whose members are missing or apart is ignored', () => {
  const { passes } = crossing(
    { from: 'sx', via: 'x', to: 'gone', tags: { restriction: 'only_right_turn' } },
    { from: 'sx', via: 'n', to: 'xw', tags: { restriction: 'no_left_turn' } },
    { from: 'sx', via: [], to: 'xw', tags: { restriction: 'no_left_turn' } },
  );
  expect(passes('sw')).toBe(TURNS);
});

test('no U-turn on a way that runs through the junction leaves straight on open', () => {
  const { passes } = streetPlan({
    drawing: 'a x b\n  c',
    ways: { axb: {}, xc: {} },
    restrictions: [{ from: 'axb', via: 'x', to: 'axb', tags: { restriction: 'no_u_turn' } }],
  });
  expect(passes('ab')).toBe('axb');
});

// A dual carriageway, eastbound on top, with a crossing at b and another far on at c.
const dual = (via: string[], restriction: string) => {
  const oneway = { oneway: 'yes' };
  return streetPlan({
    drawing: '  n\n\n\n\n\na b     c\n  m\nf e     d',
    ways: {
      ...{ ab: oneway, bcde: oneway, ef: oneway, fa: oneway, nb: oneway, an: oneway },
      ...Object.fromEntries(via.map((way) => [way, {}])),
    },
    restrictions: [{ from: 'ab', via, to: 'ef', tags: { restriction } }],
  });
};

test.each([[['bme']], [['bm', 'me']]])(
  'a restriction by way of %j forbids only the whole manoeuvre',
  (via) => {
    const { passes } = dual(via, 'no_u_turn');
    expect([passes('af'), passes('nf'), passes('am'), passes('mf')]).toEqual([
      'abcdef',
      'nbmef',
      'abm',
      'mef',
    ]);
  },
);

test('an "only" restriction by way of a road holds the vehicle to it until the end', () => {
  const { passes } = streetPlan({
    drawing: '  n\na b c d\n    e f',
    ways: { ab: {}, nb: {}, bc: {}, cd: {}, ce: {}, dfe: {} },
    restrictions: [{ from: 'ab', via: ['bc'], to: 'cd', tags: { restriction: 'only_straight_on' } }],
  });
  expect([passes('ae'), passes('ne'), passes('an')]).toEqual(['abcdfe', 'nbce', 'abcdfecbn']);
});
