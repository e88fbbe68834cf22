import {
  drawingsOf,
  isStandardOption,
  revisionOf,
  type RideOptionRecord,
  standardOptions,
  type VehicleType,
  vehicleTypes,
} from '@ride/contract';
import { languageCodes, languages } from '@ride/locales';
import { Fragment, type ReactElement } from 'react';
import { humanize } from '../labels';
import { SelectField } from '../parts/choice-fields';
import { ConfirmButton, DialogButton } from '../parts/dialog-button';
import { FormField } from '../parts/form-field';
import { operatorApi } from '../server-data';
import { optionName } from './ride-options';
import { asTypedOption, typedOptionSchema } from './typed-option';

function OptionFields({ types }: { types: readonly VehicleType[] }): ReactElement {
  const drawings = types.flatMap((type) =>
    drawingsOf[type].map((drawing) => [drawing, `${humanize(type)}: ${drawing}`]),
  );
  return (
    <div className="op-fields op-option-fields">
      <FormField name="seats" label="Seats" inputMode="numeric" />
      <SelectField name="drawing" label="Vehicle and drawing" choices={Object.fromEntries(drawings)} />
      {languageCodes.map((code) => (
        <Fragment key={code}>
          <FormField name={`names.${code}`} label={`Name (${languages[code].name})`} lang={code} />
          <FormField
            name={`descriptions.${code}`}
            label={`Description (${languages[code].name})`}
            lang={code}
          />
        </Fragment>
      ))}
    </div>
  );
}

export function AddOptionButton(): ReactElement {
  return (
    <DialogButton
      label="Add a ride option"
      title="Add a ride option"
      effect="Riders see it once you have confirmed its fares. A language that you leave empty shows another."
      confirm="Add option"
      schema={typedOptionSchema}
      initial={asTypedOption({ ...standardOptions.car, names: {} })}
      // The dialog's key as the id, so that a second try after a lost reply adds no twin.
      send={(details, optionId) => operatorApi.saveRideOption({ ...details, optionId, enabled: true })}
    >
      <OptionFields types={vehicleTypes} />
    </DialogButton>
  );
}

export function OptionButtons({ option }: { option: RideOptionRecord }): ReactElement {
  const { fares: _, ...shown } = option;
  const saved = { ...shown, seen: revisionOf.option(option) };
  const name = optionName(option);
  const fallback = isStandardOption(option.optionId) ? 'the app’s own words' : 'another';
  return (
    <div className="op-actions">
      <DialogButton
        label="Edit"
        title={`Edit ${name}`}
        effect={`Booked rides keep their name. A language that you leave empty shows ${fallback}.`}
        confirm="Save option"
        schema={typedOptionSchema}
        initial={asTypedOption(option)}
        send={(details) => operatorApi.saveRideOption({ ...saved, ...details })}
      >
        <OptionFields types={[option.vehicleType]} />
      </DialogButton>
      <ConfirmButton
        label={option.enabled ? 'Switch off' : 'Switch on'}
        title={`Switch ${name} ${option.enabled ? 'off' : 'on'}?`}
        effect={
          option.enabled ? 'Nobody can book it any more. Booked rides go on.' : 'Riders can book it again.'
        }
        confirm={`Switch ${name} ${option.enabled ? 'off' : 'on'}`}
        send={() => operatorApi.saveRideOption({ ...saved, enabled: !option.enabled })}
      />
    </div>
  );
}
