import { z } from 'zod';
import { toInternational } from '../rules/phone-number';
import { lineSchema, paragraphSchema } from './basics';

export const serviceLimits = { name: 40, settlingUp: 1000, legalText: 30_000 } as const;

/** Who runs the service. All of it is plain text, and empty where the operator has said nothing. */
export const serviceContactSchema = z.object({
  name: z.string(),
  /** As dialled from abroad, with spaces for reading. */
  supportPhone: z.string(),
  supportEmail: z.string(),
  /** How drivers pay what they owe, and are paid. */
  settlingUp: z.string(),
});
export type ServiceContact = z.infer<typeof serviceContactSchema>;

export const serviceDetailsSchema = serviceContactSchema.extend({
  terms: z.string(),
  privacyPolicy: z.string(),
});
export type ServiceDetails = z.infer<typeof serviceDetailsSchema>;

export const defaultServiceDetails: ServiceDetails = {
  name: 'Bike Car Ride',
  supportPhone: '',
  supportEmail: '',
  settlingUp: '',
  terms: '',
  privacyPolicy: '',
};

/** The details as typed. `serviceDetailsSchemaFor` also reads the phone number. */
export const typedServiceDetailsSchema = z.object({
  name: lineSchema(serviceLimits.name),
  supportPhone: paragraphSchema(40),
  supportEmail: paragraphSchema(254).refine(
    (typed) => !typed || z.regexes.email.test(typed),
    'email_invalid',
  ),
  settlingUp: paragraphSchema(serviceLimits.settlingUp),
  terms: paragraphSchema(serviceLimits.legalText),
  privacyPolicy: paragraphSchema(serviceLimits.legalText),
});

export function serviceDetailsSchemaFor(country: string): z.ZodType<ServiceDetails, ServiceDetails> {
  return typedServiceDetailsSchema.extend({
    supportPhone: typedServiceDetailsSchema.shape.supportPhone.transform((typed, context) => {
      const phone = typed && toInternational(typed, country);
      if (phone === null) context.addIssue({ code: 'custom', message: 'phone_invalid' });
      return phone ?? z.NEVER;
    }),
  });
}

/** Each way to reach support, with the link that opens it. */
export function supportChannels({
  supportPhone,
  supportEmail,
}: ServiceContact): { kind: 'call' | 'write'; shown: string; url: string }[] {
  return [
    { kind: 'call' as const, shown: supportPhone, url: `tel:${supportPhone.replaceAll(' ', '')}` },
    { kind: 'write' as const, shown: supportEmail, url: `mailto:${supportEmail}` },
  ].filter(({ shown }) => shown);
}

/** The phone and the email on one line, or nothing. */
export function supportLine(service: ServiceContact): string {
  return supportChannels(service)
    .map(({ shown }) => shown)
    .join(' · ');
}

export const mailStateSchema = z.enum(['off', 'working', 'failing']);
export type MailState = z.infer<typeof mailStateSchema>;

/** What a service needs before it opens. True is done. */
export const firstRunSchema = z.object({
  fares: z.boolean(),
  /** Otherwise an option can't be booked until its fares are confirmed. */
  startingFaresApply: z.boolean(),
  emergencyNumber: z.boolean(),
  supportContact: z.boolean(),
  privacyPolicy: z.boolean(),
  mail: mailStateSchema,
  firstDriver: z.boolean(),
});
export type FirstRun = z.infer<typeof firstRunSchema>;
