import { type DriverRecord, photoKinds, revisionOf } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from '../city-formats';
import { humanize, nameOrDeleted } from '../labels';
import { ChangeButton } from '../parts/change-button';
import { ConfirmButton, ReasonButton } from '../parts/dialog-button';
import { Facts } from '../parts/facts';
import { LinkedAccounts } from '../parts/linked-accounts';
import { Tag } from '../parts/tag';
import { accountPath, UserLink } from '../parts/user-link';
import { operatorApi } from '../server-data';
import { describeOptions, DriverOptionsButton, useOptionsFor } from './driver-options';
import { LicenceButton, LicenceExpiry } from './licence';

function Decisions({ driver }: { driver: DriverRecord }): ReactElement {
  const { userId, appliedAt, status } = driver;
  const name = nameOrDeleted(driver.name);
  const seen = revisionOf.driver(driver);
  const hasChoice = useOptionsFor(driver).length > 1;
  return (
    <div className="op-actions">
      {status === 'pending' && (
        <>
          <DriverOptionsButton
            primary
            label="Approve"
            driver={driver}
            title={`Approve ${name}?`}
            effect={`They can go online at once, with plate ${driver.plate}.`}
            confirm="Approve driver"
            send={(optionIds, licenceExpiresOn) =>
              operatorApi.approveDriver({ licenceExpiresOn, userId, seen, appliedAt, optionIds })
            }
          />
          <ReasonButton
            danger
            label="Reject"
            title={`Reject ${name}?`}
            effect="They see your reason in the app, and can apply again."
            confirm="Reject application"
            send={(reason) => operatorApi.rejectDriver({ userId, seen, reason })}
          />
        </>
      )}
      {status === 'approved' && hasChoice && (
        <DriverOptionsButton
          label="Ride options"
          driver={driver}
          title={`Ride options of ${name}`}
          effect="They choose in the app which of these to take."
          confirm="Save options"
          send={(optionIds) => operatorApi.allowOptions({ userId, seen, optionIds })}
        />
      )}
      {status === 'approved' && (
        <ReasonButton
          danger
          label="Suspend"
          title={`Suspend ${name}?`}
          effect="They go offline at once, see your reason, and get no offers until you reinstate them."
          confirm="Suspend driver"
          send={(reason) => operatorApi.suspendDriver({ userId, seen, reason })}
        />
      )}
      {(status === 'approved' || status === 'rejected') && (
        <ConfirmButton
          label={status === 'approved' ? 'Take back approval' : 'Take back rejection'}
          title={`Look at ${name} again?`}
          effect="Their application waits for a decision again, and they can’t go online until then. A ride under way goes on."
          confirm="Take it back"
          send={() => operatorApi.reconsiderDriver({ userId, seen })}
        />
      )}
      {status === 'suspended' && (
        <ChangeButton primary label="Reinstate" send={() => operatorApi.reinstateDriver({ userId, seen })} />
      )}
      {(status === 'approved' || status === 'suspended') && <LicenceButton driver={driver} />}
      {status !== 'pending' && <Link to={`/console/rides?query=${userId}`}>Their rides</Link>}
      <Link to={accountPath(userId)}>Their account</Link>
    </div>
  );
}

export function DriverReview({ driver }: { driver: DriverRecord }): ReactElement {
  const { dateTime } = useCityFormats();
  const options = useOptionsFor(driver);
  const name = nameOrDeleted(driver.name);
  return (
    <article className="card op-driver" aria-label={name}>
      <div className="op-stack">
        <h2>
          {name} {driver.online && <Tag>Online</Tag>}
          {driver.blocked && <Tag alarming>Blocked</Tag>}
        </h2>
        <Facts
          of={{
            Status: humanize(driver.status),
            Vehicle: [humanize(driver.vehicleType), driver.make, driver.colour].filter(Boolean).join(' · '),
            'Ride options': driver.status !== 'pending' && describeOptions(driver, options),
            Plate: <span className="op-plate">{driver.plate}</span>,
            'Licence number': driver.licenceNo,
            'Licence expiry': driver.status !== 'pending' && <LicenceExpiry on={driver.licenceExpiresOn} />,
            Trips:
              driver.trips > 0 &&
              `${driver.trips}${driver.ratingAvg ? `, rated ${driver.ratingAvg.toFixed(1)}` : ''}`,
            Email: driver.email,
            Phone: driver.phone,
            Applied: dateTime(driver.appliedAt),
            Reason: driver.rejectReason,
          }}
        />
      </div>
      <div className="op-photos">
        {photoKinds.map((kind) => (
          <a key={kind} href={operatorApi.photoUrl(driver.photos[kind])} target="_blank" rel="noreferrer">
            <img src={operatorApi.photoUrl(driver.photos[kind])} alt={`Sent by ${name}:`} loading="lazy" />
            {humanize(kind)}
          </a>
        ))}
      </div>
      {driver.plateClashes.map((other) => (
        <p key={other.userId} className="op-problem">
          <span>
            <UserLink asDriver id={other.userId} name={other.name} /> ({other.status}) has the same plate.
          </span>
        </p>
      ))}
      {driver.formerName && (
        <p className="op-problem">
          They were approved as {driver.formerName}. Check the new name against the licence.
        </p>
      )}
      {driver.licenceWasSuspended && (
        <p className="op-problem">This licence number belongs to a suspended driver.</p>
      )}
      <LinkedAccounts userId={driver.userId} />
      <Decisions driver={driver} />
    </article>
  );
}
