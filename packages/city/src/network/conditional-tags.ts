import type { VehicleType } from '@ride/contract';
import type { Tags } from '../osm/extract';
import { sizeOf } from './access';
import { readTimeCondition } from './time-conditions';

/** What an object's tags come to, with its `*:conditional` ones applied. */
export interface TagVariants {
  conditions: string[];
  /** Bit `i` of a variant's index says whether `conditions[i]` holds. */
  variants: Tags[];
}

interface Clause {
  key: string;
  value: string;
  times: string[];
}

const CONDITIONAL_KEY =
  /^((?:access|vehicle|motor_vehicle|motorcar|motorcycle|oneway|locked|restriction)(?::.+)?):conditional$/;
/** `no @ (Mo 06:00-09:00; Tu 07:00-08:00)`, or the same without brackets, up to the next `value @`. */
const CLAUSE = /([\w-]+)\s*@([^@]*?)(?=;\s*[\w-]+\s*@|$)/g;
const COMPARISON = /^(weight|length|width|height)\s*([<>])=?\s*(\d+(?:[.,]\d+)?)/;
/** Each further condition doubles the variants. */
const MOST_CONDITIONS = 6;

/** The times that must all hold. Undefined if the condition never does for a ride, like `disabled`. */
function timesOf(condition: string, vehicle: VehicleType): string[] | undefined {
  const times: string[] = [];
  for (const part of condition.replace(/[()]/g, '').split(/\sAND\s/i)) {
    const [, measure, sign, figure] = COMPARISON.exec(part.trim()) ?? [];
    if (measure) {
      const excess = sizeOf(vehicle, measure) - parseFloat(figure.replace(',', '.'));
      if (excess > 0 !== (sign === '>')) return undefined;
    } else {
      const time = readTimeCondition(part.trim());
      if (time === undefined) return undefined;
      times.push(time);
    }
  }
  return times;
}

export function tagVariants(tags: Tags, vehicle: VehicleType): TagVariants {
  const clauses: Clause[] = [];
  let conditions: string[] = [];
  for (const name in tags) {
    const key = CONDITIONAL_KEY.exec(name)?.[1];
    if (key === undefined) continue;
    for (const [, value, condition] of tags[name]?.matchAll(CLAUSE) ?? []) {
      const times = timesOf(condition, vehicle);
      const all = [...new Set([...conditions, ...(times ?? [])])];
      if (!times || all.length > MOST_CONDITIONS) continue;
      conditions = all;
      clauses.push({ key, value, times });
    }
  }
  if (clauses.length === 0) return { conditions, variants: [tags] };

  const variants = Array.from({ length: 1 << conditions.length }, (_, bits): Tags => {
    const holding = clauses.filter(({ times }) =>
      times.every((time) => (bits >> conditions.indexOf(time)) & 1),
    );
    // The last clause that holds wins.
    return { ...tags, ...Object.fromEntries(holding.map(({ key, value }) => [key, value])) };
  });
  return { conditions, variants };
}
