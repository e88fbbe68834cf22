import type { DriverApplication, VehicleType } from '@ride/contract';

/** For `enrolDriver`. Each `serial` gives another plate and licence. Its photo ids lead to no photos. */
export function applicationOf(vehicleType: VehicleType, serial: string): DriverApplication {
  const photos = { licence: 'none', registration: 'none', selfie: 'none' };
  return { vehicleType, make: 'Skoda Octavia', plate: serial, licenceNo: serial, photos };
}
