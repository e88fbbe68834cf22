import { METRES_PER_DEGREE, type LatLng } from '@ride/contract';
import Flatbush from 'flatbush';
import { linkLength, MICRODEGREES, type Network, type Spot } from '../network/network';

/** The closest that a road comes to a point. */
export interface RoadContact {
  road: number;
  /** Metres from the road's first point. */
  markM: number;
  offM: number;
  /** From the point to the road, in metres. */
  eastM: number;
  northM: number;
}

const METRES_PER_UNIT = METRES_PER_DEGREE / MICRODEGREES;
const FIRST_REACH_M = 20;
/** Roads that pass this near to the nearest spot meet there, so a ride may leave by any of them. */
const SAME_SPOT_M = 1;

const fits = (component: number, wanted: number): boolean =>
  wanted === 0 ? component !== 0 : component === wanted;

export function spotOn(network: Network, link: number, { markM }: RoadContact): Spot {
  return { link, alongM: link & 1 ? Math.max(0, linkLength(network, link) - markM) : markM };
}

/** Finds the roads near a point. */
export class RoadIndex {
  private readonly segments: Flatbush;

  constructor(readonly network: Network) {
    this.segments = Flatbush.from(network.segmentIndex.buffer, network.segmentIndex.byteOffset);
  }

  /** A contact for each straight segment within reach, so a winding road may have several. */
  within(point: LatLng, reachM: number): RoadContact[] {
    const { lats, lngs, marks, segmentPoints, segmentRoads } = this.network;
    const x = point.lng * MICRODEGREES;
    const y = point.lat * MICRODEGREES;
    const eastScale = METRES_PER_UNIT * Math.cos((point.lat * Math.PI) / 180);
    const reachX = reachM / eastScale;
    const reachY = reachM / METRES_PER_UNIT;
    const contacts: RoadContact[] = [];
    for (const segment of this.segments.search(x - reachX, y - reachY, x + reachX, y + reachY)) {
      const i = segmentPoints[segment];
      const startX = (lngs[i] - x) * eastScale;
      const startY = (lats[i] - y) * METRES_PER_UNIT;
      const stepX = (lngs[i + 1] - lngs[i]) * eastScale;
      const stepY = (lats[i + 1] - lats[i]) * METRES_PER_UNIT;
      const projected = -(startX * stepX + startY * stepY) / (stepX * stepX + stepY * stepY || 1);
      const share = Math.min(1, Math.max(0, projected));
      const eastM = startX + share * stepX;
      const northM = startY + share * stepY;
      const offM = Math.sqrt(eastM * eastM + northM * northM);
      if (offM > reachM) continue;
      const markM = marks[i] + share * (marks[i + 1] - marks[i]);
      contacts.push({ road: segmentRoads[segment], markM, offM, eastM, northM });
    }
    return contacts;
  }

  /**
   * The nearest place on links that have a component (or the one given), as a spot on each link there.
   * Empty if there is none within `limitM`.
   */
  snap(point: LatLng, linkComponents: Int32Array, limitM: number, component = 0): Spot[] {
    for (let reachM = FIRST_REACH_M; ; reachM *= 3) {
      const contacts = this.within(point, Math.min(reachM, limitM));
      const spots = this.nearestSpots(contacts, linkComponents, component);
      if (spots.length > 0 || reachM >= limitM) return spots;
    }
  }

  /** The same among these contacts. Other roads count only where they meet one that is `wanted`. */
  nearestSpots(
    contacts: readonly RoadContact[],
    linkComponents: Int32Array,
    component: number,
    wanted?: (road: number) => boolean,
  ): Spot[] {
    let nearest: RoadContact | undefined;
    for (const contact of contacts) {
      const { road, offM } = contact;
      if (nearest && offM >= nearest.offM) continue;
      const usable =
        fits(linkComponents[2 * road], component) || fits(linkComponents[2 * road + 1], component);
      if (usable && (!wanted || wanted(road))) nearest = contact;
    }
    const spots: Spot[] = [];
    if (!nearest) return spots;
    for (const contact of contacts) {
      if (Math.abs(contact.eastM - nearest.eastM) > SAME_SPOT_M) continue;
      if (Math.abs(contact.northM - nearest.northM) > SAME_SPOT_M) continue;
      if (contact !== nearest && contact.road === nearest.road) continue;
      for (let link = 2 * contact.road; link < 2 * contact.road + 2; link++) {
        if (fits(linkComponents[link], component)) spots.push(spotOn(this.network, link, contact));
      }
    }
    return spots;
  }
}
