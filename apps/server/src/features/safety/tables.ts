import type { SafetyReport } from '@ride/contract';

export interface SafetyTables {
  safety_reports: {
    id: string;
    reporterId: string;
    key: string;
    rideId: string | null;
    category: SafetyReport['category'];
    text: string;
    lat: number | null;
    lng: number | null;
    status: SafetyReport['status'];
    createdAt: number;
    /** Sorts SOS first and then by time, in one index. */
    rank: number;
  };
}
