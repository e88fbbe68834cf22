import type { LatLng } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import { OptionGrids } from '../../shared/option-grids';

type Request = LatLng & Pick<RideRow, 'optionId' | 'phoneHash' | 'riderId'>;

const askerOf = ({ optionId, phoneHash, riderId }: Request): string => `${optionId} ${phoneHash ?? riderId}`;

/** The demand that sets the surge. Of one phone number's requests for an option, only the first counts. */
export class OpenRequests {
  private readonly counted: OptionGrids<Request>;
  private readonly byAsker = new Map<string, Request[]>();

  constructor(centre: LatLng) {
    this.counted = new OptionGrids(centre);
  }

  add(request: Request): void {
    this.replace(request, [...this.sharingPhoneWith(request), request]);
  }

  remove(request: Request): void {
    this.replace(
      request,
      this.sharingPhoneWith(request).filter((other) => other !== request),
    );
  }

  /** Leaves out the phone number of `own`. */
  count(optionId: string, near: LatLng, radiusM: number, own?: Request): number {
    return this.counted.of(optionId).count(near, radiusM, own && this.sharingPhoneWith(own).at(0));
  }

  private sharingPhoneWith(request: Request): Request[] {
    return this.byAsker.get(askerOf(request)) ?? [];
  }

  private replace(member: Request, requests: Request[]): void {
    const grid = this.counted.of(member.optionId);
    const before = this.sharingPhoneWith(member).at(0);
    if (before) grid.remove(before);
    if (requests.length === 0) return void this.byAsker.delete(askerOf(member));
    this.byAsker.set(askerOf(member), requests);
    grid.place(requests[0]);
  }
}
