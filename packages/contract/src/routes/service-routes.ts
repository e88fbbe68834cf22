import { z } from 'zod';
import { emptySchema, idSchema, lineSchema, seen } from '../models/basics';
import { userRecordSchema } from '../models/operator';
import { firstRunSchema, serviceDetailsSchema, typedServiceDetailsSchema } from '../models/service';
import { route } from './define';

export const serviceRoutes = {
  getServiceDetails: route(
    'public',
    'GET /service',
    "The service's name, support contact, terms and privacy policy, as plain text",
    emptySchema,
    serviceDetailsSchema,
  ),
  saveServiceDetails: route(
    'operator',
    'PUT /operator/service',
    "Set the service's name, support contact, terms and privacy policy",
    typedServiceDetailsSchema.extend(seen),
    serviceDetailsSchema,
  ),
  getFirstRun: route(
    'operator',
    'GET /operator/first-run',
    'Which steps to opening the service are done',
    emptySchema,
    firstRunSchema,
  ),
  confirmEmergencyNumber: route(
    'operator',
    'POST /operator/first-run/emergency-number',
    "Confirm that the city's emergency number is right",
    z.object({ number: lineSchema(20) }),
    emptySchema,
  ),
  freeEmail: route(
    'operator',
    'POST /operator/users/:userId/free-email',
    'Take its email from an account, so that the owner of the address can sign up',
    z.object({ ...seen, userId: idSchema }),
    userRecordSchema,
  ),
};
