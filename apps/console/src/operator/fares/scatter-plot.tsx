import { max, nice, quantile, ticks } from 'd3-array';
import type { ReactElement } from 'react';

export interface Dot {
  id: string;
  estimate: number;
  outcome: number;
  isMarked?: boolean;
  /** Shown on hover. */
  title: string;
}

interface ScatterPlotProps {
  caption: string;
  /** What the plot shows, for those who can't see it. */
  summary: string;
  dots: Dot[];
  /** A second guide, at this multiple of the estimate. */
  limit?: { multiple: number; label: string };
}

const [WIDTH, HEIGHT] = [400, 300];
const [LEFT, RIGHT, TOP, BOTTOM] = [62, 380, 10, 256];
const TICK_COUNT = 4;
const tickFormat = new Intl.NumberFormat('en', { notation: 'compact' });

/** Outcomes against estimates. A dot on the diagonal came true. */
export function ScatterPlot({ caption, summary, dots, limit }: ScatterPlotProps): ReactElement {
  // One ride that took all night would squeeze the rest into a corner, so the furthest sit on the edge.
  const larger = dots.map(({ estimate, outcome }) => Math.max(estimate, outcome));
  const reach = Math.min(max(larger) ?? 1, 2 * (quantile(larger, 0.9) ?? 1)) || 1;
  const [, end] = nice(0, reach, TICK_COUNT);
  const x = (value: number): number => LEFT + (RIGHT - LEFT) * Math.min(1, value / end);
  const y = (value: number): number => BOTTOM - (BOTTOM - TOP) * Math.min(1, value / end);
  return (
    <figure className="op-plot">
      <figcaption>{caption}</figcaption>
      <svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} role="img" aria-label={summary}>
        {ticks(0, end, TICK_COUNT).map((tick) => (
          <g key={tick}>
            <line className="grid" x1={LEFT} x2={RIGHT} y1={y(tick)} y2={y(tick)} />
            <text x={LEFT - 8} y={y(tick) + 4} textAnchor="end">
              {tickFormat.format(tick)}
            </text>
            <text x={x(tick)} y={BOTTOM + 18} textAnchor="middle">
              {tickFormat.format(tick)}
            </text>
          </g>
        ))}
        <text x={(LEFT + RIGHT) / 2} y={HEIGHT - 5} textAnchor="middle">
          Estimate
        </text>
        <text transform={`translate(14 ${(TOP + BOTTOM) / 2}) rotate(-90)`} textAnchor="middle">
          Outcome
        </text>
        {dots.map(({ id, estimate, outcome, isMarked, title }) => (
          <circle key={id} className={isMarked ? 'marked' : undefined} cx={x(estimate)} cy={y(outcome)} r={3}>
            <title>{title}</title>
          </circle>
        ))}
        <line className="guide" x1={LEFT} y1={BOTTOM} x2={RIGHT} y2={TOP} />
        {limit && (
          <>
            <line className="guide limit" x1={LEFT} y1={BOTTOM} x2={x(end / limit.multiple)} y2={TOP} />
            <text x={x(end / limit.multiple) - 28} y={TOP + 16} textAnchor="end">
              {limit.label}
            </text>
          </>
        )}
      </svg>
    </figure>
  );
}
