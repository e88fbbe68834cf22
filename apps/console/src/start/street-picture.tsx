import type { ReactElement } from 'react';

const STREETS = 'M0 50h420M0 130h420M0 210h420M70 0v260M170 0v260M270 0v260M360 0v260';
const LANES = 'M0 90h170M270 90h150M70 170h290M120 0v130M220 130v130M315 130v130M220 0v50';

export function StreetPicture(): ReactElement {
  return (
    <svg className="start-picture" viewBox="0 0 420 260" fill="none" aria-hidden>
      <g transform="rotate(-8 210 130)">
        <path d={STREETS} stroke="#fff" strokeOpacity={0.11} strokeWidth={9} />
        <path d={LANES} stroke="#fff" strokeOpacity={0.07} strokeWidth={4} />
        <path
          d="M70 210h88q12 0 12-12v-56q0-12 12-12h76q12 0 12-12V62q0-12 12-12h68"
          stroke="var(--gold)"
          strokeWidth={5}
        />
        <circle cx={70} cy={210} r={9} fill="var(--success)" stroke="#fff" strokeWidth={4} />
        <rect
          x={342}
          y={41}
          width={18}
          height={18}
          rx={4}
          fill="var(--danger)"
          stroke="#fff"
          strokeWidth={4}
        />
        <circle cx={220} cy={130} r={34} fill="var(--gold-tint)" />
        <rect x={198} y={119} width={44} height={22} rx={8} fill="#fff" />
        <path d="M226 122l7 1.5q2.5 6.5 0 13l-7 1.5zM208 123l-4 1v12l4 1z" fill="var(--navy)" />
        <rect x={215} y={125} width={4} height={10} rx={1.5} fill="var(--gold)" />
      </g>
    </svg>
  );
}
