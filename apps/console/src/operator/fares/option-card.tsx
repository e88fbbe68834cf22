import { inLanguage, type RideOptionRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { humanize } from '../labels';
import { Tag } from '../parts/tag';
import { FareTableForm } from './fare-table-form';
import { OptionButtons } from './option-buttons';
import { optionName, seatsLabel } from './ride-options';

export function OptionCard({ option }: { option: RideOptionRecord }): ReactElement {
  const { vehicleType, seats, descriptions, enabled, fares } = option;
  const facts = [humanize(vehicleType), seatsLabel(seats), inLanguage(descriptions, 'en')];
  return (
    <section className="card op-option" aria-label={optionName(option)}>
      <header className="op-head">
        <h2>
          {optionName(option)} {!enabled && <Tag>Off</Tag>} {!fares.confirmed && <Tag>Not confirmed</Tag>}
        </h2>
        <OptionButtons option={option} />
      </header>
      <p className="quiet op-typed">{facts.filter(Boolean).join(' · ')}</p>
      <FareTableForm option={option} />
    </section>
  );
}
