import { z } from 'zod';
import { limits } from '../limits';
import { toE164 } from '../rules/phone-number';
import { idSchema, instantSchema, lineSchema } from './basics';

export const modeSchema = z.enum(['rider', 'driver']);
export type Mode = z.infer<typeof modeSchema>;

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Name and phone are null until Profile setup is saved. */
  name: z.string().nullable(),
  phone: z.string().nullable(),
  emergencyContact: z.string().nullable(),
  roles: z.array(z.enum(['rider', 'driver', 'admin'])),
  activeMode: modeSchema,
  /** Null while nobody has rated this user. */
  ratingAvg: z.number().nullable(),
  createdAt: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;

const typedPhoneSchema = z.string('required').trim().max(40, 'too_long');

/** The profile as typed. `profileSchemaFor` also reads its phone numbers. */
export const typedProfileSchema = z.object({
  name: lineSchema(limits.nameLength),
  phone: typedPhoneSchema.min(1, 'required'),
  emergencyContact: typedPhoneSchema.nullish(),
});
export type TypedProfile = z.input<typeof typedProfileSchema>;

export interface CleanProfile {
  name: string;
  phone: string;
  emergencyContact: string | null;
}

/** Numbers without a country code are read as the city's, and come out as E.164. */
export function profileSchemaFor(country: string): z.ZodType<CleanProfile, TypedProfile> {
  const readPhone = (typed: string, context: z.RefinementCtx): string => {
    const phone = toE164(typed, country);
    if (!phone) context.addIssue({ code: 'custom', message: 'phone_invalid' });
    return phone ?? z.NEVER;
  };
  const { phone, emergencyContact } = typedProfileSchema.shape;
  return typedProfileSchema.extend({
    phone: phone.transform(readPhone),
    emergencyContact: emergencyContact.transform((typed, context) =>
      typed ? readPhone(typed, context) : null,
    ),
  });
}

/** Capitals and spacing make no other name, so a driver may mend them without a new review. */
export function isSameName(one: string, other: string): boolean {
  const plain = (name: string): string => name.normalize('NFC').toLowerCase().replace(/\s+/g, '');
  return plain(one) === plain(other);
}
