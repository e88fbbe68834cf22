import { z } from 'zod';
import { limits } from '../limits';
import { cursorSchema, emptySchema, idSchema, pageSchema, paragraphSchema, seen } from '../models/basics';
import { reportAnswerSchema, safetyReportSchema } from '../models/safety';
import { route } from './define';

const reportId = z.object({ reportId: idSchema });
const { status } = safetyReportSchema.shape;

/** What becomes of a safety report. */
export const reportRoutes = {
  listReportAnswers: route(
    'user',
    'GET /reports/answers',
    "The latest answers to the caller's reports",
    emptySchema,
    z.object({ answers: z.array(reportAnswerSchema) }),
  ),
  listReports: route(
    'operator',
    'GET /operator/reports',
    'Safety reports, SOS first',
    cursorSchema.extend({ status }),
    pageSchema(safetyReportSchema),
  ),
  getReport: route('operator', 'GET /operator/reports/:reportId', 'One report', reportId, safetyReportSchema),
  setReportStatus: route(
    'operator',
    'PUT /operator/reports/:reportId/status',
    'Close or reopen a report. The note goes in the log',
    reportId.extend({ ...seen, status, note: paragraphSchema(limits.commentLength).optional() }),
    safetyReportSchema,
  ),
  answerReport: route(
    'operator',
    'PUT /operator/reports/:reportId/answer',
    'Answer the reporter, or replace the answer',
    reportId.extend({ ...seen, answer: paragraphSchema(limits.reportLength).min(1, 'required') }),
    safetyReportSchema,
  ),
};
