import type { SafetyReport } from '@ride/contract';

export interface SafetyTables {
  safety_reports: {
    id: string;
    reporterId: string;
    key: string;
    rideId: string | null;
    /** The ride's driver and plate when the report was raised. */
    driverId: string | null;
    plate: string | null;
    answer: string | null;
    answeredAt: number | null;
    category: SafetyReport['category'];
    text: string;
    /** Set while an open report names a deleted person: the same text without them. */
    textOnceClosed: string | null;
    lat: number | null;
    lng: number | null;
    positionAt: number | null;
    status: SafetyReport['status'];
    createdAt: number;
    repeatedAt: number | null;
    /** Sorts SOS first and then by time, in one index. */
    rank: number;
  };
}
