import { formatMoney, type OperatorAction } from '@ride/contract';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from '../city-formats';
import { FaresLine } from '../fares/fares-line';
import { humanize } from '../labels';
import { optionName, useOptionRecords } from '../fares/ride-options';
import { Tag } from '../parts/tag';
import { UserLink } from '../parts/user-link';

/** What follows the operator's name. */
const deeds: Partial<Record<string, string>> = {
  'driver.approved': 'approved {person} as a driver',
  'driver.rejected': 'rejected the application of {person}',
  'driver.suspended': 'suspended {person} from driving',
  'driver.reinstated': 'reinstated {person} as a driver',
  'driver.licence_dated': 'recorded the licence expiry of {person}',
  'user.blocked': 'blocked {person}',
  'user.unblocked': 'unblocked {person}',
  'user.reset_link_issued': 'issued a password reset link for {person}',
  'fares.saved': 'saved the {option} fares',
  'option.added': 'added the ride option {option}',
  'option.changed': 'changed the ride option {option}',
  'option.enabled': 'switched {option} on',
  'option.disabled': 'switched {option} off',
  'driver.options_set': 'set the ride options of {person}',
  'street.closed': 'closed a street',
  'street.reopened': 'reopened a street',
  'place.saved': 'saved a place',
  'place.deleted': 'deleted a place',
  'ride.refunded': 'refunded {amount} to {person} for {ride}',
  'balance.waived': 'waived {amount} that {person} owed, on {ride}',
  'ride.distance_billed': 'billed {person} {amount} for the distance driven on {ride}',
  'ride.fare_corrected': 'set the fare of {ride} booked by {person} to {amount}',
  'balance.paid': 'recorded {amount} paid by {person}, on {ride}',
  'debt_limit.saved': 'set the drivers’ debt limit to {amount}',
  'debt_limit.reset': 'put the drivers’ debt limit back to its default',
  'ride.completed': 'completed {ride} booked by {person}',
  'ride.cancelled': 'cancelled {ride} booked by {person}',
  'ride.flags_cleared': 'cleared the flags of {ride} booked by {person}',
  'report.closed': 'closed {report} from {person}',
  'report.reopened': 'reopened {report} from {person}',
  'report.answered': 'answered {report} from {person}',
  'operator.added': 'was made an operator, or let back in, on the command line',
  'driver.reconsidered': 'took back the decision on the application of {person}',
  'settlement.reversed': 'reversed a settlement of {amount} with {person}',
  'settlement.paid': 'recorded {amount} paid to {person}',
  'settlement.received': 'recorded {amount} received from {person}',
  'user.email_freed': 'freed the email address of {person}',
  'service.saved': 'saved the service’s details',
  'service.emergency_number_confirmed': 'confirmed the emergency number',
  'ledger.exported': 'downloaded the ledger',
};

export const actionKinds = Object.keys(deeds).sort();

/** A card refund is only asked for until the gateway has answered. */
function deedOf({ action, unpaid }: OperatorAction): string {
  if (unpaid) return 'asked to refund {amount} to {person} for {ride}';
  return deeds[action] ?? humanize(action).toLowerCase();
}

export function ActionSentence({ entry }: { entry: OperatorAction }): ReactElement {
  const { person, money, fares, note, unpaid } = entry;
  const inCity = useCityFormats().money;
  const option = useOptionRecords().find(({ optionId }) => optionId === entry.targetId);
  const personName = person?.name ?? person?.email;
  const parts: Partial<Record<string, ReactNode>> = {
    '{person}': personName ? <UserLink id={person?.id ?? null} name={personName} /> : 'a deleted account',
    '{ride}': <Link to={`/console/rides/${entry.rideId}`}>a ride</Link>,
    '{report}': <Link to={`/console/reports/${entry.reportId}`}>a safety report</Link>,
    '{amount}': money ? formatMoney(money.amount, money.currency, 'en') : 'an amount',
    '{option}': option ? optionName(option) : entry.targetId,
  };
  const words = deedOf(entry).split(/(\{\w+\})/);
  return (
    <>
      <Link to={`?operatorId=${entry.operatorId}`} title={`Show only ${entry.operatorEmail}`}>
        <strong>{entry.operatorName ?? (entry.operatorEmail || 'A former operator')}</strong>
      </Link>{' '}
      {words.map((word, index) => (
        <Fragment key={index}>{parts[word] ?? word}</Fragment>
      ))}
      .{fares && <FaresLine fares={fares} />}
      {unpaid && unpaid.declined > 0 && (
        <>
          {' '}
          <Tag alarming>The gateway declined {inCity(unpaid.declined)}</Tag>
        </>
      )}
      {unpaid && unpaid.pending > 0 && (
        <>
          {' '}
          <Tag>Waiting for the gateway</Tag>
        </>
      )}
      {note && <small className="op-typed">“{note}”</small>}
    </>
  );
}
