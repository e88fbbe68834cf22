import { limits, paragraphSchema, revisionOf, type SafetyReport } from '@ride/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { humanize, nameOrDeleted } from '../labels';
import { ChangeButton } from '../parts/change-button';
import { DialogButton } from '../parts/dialog-button';
import { FormField } from '../parts/form-field';
import { operatorApi } from '../server-data';
import { typedNote } from '../typed-values';

const typedAnswer = z.object({ answer: paragraphSchema(limits.reportLength).min(1, 'required') });
const typedClosing = z.object({ note: typedNote.trim().min(1, 'Say what was done.') });

export function ReportButtons({ report }: { report: SafetyReport }): ReactElement {
  const target = { reportId: report.id, seen: revisionOf.report(report) };
  const name = nameOrDeleted(report.reporterName);
  const isSos = report.category === 'sos';
  return (
    <>
      {report.reporterName && (
        <DialogButton
          label={report.answer ? 'Change answer' : 'Answer'}
          title={`Answer ${name}`}
          effect="They read it in the app, on the ride’s receipt and under Safety report. It does not ring their phone, so call them about anything urgent."
          confirm="Send answer"
          schema={typedAnswer}
          initial={{ answer: report.answer ?? '' }}
          send={({ answer }) => operatorApi.answerReport({ ...target, answer })}
        >
          <FormField name="answer" label="Your answer" rows={4} />
        </DialogButton>
      )}
      {report.status === 'open' ? (
        <DialogButton
          danger={isSos}
          label="Close report"
          title={`Close the ${isSos ? 'SOS' : `${humanize(report.category).toLowerCase()} report`} from ${name}?`}
          effect="It leaves every operator’s list. Your note goes in the action log, and the reporter does not see it."
          confirm="Close it"
          schema={typedClosing}
          initial={{ note: '' }}
          send={({ note }) => operatorApi.setReportStatus({ ...target, status: 'closed', note })}
        >
          <FormField name="note" label="What was done" />
        </DialogButton>
      ) : (
        <ChangeButton
          label="Reopen"
          send={() => operatorApi.setReportStatus({ ...target, status: 'open' })}
        />
      )}
    </>
  );
}
