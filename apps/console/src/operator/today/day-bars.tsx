import type { Today } from '@ride/contract';
import { max, nice, sum, ticks } from 'd3-array';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { formatDay } from '../city-formats';
import { Legend } from './legend';

type Day = Today['days'][number];

interface DayBarsProps {
  caption: string;
  today: Today;
  /** From the foot of a bar up. */
  parts: { label: string; colour: string; of(day: Day): number }[];
  /** What a day's bar says on hover, and to those who can't see it. */
  describe(day: Day): string;
}

const [WIDTH, HEIGHT] = [440, 210];
const [LEFT, TOP, BOTTOM] = [46, 10, 184];
const TICK_COUNT = 4;
const tickFormat = new Intl.NumberFormat('en', { notation: 'compact' });

export function DayBars({ caption, today: { from, to, days }, parts, describe }: DayBarsProps): ReactElement {
  const placeOf = (day: string): number => differenceInCalendarDays(parseISO(day), parseISO(from));
  const step = (WIDTH - LEFT) / (placeOf(to) + 1);
  // Corrections can take a day below zero. Its bar is then empty, and its words have the figure.
  const sizesOf = (day: Day): number[] => parts.map((part) => Math.max(0, part.of(day)));
  const [, end] = nice(0, Math.max(TICK_COUNT, max(days, (day) => sum(sizesOf(day))) ?? 0), TICK_COUNT);
  const scaled = (value: number): number => ((BOTTOM - TOP) * value) / end;
  return (
    <figure className="op-bars">
      <figcaption>
        <strong>{caption}</strong>
        <Legend of={parts} />
      </figcaption>
      <svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} role="group" aria-label={caption}>
        {ticks(0, end, TICK_COUNT).map((tick) => (
          <g key={tick} transform={`translate(0 ${BOTTOM - scaled(tick)})`} aria-hidden>
            <line x1={LEFT} x2={WIDTH} />
            <text x={LEFT - 8} y={4} textAnchor="end">
              {tickFormat.format(tick)}
            </text>
          </g>
        ))}
        {days.map((day) => (
          <g key={day.day} role="img">
            <title>{`${formatDay(day.day)}: ${describe(day)}`}</title>
            {sizesOf(day).map((size, index, sizes) => (
              <rect
                key={index}
                x={LEFT + step * (placeOf(day.day) + 0.15)}
                width={Math.max(0.5, step * 0.7)}
                y={BOTTOM - scaled(sum(sizes.slice(0, index + 1)))}
                height={scaled(size)}
                fill={`var(${parts[index].colour})`}
              />
            ))}
          </g>
        ))}
        <text x={LEFT} y={HEIGHT - 5}>
          {formatDay(from)}
        </text>
        <text x={WIDTH} y={HEIGHT - 5} textAnchor="end">
          {formatDay(to)}
        </text>
      </svg>
    </figure>
  );
}
